import { createSearchKey, parseClientLabel, parseConcept } from './text';

test('parseClientLabel turns line breaks into spaces', () => {
  expect(parseClientLabel(' Ana\r\nBanco:\u20280102 ')).toEqual({
    ok: true,
    value: 'Ana Banco: 0102',
  });
});

test('parseClientLabel rejects invisible text', () => {
  expect(parseClientLabel('\u200B ')).toEqual({
    ok: false,
    errorCode: 'client_label_required',
  });
});

test.each([
  [60, true],
  [61, false],
])('parseClientLabel with %d characters has ok %s', (length, expected) => {
  expect(parseClientLabel('a'.repeat(length)).ok).toBe(expected);
});

test.each([
  [0, true],
  [120, true],
  [121, false],
])('parseConcept with %d characters has ok %s', (length, expected) => {
  expect(parseConcept('a'.repeat(length)).ok).toBe(expected);
});

test('createSearchKey ignores case and accents', () => {
  expect(createSearchKey('  PANADERÍA  José')).toBe('panaderia jose');
});
