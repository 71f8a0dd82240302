type FetchTimes = { dataUpdatedAt: number; errorUpdatedAt: number };

/** Unlike React Query's `isError`, stays true while a retry is in flight. */
export function hasLastFetchFailed({
  dataUpdatedAt,
  errorUpdatedAt,
}: FetchTimes): boolean {
  return errorUpdatedAt > 0 && errorUpdatedAt >= dataUpdatedAt;
}
