import {
  decodeRateSummary,
  getCurrentRates,
  roundRate,
  type RateSource,
  type RateSummaryDocument,
} from '@morocota/core';
import { createSessionToken } from '../../functions/src/auth/createSessionToken';
import { getOrCreateUser } from '../../functions/src/auth/getOrCreateUser';
import { ingestRates } from '../../functions/src/rates/ingestRates';
import {
  startFakeGeminiServer,
  type FakeGeminiServer,
} from '../fakes/startFakeGeminiServer';
import {
  startFakeRateSourceServer,
  type FakeRateSourceServer,
} from '../fakes/startFakeRateSourceServer';
import {
  startFakeSmtpServer,
  type FakeSmtpServer,
} from '../fakes/startFakeSmtpServer';
import { getRateSourceSettings } from '../functions/serverSettings';
import { startNetworkProxy } from '../network/startNetworkProxy';
import { DEMO_EMAIL, PORTS } from '../settings';
import type { AdminClient } from './createAdminClient';
import type { AddCleanup } from './runCommand';
import { startControlServer } from './startControlServer';

/** What the panel and the tests can do to the running stack, through `callControl`. */
export type Controls = Pick<
  FakeRateSourceServer,
  'setBcvRates' | 'setP2pRate'
> & {
  getLastEmail: FakeSmtpServer['getLastEmail'];
  setNextGeminiResponse: FakeGeminiServer['setNextResponse'];
  /** Runs the scheduled handler, which the emulator never calls. */
  ingestRates: () => Promise<void>;
  /** Changes the value that the fake source publishes, then ingests it. */
  moveRate: (source: RateSource, changePct: number) => Promise<void>;
  hasLiveRates: () => boolean;
  createDemoToken: () => Promise<string>;
  setIsPreviewOnline: (isOnline: boolean) => void;
};

/** Starts the fake SMTP, rate and Gemini servers, the preview's proxy and the control server. */
export async function startFakeServers(
  { firestore, auth }: AdminClient,
  addCleanup: AddCleanup,
): Promise<Controls> {
  const smtp = await startFakeSmtpServer({ port: PORTS.smtp });
  const rateSource = await startFakeRateSourceServer({
    port: PORTS.rateSource,
  });
  const gemini = await startFakeGeminiServer({ port: PORTS.gemini });
  const previewProxy = await startNetworkProxy(PORTS.previewProxy);
  const dependencies = {
    firestore,
    getNow: () => new Date(),
    getRateSourceSettings,
  };

  async function moveRate(
    source: RateSource,
    changePct: number,
  ): Promise<void> {
    const summary = await firestore.doc('rateSummaries/latest').get();
    const { snapshots } = decodeRateSummary(
      summary.data() as RateSummaryDocument,
    );
    const { BCV_USD, BCV_EUR, P2P_USDT } = getCurrentRates(
      snapshots,
      new Date(),
    );
    if (!BCV_USD || !BCV_EUR || !P2P_USDT) {
      throw new Error('rateSummaries/latest lacks a rate source.');
    }
    const values = {
      BCV_USD: BCV_USD.value,
      BCV_EUR: BCV_EUR.value,
      P2P_USDT: P2P_USDT.value,
    };
    values[source] = roundRate(values[source] * (1 + changePct / 100));
    rateSource.setBcvRates({
      valueDate: BCV_USD.valueDate,
      usdBs: values.BCV_USD,
      eurBs: values.BCV_EUR,
    });
    rateSource.setP2pRate(values.P2P_USDT);
    await ingestRates(dependencies);
  }

  const controls: Controls = {
    getLastEmail: smtp.getLastEmail,
    setNextGeminiResponse: gemini.setNextResponse,
    setBcvRates: rateSource.setBcvRates,
    setP2pRate: rateSource.setP2pRate,
    ingestRates: () => ingestRates(dependencies),
    moveRate,
    hasLiveRates: () =>
      getRateSourceSettings().bcvUrl !== rateSource.settings.bcvUrl,
    createDemoToken: async () =>
      createSessionToken(
        auth,
        await getOrCreateUser(dependencies, DEMO_EMAIL, 'es'),
      ),
    setIsPreviewOnline: previewProxy.setIsOnline,
  };
  const controlServer = await startControlServer(controls);
  for (const server of [
    smtp,
    rateSource,
    gemini,
    previewProxy,
    controlServer,
  ]) {
    addCleanup(server.close);
  }
  return controls;
}
