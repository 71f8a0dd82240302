import {
  convertToBs,
  createQuote,
  formatBs,
  selectDraftRate,
  type AssistantMessage,
  type DraftReply,
} from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DraftCard from '../../components/assistant/DraftCard';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import { useToast } from '../../components/common/toastContext';
import StaleRateBanner from '../../components/requests/StaleRateBanner';
import { useMarkDraftSaved } from '../../hooks/assistant/useMarkDraftSaved';
import { useCreateRequest } from '../../hooks/requests/useCreateRequest';
import { useRequest } from '../../hooks/requests/useRequest';
import { useRates } from '../../hooks/useRates';

type Props = { message: AssistantMessage; draft: DraftReply };

export default function DraftMessage({ message, draft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const createRequest = useCreateRequest();
  const markDraftSaved = useMarkDraftSaved();
  const { rates, now } = useRates();
  const requestId = message.id;
  const { document: request, syncStatus, isLoaded } = useRequest(requestId);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { details, price } = draft;
  const rate = selectDraftRate(draft.rate, message.createdAt, rates, now);
  const quote = createQuote(price, rate, now);
  const draftedAmountBs = convertToBs(price.amount, draft.rate.value);

  async function handleConfirm(): Promise<void> {
    setIsSaving(true);
    setErrorMessage(null);
    const result = await createRequest({ requestId, details, quote });
    if (result.ok) {
      await markDraftSaved(requestId);
      showToast({ message: t('assistant.draft.saved') });
    } else {
      setErrorMessage(result.errorMessage);
    }
    setIsSaving(false);
  }

  function handleEdit(): void {
    navigation.navigate('NewRequest', {
      prefill: {
        ...price,
        ...details,
        requestId,
        sourceAmountBs: quote.amountBs,
      },
    });
  }

  // While saving, `request` is the queued write, which the server can still reject.
  if (!isSaving && request !== null) {
    const status = syncStatus === 'rejected' ? 'rejected' : request.status;
    return (
      <DraftCard status={status} details={request} quote={request}>
        <Button
          variant="secondary"
          label={t('assistant.draft.open')}
          onPress={() => navigation.navigate('RequestDetail', { requestId })}
        />
      </DraftCard>
    );
  }
  if (!isSaving && message.isDraftSaved) {
    const status = isLoaded ? 'deleted' : 'pending';
    return <DraftCard status={status} details={details} quote={null} />;
  }
  return (
    <DraftCard status="unsaved" details={details} quote={quote}>
      {quote.amountBs !== draftedAmountBs && (
        <Banner
          tone="info"
          icon={RefreshCw}
          message={t('assistant.draft.requoted', {
            amount: formatBs(draftedAmountBs),
          })}
        />
      )}
      <StaleRateBanner rate={rate} />
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('assistant.draft.edit')}
          isDisabled={isSaving}
          onPress={handleEdit}
        />
        <Button
          label={t('assistant.draft.confirm')}
          isBusy={isSaving}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </DraftCard>
  );
}
