export type BiometryType = 'faceId' | 'touchId' | 'biometrics';

export type AuthenticationResult =
  | 'success'
  | 'cancelled'
  | 'failed'
  /** The device has no credential that can satisfy the prompt. */
  | 'unavailable';

export type AuthenticationPrompt = { title: string; cancel: string };

/** No method rejects: every error is reported in the result. */
export type BiometricsService = {
  /** Resolves null if no biometric is enrolled. */
  getBiometryType: () => Promise<BiometryType | null>;
  /** Stores the protected item that `authenticate` reads, and prompts once. */
  createCredential: (
    prompt: AuthenticationPrompt,
  ) => Promise<AuthenticationResult>;
  /** Shows the system prompt, with the device passcode as fallback. May never settle on Android. */
  authenticate: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
};
