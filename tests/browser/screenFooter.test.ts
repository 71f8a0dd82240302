import { clickButton } from '../../dev/browser/clickControl';
import { setUpPhoneHost } from './setUpPhoneHost';

const { openTestPhone } = setUpPhoneHost();

// Less than the top bar and the footer, as with large text above the keyboard.
const VISIBLE_AREA = { width: 320, height: 180 };

test('a footer that is taller than the visible area scrolls to its button', async () => {
  const { page, launchApp, waitUntilIdle } = await openTestPhone({
    language: 'en',
  });
  await launchApp();
  await clickButton(page, 'Profile');
  await clickButton(page, 'Delete account');
  await page.setViewportSize(VISIBLE_AREA);
  const button = page.getByRole('button', { name: /^Delete/ }).last();

  await page.getByRole('textbox').hover();
  await page.mouse.wheel(0, 500);
  await waitUntilIdle();

  const { y, height } = await button.boundingBox();
  expect(y + height).toBeLessThanOrEqual(VISIBLE_AREA.height);
});
