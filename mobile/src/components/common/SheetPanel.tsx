import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, tw } from '../../theme';
import StyledText from './StyledText';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
};

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;
const TIMING = { duration: MOTION_DURATION_MS };

export default function SheetPanel({
  title,
  onClose,
  children,
  footer,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.set(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          offset.set(withTiming(0, TIMING));
          if (dy > DISMISS_DISTANCE) {
            onClose();
          }
        },
      }),
    [offset, onClose],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={tw`flex-1 bg-scrim`}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[tw`grow`, { minHeight: insets.top + 12 }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          tw`shrink rounded-t-2xl border-t border-line bg-surface`,
          { paddingBottom: insets.bottom + 12 },
          slideStyle,
        ]}
      >
        <View style={tw`gap-4 px-4 pb-3 pt-2.5`} {...dragResponder.panHandlers}>
          <View style={tw`h-1 w-9 self-center rounded-full bg-field`} />
          <StyledText role="heading" variant="subtitle" style={tw`text-[20px]`}>
            {title}
          </StyledText>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`gap-3 px-4`}
        >
          {children}
        </ScrollView>
        {footer && <View style={tw`gap-2 px-4 pt-5`}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
