import {
  buildPayment,
  buildRequest,
} from '../../../tests/fixtures/requestFixtures';
import {
  findSoleDebtor,
  listClientDebts,
  listRecentClients,
  searchClients,
} from './clients';

const EARLIER = '2027-01-05T14:00:00.000Z';
const carlos = { clientLabel: 'Carlos M.', clientPhone: '04141234567' };
const namesake = { clientLabel: 'Carlos M.', clientPhone: '04249876543' };
const ana = { clientLabel: 'Ana Pérez', clientPhone: null };

test('recent clients are listed newest first', () => {
  const requests = [
    buildRequest({ ...ana, createdAt: EARLIER }),
    buildRequest(carlos),
  ];
  expect(listRecentClients(requests)).toEqual([carlos, ana]);
});

test('one phone is one client, under its latest label', () => {
  const requests = [
    buildRequest({ clientLabel: 'Carlitos', createdAt: EARLIER }),
    buildRequest(carlos),
  ];
  expect(listRecentClients(requests)).toEqual([carlos]);
});

test('without a phone, labels that differ in case and accents are one client', () => {
  const requests = [
    buildRequest({ ...ana, clientLabel: 'ana perez', createdAt: EARLIER }),
    buildRequest(ana),
  ];
  expect(listRecentClients(requests)).toEqual([ana]);
});

test('searchClients ignores case and accents', () => {
  expect(searchClients([carlos, ana], 'PERE')).toEqual([ana]);
});

test('a client’s debts are listed oldest first', () => {
  const requests = [
    buildRequest({ id: 'new' }),
    buildRequest({ id: 'old', createdAt: EARLIER }),
  ];
  expect(listClientDebts(requests, carlos).map(debt => debt.id)).toEqual([
    'old',
    'new',
  ]);
});

test.each([
  ['a namesake with another phone', namesake],
  ['a namesake without a phone', { clientPhone: null }],
  ['a paid request', { paidAt: EARLIER }],
  ['a covered request', { payments: [buildPayment({ amountBs: 19015.41 })] }],
])('a client’s debts exclude %s', (_, overrides) => {
  expect(listClientDebts([buildRequest(overrides)], carlos)).toEqual([]);
});

test('findSoleDebtor ignores clients who have paid', () => {
  const requests = [
    buildRequest(carlos),
    buildRequest({ ...ana, paidAt: EARLIER }),
  ];
  expect(findSoleDebtor(requests)).toEqual(carlos);
});

test('findSoleDebtor is null for two debtors', () => {
  expect(findSoleDebtor([buildRequest(carlos), buildRequest(ana)])).toBeNull();
});
