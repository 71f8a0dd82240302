import {
  addDays,
  convertInput,
  formatDay,
  selectRate,
  type CalculatorInput,
  type CurrentRates,
  type Rate,
  type RateChoice,
  type RateType,
} from '@morocota/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRateTypeName } from '../../i18n/describeRate';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import RowGroup from '../common/RowGroup';
import StyledText from '../common/StyledText';
import ComparisonRow from './ComparisonRow';

type Props = {
  input: CalculatorInput;
  selectedChoice: RateChoice;
  selectedRateValue: number | null;
  rates: CurrentRates;
  nextBcvRate: Rate | null;
  today: string;
  onSelect: (rateType: RateType) => void;
};

const ROW_ORDER: RateType[] = ['BCV', 'AVG', 'P2P'];

function ComparisonList({
  input,
  selectedChoice,
  selectedRateValue,
  rates,
  nextBcvRate,
  today,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const selectedResult = convertInput(input, selectedRateValue)?.result ?? null;

  function renderRow(
    name: string,
    rate: Rate,
    onPress?: () => void,
  ): ReactElement {
    return (
      <ComparisonRow
        key={name}
        name={name}
        rate={rate}
        result={convertInput(input, rate.value)?.result ?? null}
        selectedResult={selectedResult}
        onPress={onPress}
      />
    );
  }

  const rows = ROW_ORDER.flatMap(rateType => {
    const rate = selectRate(rates, input.currency, rateType);
    if (rate === null || rateType === selectedChoice) {
      return [];
    }
    const name =
      rateType === 'P2P'
        ? t('common.rateName.P2P_USDT')
        : getRateTypeName(rateType, input.currency, t);
    return [renderRow(name, rate, () => onSelect(rateType))];
  });
  if (nextBcvRate !== null) {
    const name =
      nextBcvRate.valueDate === addDays(today, 1)
        ? t('calculator.tomorrowRate')
        : t('calculator.nextRate', {
            day: formatDay(nextBcvRate.valueDate, 'medium', language),
          });
    rows.push(renderRow(name, nextBcvRate));
  }
  if (rows.length === 0) {
    return null;
  }

  return (
    <>
      <StyledText role="heading" variant="heading" style={tw`mt-2`}>
        {t('calculator.otherRates')}
      </StyledText>
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

export default memo(ComparisonList);
