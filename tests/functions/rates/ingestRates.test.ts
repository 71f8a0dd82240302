import { DAY_MS, getCurrentRates, HOUR_MS, MINUTE_MS } from '@morocota/core';
import { logger } from 'firebase-functions';
import { setUpIngestion } from './setUpIngestion';

const context = setUpIngestion();
const { firestore, ingest, readSummary, readHistory, listSnapshots } = context;

beforeEach(() => jest.spyOn(logger, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function readCurrentRates() {
  const { snapshots } = await readSummary();
  return getCurrentRates(snapshots, context.clock.getNow());
}

async function ingestAfter(durationMs) {
  context.clock.advance(durationMs);
  await ingest();
}

function publishBcvRate(valueDate, usdBs) {
  context.sources.setBcvRates({ valueDate, usdBs, eurBs: 1006.03263992 });
}

function expectErrorLog(text) {
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining(text));
}

describe('successful fetches', () => {
  test('a snapshot has the published precision and value date', async () => {
    await ingest();

    expect(await listSnapshots('BCV_EUR')).toEqual([
      {
        id: 'BCV_EUR_2026-12-18T14:00:00.000Z',
        source: 'BCV_EUR',
        valueBs: 1006.03263992,
        valueDate: '2026-12-18',
        publishedAt: '2026-12-18T14:00:00.000Z',
        fetchedAt: '2026-12-18T14:00:00.000Z',
      },
    ]);
  });

  test('history and summary get a close per source', async () => {
    await ingest();

    const expected = {
      BCV_USD: { '2026-12-18': 940.7704 },
      BCV_EUR: { '2026-12-18': 1006.03263992 },
      P2P_USDT: { '2026-12-18': 1117.28 },
    };
    expect(await readHistory('2026')).toEqual(expected);
    expect((await readSummary()).closes).toEqual(expected);
  });

  test('a confirmation only advances fetchedAt', async () => {
    await ingest();
    await ingestAfter(5 * MINUTE_MS);

    expect(await listSnapshots('BCV_USD')).toMatchObject([
      {
        publishedAt: '2026-12-18T14:00:00.000Z',
        fetchedAt: '2026-12-18T14:05:00.000Z',
      },
    ]);
  });

  test('a changed value adds a snapshot and replaces the close', async () => {
    await ingest();
    context.sources.setP2pRate(1120.5);
    await ingestAfter(5 * MINUTE_MS);

    expect(await listSnapshots('P2P_USDT')).toHaveLength(2);
    expect((await readHistory('2026')).P2P_USDT).toEqual({
      '2026-12-18': 1120.5,
    });
  });

  test('the P2P value date is the Caracas day, not the UTC day', async () => {
    await ingestAfter(13 * HOUR_MS);

    expect((await readCurrentRates()).P2P_USDT.valueDate).toBe('2026-12-18');
  });

  test("Monday's rate, published on Friday, applies from Saturday", async () => {
    await ingest();
    publishBcvRate('2026-12-21', 947.4028);
    await ingestAfter(9 * HOUR_MS);
    expect((await readCurrentRates()).BCV_USD.value).toBe(940.7704);

    context.clock.advance(5 * HOUR_MS);
    expect((await readCurrentRates()).BCV_USD.value).toBe(947.4028);
  });

  test('the summary drops snapshots of older value dates', async () => {
    for (const valueDate of ['2026-12-18', '2026-12-19', '2026-12-20']) {
      publishBcvRate(valueDate, 940);
      await ingest();
      context.clock.advance(DAY_MS);
    }

    const { snapshots } = await readSummary();
    expect(
      snapshots
        .filter(({ source }) => source === 'BCV_USD')
        .map(({ valueDate }) => valueDate),
    ).toEqual(['2026-12-19', '2026-12-20']);
  });

  test('a value date in January goes to the next year', async () => {
    publishBcvRate('2027-01-04', 950.7704);
    await ingestAfter(12 * DAY_MS);

    expect((await readHistory('2026')).BCV_USD).toEqual({});
    expect((await readHistory('2027')).BCV_USD).toEqual({
      '2027-01-04': 950.7704,
    });
  });

  test('two concurrent runs store one snapshot', async () => {
    await ingest();
    context.sources.setP2pRate(1120.5);
    const { getNow, advance } = context.clock;
    context.clock.getNow = () => {
      advance(1000);
      return getNow();
    };

    await Promise.all([ingest(), ingest()]);

    const snapshots = await listSnapshots('P2P_USDT');
    expect(snapshots.map(({ valueBs }) => valueBs)).toEqual([1117.28, 1120.5]);
  });
});

describe('failed fetches', () => {
  test('a malformed BCV page keeps the last snapshot and logs why', async () => {
    await ingest();
    context.sources.overrideResponse('bcv', { status: 200, body: '<p></p>' });
    await ingestAfter(5 * MINUTE_MS);

    expect((await readCurrentRates()).BCV_USD).toMatchObject({
      value: 940.7704,
      fetchedAt: '2026-12-18T14:00:00.000Z',
    });
    expectErrorLog('BCV fetch failed: BCV page has no element');
  });

  test.each([
    ['bcv', ['P2P_USDT']],
    ['p2p', ['BCV_USD', 'BCV_EUR']],
  ])('when %s fails, %j is stored', async (sourceName, expectedSources) => {
    context.sources.overrideResponse(sourceName, { status: 451, body: '' });
    await ingest();

    const { snapshots } = await readSummary();
    expect(snapshots.map(({ source }) => source)).toEqual(expectedSources);
  });

  test('when both sources fail, nothing is written', async () => {
    context.sources.overrideResponse('bcv', { status: 503, body: '' });
    context.sources.overrideResponse('p2p', { status: 403, body: '' });
    await ingest();

    const summary = await firestore.doc('rateSummaries/latest').get();
    expect(summary.exists).toBe(false);
  });
});

describe('plausibility', () => {
  test.each([
    [0, 'is not finite and positive'],
    [470.3852, 'differs from the last good value 940.7704'],
    [1881.5408, 'differs from the last good value 940.7704'],
  ])('%d after 940.7704 is rejected', async (usdBs, expectedReason) => {
    await ingest();
    publishBcvRate('2026-12-18', usdBs);
    await ingestAfter(5 * MINUTE_MS);

    expect((await readCurrentRates()).BCV_USD.value).toBe(940.7704);
    expectErrorLog(
      `BCV_USD value rejected: valueBs ${usdBs} ${expectedReason}`,
    );
  });

  test('a P2P move of 22% is stored', async () => {
    await ingest();
    context.sources.setP2pRate(1363.08);
    await ingestAfter(5 * MINUTE_MS);

    expect((await readCurrentRates()).P2P_USDT.value).toBe(1363.08);
  });

  test('a source that is stale accepts any valid value', async () => {
    await ingest();
    context.sources.setP2pRate(11.17);
    await ingestAfter(DAY_MS + MINUTE_MS);

    expect((await readCurrentRates()).P2P_USDT.value).toBe(11.17);
  });

  test('a value date a year ahead is rejected', async () => {
    publishBcvRate('2027-12-18', 940.7704);
    await ingest();

    expect(await listSnapshots('BCV_USD')).toEqual([]);
    expectErrorLog('valueDate 2027-12-18 is more than 14 days ahead');
  });
});
