import {
  formatRate,
  hasGroupingSeparator,
  parseCustomRate,
  type ForeignCurrency,
} from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateValidationError } from '../../i18n/translateValidationError';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import TextField from '../common/TextField';

type Props = {
  currency: ForeignCurrency;
  value: string;
  onChange: (rateText: string) => void;
};

export default function CustomRateField({ currency, value, onChange }: Props) {
  const { t } = useTranslation();
  const rate = parseCustomRate(value);
  const errorCode = rate.ok || value === '' ? null : rate.errorCode;
  return (
    <View style={tw`gap-1.5`}>
      <TextField
        label={t('calculator.customRate', { currency })}
        placeholder={t('calculator.customRatePlaceholder')}
        inputMode="decimal"
        returnKeyType="done"
        value={value}
        error={translateValidationError(errorCode, t)}
        onChangeText={onChange}
      />
      {rate.ok && hasGroupingSeparator(value) && (
        <StyledText variant="caption" color="secondary">
          {t('common.readAs', { value: `${formatRate(rate.value)} Bs` })}
        </StyledText>
      )}
    </View>
  );
}
