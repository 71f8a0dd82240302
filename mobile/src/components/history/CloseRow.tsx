import {
  capitalizeText,
  formatDecimal,
  getDailyChangePct,
  type RatePoint,
} from '@morocota/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import ChangeBadge from '../rates/ChangeBadge';
import { useDayText } from './useDayText';

type Props = { point: RatePoint; today: string };

export default memo(function CloseRow({ point, today }: Props) {
  const { t } = useTranslation();
  const dayText = useDayText(point.day, 'medium', today);
  return (
    <View
      accessible
      style={tw`min-h-13 flex-row flex-wrap content-center items-center gap-x-3 border-b border-line py-2`}
    >
      <StyledText>
        {point.day === today
          ? `${t('rates.today')}, ${dayText}`
          : capitalizeText(dayText)}
      </StyledText>
      <View style={tw`grow flex-row items-center justify-end gap-1.5`}>
        <StyledText weight="semibold">{formatDecimal(point.value)}</StyledText>
        <View style={tw`min-w-17 items-end`}>
          <ChangeBadge changePct={getDailyChangePct(point)} />
        </View>
      </View>
    </View>
  );
});
