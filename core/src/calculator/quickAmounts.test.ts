import { findQuickAmountPosition } from './quickAmounts';

function createQuickAmounts(positions) {
  return positions.map(position => ({
    position,
    amount: position + 1,
    currency: 'USD',
  }));
}

test('a new quick amount takes the lowest free position', () => {
  expect(
    findQuickAmountPosition(createQuickAmounts([0, 2]), {
      amount: 50,
      currency: 'USD',
    }),
  ).toEqual({ ok: true, value: 1 });
});

test('a saved amount in the same currency is a duplicate', () => {
  expect(
    findQuickAmountPosition(createQuickAmounts([0]), {
      amount: 1,
      currency: 'USD',
    }),
  ).toEqual({ ok: false, errorCode: 'quick_amount_duplicate' });
});

test('a saved amount in another currency is not a duplicate', () => {
  expect(
    findQuickAmountPosition(createQuickAmounts([0]), {
      amount: 1,
      currency: 'EUR',
    }),
  ).toEqual({ ok: true, value: 1 });
});

test('a thirteenth quick amount is rejected', () => {
  const quickAmounts = createQuickAmounts([...Array(12).keys()]);
  expect(
    findQuickAmountPosition(quickAmounts, { amount: 50, currency: 'USD' }),
  ).toEqual({ ok: false, errorCode: 'quick_amount_limit' });
});
