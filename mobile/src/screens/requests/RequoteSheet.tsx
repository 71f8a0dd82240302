import {
  formatBs,
  formatMoney,
  formatRate,
  getBalance,
  selectRate,
  type PaymentRequest,
  type Quote,
} from '@morocota/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomSheet from '../../components/common/BottomSheet';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import StyledText from '../../components/common/StyledText';
import { useToast } from '../../components/common/toastContext';
import SaveErrorBanner from '../../components/forms/SaveErrorBanner';
import FigureTile from '../../components/requests/FigureTile';
import StaleRateBanner from '../../components/requests/StaleRateBanner';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { useRequestEdits } from '../../hooks/requests/useRequestEdits';
import { useSendOrPrompt } from '../../hooks/requests/useSendOrPrompt';
import { useRates } from '../../hooks/useRates';
import { colors, tw } from '../../theme';

type Props = {
  request: PaymentRequest;
  /** The request's price at the current rate. */
  quote: Quote;
  /** Both buttons then send the request: requoted, or as it is. */
  isBeforeSending: boolean;
  onClose: () => void;
};

export default function RequoteSheet({
  request,
  quote,
  isBeforeSending,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { rates } = useRates();
  const { requoteRequest } = useRequestEdits();
  const sendOrPrompt = useSendOrPrompt();
  const showToast = useToast();
  const submission = useSubmission<'requote' | 'send'>();
  // `request` already shows the new quote while the write awaits the server.
  const [openedRequest] = useState(request);
  const requotedRequest = { ...request, ...quote };
  const before = getBalance(openedRequest);
  const after = getBalance(requotedRequest);
  const amount = formatMoney(before.amount, request.currency);

  async function sendRequest(sentRequest: PaymentRequest): Promise<void> {
    // iOS freezes if a Modal unmounts while it presents the share sheet.
    onClose();
    await sendOrPrompt([sentRequest]);
  }

  async function saveQuote(): Promise<void> {
    const result = await requoteRequest(request, quote);
    if (!result.ok) {
      submission.setErrorMessage(result.errorMessage);
    } else if (isBeforeSending) {
      await sendRequest(requotedRequest);
    } else {
      onClose();
      showToast({ message: t('requests.detail.requote.done') });
    }
  }

  const labels = isBeforeSending
    ? {
        title: t('requests.detail.requote.resendTitle'),
        decline: t('requests.detail.requote.sendUnchanged'),
        confirm: t('requests.detail.requote.confirmAndSend'),
      }
    : {
        title: t('requests.detail.requote.title'),
        decline: t('common.dismiss'),
        confirm: t('requests.detail.requote.confirm'),
      };
  const handleDecline = isBeforeSending
    ? () => submission.runAction('send', () => sendRequest(request))
    : onClose;

  return (
    <BottomSheet
      isVisible
      title={labels.title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={labels.decline}
            isBusy={submission.activeName === 'send'}
            onPress={handleDecline}
          />
          <Button
            label={labels.confirm}
            isBusy={submission.activeName === 'requote'}
            onPress={() => submission.runAction('requote', saveQuote)}
          />
        </ButtonRow>
      }
    >
      <StyledText color="secondary">
        {before.amountBs === after.amountBs
          ? t('requests.detail.requote.unchangedMessage', { amount })
          : t('requests.detail.requote.message', { amount })}
      </StyledText>
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        <FigureTile
          label={t('requests.detail.requote.before', {
            rate: formatRate(openedRequest.rateUsed),
          })}
          value={formatBs(before.amountBs)}
        />
        <View style={tw`justify-center`}>
          <ArrowRight size={18} color={colors.secondary} />
        </View>
        <FigureTile
          label={t('requests.detail.requote.after', {
            rate: formatRate(quote.rateUsed),
          })}
          value={formatBs(after.amountBs)}
          color="accent"
        />
      </View>
      <StaleRateBanner
        rate={selectRate(rates, quote.currency, quote.rateType)}
      />
      <SaveErrorBanner message={submission.errorMessage} />
    </BottomSheet>
  );
}
