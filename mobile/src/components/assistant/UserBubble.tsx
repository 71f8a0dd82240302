import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import Button from '../common/Button';
import StyledText from '../common/StyledText';

type Props = {
  text: string;
  hasFailed: boolean;
  canRetry: boolean;
  onRetry: () => void;
};

export default function UserBubble({
  text,
  hasFailed,
  canRetry,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={tw`items-end pl-8`}>
      <View
        style={tw`max-w-full rounded-2xl rounded-br bg-accent-tint px-3.5 py-2.5`}
      >
        <StyledText
          selectable
          accessibilityLabel={t('assistant.userMessage', { text })}
          style={tw`text-[15px]`}
        >
          {text}
        </StyledText>
      </View>
      {hasFailed && (
        <View style={tw`flex-row flex-wrap items-center justify-end gap-x-3`}>
          <StyledText color="decrease">{t('assistant.notSent')}</StyledText>
          <Button
            variant="link"
            label={t('common.retry')}
            isDisabled={!canRetry}
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}
