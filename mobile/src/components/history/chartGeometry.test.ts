import { findNearestPoint, getChartGeometry } from './chartGeometry';

function plotValues(valuesByDay) {
  return getChartGeometry(
    Object.entries(valuesByDay).map(([day, value]) => ({ day, value })),
  ).points;
}

test('points are spaced by date across New Year', () => {
  const points = plotValues({
    '2026-12-30': 900,
    '2026-12-31': 950,
    '2027-01-03': 1000,
  });

  expect(points).toMatchObject([
    { x: 0, y: 0 },
    { x: 0.25, y: 0.5 },
    { x: 1, y: 1 },
  ]);
});

test('a single point is centred', () => {
  expect(plotValues({ '2027-01-04': 950.7704 })).toMatchObject([
    { x: 0.5, y: expect.closeTo(0.5) },
  ]);
});

test('a constant series is centred vertically', () => {
  const points = plotValues({ '2027-01-04': 36.5, '2027-01-05': 36.5 });

  expect(points.map(({ y }) => y)).toEqual([
    expect.closeTo(0.5),
    expect.closeTo(0.5),
  ]);
});

test.each([
  [-0.2, '2027-01-01'],
  [0.5, '2027-01-02'],
  [0.6, '2027-01-11'],
  [1.3, '2027-01-11'],
])('the nearest point to x %d is %s', (x, expectedDay) => {
  const points = plotValues({
    '2027-01-01': 1,
    '2027-01-02': 2,
    '2027-01-11': 3,
  });

  expect(findNearestPoint(points, x).day).toBe(expectedDay);
});
