import {
  formatMoney,
  formatRate,
  formatSignedMoney,
  subtractMoney,
  type Money,
  type Rate,
} from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

type Props = {
  name: string;
  rate: Rate;
  /** The amount at `rate`. */
  result: Money | null;
  /** The amount at the selected rate. */
  selectedResult: Money | null;
  /** Absent for a rate that cannot be selected. */
  onPress?: () => void;
};

const ROW_STYLE = tw`flex-row flex-wrap items-center gap-x-3 py-2.5`;

export default function ComparisonRow({
  name,
  rate,
  result,
  selectedResult,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const content = (
    <>
      <View style={tw`max-w-full`}>
        <StyledText weight="semibold">{name}</StyledText>
        <StyledText
          variant="caption"
          color={rate.isStale ? 'warning' : 'tertiary'}
        >
          {formatRate(rate.value)}
          {rate.isStale && ` · ${t('common.stale')}`}
        </StyledText>
      </View>
      <View style={tw`max-w-full grow`}>
        <StyledText
          weight="semibold"
          align="right"
          color={result ? 'primary' : 'tertiary'}
        >
          {result ? formatMoney(result.amount, result.currency) : '—'}
        </StyledText>
        {result && selectedResult && (
          <StyledText variant="caption" color="tertiary" align="right">
            {formatSignedMoney(
              subtractMoney(result.amount, selectedResult.amount),
              result.currency,
            )}
          </StyledText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={ROW_STYLE}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={ROW_STYLE}>
      {content}
    </View>
  );
}
