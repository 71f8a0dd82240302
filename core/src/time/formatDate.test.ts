import { formatDay, formatNumericDay, formatTime } from './formatDate';

test.each([
  ['medium', 'es', 'jue 14 ene'],
  ['medium', 'en', 'Thu, Jan 14'],
  ['long', 'es', 'jueves 14 de enero'],
])(
  'formatDay in style %s and language %s prints %s',
  (style, language, expected) => {
    expect(formatDay('2027-01-14', style, language)).toBe(expected);
  },
);

test.each([
  ['es', '5:40\u00A0p.\u00A0m.'],
  ['en', '5:40\u00A0PM'],
])('formatTime in %s prints Caracas time', (language, expected) => {
  expect(formatTime('2027-01-14T21:40:00Z', language)).toBe(expected);
});

test('formatNumericDay prints the day first', () => {
  expect(formatNumericDay('2027-01-14')).toBe('14/01');
});
