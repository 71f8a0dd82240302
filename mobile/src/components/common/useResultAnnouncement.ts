import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const TYPING_PAUSE_MS = 800;

/** The iOS counterpart of `aria-live`, which only Android implements. */
export function useResultAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text === null || Platform.OS !== 'ios') {
      return undefined;
    }
    const timer = setTimeout(
      () =>
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
          queue: true,
        }),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
