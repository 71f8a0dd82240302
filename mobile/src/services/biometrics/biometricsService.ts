export type BiometryType = 'faceId' | 'touchId' | 'biometrics';

export type AuthenticationResult =
  | 'success'
  | 'cancelled'
  | 'failed'
  /** The device has no credential that can satisfy the prompt. */
  | 'unavailable';

export type BiometricsService = {
  /** Resolves null if no biometric is enrolled. */
  getBiometryType: () => Promise<BiometryType | null>;
  /** Stores the protected item that `authenticate` reads. */
  createCredential: () => Promise<void>;
  deleteCredential: () => Promise<void>;
  /** Shows the system prompt, with the device passcode as fallback. */
  authenticate: (promptTitle: string) => Promise<AuthenticationResult>;
};
