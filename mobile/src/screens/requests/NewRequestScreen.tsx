import {
  convertFromBs,
  formatBs,
  isSamePrice,
  type Quote,
  type RequestDetails,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import StyledText from '../../components/common/StyledText';
import { useToast } from '../../components/common/toastContext';
import LeaveFormSheet from '../../components/forms/LeaveFormSheet';
import SaveErrorBanner from '../../components/forms/SaveErrorBanner';
import NewRequestActions, {
  type NewRequestAction,
} from '../../components/requests/NewRequestActions';
import { useMarkDraftSaved } from '../../hooks/assistant/useMarkDraftSaved';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { useCreateRequest } from '../../hooks/requests/useCreateRequest';
import { useNewRequestId } from '../../hooks/requests/useNewRequestId';
import { useRequestForm } from '../../hooks/requests/useRequestForm';
import { useSendOrPrompt } from '../../hooks/requests/useSendOrPrompt';
import type { RequestPrefill, StackScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';
import StackScreenLayout from '../StackScreenLayout';
import ClientFields from './ClientFields';
import PriceFields from './PriceFields';

export default function NewRequestScreen({
  navigation,
  route,
}: StackScreenProps<'NewRequest'>) {
  const { t } = useTranslation();
  const prefill = route.params?.prefill;
  const requestId = useNewRequestId(prefill?.requestId);
  const requestForm = useRequestForm(prefill ?? {}, null);
  const { form, quote } = requestForm;
  const submission = useSubmission<NewRequestAction>();
  const leaveGuard = useLeaveGuard(
    form.formState.isDirty,
    submission.activeName !== null,
  );
  const createRequest = useCreateRequest();
  const markDraftSaved = useMarkDraftSaved();
  const sendOrPrompt = useSendOrPrompt();
  const showToast = useToast();
  const sourceNote = prefill && quote && describeSource(prefill, quote, t);

  async function saveRequest(
    details: RequestDetails,
    action: NewRequestAction,
  ): Promise<void> {
    if (quote === null) {
      return;
    }
    const result = await createRequest({ requestId, details, quote });
    if (!result.ok) {
      submission.setErrorMessage(result.errorMessage);
      return;
    }
    if (prefill?.requestId !== undefined) {
      markDraftSaved(requestId);
    }
    leaveGuard.allowLeaving();
    navigation.replace('RequestDetail', { requestId });
    showToast({ message: t('requests.form.saved') });
    if (action === 'send') {
      await sendOrPrompt([result.request]);
    }
  }

  function handleAction(action: NewRequestAction): void {
    submission.runAction(
      action,
      form.handleSubmit(details => saveRequest(details, action)),
    );
  }

  return (
    <StackScreenLayout
      title={t('requests.form.newTitle')}
      footer={
        <>
          <SaveErrorBanner message={submission.errorMessage} />
          <NewRequestActions
            activeAction={submission.activeName}
            isDisabled={requestForm.isSubmitDisabled}
            onAction={handleAction}
          />
        </>
      }
    >
      <PriceFields requestForm={requestForm} shouldFocusAmount={!prefill} />
      {sourceNote && <Banner tone="info" icon={Info} message={sourceNote} />}
      <ClientFields form={form} hasSuggestions />
      <StyledText
        variant="caption"
        color="tertiary"
        align="center"
        style={tw`-mb-3 mt-auto`}
      >
        {t('requests.form.freezeNote')}
      </StyledText>
      <LeaveFormSheet {...leaveGuard.sheetProps} />
    </StackScreenLayout>
  );
}

/** Explains why the quote differs from the Bs amount that the user came with. */
function describeSource(
  prefill: RequestPrefill,
  quote: Quote,
  t: TFunction,
): string | null {
  const { sourceAmountBs = quote.amountBs } = prefill;
  if (sourceAmountBs === quote.amountBs || !isSamePrice(prefill, quote)) {
    return null;
  }
  const isRounding =
    convertFromBs(sourceAmountBs, quote.rateUsed) === quote.amount;
  const values = {
    sourceBs: formatBs(sourceAmountBs),
    amountBs: formatBs(quote.amountBs),
    currency: quote.currency,
  };
  return isRounding
    ? t('requests.form.sourceNote', values)
    : t('requests.form.sourceRateNote', values);
}
