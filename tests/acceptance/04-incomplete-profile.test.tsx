import { screen } from '@testing-library/react-native';
import { pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import {
  fillNewRequest,
  fillPaymentProfile,
  waitForWhatsApp,
} from '../support/requestInteractions';

test('Send prompts for the payment profile, then opens WhatsApp with bank, ID and phone', async () => {
  const app = await launchApp();
  await pressTab('Requests');
  await fillNewRequest();
  await pressButton('Save');

  await pressButton('Send');

  expect(
    await screen.findByText('Complete your Pago Móvil details'),
  ).toBeVisible();
  expect(app.sharing.getOpenedUrls()).toEqual([]);

  await fillPaymentProfile();
  await pressButton('Save and send');

  const { text } = await waitForWhatsApp(app);
  expect(text).toContain('730,00 Bs');
  expect(text).toContain(
    'Bank: 0134 Banesco\nID: V12345678\nPhone: 04125550100',
  );
});
