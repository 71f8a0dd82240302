import type { PaymentDetails, PaymentRequest } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { buildRecordSendMutation } from '../../api/requestMutations';
import { formatRequestMessage } from '../../i18n/requestMessages';
import { useServices } from '../useServices';
import { useWhatsApp } from '../useWhatsApp';
import { useEnqueueMutation } from './useEnqueueMutation';

type SendRequests = (
  requests: PaymentRequest[],
  details: PaymentDetails,
) => Promise<void>;

/** Opens one message for stored `requests` of one client, and counts the opening. */
export function useSendRequests(): SendRequests {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { sendText } = useWhatsApp();
  const enqueueMutation = useEnqueueMutation();

  return (requests, details) => {
    const text = formatRequestMessage(requests, details, t);
    const sentAt = clock.getNow().toISOString();
    return sendText(text, requests[0]?.clientPhone ?? null, () =>
      Promise.all(
        requests.map(({ id }) =>
          enqueueMutation(buildRecordSendMutation(id, sentAt)),
        ),
      ),
    );
  };
}
