import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPayment } from '../../fixtures/requestFixtures';
import { pressButton, pressControl } from '../../support/interactions';
import {
  ANA_REQUEST,
  getPastInstant,
  launchWithRequests,
  waitForRequests,
  waitForWhatsApp,
} from '../../support/requestInteractions';

const OLDER_REQUEST = {
  ...ANA_REQUEST,
  rateUsed: 35,
  createdAt: getPastInstant(3),
};

async function launchDetail(...requests) {
  const app = await launchWithRequests(...requests);
  await pressButton(/^Ana,.*Haircut/);
  await screen.findByText('Copy payment details');
  return app;
}

test('the preview is the message that is sent', async () => {
  const app = await launchDetail(ANA_REQUEST);

  await pressButton('Send');

  const { text } = await waitForWhatsApp(app);
  expect(screen.getByText(text)).toBeVisible();
  expect(await screen.findByText('1 time · today')).toBeVisible();
});

test('a dismissed share sheet is not counted as sent', async () => {
  const app = await launchDetail(ANA_REQUEST);
  app.sharing.setIsWhatsAppInstalled(false);
  app.sharing.setIsShareDismissed(true);

  await pressButton('Send');

  await waitFor(() => expect(app.sharing.getSharedTexts()).toHaveLength(1));
  await screen.findByRole('button', { name: 'Send', busy: false });
  expect(screen.getByText('Not yet')).toBeVisible();
});

test('Copy payment details copies bank code, phone, ID and balance', async () => {
  const payments = [buildPayment({ amountBs: 100, rateUsed: 36.5 })];
  const app = await launchDetail({ ...ANA_REQUEST, amount: 200, payments });

  await pressButton('Copy payment details');

  expect(app.clipboard.getCopiedText()).toBe(
    '0134\n04125550100\nV12345678\n7200,00',
  );
});

test('Reopen returns a paid request to pending and clears paidAt', async () => {
  const app = await launchDetail(ANA_REQUEST);
  await pressButton('Mark paid');
  await waitForRequests(app, [{ status: 'paid' }]);

  await pressButton('Reopen');

  await waitForRequests(app, [{ status: 'pending', paidAt: null }]);
});

test('deleting returns to the list', async () => {
  const app = await launchDetail(ANA_REQUEST);

  await pressButton('Delete request');
  await pressButton('Delete');

  expect(await screen.findByText('No requests yet')).toBeVisible();
  await waitForRequests(app, []);
});

describe('an older quote', () => {
  test('loses its notice once requoted', async () => {
    await launchDetail(OLDER_REQUEST);
    expect(screen.getByText('Quoted at older rate')).toBeVisible();

    await pressButton('Requote');
    fireEvent.press(screen.getAllByRole('button', { name: 'Requote' }).at(-1));

    await screen.findByText('Request requoted');
    expect(screen.queryByText('Quoted at older rate')).toBeNull();
  });

  test.each([
    ['Requote and send', '730,00 Bs', 730],
    ['Send as is', '700,00 Bs', 700],
  ])('"%s" sends and stores %s', async (buttonName, text, amountBs) => {
    const app = await launchDetail(OLDER_REQUEST);

    await pressButton('Send');
    await pressButton(buttonName);

    expect((await waitForWhatsApp(app)).text).toContain(text);
    await waitForRequests(app, [{ amountBs, sentCount: 1 }]);
  });
});

describe('the reminder', () => {
  const secondRequest = { ...ANA_REQUEST, concept: 'Beard', amount: 10 };

  test('lists the client’s requests with their total, and counts each as sent', async () => {
    const namesakeRequest = {
      ...secondRequest,
      clientPhone: '04249876543',
      amount: 99,
    };
    const app = await launchDetail(ANA_REQUEST, secondRequest, namesakeRequest);

    await pressButton('Send reminder (2 requests)');
    await pressButton('Remind');

    const { chatUrl, text } = await waitForWhatsApp(app);
    expect(chatUrl).toBe('https://wa.me/584141234567');
    expect(text).toContain('Haircut: 730,00 Bs (20 USD)');
    expect(text).toContain('Beard: 365,00 Bs (10 USD)');
    expect(text).toContain('Total to pay: 1.095,00 Bs');
    await waitForRequests(app, [
      { sentCount: 1 },
      { sentCount: 1 },
      { sentCount: 0 },
    ]);
  });

  test('closes its sheet before the share sheet opens', async () => {
    const app = await launchDetail(ANA_REQUEST, secondRequest);
    app.sharing.setIsWhatsAppInstalled(false);
    jest
      .spyOn(app.sharing, 'openShareSheet')
      .mockReturnValue(new Promise(() => {}));

    await pressButton('Send reminder (2 requests)');
    await pressButton('Remind');

    await waitFor(() => expect(app.sharing.openShareSheet).toHaveBeenCalled());
    await waitFor(() => expect(screen.queryByText('Reminder')).toBeNull());
  });

  test('can requote the older requests first', async () => {
    const app = await launchDetail(OLDER_REQUEST, secondRequest);

    await pressButton('Send reminder (2 requests)');
    await pressControl('switch', /^Requote older/);
    await pressButton('Remind');

    expect((await waitForWhatsApp(app)).text).toContain(
      'Total to pay: 1.095,00 Bs',
    );
    await waitForRequests(app, [{ amountBs: 365 }, { amountBs: 730 }]);
  });
});
