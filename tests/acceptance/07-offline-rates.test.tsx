import { HOUR_MS } from '@morocota/core';
import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';

test('a launch in airplane mode shows the cached values, the Offline banner and timestamps', async () => {
  const app = await launchApp({ now: '2027-01-14T14:00:00Z' });
  await screen.findByText('36,50 Bs');
  await app.terminate();

  await app.setIsOnline(false);
  await app.advanceClock(2 * HOUR_MS);
  await app.launch();

  expect(await screen.findByText('Offline.')).toBeOnTheScreen();
  for (const [name, expectedText] of [
    ['BCV dollar', /36,50 Bs.*In effect Thu, Jan 14 · checked 10:00 AM/],
    ['BCV euro', /39,80 Bs.*Thu, Jan 14 · 10:00 AM/],
    ['USDT P2P', /40,00 Bs.*10:00 AM/],
    ['Average', /38,25 Bs.*10:00 AM/],
  ]) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(
      expectedText,
    );
  }
});
