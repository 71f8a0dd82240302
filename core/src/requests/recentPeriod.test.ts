import { getRecentPeriodStart } from './recentPeriod';

test('late in a month the period starts with the Caracas month', () => {
  expect(getRecentPeriodStart(new Date('2027-02-01T03:00:00Z'))).toBe(
    '2027-01-01T04:00:00.000Z',
  );
});

test('early in a month the period covers the last 14 days', () => {
  expect(getRecentPeriodStart(new Date('2027-02-01T14:00:00Z'))).toBe(
    '2027-01-18T04:00:00.000Z',
  );
});
