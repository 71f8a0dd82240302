import { FOREIGN_CURRENCIES, RATE_TYPES } from '@morocota/core';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AmountField from '../../components/common/AmountField';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import CurrencyPicker from '../../components/common/CurrencyPicker';
import FieldLabel from '../../components/common/FieldLabel';
import RatePicker from '../../components/common/RatePicker';
import { useFormField } from '../../components/forms/useFormField';
import QuoteSummary from '../../components/requests/QuoteSummary';
import StaleRateBanner from '../../components/requests/StaleRateBanner';
import type { RequestForm } from '../../hooks/requests/useRequestForm';
import { tw } from '../../theme';

type Props = {
  requestForm: RequestForm;
  shouldFocusAmount?: boolean;
  isPriceLocked?: boolean;
  isCurrencyLocked?: boolean;
};

export default function PriceFields({
  requestForm,
  shouldFocusAmount = false,
  isPriceLocked = false,
  isCurrencyLocked = false,
}: Props) {
  const { t } = useTranslation();
  const { form, rates, rate, quote, isQuoteKept } = requestForm;
  const { control } = form;
  const amountField = useFormField(control, 'amount');
  const currency = useWatch({ control, name: 'currency' });
  const { field: rateTypeField } = useController({ control, name: 'rateType' });
  const currentRate = rate && {
    currency,
    rateType: rateTypeField.value,
    rateUsed: rate.value,
    rateValueDate: rate.valueDate,
  };

  return (
    <>
      <Card isHighlighted style={tw`gap-1`}>
        <FieldLabel text={t('requests.form.amount')} />
        <AmountField
          {...amountField}
          label={t('requests.form.amount')}
          currency={currency}
          error={
            requestForm.isAmountBelowPayments
              ? t('validation.amount_below_payments')
              : amountField.error
          }
          autoFocus={shouldFocusAmount}
          readOnly={isPriceLocked}
          accessory={
            <CurrencyPicker
              currencies={FOREIGN_CURRENCIES}
              value={currency}
              isDisabled={isPriceLocked || isCurrencyLocked}
              onChange={requestForm.selectCurrency}
            />
          }
        />
        <QuoteSummary
          rate={quote ?? currentRate}
          amountBs={quote?.amountBs ?? null}
        />
      </Card>
      {!isPriceLocked && (
        <RatePicker
          choices={RATE_TYPES}
          value={rateTypeField.value}
          currency={currency}
          rates={rates}
          onChange={rateTypeField.onChange}
        />
      )}
      {!isQuoteKept && <StaleRateBanner rate={rate} />}
      {requestForm.isRateMissing && (
        <Banner tone="warning" message={t('requests.form.rateMissing')} />
      )}
    </>
  );
}
