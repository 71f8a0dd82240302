import { clickButton } from '../../dev/browser/clickControl';
import { dragAcross } from '../../dev/browser/dragAcross';
import { createSnapshots } from '../../dev/seed/rateFixtures';
import { REFERENCE_NOW } from '../../dev/browser/referenceRates';
import { setUpPhoneHost } from './setUpPhoneHost';

const { openTestPhone } = setUpPhoneHost();

const RATES = {
  snapshots: createSnapshots({ BCV_USD: 950 }, REFERENCE_NOW),
  history: {
    BCV_USD: { '2027-01-12': 930, '2027-01-13': 941.18 },
    BCV_EUR: {},
    P2P_USDT: {},
  },
};

async function scrubToMiddleDay() {
  const { page, launchApp } = await openTestPhone({ rates: RATES });
  await launchApp();
  await clickButton(page, /^Dólar BCV/);
  const liftFinger = await dragAcross(
    page.getByRole('img', { name: /^Gráfico/ }),
    0.05,
    0.45,
  );
  return { page, liftFinger };
}

/** Returns the text of the chart's headline once it names `day`. */
function readHeadline(page, day: string) {
  return page.getByText(day).locator('../..').innerText();
}

test('dragging across the chart shows the close of the day under the finger', async () => {
  const { page } = await scrubToMiddleDay();

  expect(await readHeadline(page, 'Miércoles 13 de enero')).toContain(
    '941,18 Bs',
  );
});

test("lifting the finger shows today's rate again", async () => {
  const { page, liftFinger } = await scrubToMiddleDay();
  await readHeadline(page, 'Miércoles 13 de enero');

  await liftFinger();

  expect(await readHeadline(page, 'Jueves 14 de enero')).toContain('950,00 Bs');
});
