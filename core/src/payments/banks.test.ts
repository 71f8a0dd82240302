import { BANKS, matchesBankQuery } from './banks';

test.each([
  ['banesco', ['0134']],
  ['CARONI', ['0128']],
  ['bdv', ['0102']],
  ['bicentenario', ['0175']],
  ['0105', ['0105']],
  ['citibank', []],
])('"%s" matches banks %j', (query, expectedCodes) => {
  const matches = BANKS.filter(bank => matchesBankQuery(bank, query));
  expect(matches.map(bank => bank.code)).toEqual(expectedCodes);
});
