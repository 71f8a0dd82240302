import { parseNationalId, parsePhone } from '@morocota/core';
import fc from 'fast-check';
import { maskNationalIdText, maskPhoneText } from './maskText';

const pastedText = fc
  .tuple(
    fc.constantFrom('', '0414', '414', '+58 ', '0212', 'V-', 'J-', '12.'),
    fc.string({
      unit: fc.constantFrom(...'01234567890123456789-. /a'),
      maxLength: 12,
      size: 'max',
    }),
  )
  .map(parts => parts.join(''));

function typeText(text, maskText) {
  return [...text].reduce(
    (typed, character) => maskText(typed + character),
    '',
  );
}

test.each([
  ['0414-123.45.67', '0414-123-4567'],
  ['414 1234567', '0414-123-4567'],
  ['+58 414-1234567', '0414-123-4567'],
  ['04221234567', '0422-123-4567'],
])('the phone %s becomes %s, typed or pasted', (text, expected) => {
  expect(maskPhoneText(text)).toBe(expected);
  expect(typeText(text, maskPhoneText)).toBe(expected);
});

test.each([
  ['04145', '0414-5'],
  ['0414-', '0414'],
])('the phone prefix %s is masked as %s', (text, expected) => {
  expect(maskPhoneText(text)).toBe(expected);
});

test.each([
  '+57 300 1234567',
  '0212-5551234',
  '041412345678',
  '04141234567 / 04241234567',
])('the invalid phone %s stays as pasted', text => {
  expect(maskPhoneText(text)).toBe(text);
});

test('masking never changes which phone a text means', () => {
  fc.assert(
    fc.property(pastedText, text => {
      expect(parsePhone(maskPhoneText(text)).value).toBe(
        parsePhone(text).value,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['v12345678', 'J', { idType: 'V', text: '12.345.678' }],
  ['V-12.345.678', 'E', { idType: 'V', text: '12.345.678' }],
  ['J-07013380-5', 'V', { idType: 'J', text: '07013380-5' }],
  ['1234', 'V', { idType: 'V', text: '1.234' }],
  ['07013380-', 'J', { idType: 'J', text: '07013380' }],
])('the ID %s under type %s becomes %j', (text, idType, expected) => {
  expect(maskNationalIdText(text, idType)).toEqual(expected);
});

test.each(['123456789', 'V-1234567-8', 'P-12345678', 'J-07013380-4'])(
  'the invalid ID %s stays as pasted',
  text => {
    expect(maskNationalIdText(text, 'V')).toEqual({ idType: 'V', text });
  },
);

test('masking never changes which ID a text means', () => {
  fc.assert(
    fc.property(pastedText, fc.constantFrom('V', 'J'), (text, idType) => {
      const masked = maskNationalIdText(text, idType);
      expect(parseNationalId(masked.text, masked.idType).value).toEqual(
        parseNationalId(text, idType).value,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
