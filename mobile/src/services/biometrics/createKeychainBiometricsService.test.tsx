import { NativeModules, Platform } from 'react-native';

const PROMPT = { title: 'Desbloquear Morocota', cancel: 'Volver' };

// The library's JavaScript runs unchanged; only its native module is replaced.
const keychain = {
  getSupportedBiometryType: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = keychain;
const biometrics =
  require('./createKeychainBiometricsService').createKeychainBiometricsService();

afterEach(() => {
  jest.restoreAllMocks();
  Object.values(keychain).forEach(method => method.mockReset());
});

test.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Fingerprint', 'biometrics'],
  [null, null],
])('getBiometryType maps %s to %s', async (keychainType, expected) => {
  keychain.getSupportedBiometryType.mockResolvedValue(keychainType);
  expect(await biometrics.getBiometryType()).toBe(expected);
});

test('authenticate succeeds when the item is read', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue({ password: 'lock' });
  expect(await biometrics.authenticate(PROMPT)).toBe('success');
});

test('authenticate does not treat a missing item as success', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await biometrics.authenticate(PROMPT)).toBe('unavailable');
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_ERROR', 'failed'],
  ['E_BIOMETRIC_LOCKOUT', 'failed'],
  ['E_AUTH_INVALIDATED', 'unavailable'],
  ['E_PASSCODE_NOT_SET', 'unavailable'],
])('authenticate maps %s to %s', async (code, expected) => {
  keychain.getGenericPasswordForOptions.mockRejectedValue({ code });
  expect(await biometrics.authenticate(PROMPT)).toBe(expected);
});

test('createCredential stores an item that needs authentication', async () => {
  await biometrics.createCredential(PROMPT);
  expect(keychain.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    storage: 'KeystoreAESGCM',
  });
});

test('createCredential fails if the stored item cannot be read', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue({
    code: 'E_AUTH_CANCELED',
  });
  expect(await biometrics.createCredential(PROMPT)).toBe('cancelled');
});

test.each([
  [29, 'BiometryAny'],
  [30, 'BiometryAnyOrDevicePasscode'],
])('Android API level %i prompts with %s', async (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  await biometrics.authenticate(PROMPT);
  expect(keychain.getGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessControl: expected,
  });
});
