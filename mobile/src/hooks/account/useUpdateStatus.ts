import {
  getUpdateStatus,
  type AppConfig,
  type UpdateStatus,
} from '@morocota/core';
import { fetchDocument } from '../../api/documents';
import { useCachedQuery } from '../useCachedQuery';
import { useServices } from '../useServices';

export function useUpdateStatus(): UpdateStatus {
  const { device } = useServices();
  const { data: config = null } = useCachedQuery({
    queryKey: ['appConfig'],
    fetchData: connection => fetchDocument<AppConfig>(connection, 'config/app'),
  });
  return getUpdateStatus(device.appVersion, config);
}
