import {
  createEmptyCloses,
  decodeCloses,
  type ClosesBySource,
  type RateHistoryDocument,
} from '@morocota/core';
import { fetchDocument } from './documents';
import type { UserConnection } from './userConnection';

export async function fetchYearCloses(
  connection: UserConnection,
  year: string,
): Promise<ClosesBySource> {
  const document = await fetchDocument<RateHistoryDocument>(
    connection,
    `rateHistory/${year}`,
  );
  return document ? decodeCloses(document) : createEmptyCloses();
}
