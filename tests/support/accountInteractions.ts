import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from './interactions';
import { readLoginCode } from './server';

export const REVOKED_MESSAGE =
  'Your account was signed out on all devices. Sign in again to continue.';

/** Goes from Sign-in to the code screen, and returns the e-mailed code. */
export async function requestCode(email: string, scope = screen) {
  await enterText('E-mail', email, scope);
  await pressButton('Send code', scope);
  await scope.findByText('Check your e-mail');
  return readLoginCode(email);
}

export async function signIn(email: string, scope = screen) {
  await enterText('6-digit code', await requestCode(email, scope), scope);
}

export async function signOutAllDevices(scope = screen) {
  await pressButton('Profile', scope);
  await pressButton('Sign out all devices', scope);
  await pressButton('Sign out all', scope);
}

export async function deleteAccount(scope = screen) {
  await pressButton('Profile', scope);
  await pressButton('Delete account', scope);
  await enterText('Type DELETE to confirm', 'DELETE', scope);
  await pressButton('Delete my account', scope);
}
