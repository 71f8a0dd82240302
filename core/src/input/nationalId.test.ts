import { formatNationalId, parseNationalId } from './nationalId';

test.each([
  ['V-12.345.678', 'V', '12345678'],
  ['v12345678', 'V', '12345678'],
  ['C.I. 12.345.678', 'V', '12345678'],
  ['E-812345', 'E', '812345'],
  ['J-07013380-5', 'J', '070133805'],
  ['RIF: J-00002961-0', 'J', '000029610'],
])('parseNationalId reads %j as %s %s', (text, idType, idNumber) => {
  expect(parseNationalId(text)).toEqual({
    ok: true,
    value: { idType, idNumber },
  });
});

test('parseNationalId uses defaultIdType for bare digits', () => {
  expect(parseNationalId('070133805', 'J')).toEqual({
    ok: true,
    value: { idType: 'J', idNumber: '070133805' },
  });
});

test.each([
  ['', 'id_required'],
  ['G-20009997-6', 'id_invalid'],
  ['V12345', 'id_length'],
  ['V123456789', 'id_length'],
  ['V-1234567-8', 'id_has_check_digit'],
  ['J-7013380-5', 'rif_length'],
  ['J-07013380-4', 'rif_check_digit'],
])('parseNationalId rejects %j with %s', (text, errorCode) => {
  expect(parseNationalId(text)).toEqual({ ok: false, errorCode });
});

test.each([
  ['V', '12345678', 'V-12.345.678'],
  ['J', '070133805', 'J-07013380-5'],
])('formatNationalId prints %s %s as %s', (idType, idNumber, expected) => {
  expect(formatNationalId({ idType, idNumber })).toBe(expected);
});
