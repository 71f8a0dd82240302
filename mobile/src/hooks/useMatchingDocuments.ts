import { useMemo } from 'react';
import type { Filter, OwnedDocument } from '../api/documents';
import {
  selectDocuments,
  type DocumentMap,
} from '../store/documents/collectionState';

/** Compares `filters` by value, so that a caller can pass a literal. */
export function useMatchingDocuments<Data>(
  documents: DocumentMap,
  filters: readonly Filter[] = [],
): OwnedDocument<Data>[] {
  const filtersJson = JSON.stringify(filters);
  return useMemo(
    () => selectDocuments(documents, JSON.parse(filtersJson)),
    [documents, filtersJson],
  ) as OwnedDocument<Data>[];
}
