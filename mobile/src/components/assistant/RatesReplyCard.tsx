import {
  formatBs,
  formatNumericDay,
  formatPercent,
  formatTime,
  getCaracasDay,
  type Language,
  type Rate,
  type RateKey,
  type RatesReply,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import AmountText from '../common/AmountText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

type Props = { reply: RatesReply; onOpenHistory: (rateKey: RateKey) => void };

export default function RatesReplyCard({ reply, onOpenHistory }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { rates, gap } = reply;
  const isSingleRate = rates.length === 1;
  return (
    <Card style={tw`py-1`}>
      {gap && (
        <View accessible style={tw`border-b border-line py-3`}>
          <StyledText color="secondary">{t('common.gap')}</StyledText>
          <AmountText
            text={formatPercent(gap.gapPct, language)}
            color="accent"
            maxFontSize={26}
          />
          <StyledText weight="medium">{formatBs(gap.gapBs)}</StyledText>
        </View>
      )}
      {rates.map((rate, index) => (
        <Touchable
          key={rate.key}
          onPress={() => onOpenHistory(rate.key)}
          style={[
            tw`items-start gap-0.5 py-2.5`,
            index > 0 && tw`border-t border-line`,
          ]}
        >
          <View
            style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3 self-stretch`}
          >
            <StyledText color="secondary">
              {t(`common.rateName.${rate.key}`)}
            </StyledText>
            {!isSingleRate && (
              <StyledText variant="heading">{formatBs(rate.value)}</StyledText>
            )}
          </View>
          {isSingleRate && (
            <AmountText
              text={formatBs(rate.value)}
              color="accent"
              maxFontSize={26}
            />
          )}
          <View
            style={tw`flex-row flex-wrap items-center gap-x-2 self-stretch`}
          >
            <StyledText variant="caption" color="tertiary">
              {describeRateTime(rate, language, t)}
            </StyledText>
            {rate.isStale && <Badge tone="warning" text={t('common.stale')} />}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

/** A BCV rate holds for its value date; the others move during the day. */
function describeRateTime(
  rate: Rate,
  language: Language,
  t: TFunction,
): string {
  if (rate.key === 'BCV_USD' || rate.key === 'BCV_EUR') {
    const day = formatNumericDay(rate.valueDate);
    return t('common.valueDate', { day });
  }
  const day = formatNumericDay(getCaracasDay(rate.fetchedAt));
  return `${day} · ${formatTime(rate.fetchedAt, language)}`;
}
