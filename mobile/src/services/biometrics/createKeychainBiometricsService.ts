import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
} from 'react-native-keychain';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  BiometricsService,
  BiometryType,
} from './biometricsService';

const KEYCHAIN_SERVICE = 'com.morocota.app.lock';
/** The item holds no secret: a successful read is the authentication. */
const SENTINEL_VALUE = 'lock';
/** Below Android 11, BiometricPrompt throws if strong biometrics and the passcode are combined. */
const MIN_PASSCODE_API_LEVEL = 30;

const BIOMETRY_TYPES: Partial<Record<BIOMETRY_TYPE, BiometryType>> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
};

const RESULTS_BY_ERROR_CODE: Record<string, AuthenticationResult> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [ERROR_CODE.AUTH_INVALIDATED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'unavailable',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
};

export function createKeychainBiometricsService(): BiometricsService {
  return { getBiometryType, createCredential, authenticate };
}

async function getBiometryType(): Promise<BiometryType | null> {
  const keychainType = await getSupportedBiometryType().catch(() => null);
  return keychainType && (BIOMETRY_TYPES[keychainType] ?? 'biometrics');
}

async function createCredential(
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  try {
    // Android would otherwise reuse a key that a passcode change has invalidated.
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    await setGenericPassword(SENTINEL_VALUE, SENTINEL_VALUE, {
      ...getKeychainOptions(prompt),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // Without this, Android may select a storage that needs no authentication.
      storage: STORAGE_TYPE.AES_GCM,
    });
  } catch (error) {
    return toAuthenticationResult(error);
  }
  // iOS prompts only on a read. Android prompted on the write, which authorizes the key for 5 s.
  return authenticate(prompt);
}

async function authenticate(
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  try {
    const item = await getGenericPassword(getKeychainOptions(prompt));
    // A missing item resolves false without a prompt.
    return item ? 'success' : 'unavailable';
  } catch (error) {
    return toAuthenticationResult(error);
  }
}

function getKeychainOptions(prompt: AuthenticationPrompt): GetOptions {
  const hasPasscodeFallback =
    Platform.OS !== 'android' || Platform.Version >= MIN_PASSCODE_API_LEVEL;
  return {
    service: KEYCHAIN_SERVICE,
    accessControl: hasPasscodeFallback
      ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
      : ACCESS_CONTROL.BIOMETRY_ANY,
    authenticationPrompt: prompt,
  };
}

function toAuthenticationResult(error: unknown): AuthenticationResult {
  return RESULTS_BY_ERROR_CODE[(error as { code: string }).code] ?? 'failed';
}
