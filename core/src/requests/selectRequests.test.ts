import { buildRequest } from '../../../tests/fixtures/requestFixtures';
import { filterRequests, searchRequests } from './selectRequests';

const getIds = requests => requests.map(request => request.id);
const toInstant = day => `2027-01-0${day}T14:00:00.000Z`;

test.each([
  ['pending', ['new', 'old']],
  ['paid', ['paid-last', 'paid-first']],
  ['all', ['new', 'old', 'paid-last', 'paid-first']],
])('the %s filter lists %j', (filter, expectedIds) => {
  const requests = [
    buildRequest({
      id: 'paid-first',
      createdAt: toInstant(4),
      paidAt: toInstant(5),
    }),
    buildRequest({ id: 'old', createdAt: toInstant(2) }),
    buildRequest({
      id: 'paid-last',
      createdAt: toInstant(1),
      paidAt: toInstant(6),
    }),
    buildRequest({ id: 'new', createdAt: toInstant(3) }),
  ];
  expect(getIds(filterRequests(requests, filter))).toEqual(expectedIds);
});

test.each([
  ['PANADERIA', ['bakery']],
  ['  josé ', ['jose']],
  ['diseno', ['bakery']],
  ['barba jose', ['jose']],
  ['0414-123', ['jose']],
  ['+58 414-1234567', ['jose']],
  ['45.67', ['jose']],
  ['2027', ['bakery']],
  ['jose menu', []],
  ['.*', []],
  ['-', []],
  ['', ['jose', 'bakery']],
])('searching for "%s" finds %j', (query, expectedIds) => {
  const requests = [
    buildRequest({ id: 'jose', clientLabel: 'Jose Pérez' }),
    buildRequest({
      id: 'bakery',
      clientLabel: 'Panadería La Flor',
      clientPhone: null,
      concept: 'Diseño de menú 2027',
    }),
  ];
  expect(getIds(searchRequests(requests, query))).toEqual(expectedIds);
});
