import { getCaracasDay } from '../time/caracasTime';

type DatedSnapshot = { valueDate: string; fetchedAt?: string };

/**
 * Selects the earliest value date on or after today in Caracas, else the latest.
 * Ley del IVA art. 25: a non-banking day uses the next valueDate.
 */
export function selectEffectiveSnapshot<T extends DatedSnapshot>(
  snapshots: T[],
  now: Date,
): T | null {
  const today = getCaracasDay(now);
  const timeline = listNewestPerValueDate(snapshots);
  return (
    timeline.find(({ valueDate }) => valueDate >= today) ??
    timeline[timeline.length - 1] ??
    null
  );
}

/** Selects the published snapshot that follows the effective one. */
export function selectNextSnapshot<T extends DatedSnapshot>(
  snapshots: T[],
  now: Date,
): T | null {
  const today = getCaracasDay(now);
  const [, nextSnapshot] = listNewestPerValueDate(snapshots).filter(
    ({ valueDate }) => valueDate >= today,
  );
  return nextSnapshot ?? null;
}

/** Returns one snapshot per value date, in ascending order. */
export function listNewestPerValueDate<T extends DatedSnapshot>(
  snapshots: T[],
): T[] {
  const newestByValueDate = new Map<string, T>();
  for (const snapshot of snapshots) {
    const newest = newestByValueDate.get(snapshot.valueDate);
    if ((snapshot.fetchedAt ?? '') >= (newest?.fetchedAt ?? '')) {
      newestByValueDate.set(snapshot.valueDate, snapshot);
    }
  }
  return [...newestByValueDate.values()].sort((first, second) =>
    first.valueDate < second.valueDate ? -1 : 1,
  );
}
