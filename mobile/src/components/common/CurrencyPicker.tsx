import { getCurrencyLabel, type Currency } from '@morocota/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { tw } from '../../theme';
import Select from './Select';
import StyledText from './StyledText';

type Props<Value extends Currency> = {
  currencies: readonly Value[];
  value: Value;
  onChange: (currency: Value) => void;
  isDisabled?: boolean;
};

function CurrencyPicker<Value extends Currency>({
  currencies,
  ...selectProps
}: Props<Value>) {
  const { t } = useTranslation();
  const options = currencies.map(currency => ({
    value: currency,
    label: getCurrencyLabel(currency),
    detail: t(`common.currencyName.${currency as Currency}`),
  }));
  return (
    <Select
      {...selectProps}
      label={t('common.currency')}
      options={options}
      align="right"
      style={tw`min-h-11 rounded-full border border-line bg-raised px-3.5`}
    >
      <StyledText weight="semibold">
        {getCurrencyLabel(selectProps.value)}
      </StyledText>
    </Select>
  );
}

export default memo(CurrencyPicker) as typeof CurrencyPicker;
