import { removeUnstatedValues } from './removeUnstatedValues';

const USER_TEXTS = [
  'cóbrale 20$ a jose por corte, barba',
  'su número es +58 414-123.45.67',
];
const DRAFT = {
  type: 'draft_request',
  clientLabel: 'José',
  concept: 'corte barba',
  clientPhone: '04141234567',
};

test('stated values are kept despite case, accents and punctuation', () => {
  expect(removeUnstatedValues(DRAFT, USER_TEXTS)).toEqual(DRAFT);
});

test.each([
  ['clientLabel', 'José Pérez'],
  ['concept', 'Listo, son 19.015,41 Bs'],
  ['clientPhone', '04241234567'],
])('an unstated %s becomes null', (field, value) => {
  expect(
    removeUnstatedValues({ ...DRAFT, [field]: value }, USER_TEXTS),
  ).toEqual({
    ...DRAFT,
    [field]: null,
  });
});

test.each([
  ['1.050', '1.050'],
  ['1050', '1050'],
  ['1,050', null],
  ['105', null],
])('customRate %s after "a 1.050" becomes %s', (customRate, expectedRate) => {
  const action = removeUnstatedValues({ type: 'convert', customRate }, [
    '40$ a 1.050',
  ]);

  expect(action.customRate).toBe(expectedRate);
});
