import {
  formatBs,
  formatNationalId,
  formatPhone,
  type PartialPayment,
  type PaymentProfile,
  type PaymentRequest,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import type { DocumentChanges } from '../../api/mutations';
import { PAYMENT_PROFILES_COLLECTION } from '../../api/requestMutations';
import type { RejectedChange } from '../../components/requests/RejectedChangeCard';
import type requests from '../../i18n/catalogs/requests';
import type { OutboxEntry, RejectionCause } from '../useOutbox';
import { describeRejection } from './describeRejection';

type ChangeSummary = {
  kind: keyof typeof requests.es.sync.rejected;
  /** What the user entered, so that it can be entered again. */
  values: (string | null | undefined)[];
};

export function describeRejectedEntry(
  entry: OutboxEntry,
  cause: RejectionCause,
  t: TFunction,
): RejectedChange {
  const { kind, values } = summarizeEntry(entry);
  return {
    entryId: entry.id,
    title: t(`requests.sync.rejected.${kind}`),
    subject: [...new Set(values)].filter(Boolean).join(' · '),
    reason: describeRejection(entry.mutation, cause, t),
    canRetry: cause !== 'not-found',
  };
}

function summarizeEntry({
  mutation,
  baseDocument,
}: OutboxEntry): ChangeSummary {
  const clientLabel = (baseDocument as PaymentRequest | null)?.clientLabel;
  if (mutation.type === 'delete') {
    return { kind: 'delete', values: [clientLabel] };
  }
  if (mutation.type === 'update') {
    const { kind, values } = summarizeChanges(mutation);
    return { kind, values: [clientLabel, ...values] };
  }
  if (mutation.collection === PAYMENT_PROFILES_COLLECTION) {
    const profile = mutation.fields as PaymentProfile;
    return {
      kind: 'paymentProfile',
      values: [
        profile.bankName,
        formatNationalId(profile),
        formatPhone(profile.phone),
      ],
    };
  }
  return { kind: 'create', values: listFieldValues(mutation.fields) };
}

function summarizeChanges(changes: DocumentChanges): ChangeSummary {
  const { fields = {}, increments, arrayAppends, arrayRemovals } = changes;
  const payment = (arrayAppends ?? arrayRemovals)?.payments as
    PartialPayment | undefined;
  if (payment !== undefined) {
    return {
      kind: arrayAppends ? 'addPayment' : 'removePayment',
      values: [formatBs(payment.amountBs), payment.reference],
    };
  }
  if (increments !== undefined) {
    return { kind: 'recordSend', values: [] };
  }
  if ('status' in fields) {
    const kind = fields.status === 'paid' ? 'markPaid' : 'reopen';
    return { kind, values: [] };
  }
  const kind = 'amountBs' in fields ? 'quote' : 'edit';
  return { kind, values: listFieldValues(fields) };
}

function listFieldValues({
  clientLabel,
  clientPhone,
  concept,
  amountBs,
}: Partial<PaymentRequest>): ChangeSummary['values'] {
  return [
    clientLabel,
    clientPhone && formatPhone(clientPhone),
    concept,
    amountBs === undefined ? null : formatBs(amountBs),
  ];
}
