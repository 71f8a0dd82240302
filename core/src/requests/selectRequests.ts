import { createSearchKey } from '../input/text';
import { memoizeByObject } from './memoizeByObject';
import type { PaymentRequest } from './paymentRequest';

export const REQUEST_FILTERS = ['pending', 'paid', 'all'] as const;

export type RequestFilter = (typeof REQUEST_FILTERS)[number];

const PHONE_QUERY = /^[\d +().-]+$/;

// Unicode normalization is slow, and each keystroke searches every request.
const getSearchText = memoizeByObject(
  ({ clientLabel, concept, clientPhone }: PaymentRequest) =>
    createSearchKey(`${clientLabel} ${concept} ${clientPhone ?? ''}`),
);

/** Orders pending requests first, newest first, then paid ones by `paidAt`. */
export function filterRequests(
  requests: PaymentRequest[],
  filter: RequestFilter,
): PaymentRequest[] {
  const getSortKey = (request: PaymentRequest): string =>
    request.paidAt === null ? `1${request.createdAt}` : `0${request.paidAt}`;
  return sortDescending(
    requests.filter(request => filter === 'all' || request.status === filter),
    getSortKey,
  );
}

/** Matches every word of `query` in label, concept or phone, ignoring case and accents. */
export function searchRequests(
  requests: PaymentRequest[],
  query: string,
): PaymentRequest[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') {
    return requests;
  }
  const words = queryKey.split(' ');
  const phoneDigits = PHONE_QUERY.test(queryKey)
    ? queryKey.replace(/\D/g, '')
    : '';
  return requests.filter(request => {
    const text = getSearchText(request);
    return (
      words.every(word => text.includes(word)) ||
      matchesPhone(request.clientPhone, phoneDigits)
    );
  });
}

export function sortDescending(
  requests: PaymentRequest[],
  getSortKey: (request: PaymentRequest) => string,
): PaymentRequest[] {
  // The ID breaks ties, so that rows keep their order across refreshes.
  return requests
    .map(request => ({ request, sortKey: getSortKey(request) + request.id }))
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ request }) => request);
}

function matchesPhone(phone: string | null, digits: string): boolean {
  if (phone === null || digits === '') {
    return false;
  }
  return phone.includes(digits) || `58${phone.slice(1)}`.startsWith(digits);
}
