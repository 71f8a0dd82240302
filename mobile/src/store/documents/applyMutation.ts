import { areValuesEqual } from '../../api/areValuesEqual';
import type { OwnedDocument } from '../../api/documents';
import type { DocumentChanges, Mutation } from '../../api/mutations';

/** Returns what Firestore would store. Null is an absent document. */
export function applyMutation(
  document: OwnedDocument | null,
  mutation: Mutation,
): OwnedDocument | null {
  switch (mutation.type) {
    case 'create':
    case 'set':
      return { ...mutation.fields, id: mutation.documentId };
    case 'update':
      return document && applyChanges(document, mutation);
    case 'delete':
      return null;
  }
}

function applyChanges(
  document: OwnedDocument,
  {
    fields,
    increments = {},
    arrayAppends = {},
    arrayRemovals = {},
  }: DocumentChanges,
): OwnedDocument {
  const result: OwnedDocument = { ...document, ...fields };
  const getArray = (field: string): unknown[] => result[field] as unknown[];
  for (const [field, amount] of Object.entries(increments)) {
    result[field] = (result[field] as number) + amount;
  }
  for (const [field, element] of Object.entries(arrayAppends)) {
    if (!getArray(field).some(other => areValuesEqual(other, element))) {
      result[field] = [...getArray(field), element];
    }
  }
  for (const [field, element] of Object.entries(arrayRemovals)) {
    result[field] = getArray(field).filter(
      other => !areValuesEqual(other, element),
    );
  }
  return result;
}
