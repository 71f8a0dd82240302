import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { OwnedDocument, PageQuery } from '../api/documents';
import { useUserData } from './useAppData';
import { useCollection } from './useCollection';
import { useMatchingDocuments } from './useMatchingDocuments';

type OwnedDocumentPagesResult<Data> = {
  /** Unordered, with pending writes applied. */
  documents: OwnedDocument<Data>[];
  /** True until the last page has been loaded. */
  hasMore: boolean;
  isLoadingMore: boolean;
  hasFailed: boolean;
  /** Loads the next page, the first one included. */
  loadMore: () => void;
};

/** Documents that are fetched page by page, on request, and not stored. */
export function useOwnedDocumentPages<Data>(
  query: PageQuery,
): OwnedDocumentPagesResult<Data> {
  const cache = useUserData().getCollection(query.collection);
  const { documents } = useCollection(query.collection);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } =
    useInfiniteQuery({
      queryKey: ['pages', query],
      queryFn: ({ pageParam }) => cache.loadPage(query, pageParam),
      initialPageParam: null as OwnedDocument | null,
      getNextPageParam: page => page[query.pageSize - 1] ?? null,
      enabled: false,
    });
  const loadMore = useCallback(() => {
    fetchNextPage({ cancelRefetch: false });
  }, [fetchNextPage]);
  return {
    documents: useMatchingDocuments<Data>(documents, query.filters),
    hasMore: data === undefined || hasNextPage,
    isLoadingMore: isFetching,
    hasFailed: isError && !isFetching,
    loadMore,
  };
}
