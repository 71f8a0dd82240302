import {
  getChangedDetails,
  type PaymentRequest,
  type RequestDetails,
} from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import StyledText from '../../components/common/StyledText';
import { useToast } from '../../components/common/toastContext';
import LeaveFormSheet from '../../components/forms/LeaveFormSheet';
import SaveErrorBanner from '../../components/forms/SaveErrorBanner';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { useRequestEdits } from '../../hooks/requests/useRequestEdits';
import { useRequestForm } from '../../hooks/requests/useRequestForm';
import StackScreenLayout from '../StackScreenLayout';
import ClientFields from './ClientFields';
import PriceFields from './PriceFields';

type Props = { request: PaymentRequest };

export default function EditRequestForm({ request }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestForm = useRequestForm(request, request);
  const { form, quote, isQuoteKept } = requestForm;
  const submission = useSubmission<'save'>();
  const leaveGuard = useLeaveGuard(
    form.formState.isDirty,
    submission.activeName !== null,
  );
  const { editRequest } = useRequestEdits();
  const showToast = useToast();
  const isPaid = request.status === 'paid';
  const hasPayments = request.payments.length > 0;
  const quoteNote = isQuoteKept
    ? t('requests.form.keptQuoteNote')
    : t('requests.form.freezeNote');

  async function saveChanges(details: RequestDetails): Promise<void> {
    const changedDetails = getChangedDetails(request, details);
    const changedQuote = isQuoteKept ? null : quote;
    if (changedQuote !== null || Object.keys(changedDetails).length > 0) {
      const result = await editRequest(
        request.id,
        changedDetails,
        changedQuote,
      );
      if (!result.ok) {
        submission.setErrorMessage(result.errorMessage);
        return;
      }
      showToast({ message: t('requests.form.changesSaved') });
    }
    leaveGuard.allowLeaving();
    navigation.goBack();
  }

  return (
    <StackScreenLayout
      title={t('requests.form.editTitle')}
      footer={
        <>
          <SaveErrorBanner message={submission.errorMessage} />
          <Button
            label={t('requests.form.saveChanges')}
            isDisabled={requestForm.isSubmitDisabled}
            isBusy={submission.activeName !== null}
            onPress={() =>
              submission.runAction('save', form.handleSubmit(saveChanges))
            }
          />
        </>
      }
    >
      <PriceFields
        requestForm={requestForm}
        isPriceLocked={isPaid}
        isCurrencyLocked={hasPayments}
      />
      <StyledText variant="caption" color="secondary">
        {isPaid ? t('requests.form.paidNote') : quoteNote}
        {!isPaid && hasPayments && ` ${t('requests.form.paymentsNote')}`}
      </StyledText>
      <ClientFields form={form} />
      <LeaveFormSheet {...leaveGuard.sheetProps} />
    </StackScreenLayout>
  );
}
