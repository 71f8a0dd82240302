import { selectEffectiveSnapshot, selectNextSnapshot } from './selectSnapshot';

const FRIDAY = { valueDate: '2026-12-18', valueBs: 940.7704 };
const MONDAY = { valueDate: '2026-12-21', valueBs: 947.4028 };

describe.each([
  ['2026-12-18T19:00-04:00', FRIDAY, MONDAY],
  ['2026-12-18T23:59-04:00', FRIDAY, MONDAY],
  ['2026-12-19T00:00-04:00', MONDAY, null],
  ['2026-12-19T10:00-04:00', MONDAY, null],
  ['2026-12-22T06:00-04:00', MONDAY, null],
])('at %s', (now, expectedEffective, expectedNext) => {
  test(`the effective value date is ${expectedEffective.valueDate}`, () => {
    expect(selectEffectiveSnapshot([MONDAY, FRIDAY], new Date(now))).toBe(
      expectedEffective,
    );
  });

  test(`the next value date is ${expectedNext?.valueDate ?? 'absent'}`, () => {
    expect(selectNextSnapshot([MONDAY, FRIDAY], new Date(now))).toBe(
      expectedNext,
    );
  });
});

test('the newest snapshot of a value date wins', () => {
  const correction = { ...FRIDAY, fetchedAt: '2026-12-17T22:00:00.000Z' };
  const original = { ...FRIDAY, fetchedAt: '2026-12-17T21:00:00.000Z' };
  expect(
    selectEffectiveSnapshot(
      [correction, original],
      new Date('2026-12-18T12:00Z'),
    ),
  ).toBe(correction);
});

test('no snapshot is effective in an empty list', () => {
  expect(selectEffectiveSnapshot([], new Date('2026-12-18T12:00Z'))).toBeNull();
});
