import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { getCaracasDay } from '@morocota/core';
import type { BcvRates } from '../../functions/src/rates/parseBcvPage';
import type { RateSourceSettings } from '../../functions/src/serverDependencies';
import { listenOnLoopback } from '../listenOnLoopback';
import { getNextWeekday } from '../seed/getNextWeekday';
import { renderBcvPage, renderP2pSearch } from './rateSourceResponses';
import { SAMPLE_RATES } from './sampleRates';

type FakeResponse = { status: number; body: string };
type SourceName = 'bcv' | 'p2p';

export type FakeRateSourceServer = {
  settings: RateSourceSettings;
  setBcvRates: (rates: BcvRates) => void;
  setP2pRate: (valueBs: number) => void;
  /** Makes a source send `response` instead of its rates; null restores it. */
  overrideResponse: (source: SourceName, response: FakeResponse | null) => void;
  close: () => Promise<void>;
};

/** Responds on loopback in the formats of BCV's home page and Binance's P2P search. */
export async function startFakeRateSourceServer({
  port,
}: {
  port: number;
}): Promise<FakeRateSourceServer> {
  let bcvRates: BcvRates | null = null;
  let p2pValueBs = SAMPLE_RATES.P2P_USDT;
  const overrides: Record<SourceName, FakeResponse | null> = {
    bcv: null,
    p2p: null,
  };

  async function getResponse(request: IncomingMessage): Promise<FakeResponse> {
    if (request.method === 'GET' && request.url === '/bcv') {
      const body = renderBcvPage(bcvRates ?? getSampleBcvRates());
      return overrides.bcv ?? { status: 200, body };
    }
    if (request.method === 'POST' && request.url === '/p2p') {
      const { tradeType } = (await json(request)) as { tradeType: string };
      const body = renderP2pSearch(p2pValueBs, tradeType);
      return overrides.p2p ?? { status: 200, body };
    }
    return { status: 404, body: 'Not found' };
  }

  const server = createServer((request, response) => {
    getResponse(request).then(
      ({ status, body }) => response.writeHead(status).end(body),
      (error: Error) => response.writeHead(400).end(error.message),
    );
  });
  const { url, close } = await listenOnLoopback(server, port);

  return {
    settings: {
      bcvUrl: `${url}/bcv`,
      // Requested only after a TLS chain error, which plain HTTP cannot cause.
      bcvIntermediateUrl: `${url}/intermediate.crt`,
      p2pUrl: `${url}/p2p`,
    },
    setBcvRates: rates => {
      bcvRates = rates;
    },
    setP2pRate: valueBs => {
      p2pValueBs = valueBs;
    },
    overrideResponse: (source, response) => {
      overrides[source] = response;
    },
    close,
  };
}

function getSampleBcvRates(): BcvRates {
  return {
    valueDate: getNextWeekday(getCaracasDay(new Date())),
    usdBs: SAMPLE_RATES.BCV_USD,
    eurBs: SAMPLE_RATES.BCV_EUR,
  };
}
