import type { RequestFilter } from '@morocota/core';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import ListPlaceholder from '../../components/requests/ListPlaceholder';
import type { RequestList } from '../../hooks/requests/useRequestList';

type Props = {
  list: RequestList;
  filter: RequestFilter;
  isSearching: boolean;
  onCreate: () => void;
  onSearchAll: () => void;
};

export default function ListEmptyState({
  list,
  filter,
  isSearching,
  onCreate,
  onSearchAll,
}: Props) {
  const { t } = useTranslation();
  if (list.isLoading) {
    return <ListPlaceholder />;
  }
  if (!list.recent.isLoaded) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('requests.list.loadFailedTitle')}
        message={t('requests.list.loadFailedMessage')}
        action={{
          variant: 'secondary',
          label: t('common.retry'),
          onPress: list.recent.refresh,
        }}
      />
    );
  }
  if (isSearching) {
    const searchAllAction = {
      variant: 'secondary',
      label: t('requests.list.searchAll'),
      onPress: onSearchAll,
    } as const;
    return (
      <EmptyState
        icon={SearchX}
        title={t('requests.list.noMatchesTitle')}
        message={t('requests.list.noMatchesMessage')}
        action={filter === 'all' ? undefined : searchAllAction}
      />
    );
  }
  if (!list.hasRequests) {
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('requests.list.emptyTitle')}
        message={t('requests.list.emptyMessage')}
        action={{
          icon: Plus,
          label: t('requests.list.create'),
          onPress: onCreate,
        }}
      />
    );
  }
  return filter === 'pending' ? (
    <EmptyState
      icon={CircleCheckBig}
      title={t('requests.list.noPendingTitle')}
      message={t('requests.list.noPendingMessage')}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={
        list.older.hasMore
          ? t('requests.list.noRecentPaidTitle')
          : t('requests.list.noPaidTitle')
      }
      message={t('requests.list.noPaidMessage')}
    />
  );
}
