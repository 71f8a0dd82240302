import { decodeCloses, decodeRateSummary } from '@morocota/core';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { startFakeRateSourceServer } from '../../../dev/fakes/startFakeRateSourceServer';
import { ingestRates } from '../../../functions/src/rates/ingestRates';
import { setUpAdminClient } from '../../support/setUpAdminClient';

/** Each test starts on Friday 2026-12-18 at 10:00 in Caracas, with empty Firestore. */
export function setUpIngestion() {
  const { firestore } = setUpAdminClient();
  const context = {
    firestore,
    clock: null,
    sources: null,
    ingest: () =>
      ingestRates({
        firestore,
        getNow: context.clock.getNow,
        getRateSourceSettings: () => context.sources.settings,
      }),
    readSummary: async () =>
      decodeRateSummary(
        (await firestore.doc('rateSummaries/latest').get()).data(),
      ),
    readHistory: async year =>
      decodeCloses((await firestore.doc(`rateHistory/${year}`).get()).data()),
    listSnapshots: async source => {
      const { docs } = await firestore
        .collection('rateSnapshots')
        .where('source', '==', source)
        .get();
      return docs.map(document => document.data());
    },
  };
  beforeEach(async () => {
    context.clock = createFakeClock(new Date('2026-12-18T14:00:00Z'));
    context.sources = await startFakeRateSourceServer({ port: 0 });
    context.sources.setBcvRates({
      valueDate: '2026-12-18',
      usdBs: 940.7704,
      eurBs: 1006.03263992,
    });
    context.sources.setP2pRate(1117.28);
  });
  afterEach(() => context.sources.close());
  return context;
}
