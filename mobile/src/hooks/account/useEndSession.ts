import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallFunction } from '../useCallFunction';
import { useSession } from '../useSession';

const SIGN_OUT_REASONS = {
  signOutAllDevices: 'revoked',
  deleteAccount: 'deleted',
} as const;

/** A mutation that ends the session on the server, then on this device. */
export function useEndSession(
  functionName: keyof typeof SIGN_OUT_REASONS,
): UseMutationResult<void, Error, void> {
  const { signOut } = useSession();
  const callFunction = useCallFunction<null, null>(functionName);
  return useMutation({
    mutationFn: async () => {
      await callFunction(null);
      await signOut(SIGN_OUT_REASONS[functionName]);
    },
  });
}
