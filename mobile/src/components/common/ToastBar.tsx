import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MOTION_DURATION_MS, tw } from '../../theme';
import Button from './Button';
import StyledText from './StyledText';
import type { Toast } from './toastContext';
import { useAnnouncement } from './useAnnouncement';

type Props = { toast: Toast; onDismiss: () => void };

// Clears the tab bar with a floating button, and a footer of two buttons.
const BOTTOM_OFFSET = 132;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export default function ToastBar({ toast, onDismiss }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { message, isError, onUndo } = toast;
  const durationMs = onUndo || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(onUndo ? t('common.undoAvailable', { message }) : message);
  useEffect(() => {
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onDismiss]);

  function handleUndo(): void {
    onDismiss();
    onUndo?.();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      pointerEvents={onUndo ? 'auto' : 'none'}
      style={{ marginBottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <View
        style={tw`min-h-12 flex-row items-center gap-2.5 rounded-lg border border-field bg-line px-3.5`}
      >
        {isError ? (
          <CircleAlert size={18} color={colors.warning} />
        ) : (
          <CircleCheck size={18} color={colors.increase} />
        )}
        <StyledText style={tw`flex-1 py-3`}>{message}</StyledText>
        {onUndo && (
          <Button
            variant="link"
            label={t('common.undo')}
            onPress={handleUndo}
          />
        )}
      </View>
    </Animated.View>
  );
}
