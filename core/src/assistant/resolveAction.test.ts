import { createAssistantActionSchema } from './assistantAction';
import { resolveAction } from './resolveAction';

const RATES = {
  BCV_USD: { key: 'BCV_USD', value: 36.5 },
  BCV_EUR: { key: 'BCV_EUR', value: 39.25 },
  P2P_USDT: { key: 'P2P_USDT', value: 40 },
  AVG: { key: 'AVG', value: 38.25 },
};
const RATES_WITHOUT_P2P = { ...RATES, P2P_USDT: null, AVG: null };
const CONVERSION = { type: 'convert', amount: '100', from: 'USD' };
const DRAFT = {
  type: 'draft_request',
  amount: '20',
  currency: 'USD',
  clientLabel: 'Carlos',
};

function getReply(action, { rates = RATES, defaultRate = 'BCV' } = {}) {
  const { value, error } = createAssistantActionSchema().validate(action);
  expect(error).toBeUndefined();
  return resolveAction(value, {
    rates,
    defaultRate,
    now: new Date('2027-01-14T16:00Z'),
  });
}

describe('rate questions', () => {
  test('a repeated source is listed once', () => {
    expect(
      getReply({ type: 'rate', sources: ['AVG', 'BCV_EUR', 'AVG'] }),
    ).toEqual({
      type: 'rates',
      rates: [RATES.AVG, RATES.BCV_EUR],
      gap: null,
    });
  });

  test('the gap comes with the two rates that produce it', () => {
    expect(getReply({ type: 'rate', sources: ['GAP'] })).toEqual({
      type: 'rates',
      rates: [RATES.BCV_USD, RATES.P2P_USDT],
      gap: { gapBs: 3.5, gapPct: 9.59 },
    });
  });

  test('the available rates are listed when one source is missing', () => {
    const action = { type: 'rate', sources: ['BCV_USD', 'P2P_USDT'] };

    expect(getReply(action, { rates: RATES_WITHOUT_P2P }).rates).toEqual([
      RATES.BCV_USD,
    ]);
  });

  test.each(['P2P_USDT', 'GAP'])(
    '%s is unavailable without a P2P rate',
    source => {
      const action = { type: 'rate', sources: [source] };

      expect(getReply(action, { rates: RATES_WITHOUT_P2P }).key).toBe(
        'rates_unavailable',
      );
    },
  );
});

describe('conversions', () => {
  test.each([
    [{}, 3650],
    [{ from: 'EUR' }, 3925],
    [{ from: 'USDT' }, 4000],
    [{ rateType: 'AVG' }, 3825],
    [{ amount: '12,5' }, 456.25],
    [{ amount: '12.50' }, 456.25],
    [{ amount: '1.500' }, 54750],
    [{ from: 'VES' }, 2.74],
    [{ from: 'VES', to: 'USDT' }, 2.5],
    [{ rateType: 'CUSTOM', customRate: '1.050' }, 105000],
    [{ rateType: 'BCV', customRate: '1.050' }, 3650],
  ])('100 USD changed by %j gives %d', (changes, expectedResult) => {
    expect(
      getReply({ ...CONVERSION, ...changes }).conversion.result.amount,
    ).toBe(expectedResult);
  });

  test('a euro ignores the default rate', () => {
    const action = { ...CONVERSION, from: 'EUR' };

    expect(getReply(action, { defaultRate: 'AVG' }).rateUsed).toBe(39.25);
  });

  test.each([
    [{ amount: null }, 'missing_amount'],
    [{ from: null }, 'missing_currency'],
    [{ to: 'EUR' }, 'conversion_needs_bs'],
    [{ from: 'VES', to: 'VES' }, 'conversion_needs_bs'],
    [{ from: 'EUR', rateType: 'P2P' }, 'currency_rate_mismatch'],
    [{ rateType: 'CUSTOM' }, 'missing_custom_rate'],
  ])('%j gives the sentence %s', (changes, key) => {
    expect(getReply({ ...CONVERSION, ...changes })).toEqual({
      type: 'sentence',
      key,
    });
  });

  test.each([
    [{ amount: '-5' }, 'amount_not_positive'],
    [{ amount: '1,005' }, 'amount_too_many_decimals'],
    [{ rateType: 'CUSTOM', customRate: '950.770' }, 'rate_ambiguous'],
  ])('%j gives the error %s', (changes, errorCode) => {
    expect(getReply({ ...CONVERSION, ...changes })).toEqual({
      type: 'invalid',
      errorCode,
    });
  });
});

describe('drafts', () => {
  test('values are normalized as in the form', () => {
    const action = {
      ...DRAFT,
      amount: '8,5',
      clientLabel: ' Sra.\nRosa ',
      clientPhone: '+58 414-1234567',
    };

    expect(getReply(action)).toEqual({
      type: 'draft',
      details: {
        clientLabel: 'Sra. Rosa',
        clientPhone: '04141234567',
        concept: '',
      },
      price: { amount: 8.5, currency: 'USD', rateType: 'BCV' },
      rate: RATES.BCV_USD,
    });
  });

  test('an unavailable rate is not replaced by another', () => {
    const action = { ...DRAFT, currency: 'USDT' };

    expect(getReply(action, { rates: RATES_WITHOUT_P2P }).key).toBe(
      'rates_unavailable',
    );
  });

  test.each([
    [{ amount: '' }, 'missing_amount'],
    [{ currency: null }, 'missing_currency'],
    [{ currency: 'VES' }, 'ambiguous_currency'],
    [{ clientLabel: null }, 'missing_client_label'],
    [{ rateType: 'CUSTOM' }, 'draft_custom_rate'],
    [{ currency: 'EUR', rateType: 'P2P' }, 'currency_rate_mismatch'],
  ])('%j gives the sentence %s', (changes, key) => {
    expect(getReply({ ...DRAFT, ...changes })).toEqual({
      type: 'sentence',
      key,
    });
  });

  test.each([
    ['amount_not_positive', { amount: '0' }],
    ['amount_above_maximum', { amount: '10000001' }],
    ['client_label_too_long', { clientLabel: 'a'.repeat(61) }],
    ['concept_too_long', { concept: 'a'.repeat(121) }],
    ['phone_not_mobile', { clientPhone: '0212-5551234' }],
  ])('%s is reported', (errorCode, changes) => {
    expect(getReply({ ...DRAFT, ...changes })).toEqual({
      type: 'invalid',
      errorCode,
    });
  });
});

test('a report of a payment gives a sentence and no card', () => {
  expect(
    getReply({ type: 'unknown', reason: 'partial_payment_unsupported' }),
  ).toEqual({
    type: 'sentence',
    key: 'partial_payment_unsupported',
  });
});
