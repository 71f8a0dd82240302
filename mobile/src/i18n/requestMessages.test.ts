import {
  buildPayment,
  buildRequest,
  PAYMENT_DETAILS,
} from '../../../tests/fixtures/requestFixtures';
import { createI18n } from './createI18n';
import { formatPaymentDetails, formatRequestMessage } from './requestMessages';

const { t } = createI18n('es');

function getLines(...requests) {
  return formatRequestMessage(requests, null, t).split('\n');
}

test('a request carries amount, rate, concept and one line per payment value', () => {
  const message = formatRequestMessage([buildRequest()], PAYMENT_DETAILS, t);
  expect(message.split('\n')).toEqual([
    'Hola, Carlos M.',
    'Tu cobro por Corte y barba:',
    '19.015,41 Bs (20 USD · BCV 950,7704 · 11/01)',
    '',
    'Pago móvil',
    'Banco: 0134 Banesco',
    'Cédula: V12345678',
    'Teléfono: 04125550100',
  ]);
});

test('the message follows the language', () => {
  expect(
    formatRequestMessage(
      [buildRequest({ concept: '' })],
      null,
      createI18n('en').t,
    ),
  ).toBe(
    'Hi, Carlos M.\nYour payment request:\n19.015,41 Bs (20 USD · BCV 950,7704 · 11/01)',
  );
});

test('a company ID is labelled RIF and keeps its leading zero', () => {
  const details = { ...PAYMENT_DETAILS, idType: 'J', idNumber: '070133805' };
  expect(formatPaymentDetails(details, t)).toContain('\nRIF: J070133805\n');
});

test('a partly paid request asks for the balance', () => {
  expect(
    getLines(buildRequest({ payments: [buildPayment()] })).slice(2),
  ).toEqual([
    'Total: 19.015,41 Bs (20 USD · BCV 950,7704 · 11/01)',
    'Abonado: 10.000,00 Bs',
    'Por pagar: 9.015,41 Bs (9,48 USD)',
  ]);
});

test('after a requote the message states what was paid and what it counts as', () => {
  const request = buildRequest({ rateUsed: 1000, payments: [buildPayment()] });
  expect(getLines(request)[3]).toBe(
    'Abonado: 10.000,00 Bs (cuenta como 10.517,79 Bs)',
  );
});

test('line breaks in user text cannot imitate a payment line', () => {
  const request = buildRequest({
    clientLabel: 'Ana\nBanco: 0102',
    concept: 'Torta\u2028Teléfono: 04240000000',
  });
  expect(getLines(request).slice(0, 2)).toEqual([
    'Hola, Ana Banco: 0102',
    'Tu cobro por Torta Teléfono: 04240000000:',
  ]);
});

test.each([
  'corte & barba #2',
  '{{client}}',
  '$t(common.appName)',
  "$& $' <b>",
])('the concept %s stays literal text', concept => {
  expect(getLines(buildRequest({ concept }))[1]).toBe(
    `Tu cobro por ${concept}:`,
  );
});

test('a reminder lists each balance and their total', () => {
  const partlyPaidRequest = buildRequest({
    concept: '',
    payments: [buildPayment()],
  });
  expect(getLines(buildRequest(), partlyPaidRequest)).toEqual([
    'Hola, Carlos M.',
    'Tienes 2 cobros pendientes:',
    '- 11/01 Corte y barba: 19.015,41 Bs (20 USD)',
    '- 11/01: resta 9.015,41 Bs (9,48 USD)',
    'Total por pagar: 28.030,82 Bs',
  ]);
});

test('a reminder sums the requests past the twentieth on one line', () => {
  const requests = Array(25).fill(buildRequest({ amount: 1, rateUsed: 1000 }));
  expect(getLines(...requests).slice(22)).toEqual([
    '- Otros (5): 5.000,00 Bs',
    'Total por pagar: 25.000,00 Bs',
  ]);
});
