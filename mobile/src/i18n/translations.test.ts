import { getTranslations } from './translations';

/** Returns `key: placeholder names` for every text under `catalog`. */
function listSignatures(catalog, prefix = '') {
  return Object.entries(catalog)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${prefix}${key}: ${[...new Set(value.match(/{{\w+}}/g))].sort()}`
        : listSignatures(value, `${prefix}${key}.`),
    )
    .sort();
}

test('both languages have the same keys and placeholders', () => {
  expect(listSignatures(getTranslations('en'))).toEqual(
    listSignatures(getTranslations('es')),
  );
});

test('the Spanish text never says "paralelo" or "cancelar"', () => {
  expect(JSON.stringify(Object.values(getTranslations('es')))).not.toMatch(
    /paralelo|cancelar/i,
  );
});
