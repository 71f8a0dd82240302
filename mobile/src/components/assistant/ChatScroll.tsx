import { useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { tw } from '../../theme';

type Props = {
  children: ReactNode;
  /** A change scrolls to the end, also if the user had scrolled up. */
  lastMessageId: string | undefined;
};

const END_TOLERANCE_DP = 24;

/**
 * Stays at the end while content grows or the keyboard opens. An inverted list
 * would do that too, but it reverses the screen reader's order.
 */
export default function ChatScroll({ children, lastMessageId }: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const isAtEndRef = useRef(true);
  const offsetRef = useRef(0);

  useEffect(() => {
    isAtEndRef.current = true;
    scrollRef.current?.scrollToEnd({ animated: false });
  }, [lastMessageId]);

  function handleSizeChange(): void {
    if (isAtEndRef.current) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    const distance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distance <= END_TOLERANCE_DP) {
      isAtEndRef.current = true;
    } else if (contentOffset.y < offsetRef.current) {
      isAtEndRef.current = false;
    }
    offsetRef.current = contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLayout={handleSizeChange}
      onContentSizeChange={handleSizeChange}
      onScroll={handleScroll}
      scrollEventThrottle={100}
      contentContainerStyle={tw`grow justify-end gap-3 px-4 py-2`}
    >
      {children}
    </ScrollView>
  );
}
