import {
  formatMoney,
  hasGroupingSeparator,
  parseAmount,
  type Currency,
} from '@morocota/core';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { tw } from '../../theme';
import FieldError from './FieldError';
import { INPUT_APPEARANCE } from './fieldStyle';
import StyledText, { TABULAR_FIGURES } from './StyledText';
import { estimateWidthEm, useFittedFontSize } from './useFittedFontSize';
import { useReturnKeyLabel } from './useReturnKeyLabel';

type Props = TextInputProps & {
  /** Read by screen readers. */
  label: string;
  value: string;
  currency: Currency;
  error: string | null;
  /** Drawn at the right of the input: a CurrencyPicker or a unit. */
  accessory: ReactNode;
  ref?: Ref<TextInput>;
};

const MAX_FONT_SIZE = 34;
const CARET_WIDTH_EM = 0.3;

/** The large, frameless amount input of a card. It never alters typed text. */
export default function AmountField({
  label,
  value,
  currency,
  error,
  accessory,
  ...inputProps
}: Props) {
  const { t } = useTranslation();
  const { fontSize, handleLayout } = useFittedFontSize(
    estimateWidthEm(value) + CARET_WIDTH_EM,
    MAX_FONT_SIZE,
  );
  const returnKeyLabel = useReturnKeyLabel(inputProps.returnKeyType);
  const amount = parseAmount(value);

  return (
    <View>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`} onLayout={handleLayout}>
          <TextInput
            {...INPUT_APPEARANCE}
            aria-label={label}
            value={value}
            placeholder="0"
            inputMode="decimal"
            returnKeyType="done"
            inputAccessoryViewButtonLabel={returnKeyLabel}
            autoCorrect={false}
            allowFontScaling={false}
            style={[
              tw`min-h-12 p-0 font-semibold text-primary`,
              TABULAR_FIGURES,
              { fontSize },
            ]}
            {...inputProps}
          />
        </View>
        {accessory}
      </View>
      {amount.ok && hasGroupingSeparator(value) && (
        <StyledText variant="caption" color="secondary">
          {t('common.readAs', { value: formatMoney(amount.value, currency) })}
        </StyledText>
      )}
      <FieldError message={error} />
    </View>
  );
}
