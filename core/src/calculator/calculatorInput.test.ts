import {
  changeCurrency,
  convertInput,
  fillAmount,
  reverseDirection,
} from './calculatorInput';

const INPUT = {
  amountText: '100',
  direction: 'toBs',
  currency: 'USD',
  rateChoice: 'P2P',
};

test('convertInput divides a Bs amount by the rate', () => {
  expect(
    convertInput({ ...INPUT, amountText: '3.650', direction: 'fromBs' }, 36.5)
      .result,
  ).toEqual({ amount: 100, currency: 'USD' });
});

test('convertInput does not limit the result', () => {
  expect(
    convertInput({ ...INPUT, amountText: '10.000.000' }, 950.7704).result
      .amount,
  ).toBe(9507704000);
});

test('convertInput has no result for invalid text', () => {
  expect(convertInput({ ...INPUT, amountText: '1,500' }, 36.5)).toBeNull();
});

test('changeCurrency returns to the paired rate', () => {
  expect(changeCurrency(INPUT, 'EUR').rateChoice).toBeNull();
});

test('reverseDirection makes the result the amount', () => {
  expect(
    reverseDirection(INPUT, { amount: 95077.04, currency: 'VES' }),
  ).toMatchObject({ amountText: '95077,04', direction: 'fromBs' });
});

test.each([10000000.01, 0])(
  'reverseDirection keeps the typed text when the result is %d',
  amount => {
    expect(
      reverseDirection(INPUT, { amount, currency: 'VES' }).amountText,
    ).toBe('100');
  },
);

test('fillAmount with Bs converts from Bs', () => {
  expect(fillAmount(INPUT, { amount: 5000, currency: 'VES' })).toEqual({
    ...INPUT,
    amountText: '5000',
    direction: 'fromBs',
  });
});

test('fillAmount in the same currency keeps the chosen rate', () => {
  expect(fillAmount(INPUT, { amount: 12.5, currency: 'USD' })).toEqual({
    ...INPUT,
    amountText: '12,50',
  });
});
