import { findSoleDebtor, listClientDebts, type Client } from '@morocota/core';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../components/common/Banner';
import OfflineBanner from '../../components/common/OfflineBanner';
import Placeholder from '../../components/common/Placeholder';
import PlaceholderGroup from '../../components/common/PlaceholderGroup';
import FilterBar from '../../components/requests/FilterBar';
import MatchesCard from '../../components/requests/MatchesCard';
import OwedCard from '../../components/requests/OwedCard';
import type { RequestList } from '../../hooks/requests/useRequestList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRates } from '../../hooks/useRates';
import { tw } from '../../theme';
import RejectedChanges from './RejectedChanges';
import ReminderSheet from './ReminderSheet';

type Props = Omit<ComponentProps<typeof FilterBar>, 'canSearch'> & {
  list: RequestList;
  isSearching: boolean;
};

export default function ListHeader({
  list,
  isSearching,
  ...filterProps
}: Props) {
  const { t } = useTranslation();
  const { rates, now } = useRates();
  const isOnline = useIsOnline();
  const [remindedClient, setRemindedClient] = useState<Client | null>(null);
  const { recent, matches, hasRequests } = list;
  const isSearchOpen = filterProps.query !== null;
  // A total of the few requests known before the first fetch would be wrong.
  const isIncomplete = !recent.isLoaded && !recent.isLoading && hasRequests;
  const debtor = isSearching ? findSoleDebtor(matches) : null;

  return (
    <View style={tw`gap-3 px-4`}>
      {!isOnline && <OfflineBanner message={t('requests.list.offline')} />}
      {(isIncomplete || (isOnline && recent.isLoaded && recent.hasFailed)) && (
        <Banner
          tone="warning"
          message={t(
            isIncomplete
              ? 'requests.list.incomplete'
              : 'requests.list.refreshFailed',
          )}
          action={{ label: t('common.retry'), onPress: recent.refresh }}
        />
      )}
      <RejectedChanges />
      {!isSearchOpen && recent.isLoading && (
        <PlaceholderGroup>
          <Placeholder style={tw`h-50`} />
        </PlaceholderGroup>
      )}
      {!isSearchOpen && recent.isLoaded && hasRequests && (
        <OwedCard requests={recent.requests} rates={rates} now={now} />
      )}
      <FilterBar {...filterProps} canSearch={hasRequests} />
      {isSearching && recent.isLoaded && matches.length > 0 && (
        <MatchesCard
          matches={matches}
          rates={rates}
          debtCount={
            debtor ? listClientDebts(recent.requests, debtor).length : 0
          }
          onRemind={() => setRemindedClient(debtor)}
        />
      )}
      {remindedClient !== null && (
        <ReminderSheet
          client={remindedClient}
          onClose={() => setRemindedClient(null)}
        />
      )}
    </View>
  );
}
