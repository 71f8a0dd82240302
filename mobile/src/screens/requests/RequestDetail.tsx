import {
  createCurrentQuote,
  getBalanceBsAtRate,
  isCollectible,
  isQuoteOutdated,
  type PaymentRequest,
} from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import DeferredContent from '../../components/common/DeferredContent';
import MenuRow from '../../components/common/MenuRow';
import RoundButton from '../../components/common/RoundButton';
import RowGroup from '../../components/common/RowGroup';
import DeleteRequestSheet from '../../components/requests/DeleteRequestSheet';
import OlderRateNotice from '../../components/requests/OlderRateNotice';
import PaymentList from '../../components/requests/PaymentList';
import RequestFacts from '../../components/requests/RequestFacts';
import RequestFooter from '../../components/requests/RequestFooter';
import RequestHero from '../../components/requests/RequestHero';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { useRequestActions } from '../../hooks/requests/useRequestActions';
import { useSendOrPrompt } from '../../hooks/requests/useSendOrPrompt';
import { useRates } from '../../hooks/useRates';
import StackScreenLayout from '../StackScreenLayout';
import PaymentSheet from './PaymentSheet';
import RejectedChanges from './RejectedChanges';
import ReminderSheet from './ReminderSheet';
import RequestTools from './RequestTools';
import RequoteSheet from './RequoteSheet';

type Props = { request: PaymentRequest; isSyncPending: boolean };

type Sheet = 'delete' | 'payment' | 'reminder' | 'requote' | 'resend';

export default function RequestDetail({ request, isSyncPending }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rates, now } = useRates();
  const { toggleStatus, deleteRequest, removePayment } = useRequestActions();
  const sendOrPrompt = useSendOrPrompt();
  const { activeName, runAction } = useSubmission<'send' | 'toggleStatus'>();
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const closeSheet = (): void => setSheet(null);
  const isOwed = isCollectible(request);
  const isOutdated = isOwed && isQuoteOutdated(request, now);
  const currentQuote = createCurrentQuote(request, rates, now);
  const hasRateChanged =
    currentQuote !== null && currentQuote.rateUsed !== request.rateUsed;
  const handleRequote = (): void => setSheet('requote');

  function handleSend(): void {
    if (isOutdated && hasRateChanged) {
      setSheet('resend');
    } else {
      runAction('send', () => sendOrPrompt([request]));
    }
  }

  function handleToggleStatus(): void {
    runAction('toggleStatus', () => toggleStatus(request));
  }

  function handleDelete(): void {
    navigation.goBack();
    deleteRequest(request);
  }

  return (
    <StackScreenLayout
      title={t('requests.detail.title')}
      actions={
        <>
          <RoundButton
            icon={Pencil}
            label={t('requests.detail.edit')}
            onPress={() =>
              navigation.navigate('EditRequest', { requestId: request.id })
            }
          />
          <RoundButton
            icon={Trash}
            label={t('requests.detail.delete')}
            onPress={() => setSheet('delete')}
          />
        </>
      }
      footer={
        <RequestFooter
          request={request}
          isSending={activeName === 'send'}
          onSend={handleSend}
          onMarkPaid={handleToggleStatus}
          onDone={navigation.goBack}
        />
      }
    >
      <RequestHero request={request} isSyncPending={isSyncPending} />
      <RejectedChanges documentId={request.id} />
      {isOutdated && (
        <OlderRateNotice
          currentBalanceBs={
            currentQuote && getBalanceBsAtRate(request, currentQuote.rateUsed)
          }
          onRequote={handleRequote}
        />
      )}
      {request.status === 'pending' && !isOwed && (
        <Banner
          tone="info"
          icon={CircleCheck}
          message={t('requests.detail.covered')}
        />
      )}
      <RequestFacts request={request} now={now} />
      {request.payments.length > 0 && (
        <PaymentList
          request={request}
          onRemove={payment => removePayment(request, payment)}
        />
      )}
      {request.status === 'paid' && (
        <RowGroup>
          <MenuRow
            icon={Undo2}
            label={t('requests.reopen')}
            accessory={null}
            onPress={handleToggleStatus}
          />
        </RowGroup>
      )}
      {isOwed && (
        <DeferredContent>
          <RequestTools
            request={request}
            onAddPayment={() => setSheet('payment')}
            onRequote={hasRateChanged && !isOutdated ? handleRequote : null}
            onRemind={() => setSheet('reminder')}
          />
        </DeferredContent>
      )}
      {sheet === 'delete' && (
        <DeleteRequestSheet
          request={request}
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
      {sheet === 'payment' && (
        <PaymentSheet request={request} onClose={closeSheet} />
      )}
      {sheet === 'reminder' && (
        <ReminderSheet client={request} onClose={closeSheet} />
      )}
      {(sheet === 'requote' || sheet === 'resend') && currentQuote && (
        <RequoteSheet
          request={request}
          quote={currentQuote}
          isBeforeSending={sheet === 'resend'}
          onClose={closeSheet}
        />
      )}
    </StackScreenLayout>
  );
}
