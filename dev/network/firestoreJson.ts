type BatchGetResult = {
  found?: { name: string };
  missing?: string;
  readTime: string;
};

/** Document fields by path, such as `config/app`. Null is an absent document. */
export type DocumentsByPath = Record<string, object | null>;

/** Substitutes `documents` into the JSON of a Firestore `batchGet` response. */
export function replaceDocuments(
  responseJson: string,
  documents: DocumentsByPath,
): string {
  const results: BatchGetResult[] = JSON.parse(responseJson);
  return JSON.stringify(
    results.map(result => replaceDocument(result, documents)),
  );
}

function replaceDocument(
  result: BatchGetResult,
  documents: DocumentsByPath,
): object {
  const { readTime } = result;
  const name = result.found?.name ?? result.missing ?? '';
  const fields = documents[name.split('/documents/')[1] ?? ''];
  if (fields === undefined) {
    return result;
  }
  if (fields === null) {
    return { missing: name, readTime };
  }
  const times = { createTime: readTime, updateTime: readTime };
  return { found: { name, fields: encodeFields(fields), ...times }, readTime };
}

function encodeFields(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, encodeValue(value)]),
  );
}

function encodeValue(value: unknown): object {
  if (value === null) {
    return { nullValue: null };
  }
  if (Array.isArray(value)) {
    return { arrayValue: { values: value.map(encodeValue) } };
  }
  switch (typeof value) {
    case 'string':
      return { stringValue: value };
    case 'number':
      return { doubleValue: value };
    case 'boolean':
      return { booleanValue: value };
    case 'object':
      return { mapValue: { fields: encodeFields(value) } };
    default:
      throw new Error(`Firestore has no encoding for type ${typeof value}.`);
  }
}
