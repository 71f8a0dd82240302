import { useContext, useEffect, useState, type ReactNode } from 'react';
import { CoverContext } from './coverContext';
import ToastBar from './ToastBar';
import { ToastContext, type Toast } from './toastContext';

type Props = { children: ReactNode };

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export default function ToastProvider({ children }: Props) {
  const isCovered = useContext(CoverContext);
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && !isCovered && (
        <ToastBar toast={toast} onDismiss={() => setToast(null)} />
      )}
    </ToastContext>
  );
}
