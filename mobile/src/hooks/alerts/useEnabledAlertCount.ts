import { useAlertSettings } from './useAlertSettings';

/** Counts the enabled rate alerts, and the daily summary as one more. */
export function useEnabledAlertCount(): number {
  return useAlertSettings()
    .documents.flatMap(({ enabled, dailySummary }) => [enabled, dailySummary])
    .filter(Boolean).length;
}
