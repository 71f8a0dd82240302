import type { Phone } from '../../browser/openPhone';
import type { Scene } from '../scene';

const LONG_EMAIL =
  'maria.de.los.angeles.rodriguez.hernandez@inversionesdelcaribe.example.com';

async function submitEmail(
  { page }: Phone,
  email = 'maria@example.com',
): Promise<void> {
  await page.getByLabel('Correo').fill(email);
  await page.getByRole('button', { name: 'Enviar código' }).click();
}

async function openCodeScreen(phone: Phone, email?: string): Promise<void> {
  phone.network.stubCallable('requestLogin', {
    status: 'sent',
    retryAfterSeconds: 60,
  });
  await submitEmail(phone, email);
  await phone.page.getByText('Revisa tu correo').waitFor();
}

async function enterCode(phone: Phone, code = '482913'): Promise<void> {
  await openCodeScreen(phone);
  await phone.page.getByLabel('Código de 6 dígitos').pressSequentially(code);
}

const signedOutScenes: Scene[] = [
  { name: 'empty' },
  { name: 'english', language: 'en' },
  { name: 'invalid-email', run: phone => submitEmail(phone, 'maria@example') },
  {
    name: 'sending',
    prepare: ({ network }) => network.intercept('requestLogin', 'hang'),
    run: submitEmail,
  },
  {
    name: 'offline-send-failed',
    run: async phone => {
      await phone.setIsOnline(false);
      await submitEmail(phone);
    },
  },
  {
    name: 'rate-limited',
    prepare: ({ network }) =>
      network.stubCallable('requestLogin', {
        status: 'rateLimited',
        retryAfterSeconds: 7000,
      }),
    run: submitEmail,
  },
  { name: 'privacy', run: ({ page }) => page.getByRole('link').click() },
  { name: 'code-long-email', run: phone => openCodeScreen(phone, LONG_EMAIL) },
  { name: 'code-partial', run: phone => enterCode(phone, '482') },
  {
    name: 'code-verifying',
    prepare: ({ network }) => network.intercept('verifyLogin', 'hang'),
    run: enterCode,
  },
  {
    name: 'code-wrong',
    prepare: ({ network }) =>
      network.stubCallable('verifyLogin', {
        status: 'wrongCode',
        remainingAttemptCount: 4,
      }),
    run: enterCode,
  },
  {
    name: 'code-expired',
    prepare: ({ network }) =>
      network.stubCallable('verifyLogin', { status: 'expired' }),
    run: async phone => {
      await enterCode(phone);
      await phone.page.evaluate(() => window.fakes.clock.advance(600_000));
      await phone.page
        .getByRole('button', { name: 'Reenviar código' })
        .waitFor();
    },
  },
  {
    name: 'code-locked',
    prepare: ({ network }) =>
      network.stubCallable('verifyLogin', {
        status: 'locked',
        retryAfterSeconds: 900,
      }),
    run: enterCode,
  },
  {
    name: 'code-failed',
    prepare: ({ network }) => network.intercept('verifyLogin', 'fail'),
    run: enterCode,
  },
];

export const scenes: Scene[] = [
  ...signedOutScenes.map(scene => ({ ...scene, isSignedOut: true })),
  {
    name: 'revoked',
    prepare: ({ firestore, account }) =>
      firestore.doc(`users/${account.userId}`).update({ sessionVersion: 2 }),
    run: ({ page }) => page.getByLabel('Correo').waitFor(),
  },
];
