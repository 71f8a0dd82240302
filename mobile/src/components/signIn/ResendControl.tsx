import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import Button from '../common/Button';
import StyledText from '../common/StyledText';

type Props = {
  remainingSeconds: number;
  isSending: boolean;
  onResend: () => void;
};

export default function ResendControl({
  remainingSeconds,
  isSending,
  onResend,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={tw`min-h-11 items-start justify-center`}>
      {remainingSeconds > 0 ? (
        <StyledText color="secondary">
          {t('signIn.resendIn', { time: formatCountdown(remainingSeconds) })}
        </StyledText>
      ) : (
        <Button
          variant="link"
          label={t('signIn.resend')}
          isBusy={isSending}
          onPress={onResend}
        />
      )}
    </View>
  );
}

/** `0:42` */
function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
