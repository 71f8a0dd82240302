import {
  capitalizeText,
  formatDecimal,
  getCaracasDay,
  getDailyChangePct,
  type RatePoint,
} from '@morocota/core';
import { memo } from 'react';
import { View } from 'react-native';
import { describeDay, type TextContext } from '../../i18n/rateTexts';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import ChangeBadge from '../rates/ChangeBadge';

type Props = { point: RatePoint; context: TextContext };

export default memo(function CloseRow({ point, context }: Props) {
  const dayText = describeDay(point.day, 'medium', context);
  return (
    <View
      accessible
      style={tw`min-h-13 flex-row flex-wrap content-center items-center gap-x-3 border-b border-line py-2`}
    >
      <StyledText>
        {point.day === getCaracasDay(context.now)
          ? `${context.t('rates.today')}, ${dayText}`
          : capitalizeText(dayText)}
      </StyledText>
      <View style={tw`grow flex-row items-center justify-end gap-1.5`}>
        <StyledText weight="semibold">{formatDecimal(point.value)}</StyledText>
        <View style={tw`min-w-17 items-end`}>
          <ChangeBadge changePct={getDailyChangePct(point)} context={context} />
        </View>
      </View>
    </View>
  );
});
