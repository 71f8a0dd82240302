import {
  formatBs,
  formatCompactMoney,
  formatNumericDay,
  formatPlainNationalId,
  getBalance,
  getCaracasDay,
  getTotalCreditedBs,
  normalizeText,
  sumMoney,
  type PaymentDetails,
  type PaymentRequest,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { describeRate } from './describeRate';

// Bounds the length of the wa.me URL.
const MAX_REMINDER_LINE_COUNT = 20;

/**
 * Returns the message for one request, or the reminder for several requests of
 * one client, oldest first. Null `details` omits the payment lines.
 */
export function formatRequestMessage(
  requests: PaymentRequest[],
  details: PaymentDetails | null,
  t: TFunction,
): string {
  const request = requests[requests.length - 1];
  if (request === undefined) {
    throw new Error('formatRequestMessage: `requests` is empty.');
  }
  const client = normalizeText(request.clientLabel);
  const text = [
    t('requests.message.greeting', { client }),
    ...(requests.length === 1
      ? listRequestLines(request, t)
      : listReminderLines(requests, t)),
  ].join('\n');
  return details === null
    ? text
    : `${text}\n\n${formatPaymentDetails(details, t)}`;
}

export function formatPaymentDetails(
  details: PaymentDetails,
  t: TFunction,
): string {
  const { bankCode, bankName, idType, phone } = details;
  return [
    t('requests.message.paymentHeading'),
    t('requests.message.bank', { code: bankCode, name: bankName }),
    t(`requests.message.${idType === 'J' ? 'taxId' : 'nationalId'}`, {
      id: formatPlainNationalId(details),
    }),
    t('requests.message.phone', { phone }),
  ].join('\n');
}

function listRequestLines(request: PaymentRequest, t: TFunction): string[] {
  const concept = normalizeText(request.concept);
  const intro =
    concept === ''
      ? t('requests.message.intro')
      : t('requests.message.introWithConcept', { concept });
  const amount = formatCompactMoney(request.amount, request.currency);
  const quote = `${formatBs(request.amountBs)} (${amount} · ${describeRate(request, t)})`;
  if (request.payments.length === 0) {
    return [intro, quote];
  }
  return [
    intro,
    t('requests.message.total', { quote }),
    formatPaymentsLine(request, t),
    t('requests.message.balance', { balance: formatBalance(request) }),
  ];
}

function formatPaymentsLine(request: PaymentRequest, t: TFunction): string {
  const paidBs = formatBs(
    sumMoney(request.payments.map(payment => payment.amountBs)),
  );
  const creditedBs = formatBs(getTotalCreditedBs(request));
  return paidBs === creditedBs
    ? t('requests.message.paid', { paidBs })
    : t('requests.message.credited', { paidBs, creditedBs });
}

function listReminderLines(requests: PaymentRequest[], t: TFunction): string[] {
  const lines = requests
    .slice(0, MAX_REMINDER_LINE_COUNT)
    .map(request => formatReminderLine(request, t));
  const unlistedRequests = requests.slice(MAX_REMINDER_LINE_COUNT);
  if (unlistedRequests.length > 0) {
    lines.push(
      t('requests.message.reminderRemainder', {
        requestCount: unlistedRequests.length,
        amountBs: formatBalanceSum(unlistedRequests),
      }),
    );
  }
  return [
    t('requests.message.reminderIntro', { requestCount: requests.length }),
    ...lines.map(line => `- ${line}`),
    t('requests.message.reminderTotal', {
      amountBs: formatBalanceSum(requests),
    }),
  ];
}

function formatReminderLine(request: PaymentRequest, t: TFunction): string {
  const day = formatNumericDay(getCaracasDay(request.createdAt));
  const subject = normalizeText(`${day} ${request.concept}`);
  const balance = formatBalance(request);
  return request.payments.length === 0
    ? `${subject}: ${balance}`
    : `${subject}: ${t('requests.message.reminderBalance', { balance })}`;
}

/** `9.015,41 Bs (9,48 USD)` */
function formatBalance(request: PaymentRequest): string {
  const { amountBs, amount } = getBalance(request);
  return `${formatBs(amountBs)} (${formatCompactMoney(amount, request.currency)})`;
}

function formatBalanceSum(requests: PaymentRequest[]): string {
  return formatBs(
    sumMoney(requests.map(request => getBalance(request).amountBs)),
  );
}
