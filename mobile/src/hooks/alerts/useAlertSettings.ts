import type { AlertSetting } from '@morocota/core';
import {
  useOwnedDocuments,
  type OwnedDocumentsResult,
} from '../useOwnedDocuments';

type AlertSettingsResult = OwnedDocumentsResult<AlertSetting> & {
  /** True if any alert or the daily summary is on. */
  isAnyEnabled: boolean;
};

/** A rate whose alert was never changed has no document. */
export function useAlertSettings(): AlertSettingsResult {
  const result = useOwnedDocuments<AlertSetting>({
    collection: 'alertSettings',
  });
  const isAnyEnabled = result.documents.some(
    ({ enabled, dailySummary }) => enabled || dailySummary,
  );
  return { ...result, isAnyEnabled };
}
