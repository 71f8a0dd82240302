import { selectDraftRate } from './selectDraftRate';

const DRAFTED_AT = '2027-01-14T16:00:00.000Z';
const DRAFT_RATE = {
  key: 'P2P_USDT',
  value: 1100,
  valueDate: '2027-01-14',
  fetchedAt: DRAFTED_AT,
  isStale: false,
};

function selectRate(phoneRateChanges, now = DRAFTED_AT) {
  const phoneRate = phoneRateChanges && {
    ...DRAFT_RATE,
    value: 1200,
    ...phoneRateChanges,
  };
  return selectDraftRate(
    DRAFT_RATE,
    DRAFTED_AT,
    { P2P_USDT: phoneRate },
    new Date(now),
  );
}

test.each([
  [{ fetchedAt: '2027-01-14T16:10:00.000Z' }, 1200],
  [{ valueDate: '2027-01-15' }, 1200],
  [{ fetchedAt: '2027-01-14T15:50:00.000Z' }, 1100],
  [{ valueDate: '2027-01-13' }, 1100],
  [null, 1100],
])('a phone rate with %j selects %d', (phoneRateChanges, expectedValue) => {
  expect(selectRate(phoneRateChanges).value).toBe(expectedValue);
});

test("the draft's own rate is stale from the next Caracas day", () => {
  expect(selectRate(null, '2027-01-15T03:59:00Z').isStale).toBe(false);
  expect(selectRate(null, '2027-01-15T04:00:00Z').isStale).toBe(true);
});
