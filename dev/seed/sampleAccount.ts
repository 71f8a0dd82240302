import { DAY_MS, getCaracasDay, HOUR_MS } from '@morocota/core';
import { SAMPLE_RATES } from '../fakes/sampleRates';
import type { AccountSeed, RequestSeed } from './createAccount';
import { generateRateHistory } from './generateRateHistory';
import { getNextWeekday } from './getNextWeekday';

export const SAMPLE_PAYMENT_PROFILE = {
  bankCode: '0134',
  bankName: 'Banesco',
  idType: 'V',
  idNumber: '12345678',
  phone: '04125550100',
} as const;

/** Returns a small merchant with a payment profile, quick amounts and requests. */
export function createSampleAccount(now: Date): AccountSeed {
  return {
    paymentProfile: SAMPLE_PAYMENT_PROFILE,
    quickAmounts: [
      { amount: 5, currency: 'USD' },
      { amount: 10, currency: 'USD' },
      { amount: 20, currency: 'USD' },
      { amount: 5000, currency: 'VES' },
    ],
    requests: createSampleRequests(now),
  };
}

function createSampleRequests(now: Date): RequestSeed[] {
  const bcvCloses = generateRateHistory(now).BCV_USD;

  function getPastInstant(ageMs: number): string {
    return new Date(now.getTime() - ageMs).toISOString();
  }

  function createRequest(
    clientLabel: string,
    concept: string,
    amount: number,
    ageMs: number,
  ): RequestSeed {
    const createdAt = getPastInstant(ageMs);
    const rateValueDate = getNextWeekday(getCaracasDay(createdAt));
    const rateUsed = bcvCloses[rateValueDate] ?? SAMPLE_RATES.BCV_USD;
    return {
      clientLabel,
      concept,
      amount,
      createdAt,
      rateUsed,
      rateValueDate,
      sentCount: 1,
      lastSentAt: createdAt,
    };
  }

  return [
    {
      ...createRequest('Carlos M.', 'Corte y barba', 20, HOUR_MS),
      clientPhone: '04145550123',
    },
    {
      ...createRequest('Panadería La Flor', 'Diseño de menú', 150, 3 * HOUR_MS),
      currency: 'USDT',
      rateType: 'P2P',
      rateUsed: SAMPLE_RATES.P2P_USDT,
      rateValueDate: getCaracasDay(getPastInstant(3 * HOUR_MS)),
    },
    {
      ...createRequest('Yelitza R.', 'Torta', 35, 3 * DAY_MS),
      clientPhone: '04245550134',
      sentCount: 2,
      lastSentAt: getPastInstant(DAY_MS),
    },
    {
      ...createRequest(
        'Ferretería El Tornillo',
        'Logo y tarjetas',
        320,
        6 * DAY_MS,
      ),
      paidAt: getPastInstant(5 * DAY_MS),
    },
    {
      ...createRequest('Andreína P.', 'Sesión de fotos', 92, 8 * DAY_MS),
      paidAt: getPastInstant(7 * DAY_MS),
    },
    {
      ...createRequest('Carlos M.', 'Corte', 12, 40 * DAY_MS),
      paidAt: getPastInstant(39 * DAY_MS),
    },
  ];
}
