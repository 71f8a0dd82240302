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

/** Asks before the back button, gesture or key removes a changed form. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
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
