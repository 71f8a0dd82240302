import { formatBs } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeRate, type AppliedRate } from '../../i18n/describeRate';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import { useResultAnnouncement } from '../common/useResultAnnouncement';

type Props = { rate: AppliedRate | null; amountBs: number | null };

/** The Bs amount of the request form, beside the rate that explains it. */
export default function QuoteSummary({ rate, amountBs }: Props) {
  const { t } = useTranslation();
  const amountText = amountBs === null ? null : formatBs(amountBs);
  useResultAnnouncement(amountText);
  return (
    <View
      accessible
      aria-live="polite"
      style={tw`mt-1 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 rounded-lg bg-raised px-3 py-2`}
    >
      <StyledText color="secondary" style={tw`text-[13px]`}>
        {rate === null ? t('requests.list.noRate') : describeRate(rate, t)}
      </StyledText>
      <StyledText
        variant="subtitle"
        color={amountBs === null ? 'tertiary' : 'accent'}
        style={tw`text-[20px]`}
      >
        {amountText ?? '— Bs'}
      </StyledText>
    </View>
  );
}
