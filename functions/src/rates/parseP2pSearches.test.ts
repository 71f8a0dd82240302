import { parseP2pSearches } from './parseP2pSearches';

const createAd = price => ({ adv: { price }, privilegeType: null });
const createBody = ads => JSON.stringify({ code: '000000', data: ads });
const createSearch = prices => createBody(prices.map(createAd));
const createFlatSearch = price => createSearch(Array(5).fill(price));

test('the price is the midpoint of both medians, whatever the best ad asks', () => {
  const buyBody = createSearch(['900', '1001', '1002', '1003', '1004']);
  const sellBody = createSearch(['1100', '999', '998', '997', '996']);

  expect(parseP2pSearches(buyBody, sellBody)).toBe(1000);
});

test('the median is that of the first 10 ads', () => {
  const body = createSearch(
    Array.from({ length: 20 }, (_, index) => `${1001 + index}.000`),
  );

  expect(parseP2pSearches(body, body)).toBe(1005.5);
});

test.each([
  { adv: { price: '1' }, privilegeType: 1 },
  { adv: { price: '1', privilegeType: 1 }, privilegeType: null },
])('promoted ad %j is dropped', promotedAd => {
  const ads = ['1001', '1002', '1003', '1004', '1005'].map(createAd);
  const body = createBody([promotedAd, ...ads]);

  expect(parseP2pSearches(body, body)).toBe(1003);
});

test('a half céntimo rounds up', () => {
  expect(
    parseP2pSearches(createFlatSearch('1.01'), createFlatSearch('1.00')),
  ).toBe(1.01);
});

test.each([
  ['{"code":"000002","data":null}', 'returned code 000002'],
  ['null', 'returned code undefined'],
  ['<html>Blocked</html>', 'did not return JSON'],
  [createSearch([]), 'returned 0 unpromoted ads'],
  [createSearch(['1', '1', '1', '1']), 'returned 4 unpromoted ads'],
  [createFlatSearch('1.117,28'), 'returned price "1.117,28"'],
])('SELL body %s is rejected', (sellBody, expectedMessage) => {
  expect(() => parseP2pSearches(createFlatSearch('1000'), sellBody)).toThrow(
    `P2P SELL search ${expectedMessage}`,
  );
});
