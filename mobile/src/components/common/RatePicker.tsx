import {
  formatRate,
  getRateKey,
  selectRate,
  type CurrentRates,
  type ForeignCurrency,
  type RateChoice,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { tw } from '../../theme';
import { getFieldStyle } from './fieldStyle';
import type { Option } from './OptionRow';
import Select from './Select';
import StyledText from './StyledText';

type Props<Value extends RateChoice> = {
  /** RATE_TYPES, or RATE_CHOICES to offer a custom rate. */
  choices: readonly Value[];
  value: Value;
  onChange: (choice: Value) => void;
  currency: ForeignCurrency;
  rates: CurrentRates;
  isDisabled?: boolean;
};

function RatePicker<Value extends RateChoice>({
  choices,
  currency,
  rates,
  ...selectProps
}: Props<Value>) {
  const { t } = useTranslation();
  const options = choices.map(choice => ({
    ...describeChoice(choice, currency, rates, t),
    value: choice,
  }));
  const selected = describeChoice(selectProps.value, currency, rates, t);
  return (
    <Select
      {...selectProps}
      label={t('common.rate')}
      options={options}
      style={getFieldStyle(false, false)}
    >
      <StyledText color="secondary">{t('common.rate')}</StyledText>
      <StyledText variant="heading" align="right" style={tw`flex-1 py-2`}>
        {selected.label}
        {selected.detail !== undefined && (
          <Text style={tw`font-normal text-secondary`}> {selected.detail}</Text>
        )}
      </StyledText>
    </Select>
  );
}

export default memo(RatePicker) as typeof RatePicker;

function describeChoice(
  choice: RateChoice,
  currency: ForeignCurrency,
  rates: CurrentRates,
  t: TFunction,
): Omit<Option<RateChoice>, 'value'> {
  const label = t(`common.rateType.${choice}`);
  if (choice === 'CUSTOM') {
    return { label };
  }
  if (getRateKey(currency, choice) === null) {
    return { label, note: t('common.rateNotOffered'), isDisabled: true };
  }
  const rate = selectRate(rates, currency, choice);
  if (rate === null) {
    return { label, note: t('common.rateMissing'), isDisabled: true };
  }
  const isDollarBased = currency === 'EUR' && choice === 'AVG';
  return {
    label,
    detail: formatRate(rate.value),
    note: isDollarBased ? t('common.rateDollarBased') : undefined,
  };
}
