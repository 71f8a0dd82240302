import { formatBs } from '@morocota/core';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import Button from '../common/Button';
import StyledText from '../common/StyledText';

type Props = {
  /** The balance at the current rate; null if that rate is unavailable. */
  currentBalanceBs: number | null;
  onRequote: () => void;
};

export default function OlderRateNotice({
  currentBalanceBs,
  onRequote,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={tw`rounded-lg bg-warning-tint px-3 pt-3`}>
      <View style={tw`-mb-1.5 flex-row items-center gap-2`}>
        <ClockAlert size={18} color={colors.warning} />
        <StyledText color="warning" weight="semibold" style={tw`flex-1`}>
          {t('requests.olderRate')}
        </StyledText>
      </View>
      <View style={tw`min-h-11 flex-row items-center gap-3`}>
        <StyledText style={tw`flex-1 py-2 text-[13px]`}>
          {currentBalanceBs === null
            ? t('requests.detail.requote.rateMissing')
            : t('requests.detail.currentAmount', {
                amountBs: formatBs(currentBalanceBs),
              })}
        </StyledText>
        {currentBalanceBs !== null && (
          <Button
            variant="link"
            label={t('requests.detail.requote.confirm')}
            onPress={onRequote}
          />
        )}
      </View>
    </View>
  );
}
