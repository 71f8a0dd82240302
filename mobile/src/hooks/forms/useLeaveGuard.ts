import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { LeaveFormSheetProps } from '../../components/forms/LeaveFormSheet';

type LeaveGuard = {
  sheetProps: LeaveFormSheetProps;
  /** Call it after saving and before navigating away. */
  allowLeaving: () => void;
};

/**
 * Asks before the back button, gesture or key removes a changed form. While
 * `isSaving` it ignores them, since the save then navigates from this screen.
 */
export function useLeaveGuard(isDirty: boolean, isSaving: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty || isSaving, ({ data }) => {
    if (isAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (!isSaving) {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function handleLeave(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    sheetProps: {
      isVisible: blockedAction !== null,
      onLeave: handleLeave,
      onClose: () => setBlockedAction(null),
    },
    allowLeaving: () => {
      isAllowedRef.current = true;
    },
  };
}
