import { parseBcvPage } from './parseBcvPage';

function createPage({
  usdText = '894,88760000',
  eurText = ' 1.006,03263992',
  dateContent = '2026-11-05T00:00:00-04:00',
} = {}) {
  return `
    <span class="date-display-single" content="2019-01-01T00:00:00-04:00"></span>
    <div id="euro"><strong class="strong-tb">${eurText}</strong></div>
    <div id="dolar"><strong>${usdText}</strong></div>
    <div class="pull-right dinpro center">
      <span class="date-display-single" content="${dateContent}"></span>
    </div>`;
}

test('parseBcvPage reads both rates and the value date of the rate block', () => {
  expect(parseBcvPage(createPage())).toEqual({
    valueDate: '2026-11-05',
    usdBs: 894.8876,
    eurBs: 1006.03263992,
  });
});

test.each([
  ['1.000,50000000', 1000.5],
  ['1000,50000000', 1000.5],
  ['\n&nbsp;36,50 ', 36.5],
])('parseBcvPage reads USD text %j as %d', (usdText, expected) => {
  expect(parseBcvPage(createPage({ usdText })).usdBs).toBe(expected);
});

test.each(['', 'N/D', '894.8876', '1,006.03', '10.06,03', '-894,88'])(
  'parseBcvPage rejects USD text %j',
  usdText => {
    expect(() => parseBcvPage(createPage({ usdText }))).toThrow(
      `"#dolar strong" has text "${usdText}"`,
    );
  },
);

test.each(['', '2026-02-30T00:00:00-04:00', '05/11/2026'])(
  'parseBcvPage rejects date content %j',
  dateContent => {
    expect(() => parseBcvPage(createPage({ dateContent }))).toThrow(
      `has content "${dateContent}"`,
    );
  },
);

test('parseBcvPage names the missing element of a maintenance page', () => {
  expect(() => parseBcvPage('<h1>En mantenimiento</h1>')).toThrow(
    'has no element ".pull-right.dinpro .date-display-single"',
  );
});
