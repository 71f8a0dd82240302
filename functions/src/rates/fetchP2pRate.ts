import { downloadBody } from './downloadBody';
import { parseP2pSearches, type TradeType } from './parseP2pSearches';

/** The endpoint's maximum. */
const ROW_COUNT = 20;

/** Returns the USDT price in Bs from Binance's P2P search at `p2pUrl`. */
export async function fetchP2pRate(p2pUrl: string): Promise<number> {
  const [buyBody, sellBody] = await Promise.all([
    searchAds(p2pUrl, 'BUY'),
    searchAds(p2pUrl, 'SELL'),
  ]);
  return parseP2pSearches(buyBody, sellBody);
}

async function searchAds(
  p2pUrl: string,
  tradeType: TradeType,
): Promise<string> {
  const body = await downloadBody(p2pUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      asset: 'USDT',
      fiat: 'VES',
      tradeType,
      page: 1,
      rows: ROW_COUNT,
    }),
  });
  return body.toString();
}
