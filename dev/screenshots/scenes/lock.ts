import type { BiometryType } from '../../../mobile/src/services/biometrics/biometricsService';
import type { Phone } from '../../browser/openPhone';
import type { PromptOutcome } from '../../fakes/createFakeBiometricsService';
import type { Scene } from '../scene';

async function setBiometrics(
  { page }: Phone,
  biometryType: BiometryType | null,
  outcome: PromptOutcome,
): Promise<void> {
  await page.evaluate(
    settings => {
      window.fakes.biometrics.setBiometryType(settings.biometryType);
      window.fakes.biometrics.setOutcome(settings.outcome);
    },
    { biometryType, outcome },
  );
}

async function pressLockSwitch({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: /^(Perfil|Profile)$/ }).click();
  await page.getByRole('switch').click();
}

async function relaunchWithLock(
  phone: Phone,
  biometryType: BiometryType | null,
  outcome: PromptOutcome,
): Promise<void> {
  await pressLockSwitch(phone);
  await phone.page.getByRole('switch', { checked: true }).waitFor();
  await phone.terminateApp();
  await setBiometrics(phone, biometryType, outcome);
  await phone.launchApp();
}

export const scenes: Scene[] = [
  {
    name: 'locked',
    run: phone => relaunchWithLock(phone, 'faceId', 'cancelled'),
  },
  {
    name: 'failed',
    run: phone => relaunchWithLock(phone, 'biometrics', 'failed'),
  },
  {
    name: 'unavailable',
    language: 'en',
    run: phone => relaunchWithLock(phone, null, 'unavailable'),
  },
  {
    name: 'sign-out',
    run: async phone => {
      await relaunchWithLock(phone, null, 'unavailable');
      await phone.page.getByText('Entrar con mi correo').click();
    },
  },
  {
    name: 'auto-disabled',
    run: phone => relaunchWithLock(phone, null, 'success'),
  },
  { name: 'setting-on', run: pressLockSwitch },
  {
    name: 'setting-not-enrolled',
    prepare: phone => setBiometrics(phone, null, 'unavailable'),
    run: pressLockSwitch,
  },
  {
    name: 'cover',
    run: async phone => {
      await pressLockSwitch(phone);
      await phone.page.evaluate(() =>
        window.fakes.appState.setStatus('inactive'),
      );
    },
  },
];
