import { createEmptyCloses, HOUR_MS } from '@morocota/core';
import { screen, waitFor } from '@testing-library/react-native';
import { generateRateHistory } from '../../dev/seed/generateRateHistory';
import { createSnapshots } from '../../dev/seed/rateFixtures';
import { pressButton, pressControl, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

/** Wednesday at 19:00 in Caracas. The 90-day and one-year ranges cross New Year. */
const NOW = '2027-02-10T23:00:00Z';
const SNAPSHOTS = [
  ...createSnapshots({ BCV_USD: 1000, P2P_USDT: 1200 }, NOW),
  ...createSnapshots({ BCV_USD: 1010 }, NOW, '2027-02-11'),
];
const USD_CLOSES = {
  '2026-01-05': 300,
  '2026-03-02': 400,
  '2026-12-01': 800,
  '2027-01-04': 790,
  '2027-02-01': 980,
  '2027-02-09': 990,
};
const YEAR_HISTORY = generateRateHistory(new Date(NOW));

const selectRange = name => pressControl('radio', name);
const findChart = name => screen.findByRole('img', { name });

async function openHistory(
  history = { ...createEmptyCloses(), BCV_USD: USD_CLOSES },
) {
  const app = await launchApp({
    now: NOW,
    rates: { snapshots: SNAPSHOTS, history },
  });
  await pressButton('BCV dollar');
  return app;
}

test.each([
  ['7 days', '990,00 Bs on Feb 9, 2027', '990,00', '+1.01%'],
  ['30 days', '980,00 Bs on Feb 1, 2027', '980,00', '+2.04%'],
  ['90 days', '800,00 Bs on Dec 1, 2026', '790,00', '+25.00%'],
  ['1 year', '400,00 Bs on Mar 2, 2026', '400,00', '+150.00%'],
])(
  '%s starts at %s and ends with the effective rate',
  async (rangeName, start, minimum, change) => {
    await openHistory();

    await selectRange(rangeName);

    await findChart(
      `Chart of BCV dollar, ${rangeName}: from ${start} to 1.000,00 Bs on Feb 10, 2027. Minimum ${minimum} Bs, maximum 1.000,00 Bs.`,
    );
    expect(screen.getByText(change)).toBeOnTheScreen();
  },
);

test("tomorrow's rate enters the list at Caracas midnight", async () => {
  const app = await openHistory();
  await screen.findByText('Today, Wed, Feb 10');
  expect(screen.queryByText('1.010,00')).toBeNull();

  await app.advanceClock(5 * HOUR_MS);

  expect(await screen.findByText('Today, Thu, Feb 11')).toBeOnTheScreen();
});

test("a card opens its own rate's history", async () => {
  await launchApp({ now: NOW, rates: { snapshots: SNAPSHOTS } });

  await pressButton('Average');

  expect(
    await findChart(/^Chart of Average.* to 1.100,00 Bs/),
  ).toBeOnTheScreen();
});

test('a rate without closes has an empty state', async () => {
  await openHistory();

  await pressTab('BCV euro');

  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

test('the 30-day chart reads no history document', async () => {
  const app = await openHistory(YEAR_HISTORY);

  await findChart(/30 days/);

  expect(app.network.getRequests('rateHistory')).toEqual([]);
});

test('all long ranges and rates together cost two reads', async () => {
  const app = await openHistory(YEAR_HISTORY);

  await selectRange('1 year');
  await findChart(/1 year/);
  await pressTab('Average');
  await selectRange('90 days');
  await findChart(/Average, 90 days/);

  const documentCounts = app.network
    .getRequests('rateHistory')
    .map(({ body }) => JSON.parse(body).documents.length);
  expect(documentCounts).toEqual([1, 1]);
});

test("a year's list mounts only its first rows", async () => {
  await openHistory(YEAR_HISTORY);

  await selectRange('1 year');
  await findChart(/1 year/);

  const rows = await screen.findAllByText(/^\w{3}, \w{3} \d+(, 2026)?$/);
  expect(rows.length).toBeLessThan(30);
});

test('a range that was viewed is available after an offline launch', async () => {
  const app = await openHistory();
  await selectRange('1 year');
  await findChart(/1 year/);
  await waitFor(async () =>
    expect(
      (await app.storage.getAllKeys()).filter(key =>
        key.includes('rateHistory'),
      ),
    ).toHaveLength(2),
  );
  await app.setIsOnline(false);
  await app.restart();

  await pressButton('BCV dollar');
  await selectRange('1 year');

  expect(await findChart(/from 400,00 Bs on Mar 2, 2026/)).toBeOnTheScreen();
  expect(screen.getByText('This is the saved history.')).toBeOnTheScreen();
});

test('a range with a year that failed to load is unavailable until a retry', async () => {
  const app = await openHistory();
  const restoreNetwork = app.network.intercept('rateHistory/2026', 'fail');
  await selectRange('1 year');
  await screen.findByText('History unavailable');
  restoreNetwork();

  await pressButton('Try again');

  expect(await findChart(/from 400,00 Bs on Mar 2, 2026/)).toBeOnTheScreen();
});
