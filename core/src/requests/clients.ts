import { createSearchKey } from '../input/text';
import { isCollectible } from './balance';
import { memoizeByObject } from './memoizeByObject';
import type { PaymentRequest, RequestDetails } from './paymentRequest';
import { sortDescending } from './selectRequests';

export type Client = Pick<RequestDetails, 'clientLabel' | 'clientPhone'>;

const getLabelKey = memoizeByObject((client: Client) =>
  createSearchKey(client.clientLabel),
);

/**
 * The phone identifies a client, and the label only when there is no phone:
 * a reminder must never list the debts of a namesake.
 */
export function getClientKey(client: Client): string {
  return client.clientPhone ?? `label:${getLabelKey(client)}`;
}

/** Returns each client once, with the most recently charged first. */
export function listRecentClients(requests: PaymentRequest[]): Client[] {
  const clientsByKey = new Map<string, Client>();
  for (const request of sortDescending(requests, item => item.createdAt)) {
    const key = getClientKey(request);
    if (!clientsByKey.has(key)) {
      const { clientLabel, clientPhone } = request;
      clientsByKey.set(key, { clientLabel, clientPhone });
    }
  }
  return [...clientsByKey.values()];
}

export function searchClients(clients: Client[], query: string): Client[] {
  const queryKey = createSearchKey(query);
  return clients.filter(client => getLabelKey(client).includes(queryKey));
}

/** Returns the requests that `client` still owes, oldest first. */
export function listClientDebts(
  requests: PaymentRequest[],
  client: Client,
): PaymentRequest[] {
  const clientKey = getClientKey(client);
  const debts = requests.filter(
    request => isCollectible(request) && getClientKey(request) === clientKey,
  );
  return sortDescending(debts, request => request.createdAt).reverse();
}

/** Returns the client who owes in `requests`, or null if there are none or several. */
export function findSoleDebtor(requests: PaymentRequest[]): Client | null {
  const [debtor, otherDebtor] = listRecentClients(
    requests.filter(isCollectible),
  );
  return debtor !== undefined && otherDebtor === undefined ? debtor : null;
}
