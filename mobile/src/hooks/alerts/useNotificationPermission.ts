import { useEffect, useState } from 'react';
import { useAppStatus } from '../useAppStatus';
import { useServices } from '../useServices';

/**
 * Requests the permission when `isNeeded` becomes true. After a refusal it
 * checks again on each return to the foreground.
 */
export function useNotificationPermission(isNeeded: boolean): {
  isDenied: boolean;
} {
  const { push } = useServices();
  const isActive = useAppStatus() === 'active';
  // Null until the request is answered: before that, Android reports "denied".
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const isAnswered = isGranted !== null;

  useEffect(() => {
    if (isNeeded && !isAnswered) {
      push.requestPermission().then(setIsGranted);
    }
  }, [push, isNeeded, isAnswered]);

  useEffect(() => {
    if (isAnswered && isActive) {
      push.hasPermission().then(setIsGranted);
    }
  }, [push, isAnswered, isActive]);

  return { isDenied: isGranted === false };
}
