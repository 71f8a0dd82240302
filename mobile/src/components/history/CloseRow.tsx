import {
  capitalizeText,
  formatDay,
  formatDecimal,
  getDailyChangePct,
  getHistoryYear,
  type RatePoint,
} from '@morocota/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import ChangeBadge from '../rates/ChangeBadge';

type Props = { point: RatePoint; today: string };

export default memo(function CloseRow({ point, today }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const day = formatDay(point.day, 'medium', language);
  const year = getHistoryYear(point.day);
  const dayText =
    year === getHistoryYear(today)
      ? day
      : t('history.dayWithYear', { day, year });
  return (
    <View
      accessible
      style={tw`min-h-13 flex-row flex-wrap content-center items-center gap-x-3 border-b border-line py-2`}
    >
      <StyledText>
        {point.day === today
          ? `${t('rates.today')}, ${day}`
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
