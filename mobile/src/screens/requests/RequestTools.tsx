import {
  formatBankAppText,
  getBalance,
  listClientDebts,
  MAX_PAYMENT_COUNT,
  type PaymentRequest,
} from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Copy from 'lucide-react-native/icons/copy';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldLabel from '../../components/common/FieldLabel';
import MenuRow from '../../components/common/MenuRow';
import RowGroup from '../../components/common/RowGroup';
import { useToast } from '../../components/common/toastContext';
import MessagePreview from '../../components/requests/MessagePreview';
import { usePaymentProfile } from '../../hooks/paymentProfile/usePaymentProfile';
import { usePendingRequests } from '../../hooks/requests/usePendingRequests';
import { useCopyText } from '../../hooks/useCopyText';
import { formatRequestMessage } from '../../i18n/requestMessages';
import { tw } from '../../theme';

type Props = {
  request: PaymentRequest;
  onAddPayment: () => void;
  /** Null hides the action. */
  onRequote: (() => void) | null;
  onRemind: () => void;
};

/** The secondary actions and the message of a request that is still owed. */
export default function RequestTools({
  request,
  onAddPayment,
  onRequote,
  onRemind,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = usePaymentProfile();
  const copyText = useCopyText();
  const showToast = useToast();
  const debts = listClientDebts(usePendingRequests().documents, request);

  function handleAddPayment(): void {
    if (request.payments.length < MAX_PAYMENT_COUNT) {
      onAddPayment();
      return;
    }
    const message = t('requests.detail.payment.limit', {
      maxCount: MAX_PAYMENT_COUNT,
    });
    showToast({ message, isError: true });
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          icon={HandCoins}
          label={t('requests.detail.payment.add')}
          onPress={handleAddPayment}
        />
        {onRequote !== null && (
          <MenuRow
            icon={RefreshCw}
            label={t('requests.detail.requote.action')}
            onPress={onRequote}
          />
        )}
        {debts.length > 1 && (
          <MenuRow
            icon={BellRing}
            label={t('requests.detail.reminder.action', {
              requestCount: debts.length,
            })}
            onPress={onRemind}
          />
        )}
        {profile === null ? (
          <MenuRow
            icon={Landmark}
            label={t('requests.detail.messageWithoutProfile')}
            onPress={() => navigation.navigate('PaymentProfile')}
          />
        ) : (
          <MenuRow
            icon={Copy}
            label={t('requests.detail.copyPaymentDetails')}
            accessory={null}
            onPress={() =>
              copyText(formatBankAppText(profile, getBalance(request).amountBs))
            }
          />
        )}
      </RowGroup>
      <View style={tw`gap-1.5`}>
        <FieldLabel text={t('requests.detail.message')} />
        <MessagePreview text={formatRequestMessage([request], profile, t)} />
      </View>
    </>
  );
}
