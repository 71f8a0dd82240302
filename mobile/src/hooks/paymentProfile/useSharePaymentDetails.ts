import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPaymentDetails } from '../../i18n/requestMessages';
import { useWhatsApp } from '../useWhatsApp';
import { usePaymentProfile } from './usePaymentProfile';

/** Without a payment profile, opens its form, which shares the details once saved. */
export function useSharePaymentDetails(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = usePaymentProfile();
  const { sendText } = useWhatsApp();

  return async () => {
    if (profile === null) {
      navigation.navigate('PaymentProfile', { requestsToSend: [] });
    } else {
      await sendText(formatPaymentDetails(profile, t), null);
    }
  };
}
