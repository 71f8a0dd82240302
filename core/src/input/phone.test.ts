import { formatPhone, parseOptionalPhone, parsePhone } from './phone';

test.each([
  '0414-123.45.67',
  '414 1234567',
  '+58 414-1234567',
  '+58 0414 1234567',
  '584141234567',
  '0058 (414) 123 4567',
  '\u202A+58 414\u20111234567\u202C',
])('parsePhone normalizes %j', text => {
  expect(parsePhone(text)).toEqual({ ok: true, value: '04141234567' });
});

test('parsePhone accepts any 04xx prefix', () => {
  expect(parsePhone('0422 1234567')).toEqual({
    ok: true,
    value: '04221234567',
  });
});

test.each([
  ['', 'phone_required'],
  ['0212-5551234', 'phone_not_mobile'],
  ['+57 300 1234567', 'phone_not_mobile'],
  ['+41 41 234 567', 'phone_not_mobile'],
  ['0414-555-01', 'phone_too_short'],
  ['041412345678', 'phone_too_long'],
])('parsePhone rejects %j with %s', (text, errorCode) => {
  expect(parsePhone(text)).toEqual({ ok: false, errorCode });
});

test('parseOptionalPhone reads blank text as null', () => {
  expect(parseOptionalPhone('  ')).toEqual({ ok: true, value: null });
});

test('formatPhone groups the digits', () => {
  expect(formatPhone('04141234567')).toBe('0414-123-4567');
});
