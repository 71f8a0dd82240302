import { useTranslation } from 'react-i18next';
import { useRequest } from '../../hooks/requests/useRequest';
import type { StackScreenProps } from '../../navigation/routes';
import StackScreenLayout from '../StackScreenLayout';
import MissingRequestState from './MissingRequestState';
import RejectedChanges from './RejectedChanges';
import RequestDetail from './RequestDetail';

export default function RequestDetailScreen({
  route,
}: StackScreenProps<'RequestDetail'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const { document, syncStatus, ...status } = useRequest(requestId);

  return document === null ? (
    <StackScreenLayout title={t('requests.detail.title')}>
      <RejectedChanges documentId={requestId} />
      <MissingRequestState status={status} />
    </StackScreenLayout>
  ) : (
    <RequestDetail
      request={document}
      isSyncPending={syncStatus === 'pending'}
    />
  );
}
