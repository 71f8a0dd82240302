import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type { UserConnection } from './userConnection';

export type Fields = Record<string, unknown>;

/** A document's fields and its ID, which Firestore does not store as a field. */
export type OwnedDocument<Data = Fields> = Data & { id: string };

export type Filter = readonly [
  field: string,
  operator: '==' | '>=' | '<',
  value: string,
];

export type DocumentQuery = {
  collection: string;
  /** Applied in addition to `userId == <the signed-in user>`. */
  filters?: readonly Filter[];
};

export type PageQuery = DocumentQuery & {
  /** Pages are in descending order of this field. */
  orderField: string;
  pageSize: number;
};

/** Returns the fields of the document at `path`, or null if it is absent. */
export async function fetchDocument<Data = Fields>(
  connection: UserConnection,
  path: string,
): Promise<Data | null> {
  const snapshot = await connection.run(firestore =>
    getDoc(doc(firestore, path)),
  );
  return (snapshot.data() as Data | undefined) ?? null;
}

export async function fetchOwnedDocuments<Data = Fields>(
  connection: UserConnection,
  { collection: collectionName, filters = [] }: DocumentQuery,
  constraints: QueryConstraint[] = [],
): Promise<OwnedDocument<Data>[]> {
  const snapshot = await connection.run(firestore =>
    getDocs(
      query(
        collection(firestore, collectionName),
        where('userId', '==', connection.userId),
        ...filters.map(filter => where(...filter)),
        ...constraints,
      ),
    ),
  );
  return snapshot.docs.map(document => ({
    ...(document.data() as Data),
    id: document.id,
  }));
}

/** Returns the page after the document `cursor`, or the first page for null. */
export function fetchOwnedPage(
  connection: UserConnection,
  pageQuery: PageQuery,
  cursor: OwnedDocument | null,
): Promise<OwnedDocument[]> {
  const { orderField, pageSize } = pageQuery;
  return fetchOwnedDocuments(connection, pageQuery, [
    orderBy(orderField, 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor === null ? [] : [startAfter(cursor[orderField], cursor.id)]),
    limit(pageSize),
  ]);
}
