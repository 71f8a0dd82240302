import type {
  AuthenticationResult,
  BiometricsService,
  BiometryType,
} from '../../mobile/src/services/biometrics/biometricsService';

/** `pending` leaves the prompt open until `resolvePrompts` is called. */
export type PromptOutcome = AuthenticationResult | 'pending';

export type FakeBiometricsService = BiometricsService & {
  /** Applies to the prompts that open after this call. */
  setOutcome: (outcome: PromptOutcome) => void;
  setBiometryType: (biometryType: BiometryType | null) => void;
  resolvePrompts: (result: AuthenticationResult) => void;
  getPromptCount: () => number;
};

export function createFakeBiometricsService(): FakeBiometricsService {
  let outcome: PromptOutcome = 'success';
  let biometryType: BiometryType | null = 'faceId';
  let promptCount = 0;
  const pendingResolvers: ((result: AuthenticationResult) => void)[] = [];

  async function showPrompt(): Promise<AuthenticationResult> {
    promptCount += 1;
    return outcome === 'pending'
      ? new Promise(resolve => pendingResolvers.push(resolve))
      : outcome;
  }

  return {
    getBiometryType: async () => biometryType,
    createCredential: showPrompt,
    authenticate: showPrompt,
    setOutcome: nextOutcome => {
      outcome = nextOutcome;
    },
    setBiometryType: nextBiometryType => {
      biometryType = nextBiometryType;
    },
    resolvePrompts: result =>
      pendingResolvers.splice(0).forEach(resolve => resolve(result)),
    getPromptCount: () => promptCount,
  };
}
