import { getCaracasDay } from '@morocota/core';
import {
  clickButton,
  clickControl,
  clickTab,
  fillField,
} from '../../dev/browser/clickControl';
import { dragAcross } from '../../dev/browser/dragAcross';
import { createUniqueEmail } from '../../dev/seed/createAccount';
import { getNextWeekday } from '../../dev/seed/getNextWeekday';
import { callControl } from '../../dev/stack/callControl';
import { setUpPhoneHost } from './setUpPhoneHost';

const { getHost } = setUpPhoneHost();

/** Publishes rates on the fake sources and runs the real ingestion. */
async function ingestRates(firestore) {
  // Ingestion would reject a large move from another test's rates.
  await firestore.doc('rateSummaries/latest').delete();
  const valueDate = getNextWeekday(getCaracasDay(new Date()));
  await callControl('setBcvRates', {
    valueDate,
    usdBs: 950.7704,
    eurBs: 1009.7182,
  });
  await callControl('setP2pRate', 1117.28);
  await callControl('ingestRates');
}

test('a new address signs in, converts, sends a request and swipes it to paid', async () => {
  const { browser, previewUrl, admin } = getHost();
  const email = createUniqueEmail();
  await ingestRates(admin.firestore);
  const page = await browser.newPage({
    viewport: { width: 900, height: 900 },
    hasTouch: true,
  });
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await page.goto(previewUrl);
  const phone = page.frameLocator('#phone');

  await fillField(phone, 'Correo', email);
  await clickButton(phone, 'Enviar código');
  const emailText = await page
    .locator('#email', { hasText: email })
    .innerText();
  await fillField(phone, 'Código de 6 dígitos', emailText.match(/^\d{6}/m)[0]);
  await clickButton(phone, 'Ahora no');

  await phone.getByRole('button', { name: /^Dólar BCV.*950,77/ }).waitFor();
  await phone.getByRole('button', { name: /^USDT P2P.*1\.117,28/ }).waitFor();

  await clickTab(phone, 'Calculadora');
  await fillField(phone, 'Monto', '20');
  await phone.getByRole('status', { name: /19\.015,41 Bs/ }).waitFor();

  await clickTab(phone, 'Cobros');
  await clickButton(phone, 'Crear un cobro');
  await fillField(phone, 'Monto', '20');
  await fillField(phone, 'Cliente', 'Carlos M.');
  await fillField(phone, 'Teléfono (opcional)', '+58 414-1234567');
  await clickButton(phone, 'Enviar por WhatsApp');

  await clickButton(phone, /^Banco:/);
  await clickControl(phone, 'radio', /Banesco/);
  await fillField(phone, 'Cédula', '12345678');
  await fillField(phone, 'Teléfono afiliado', '04125550100');
  await clickButton(phone, 'Guardar y enviar');

  const link = await page.locator('#link', { hasText: 'wa.me' }).innerText();
  expect(link).toMatch(/^https:\/\/wa\.me\/584141234567\?text=/);
  expect(link).toMatch(/19\.015,41 Bs.*0134.*V12345678.*04125550100/s);

  await clickButton(phone, 'Atrás');
  const liftFinger = await dragAcross(
    phone.getByRole('button', { name: /^Carlos M\./ }),
    0.1,
    0.8,
  );
  const commit = page.waitForResponse(
    response =>
      response.ok() && !!response.request().postData()?.includes('"paid"'),
  );
  await liftFinger();
  await phone.getByText('Nadie te debe').waitFor();
  await commit;

  const users = await admin.firestore
    .collection('users')
    .where('email', '==', email)
    .get();
  const requests = await admin.firestore
    .collection('requests')
    .where('userId', '==', users.docs[0].id)
    .get();
  expect(requests.docs.map(request => request.data())).toMatchObject([
    { status: 'paid', amountBs: 19015.41, sentCount: 1 },
  ]);
  expect(uncaughtErrors).toEqual([]);
});
