import type { VerifyLoginReply, VerifyLoginRequest } from '@morocota/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useLanguage } from '../../i18n/useLanguage';
import { useCallFunction } from '../useCallFunction';
import { useSession } from '../useSession';
import { usePendingLogin } from './usePendingLogin';

/** A mutation that takes the code, and signs in if the server accepts it. */
export function useVerifyLogin(
  email: string,
): UseMutationResult<VerifyLoginReply, Error, string> {
  const language = useLanguage();
  const { signInWithToken } = useSession();
  const { setPendingEmail } = usePendingLogin();
  const verifyLogin = useCallFunction<VerifyLoginRequest, VerifyLoginReply>(
    'verifyLogin',
  );
  // A code works once, so a retry of signInWithToken must reuse its token.
  const acceptedReplies = useRef(new Map<string, VerifyLoginReply>()).current;

  return useMutation({
    mutationFn: async (code: string) => {
      const reply =
        acceptedReplies.get(code) ??
        (await verifyLogin({ email, language, code }));
      if (reply.status === 'verified') {
        acceptedReplies.set(code, reply);
        setPendingEmail(null);
        await signInWithToken(reply.token);
      }
      return reply;
    },
  });
}
