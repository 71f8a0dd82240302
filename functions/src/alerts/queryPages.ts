import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 500;

/** Yields the results of `query` in non-empty pages, holding one at a time. */
export async function* queryPages(
  query: Query,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) {
      return;
    }
    page = await pageQuery.startAfter(page.docs[PAGE_SIZE - 1]).get();
  }
}
