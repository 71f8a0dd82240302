import { extractLoginCode } from './loginCode';

test.each([
  ['', ''],
  ['48', '48'],
  ['048291', '048291'],
  [' 482913\n', '482913'],
  ['482 913', '482913'],
  ['482-913', '482913'],
  ['4 8 2 9 1 3', '482913'],
  ['\u202A482913\u202C', '482913'],
  ['482913 es tu código de Morocota', '482913'],
  ['Vence en 10 minutos. Tu código: 482913', '482913'],
  ['4829137', '482913'],
  ['abc', ''],
])('extractLoginCode(%j) is %j', (text, expectedCode) => {
  expect(extractLoginCode(text)).toBe(expectedCode);
});
