import {
  getCaracasDay,
  isQuoteOutdated,
  type PaymentRequest,
  type RequestFilter,
} from '@morocota/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';
import { REFRESH_COLORS } from '../../components/common/refreshColors';
import DeleteRequestSheet from '../../components/requests/DeleteRequestSheet';
import NewRequestButton from '../../components/requests/NewRequestButton';
import OlderRequestsFooter from '../../components/requests/OlderRequestsFooter';
import RequestRow from '../../components/requests/RequestRow';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { useRequestActions } from '../../hooks/requests/useRequestActions';
import { useRequestList } from '../../hooks/requests/useRequestList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import type { TabScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';
import TabScreenLayout from '../TabScreenLayout';
import ListEmptyState from './ListEmptyState';
import ListHeader from './ListHeader';

// In screen heights, the visible one included. At 3, a fast scroll can stall
// at the last mounted row.
const RENDER_WINDOW_SIZE = 5;
// About five rows fit under the overview card.
const RENDER_BATCH_SIZE = 6;

export default function RequestsScreen({
  navigation,
}: TabScreenProps<'Requests'>) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<RequestFilter>('pending');
  const [query, setQuery] = useState<string | null>(null);
  const [requestToDelete, setRequestToDelete] = useState<PaymentRequest | null>(
    null,
  );
  const list = useRequestList(filter, query ?? '');
  const { recent, older } = list;
  const { toggleStatus, deleteRequest } = useRequestActions();
  const { activeName, runAction } = useSubmission<'refresh'>();

  const today = getCaracasDay(now);
  const isSearching = query !== null && query.trim() !== '';
  const hasOlder =
    filter !== 'pending' && older.hasMore && recent.isLoaded && !list.isLoading;
  // A search with few matches would otherwise fetch every page.
  const shouldLoadOnScroll = hasOlder && !isSearching && !older.hasFailed;
  const isCreateInEmptyState =
    !list.hasRequests && recent.isLoaded && !list.isLoading;

  const handleCreate = (): void => navigation.navigate('NewRequest');
  const handleOpen = useCallback(
    ({ id }: PaymentRequest) =>
      navigation.navigate('RequestDetail', { requestId: id }),
    [navigation],
  );

  return (
    <TabScreenLayout title={t('common.tabs.Requests')} isScrollable={false}>
      <FlatList
        data={list.matches}
        keyExtractor={request => request.id}
        renderItem={({ item: request }) => (
          <RequestRow
            request={request}
            today={today}
            isQuoteOutdated={isQuoteOutdated(request, now)}
            syncStatus={recent.syncStatuses.get(request.id) ?? null}
            onOpen={handleOpen}
            onToggleStatus={toggleStatus}
            onDelete={setRequestToDelete}
          />
        )}
        windowSize={RENDER_WINDOW_SIZE}
        initialNumToRender={RENDER_BATCH_SIZE}
        maxToRenderPerBatch={RENDER_BATCH_SIZE}
        // Clipping detaches the header on Android, which blurs its search field.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={tw`grow pb-20`}
        onEndReached={shouldLoadOnScroll ? older.loadMore : null}
        refreshControl={
          <RefreshControl
            refreshing={activeName === 'refresh'}
            onRefresh={() => runAction('refresh', recent.refresh)}
            {...REFRESH_COLORS}
          />
        }
        ListHeaderComponent={
          <ListHeader
            list={list}
            filter={filter}
            query={query}
            isSearching={isSearching}
            onChangeFilter={setFilter}
            onChangeQuery={setQuery}
          />
        }
        ListEmptyComponent={
          <ListEmptyState
            list={list}
            filter={filter}
            isSearching={isSearching}
            onCreate={handleCreate}
            onSearchAll={() => setFilter('all')}
          />
        }
        ListFooterComponent={
          hasOlder ? (
            <OlderRequestsFooter
              isSearching={isSearching}
              isOnline={isOnline}
              isLoading={older.isLoadingMore}
              hasFailed={older.hasFailed}
              onLoad={older.loadMore}
            />
          ) : null
        }
      />
      {query === null && !isCreateInEmptyState && (
        <NewRequestButton onPress={handleCreate} />
      )}
      {requestToDelete !== null && (
        <DeleteRequestSheet
          request={requestToDelete}
          onConfirm={() => deleteRequest(requestToDelete)}
          onClose={() => setRequestToDelete(null)}
        />
      )}
    </TabScreenLayout>
  );
}
