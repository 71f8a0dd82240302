import { applyCodeInput } from './loginCode';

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
])('%j in an empty field is %j', (text, expectedCode) => {
  expect(applyCodeInput('', text)).toBe(expectedCode);
});

test.each([
  ['a typed digit is appended', '48', '482', '482'],
  ['backspace removes a digit', '482913', '48291', '48291'],
  ['a pasted code replaces a partial one', '48', '48123456', '123456'],
  ['a pasted code replaces a complete one', '482913', '482913123456', '123456'],
  ['autofill replaces the text', '48', '482913', '482913'],
  ['a digit after a complete code starts a new one', '482913', '4829137', '7'],
  ['a space after a complete code is ignored', '482913', '482913 ', '482913'],
])('%s', (_title, previousCode, text, expectedCode) => {
  expect(applyCodeInput(previousCode, text)).toBe(expectedCode);
});
