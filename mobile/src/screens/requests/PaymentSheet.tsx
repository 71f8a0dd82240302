import {
  coversBalance,
  createPaymentFormSchema,
  formatBs,
  formatMoney,
  formatSignedMoney,
  getBalance,
  getCurrencyLabel,
  parsePaymentBs,
  subtractMoney,
  type PaymentEntry,
  type PaymentFormInput,
  type PaymentRequest,
} from '@morocota/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountField from '../../components/common/AmountField';
import BottomSheet from '../../components/common/BottomSheet';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import Chip from '../../components/common/Chip';
import StyledText from '../../components/common/StyledText';
import TextField from '../../components/common/TextField';
import { useToast } from '../../components/common/toastContext';
import { useResultAnnouncement } from '../../components/common/useResultAnnouncement';
import { hasVisibleError } from '../../components/forms/errorVisibility';
import LeavePrompt from '../../components/forms/LeavePrompt';
import SaveErrorBanner from '../../components/forms/SaveErrorBanner';
import { useFormField } from '../../components/forms/useFormField';
import FigureTile from '../../components/requests/FigureTile';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { useRequestEdits } from '../../hooks/requests/useRequestEdits';
import { tw } from '../../theme';

type Props = { request: PaymentRequest; onClose: () => void };

export default function PaymentSheet({ request: liveRequest, onClose }: Props) {
  const { t } = useTranslation();
  // `liveRequest` already includes the payment while the write awaits the server.
  const [request] = useState(liveRequest);
  const form = useSchemaForm<PaymentFormInput, PaymentEntry>(
    () => createPaymentFormSchema(request),
    { currency: 'VES', amountBs: '', reference: '' },
  );
  const { control } = form;
  const amountField = useFormField(control, 'amountBs');
  const referenceField = useFormField(control, 'reference');
  const { field: currencyField } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amountBs' },
  });
  const submission = useSubmission<'save'>();
  const { addPayment } = useRequestEdits();
  const showToast = useToast();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  const currency = currencyField.value;
  const otherCurrency = currency === 'VES' ? request.currency : 'VES';
  const balance = getBalance(request);
  const payment = parsePaymentBs(amountField.value, currency, request);
  const paymentBs = payment.ok ? payment.value : 0;
  const hasInput = amountField.value !== '' || referenceField.value !== '';
  const handleClose = hasInput ? () => setIsConfirmingClose(true) : onClose;
  const settlementNote = coversBalance(request, paymentBs)
    ? t('requests.detail.payment.settles')
    : null;
  useResultAnnouncement(settlementNote);

  async function savePayment(entry: PaymentEntry): Promise<void> {
    const result = await addPayment(request, entry);
    if (!result.ok) {
      submission.setErrorMessage(result.errorMessage);
      return;
    }
    onClose();
    showToast({
      message:
        coversBalance(request, entry.amountBs) && !result.isMerged
          ? t('requests.markedPaid')
          : t('requests.detail.payment.added'),
    });
  }

  return (
    <BottomSheet
      isVisible
      title={t('requests.detail.payment.add')}
      onClose={handleClose}
      footer={
        isConfirmingClose ? (
          <LeavePrompt
            onStay={() => setIsConfirmingClose(false)}
            onLeave={onClose}
          />
        ) : (
          <>
            <SaveErrorBanner message={submission.errorMessage} />
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('common.dismiss')}
                onPress={handleClose}
              />
              <Button
                label={t('requests.detail.payment.save')}
                isDisabled={hasVisibleError(form.formState)}
                isBusy={submission.activeName !== null}
                onPress={() =>
                  submission.runAction('save', form.handleSubmit(savePayment))
                }
              />
            </ButtonRow>
          </>
        )
      }
    >
      <AmountField
        {...amountField}
        autoFocus
        label={t('requests.detail.payment.amount')}
        currency={currency}
        accessory={
          <Chip
            icon={ArrowLeftRight}
            label={getCurrencyLabel(currency)}
            aria-label={t('requests.detail.payment.switchCurrency', {
              currency: getCurrencyLabel(currency),
              otherCurrency: getCurrencyLabel(otherCurrency),
            })}
            onPress={() => currencyField.onChange(otherCurrency)}
          />
        }
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <FigureTile
          label={t('requests.detail.payment.currentBalance')}
          value={formatBs(balance.amountBs)}
          caption={formatMoney(balance.amount, request.currency)}
        />
        <FigureTile
          label={t('requests.detail.payment.nextBalance')}
          value={
            payment.ok
              ? formatBs(subtractMoney(balance.amountBs, paymentBs))
              : '—'
          }
          caption={
            payment.ok ? formatSignedMoney(-paymentBs, 'VES') : undefined
          }
          color="accent"
        />
      </View>
      {settlementNote !== null && (
        <StyledText color="increase" aria-live="polite">
          {settlementNote}
        </StyledText>
      )}
      <TextField
        {...referenceField}
        label={t('requests.detail.payment.reference')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
