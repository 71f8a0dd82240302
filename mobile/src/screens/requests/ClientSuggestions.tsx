import { formatPhone, searchClients, type Client } from '@morocota/core';
import RecentClientChips from '../../components/requests/RecentClientChips';
import { useRecentClients } from '../../hooks/requests/useRecentClients';

type Props = {
  labelText: string;
  phoneText: string;
  onSelect: (labelText: string, phoneText: string) => void;
};

/** The recent clients that match `labelText`, except one that the form already holds. */
export default function ClientSuggestions({
  labelText,
  phoneText,
  onSelect,
}: Props) {
  const clients = searchClients(useRecentClients(), labelText).filter(
    client =>
      client.clientLabel !== labelText || getPhoneText(client) !== phoneText,
  );
  return (
    <RecentClientChips
      clients={clients}
      onSelect={client => onSelect(client.clientLabel, getPhoneText(client))}
    />
  );
}

function getPhoneText({ clientPhone }: Client): string {
  return clientPhone === null ? '' : formatPhone(clientPhone);
}
