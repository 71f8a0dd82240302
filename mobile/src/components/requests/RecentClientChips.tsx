import { getClientKey, type Client } from '@morocota/core';
import History from 'lucide-react-native/icons/history';
import Chip from '../common/Chip';
import HorizontalScroll from '../common/HorizontalScroll';

type Props = { clients: Client[]; onSelect: (client: Client) => void };

const MAX_CHIP_COUNT = 8;

export default function RecentClientChips({ clients, onSelect }: Props) {
  if (clients.length === 0) {
    return null;
  }
  return (
    <HorizontalScroll>
      {clients.slice(0, MAX_CHIP_COUNT).map(client => (
        <Chip
          key={getClientKey(client)}
          icon={History}
          label={getChipLabel(client, clients)}
          onPress={() => onSelect(client)}
        />
      ))}
    </HorizontalScroll>
  );
}

/** Distinguishes equal labels by the last digits of their phones. */
function getChipLabel(client: Client, clients: Client[]): string {
  const { clientLabel, clientPhone } = client;
  const hasDuplicateLabel = clients.some(
    other => other !== client && other.clientLabel === clientLabel,
  );
  return hasDuplicateLabel && clientPhone !== null
    ? `${clientLabel} · ${clientPhone.slice(-4)}`
    : clientLabel;
}
