import { INSTANT, OWNER_ID } from './setUpRules';

export const REQUEST = {
  userId: OWNER_ID,
  clientLabel: 'María',
  clientPhone: '04141234567',
  concept: 'Corte',
  amount: 20,
  currency: 'USD',
  rateType: 'BCV',
  rateUsed: 950.7704,
  rateValueDate: '2027-01-08',
  amountBs: 19015.41,
  quotedAt: INSTANT,
  status: 'pending',
  createdAt: INSTANT,
  paidAt: null,
  sentCount: 0,
  lastSentAt: null,
  payments: [],
};

export const PAYMENT_PROFILE = {
  userId: OWNER_ID,
  bankCode: '0102',
  bankName: 'Banco de Venezuela',
  idType: 'V',
  idNumber: '12345678',
  phone: '04141234567',
};

export const QUICK_AMOUNT = {
  userId: OWNER_ID,
  amount: 20,
  currency: 'USD',
  position: 0,
};

export const ALERT_SETTING = {
  userId: OWNER_ID,
  source: 'BCV_USD',
  enabled: true,
  thresholdPct: 1,
  dailySummary: false,
};

export const PUSH_TOKEN = {
  userId: OWNER_ID,
  token: 'device-1',
  createdAt: INSTANT,
};

export const RECEIPT = { userId: OWNER_ID, expiresAt: new Date(INSTANT) };
