import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isAccessDenied } from '../../api/apiError';
import { isSessionRevoked } from '../../api/authentication';
import { useCallFunction } from '../useCallFunction';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useUserId } from '../useUserId';

const SIGN_OUT_REASONS = {
  signOutAllDevices: 'revoked',
  deleteAccount: 'deleted',
} as const;

/** A mutation that ends the session on the server, then on this device. */
export function useEndSession(
  functionName: keyof typeof SIGN_OUT_REASONS,
): UseMutationResult<void, Error, void> {
  const { signOut } = useSession();
  const { firebase } = useServices();
  const userId = useUserId();
  const callFunction = useCallFunction<null, null>(functionName);
  return useMutation({
    mutationFn: async () => {
      try {
        await callFunction(null);
      } catch (error) {
        // Without a response, only the session tells whether the call succeeded.
        if (
          isAccessDenied(error) ||
          !(await isSessionRevoked(firebase, userId))
        ) {
          throw error;
        }
      }
      await signOut(SIGN_OUT_REASONS[functionName]);
    },
  });
}
