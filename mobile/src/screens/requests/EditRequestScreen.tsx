import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../hooks/requests/useRequest';
import type { StackScreenProps } from '../../navigation/routes';
import StackScreenLayout from '../StackScreenLayout';
import EditRequestForm from './EditRequestForm';
import MissingRequestState from './MissingRequestState';

export default function EditRequestScreen({
  route,
}: StackScreenProps<'EditRequest'>) {
  const { t } = useTranslation();
  const { document, ...status } = useRequest(route.params.requestId);
  // The form edits the version that it opened with, so that a change or deletion
  // on another device neither clears it nor is mistaken for the user's edit.
  const [openedRequest, setOpenedRequest] = useState(document);
  if (openedRequest === null && document !== null) {
    setOpenedRequest(document);
  }

  return openedRequest === null ? (
    <StackScreenLayout title={t('requests.form.editTitle')}>
      <MissingRequestState status={status} />
    </StackScreenLayout>
  ) : (
    <EditRequestForm request={openedRequest} />
  );
}
