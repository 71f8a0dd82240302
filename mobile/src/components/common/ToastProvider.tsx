import { useCallback, useContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { tw } from '../../theme';
import { CoverContext } from './coverContext';
import ToastBar from './ToastBar';
import { ToastContext, type Toast } from './toastContext';

type Props = { children: ReactNode };

/** `key` remounts the bar, so that a repeated message is announced again. */
type ToastState = { toast: Toast | null; key: number };

export default function ToastProvider({ children }: Props) {
  const isCovered = useContext(CoverContext);
  const [{ toast, key }, setState] = useState<ToastState>({
    toast: null,
    key: 0,
  });
  const setToast = useCallback(
    (nextToast: Toast | null) =>
      setState(state => ({ toast: nextToast, key: state.key + 1 })),
    [],
  );
  const handleDismiss = useCallback(() => setToast(null), [setToast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {/* Always mounted: it misses a keyboard that opened before it mounted. */}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={tw`absolute inset-0 justify-end px-4`}
      >
        {toast && !isCovered && (
          <ToastBar key={key} toast={toast} onDismiss={handleDismiss} />
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}
