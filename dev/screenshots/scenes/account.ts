import type { Phone } from '../../browser/openPhone';
import { createAlertDocuments } from '../../seed/createAlertDocuments';
import { SAMPLE_PAYMENT_PROFILE } from '../../seed/sampleAccount';
import type { Scene } from '../scene';

const NEW_ACCOUNT = { user: { onboardedAt: null } };
const ACCOUNT: Scene['account'] = {
  paymentProfile: SAMPLE_PAYMENT_PROFILE,
  getDocuments: userId =>
    createAlertDocuments(userId, [{ source: 'BCV_USD', baseline: 950.7704 }]),
};
const REQUIRED_UPDATE = { latestVersion: '2.0.0', minVersion: '1.10.0' };

/** Opens Profile, then presses the buttons with `names` in order. */
async function openProfile(
  { page }: Phone,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of [/^(Perfil|Profile)$/, ...names]) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

async function submitDeletion(phone: Phone): Promise<void> {
  await openProfile(phone, 'Eliminar cuenta');
  await phone.page.getByLabel('Escribe ELIMINAR').fill('ELIMINAR');
  await phone.page.getByRole('button', { name: 'Eliminar mi cuenta' }).click();
}

export const scenes: Scene[] = [
  { name: 'welcome', account: NEW_ACCOUNT },
  { name: 'welcome-english', account: NEW_ACCOUNT, language: 'en' },
  {
    name: 'profile',
    account: ACCOUNT,
    appConfig: { latestVersion: '1.1.0', minVersion: '1.0.0' },
    run: openProfile,
  },
  { name: 'profile-empty-english', language: 'en', run: openProfile },
  {
    name: 'profile-long-text',
    account: {
      user: {
        email:
          'maria.de.los.angeles.rodriguez.hernandez@inversionesdelcaribe.example.com',
        defaultRate: 'AVG',
      },
      paymentProfile: {
        ...SAMPLE_PAYMENT_PROFILE,
        bankCode: '0175',
        bankName: 'Banco Digital de los Trabajadores',
        idType: 'J',
        idNumber: '070133805',
      },
    },
    appConfig: REQUIRED_UPDATE,
    run: openProfile,
  },
  {
    name: 'profile-loading',
    prepare: ({ network }) => network.intercept('paymentProfiles', 'hang'),
    run: openProfile,
  },
  {
    name: 'profile-load-failed',
    prepare: ({ network }) => network.intercept('paymentProfiles', 'fail'),
    run: openProfile,
  },
  {
    name: 'default-rate',
    account: ACCOUNT,
    run: phone => openProfile(phone, /^Tasa predeterminada/),
  },
  {
    name: 'language',
    account: ACCOUNT,
    run: phone => openProfile(phone, /^Idioma/),
  },
  {
    name: 'sign-out',
    account: ACCOUNT,
    run: phone => openProfile(phone, 'Cerrar sesión'),
  },
  {
    name: 'sign-out-pending-write',
    account: ACCOUNT,
    prepare: ({ network }) => network.intercept(':commit', 'fail'),
    run: async phone => {
      const { page } = phone;
      await openProfile(phone, /^Tasa predeterminada/);
      await page.getByRole('radio', { name: /^P2P/ }).click();
      await page
        .getByRole('button', { name: 'Cerrar sesión', exact: true })
        .click();
    },
  },
  {
    name: 'sign-out-all',
    account: ACCOUNT,
    run: phone => openProfile(phone, /todos los equipos/),
  },
  {
    name: 'sign-out-all-offline',
    account: ACCOUNT,
    run: async phone => {
      await phone.setIsOnline(false);
      await openProfile(phone, /todos los equipos/, 'Cerrar todas');
    },
  },
  {
    name: 'legal',
    run: async phone => {
      await openProfile(phone, 'Privacidad y aviso legal');
      await phone.page.getByText('Confirma cada pago').scrollIntoViewIfNeeded();
    },
  },
  { name: 'deletion', run: phone => openProfile(phone, 'Eliminar cuenta') },
  {
    name: 'deletion-mistyped',
    run: async phone => {
      await openProfile(phone, 'Eliminar cuenta');
      await phone.page.getByLabel('Escribe ELIMINAR').fill('borrar');
    },
  },
  {
    name: 'deletion-offline',
    run: async phone => {
      await phone.setIsOnline(false);
      await submitDeletion(phone);
    },
  },
  {
    name: 'deletion-done',
    run: async phone => {
      await submitDeletion(phone);
      await phone.page.getByLabel('Correo').waitFor();
    },
  },
  { name: 'update-required', appConfig: REQUIRED_UPDATE },
];
