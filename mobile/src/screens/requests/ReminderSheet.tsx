import {
  createCurrentQuote,
  isQuoteOutdated,
  listClientDebts,
  selectRate,
  type Client,
} from '@morocota/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/common/BottomSheet';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import MenuRow from '../../components/common/MenuRow';
import Toggle from '../../components/common/Toggle';
import SaveErrorBanner from '../../components/forms/SaveErrorBanner';
import MessagePreview from '../../components/requests/MessagePreview';
import StaleRateBanner from '../../components/requests/StaleRateBanner';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { usePaymentProfile } from '../../hooks/paymentProfile/usePaymentProfile';
import { usePendingRequests } from '../../hooks/requests/usePendingRequests';
import { useRequestEdits } from '../../hooks/requests/useRequestEdits';
import { useSendOrPrompt } from '../../hooks/requests/useSendOrPrompt';
import { useRates } from '../../hooks/useRates';
import { formatRequestMessage } from '../../i18n/requestMessages';

type Props = { client: Client; onClose: () => void };

/** Previews and sends one message with everything that `client` owes. */
export default function ReminderSheet({ client, onClose }: Props) {
  const { t } = useTranslation();
  const { rates, now } = useRates();
  const { profile } = usePaymentProfile();
  const { requoteRequest } = useRequestEdits();
  const sendOrPrompt = useSendOrPrompt();
  const submission = useSubmission<'send'>();
  const [shouldRequote, setShouldRequote] = useState(false);

  const debts = listClientDebts(usePendingRequests().documents, client);
  const requotes = debts.flatMap(debt => {
    const quote =
      isQuoteOutdated(debt, now) && createCurrentQuote(debt, rates, now);
    return quote ? { request: debt, quote } : [];
  });
  const selectedRequotes = shouldRequote ? requotes : [];
  const listedDebts = debts.map(debt => ({
    ...debt,
    ...selectedRequotes.find(({ request }) => request === debt)?.quote,
  }));
  const staleRate = selectedRequotes
    .map(({ quote }) => selectRate(rates, quote.currency, quote.rateType))
    .find(rate => rate?.isStale);

  async function sendReminder(): Promise<void> {
    const results = await Promise.all(
      selectedRequotes.map(({ request, quote }) =>
        requoteRequest(request, quote),
      ),
    );
    const failure = results.find(result => !result.ok);
    if (failure !== undefined) {
      submission.setErrorMessage(failure.errorMessage);
      return;
    }
    // iOS freezes if a Modal unmounts while it presents the share sheet.
    onClose();
    await sendOrPrompt(listedDebts);
  }

  const requoteLabel = t('requests.detail.reminder.requote');
  return (
    <BottomSheet
      isVisible
      title={t('requests.detail.reminder.title')}
      onClose={onClose}
      footer={
        <>
          <SaveErrorBanner message={submission.errorMessage} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.dismiss')}
              onPress={onClose}
            />
            <Button
              icon={MessageCircle}
              label={t('requests.detail.reminder.send')}
              isDisabled={debts.length === 0}
              isBusy={submission.activeName !== null}
              onPress={() => submission.runAction('send', sendReminder)}
            />
          </ButtonRow>
        </>
      }
    >
      {requotes.length > 0 && (
        <MenuRow
          icon={RefreshCw}
          label={requoteLabel}
          accessory={
            <Toggle
              label={requoteLabel}
              isOn={shouldRequote}
              onChange={setShouldRequote}
            />
          }
        />
      )}
      <StaleRateBanner rate={staleRate ?? null} />
      {debts.length > 0 && (
        <MessagePreview text={formatRequestMessage(listedDebts, profile, t)} />
      )}
    </BottomSheet>
  );
}
