import { clickButton } from '../../dev/browser/clickControl';
import { setUpPhoneHost } from './setUpPhoneHost';

const { openTestPhone } = setUpPhoneHost();

test('a vertical drag that starts on the chart scrolls the list', async () => {
  const { page, launchApp, waitUntilIdle } = await openTestPhone();
  await launchApp();
  await clickButton(page, /^Dólar BCV/);
  await waitUntilIdle();
  const chart = page.getByRole('img', { name: /^Gráfico/ });
  const { x, y, width, height } = await chart.boundingBox();
  const session = await page.context().newCDPSession(page);

  for (let distance = 0; distance <= 120; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2, y: y + height * 0.75 - distance }],
    });
  }
  await waitUntilIdle();

  expect((await chart.boundingBox()).y).toBeLessThan(y - 60);
});
