import type { PaymentRequest } from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import { usePaymentProfile } from '../paymentProfile/usePaymentProfile';
import { useSendRequests } from './useSendRequests';

/** Without a payment profile, opens its form, which sends `requests` once saved. */
export function useSendOrPrompt(): (
  requests: PaymentRequest[],
) => Promise<void> {
  const navigation = useNavigation();
  const { profile } = usePaymentProfile();
  const sendRequests = useSendRequests();

  return async requests => {
    if (profile === null) {
      navigation.navigate('PaymentProfile', { requestsToSend: requests });
    } else {
      await sendRequests(requests, profile);
    }
  };
}
