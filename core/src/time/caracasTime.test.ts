import { addDays, getCaracasDay, getCaracasMonthStart } from './caracasTime';

test.each([
  ['2027-01-09T01:00Z', '2027-01-08'],
  ['2027-01-09T03:59:59Z', '2027-01-08'],
  ['2027-01-09T04:00Z', '2027-01-09'],
])('getCaracasDay(%s) is %s', (instant, expected) => {
  expect(getCaracasDay(instant)).toBe(expected);
});

test('getCaracasMonthStart stays in December until Caracas midnight', () => {
  expect(getCaracasMonthStart('2027-01-01T02:00Z')).toBe(
    '2026-12-01T04:00:00.000Z',
  );
});

test('addDays crosses New Year', () => {
  expect(addDays('2027-01-02', -6)).toBe('2026-12-27');
});
