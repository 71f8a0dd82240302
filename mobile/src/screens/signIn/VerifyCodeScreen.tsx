import {
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MINUTES,
  LOGIN_RESEND_INTERVAL_SECONDS,
  type VerifyLoginReply,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';
import Banner from '../../components/common/Banner';
import IconCircle from '../../components/common/IconCircle';
import OfflineBanner from '../../components/common/OfflineBanner';
import StyledText from '../../components/common/StyledText';
import { useToast } from '../../components/common/toastContext';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import CodeField from '../../components/signIn/CodeField';
import ResendControl from '../../components/signIn/ResendControl';
import { useCountdown } from '../../hooks/signIn/useCountdown';
import { useFitsAboveKeyboard } from '../../hooks/signIn/useFitsAboveKeyboard';
import { usePendingLogin } from '../../hooks/signIn/usePendingLogin';
import { useRequestLogin } from '../../hooks/signIn/useRequestLogin';
import { useVerifyLogin } from '../../hooks/signIn/useVerifyLogin';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StackScreenProps } from '../../navigation/routes';
import { colors, tw } from '../../theme';
import StackScreenLayout from '../StackScreenLayout';

// Height in dp from the top of the screen to the end of the resend control.
const CONTENT_HEIGHT = 460;

export default function VerifyCodeScreen({
  navigation,
  route,
}: StackScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const hasSpaceForHeading = useFitsAboveKeyboard(CONTENT_HEIGHT);
  const { setPendingEmail } = usePendingLogin();
  const resend = useRequestLogin();
  const resendCountdown = useCountdown(LOGIN_RESEND_INTERVAL_SECONDS);
  const verification = useVerifyLogin(email);
  const [code, setCode] = useState('');
  useAnnouncement(verification.isPending ? t('signIn.verifying') : null);

  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingEmail(null)),
    [navigation, setPendingEmail],
  );

  function verifyCode(completeCode: string): void {
    verification.mutate(completeCode, {
      onSuccess: reply => {
        if (reply.status === 'locked') {
          resendCountdown.restart(reply.retryAfterSeconds);
        }
      },
    });
  }

  function handleCodeChange(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === LOGIN_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function handleResend(): void {
    resend.requestCode(email, delaySeconds => {
      setCode('');
      verification.reset();
      resendCountdown.restart(delaySeconds);
      showToast({ message: t('signIn.resent') });
    });
  }

  return (
    <StackScreenLayout>
      <View style={tw`gap-3 px-2 pt-2`}>
        {hasSpaceForHeading && (
          <>
            <IconCircle icon={Mail} size={56} />
            <StyledText role="heading" variant="display" style={tw`mt-2`}>
              {t('signIn.codeTitle')}
            </StyledText>
          </>
        )}
        <StyledText
          variant="heading"
          weight="normal"
          color="secondary"
          style={tw`mb-3`}
        >
          {t('signIn.codeSentTo')} <Text style={tw`text-primary`}>{email}</Text>
          .{' '}
          {t('signIn.codeLifetime', {
            minuteCount: LOGIN_CODE_LIFETIME_MINUTES,
          })}
        </StyledText>
        <CodeField
          code={code}
          onChange={handleCodeChange}
          error={describeRefusal(verification.data, t)}
        />
        {!isOnline && <OfflineBanner message={t('signIn.offline')} />}
        {verification.isError && (
          <Banner
            tone="error"
            message={t('signIn.verifyFailed')}
            action={{
              label: t('common.retry'),
              onPress: () => verifyCode(code),
            }}
          />
        )}
        {resend.errorMessage !== null && (
          <Banner tone="error" message={resend.errorMessage} />
        )}
        {verification.isPending ? (
          <View style={tw`min-h-11 flex-row items-center gap-2`}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <StyledText color="secondary">{t('signIn.verifying')}</StyledText>
          </View>
        ) : (
          <ResendControl
            remainingSeconds={resendCountdown.remainingSeconds}
            isSending={resend.isSending}
            onResend={handleResend}
          />
        )}
        {code === '' && (
          <StyledText variant="caption" color="tertiary">
            {t('signIn.spamHint')}
          </StyledText>
        )}
      </View>
    </StackScreenLayout>
  );
}

function describeRefusal(
  reply: VerifyLoginReply | undefined,
  t: TFunction,
): string | null {
  switch (reply?.status) {
    case 'wrongCode':
      return t('signIn.wrongCode', { count: reply.remainingAttemptCount });
    case 'expired':
      return t('signIn.codeExpired');
    case 'locked':
      return t('signIn.locked');
    default:
      return null;
  }
}
