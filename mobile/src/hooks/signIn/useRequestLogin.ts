import type { RequestLoginReply, RequestLoginRequest } from '@morocota/core';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { useCallFunction } from '../useCallFunction';
import { usePendingLogin } from './usePendingLogin';

type RequestLoginResult = {
  /** Calls `onSent` with the seconds until the next code can be requested. */
  requestCode: (email: string, onSent: (delaySeconds: number) => void) => void;
  isSending: boolean;
  errorMessage: string | null;
};

export function useRequestLogin(): RequestLoginResult {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setPendingEmail } = usePendingLogin();
  const requestLogin = useCallFunction<RequestLoginRequest, RequestLoginReply>(
    'requestLogin',
  );
  const mutation = useMutation({
    mutationFn: (email: string) => requestLogin({ email, language }),
  });

  function requestCode(
    email: string,
    onSent: (delaySeconds: number) => void,
  ): void {
    if (mutation.isPending) {
      return;
    }
    mutation.mutate(email, {
      onSuccess: reply => {
        if (reply.status === 'sent' || reply.status === 'alreadySent') {
          setPendingEmail(email);
          onSent(reply.retryAfterSeconds);
        }
      },
    });
  }

  return {
    requestCode,
    isSending: mutation.isPending,
    errorMessage: mutation.isError
      ? t('signIn.sendFailed')
      : describeRefusal(mutation.data, t),
  };
}

function describeRefusal(
  reply: RequestLoginReply | undefined,
  t: TFunction,
): string | null {
  switch (reply?.status) {
    case 'sendFailed':
      return t('signIn.sendFailed');
    case 'locked':
    case 'rateLimited':
      return t(`signIn.sendRefused.${reply.status}`, {
        duration: describeDuration(reply.retryAfterSeconds, t),
      });
    default:
      return null;
  }
}

function describeDuration(durationSeconds: number, t: TFunction): string {
  const minuteCount = Math.ceil(durationSeconds / 60);
  return minuteCount < 60
    ? t('signIn.minutes', { count: minuteCount })
    : t('signIn.hours', { count: Math.ceil(minuteCount / 60) });
}
