import { parseRateCsv } from './parseRateCsv';

const HEADER = 'value_date,usd_bs,eur_bs';
const CLEAN_CSV = `${HEADER}\n2026-12-30,950.6469,1014.42580052\n2027-01-04,950.77,1009.718\n`;
const EXPECTED_CLOSES = {
  BCV_USD: { '2026-12-30': 950.6469, '2027-01-04': 950.77 },
  BCV_EUR: { '2026-12-30': 1014.42580052, '2027-01-04': 1009.718 },
  P2P_USDT: {},
};

function parseText(text, { encoding = 'utf8', isDayFirst = false } = {}) {
  return parseRateCsv(Buffer.from(text, encoding), {
    now: new Date('2027-01-10T12:00:00Z'),
    isDayFirst,
  });
}

test.each([
  ['a clean file', CLEAN_CSV],
  [
    'a Spanish spreadsheet export',
    '\uFEFFFecha Valor;Dólar BCV;Euro\r\n30/12/2026;950,6469;1.014,42580052\r\n;;\r\n\r\n4/1/2027;950,77;1.009,718\r\n',
  ],
  [
    'quoted decimal commas',
    `${HEADER}\n2026-12-30,"950,6469","1014,42580052"\n2027-01-04,"950,77","1009,718"`,
  ],
  ['title rows', `Tipo de cambio, BCV\n\n${CLEAN_CSV}`],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['a repeated row', `${CLEAN_CSV}2027-01-04,950.77,1009.718\n`],
])('%s gives the expected closes', (_, text) => {
  expect(parseText(text).closes).toEqual(EXPECTED_CLOSES);
});

test('an empty cell is no close', () => {
  const { closes } = parseText('date,usd_bs,usdt_bs\n2027-01-03,,1117.28');

  expect(closes).toEqual({
    BCV_USD: {},
    BCV_EUR: {},
    P2P_USDT: { '2027-01-03': 1117.28 },
  });
});

test('an unknown column is reported', () => {
  const { ignoredColumns } = parseText('date,usd,yuan\n2027-01-04,950.77,130');

  expect(ignoredColumns).toEqual(['yuan']);
});

test("the file's decimal separator decides 1.009", () => {
  const { closes } = parseText('fecha;usd;eur\n2027-01-04;950,77;1.009');

  expect(closes.BCV_EUR).toEqual({ '2027-01-04': 1009 });
});

test('isDayFirst decides 04/01/2027', () => {
  const { closes } = parseText('fecha;usd\n04/01/2027;950,77', {
    isDayFirst: true,
  });

  expect(closes.BCV_USD).toEqual({ '2027-01-04': 950.77 });
});

test.each([
  ['2026-02-30,950.77,', 'Line 3: value_date "2026-02-30" is not a date'],
  ['12/30/2026,950.77,', 'Line 3: value_date "12/30/2026" is not a date'],
  ['04/01/2027,950.77,', 'Line 3: value_date "04/01/2027" could be dd/mm/yyyy'],
  ['2028-01-04,950.77,', 'Line 3: value_date "2028-01-04" is more than 14'],
  ['2027-01-04,N/D,', 'Line 3: usd_bs "N/D" is not a positive number'],
  ['2027-01-04,0,', 'Line 3: usd_bs "0" is not a positive number'],
  ['2027-01-04,-950.77,', 'Line 3: usd_bs "-950.77" is not a positive number'],
  ['2027-01-04,,1.009', 'Line 3: eur_bs "1.009" could be 1.009 or 1009'],
  ['2027-01-04,950,77,1009,71', 'Line 3: 5 cells, but the header has 3'],
  ['2027-01-04,95', 'Line 3: 2 cells, but the header has 3'],
  ['2027-01-04,95077,', 'Line 3: usd_bs "95077" differs from "950" on line 2'],
  ['2026-12-30,951,', 'Line 3: usd_bs "951" conflicts with "950" on line 2'],
])('row %j is rejected', (row, expectedMessage) => {
  expect(() => parseText(`${HEADER}\n2026-12-30,950,\n${row}`)).toThrow(
    expectedMessage,
  );
});

test.each([
  ['', 'No header row'],
  ['2027-01-04,950.77,1009.71', 'No header row'],
  [HEADER, 'no rates below its header'],
  ['fecha,usd,dolar', 'Line 1: column "dolar" is a second BCV_USD column'],
])('file %j is rejected', (text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test('a Windows-1252 header names the encoding', () => {
  expect(() =>
    parseText('Fecha;Dólar;Euro\n2027-01-04;950,77;1009,71', {
      encoding: 'latin1',
    }),
  ).toThrow('save the file as "CSV UTF-8"');
});
