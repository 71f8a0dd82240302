import { createEmptyCloses } from '@morocota/core';
import { generateRateHistory } from '../../../dev/seed/generateRateHistory';
import { importRateHistory } from '../../../functions/src/rates/importRateHistory';
import { setUpIngestion } from './setUpIngestion';

const { firestore, ingest, readSummary, readHistory } = setUpIngestion();

function importUsdCloses(closes) {
  return importRateHistory(firestore, {
    ...createEmptyCloses(),
    BCV_USD: closes,
  });
}

test('each close goes to the document of its year', async () => {
  await importUsdCloses({ '2025-12-30': 298.14, '2026-01-02': 301.37 });

  expect((await readHistory('2025')).BCV_USD).toEqual({ '2025-12-30': 298.14 });
  expect((await readHistory('2026')).BCV_USD).toEqual({ '2026-01-02': 301.37 });
});

test('the summary gets the 30 latest closes', async () => {
  await importRateHistory(
    firestore,
    generateRateHistory(new Date('2026-12-18T14:00:00Z')),
  );

  const days = Object.keys((await readSummary()).closes.P2P_USDT);
  expect([days.length, days[0], days.at(-1)]).toEqual([
    30,
    '2026-11-19',
    '2026-12-18',
  ]);
});

test('the summary keeps its snapshots', async () => {
  await ingest();
  await importUsdCloses({ '2026-12-17': 938.5 });

  expect((await readSummary()).snapshots).toHaveLength(3);
});

test('a repeated import changes nothing', async () => {
  await importUsdCloses({ '2026-12-17': 938.5 });

  expect(await importUsdCloses({ '2026-12-17': 938.5 })).toEqual({
    addedCount: 0,
    correctedCount: 0,
    unchangedCount: 1,
    skippedCloses: [],
  });
});

test('a close that the server fetched is kept and reported', async () => {
  await ingest();

  const { skippedCloses } = await importUsdCloses({ '2026-12-18': 941 });

  expect(skippedCloses).toEqual([
    { source: 'BCV_USD', valueDate: '2026-12-18', valueBs: 941 },
  ]);
  expect((await readHistory('2026')).BCV_USD['2026-12-18']).toBe(940.7704);
  expect((await readSummary()).closes.BCV_USD['2026-12-18']).toBe(940.7704);
});

test('a close from an earlier import can be corrected', async () => {
  await importUsdCloses({ '2026-12-17': 983.5 });
  await importUsdCloses({ '2026-12-17': 938.5 });

  expect((await readHistory('2026')).BCV_USD['2026-12-17']).toBe(938.5);
});

test('a fetch replaces an imported close', async () => {
  await importUsdCloses({ '2026-12-18': 941 });
  await ingest();

  expect((await readHistory('2026')).BCV_USD['2026-12-18']).toBe(940.7704);
});
