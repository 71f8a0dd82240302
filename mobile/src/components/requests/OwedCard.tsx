import {
  formatBs,
  formatDay,
  formatDecimal,
  formatSignedMoney,
  getMonthCollectedTotal,
  getOwedTotal,
  getRevaluation,
  getCaracasDay,
  listPending,
  type CurrentRates,
  type PaymentRequest,
  type Revaluation,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import AmountText from '../common/AmountText';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import FigureTile from './FigureTile';
import { formatUsdTotal } from './formatUsdTotal';

type Props = { requests: PaymentRequest[]; rates: CurrentRates; now: Date };

function OwedCard({ requests, rates, now }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const owed = getOwedTotal(requests, rates);
  const collected = getMonthCollectedTotal(requests, rates, now);
  const collectedUsd = formatUsdTotal(collected);
  const collectedBs = formatBs(collected.amountBs);
  const subtitle = [
    formatUsdTotal(owed),
    t('requests.list.pendingCount', { count: listPending(requests).length }),
  ]
    .filter(Boolean)
    .join(' · ');
  const title = t('requests.list.owed');

  return (
    <Card isHighlighted style={tw`gap-3`}>
      <View
        accessible
        role="group"
        aria-label={`${title} ${formatBs(owed.amountBs)}, ${subtitle}`}
      >
        <StyledText color="secondary">{title}</StyledText>
        <AmountText
          text={formatDecimal(owed.amountBs)}
          unit="Bs"
          maxFontSize={34}
        />
        <StyledText color="secondary">{subtitle}</StyledText>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <FigureTile
          label={t('requests.list.collectedIn', {
            month: formatDay(getCaracasDay(now), 'month', language),
          })}
          value={collectedUsd ?? collectedBs}
          caption={collectedUsd === null ? undefined : collectedBs}
        />
        <FigureTile
          label={t('requests.list.atCurrentRate')}
          {...describeRevaluation(getRevaluation(requests, rates), t)}
        />
      </View>
    </Card>
  );
}

function describeRevaluation(
  revaluation: Revaluation | null,
  t: TFunction,
): Omit<ComponentProps<typeof FigureTile>, 'label'> {
  if (revaluation === null) {
    return { value: t('requests.list.noRate'), color: 'secondary' };
  }
  if (revaluation.differenceBs === 0) {
    return { value: t('requests.list.noChange'), color: 'secondary' };
  }
  return {
    value: formatSignedMoney(revaluation.differenceBs, 'VES'),
    color: 'accent',
    caption: `= ${formatBs(revaluation.amountBs)}`,
  };
}

export default memo(OwedCard);
