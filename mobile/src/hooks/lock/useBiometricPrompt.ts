import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthenticationResult } from '../../services/biometrics/biometricsService';
import { useServices } from '../useServices';

type ShowPrompt = (
  operation: 'authenticate' | 'createCredential',
  title: string,
) => Promise<AuthenticationResult>;

/**
 * The system prompt is modal, so a press this long after it was requested
 * means that it is not on screen and that its promise will never settle.
 */
const PROMPT_TIMEOUT_MS = 3000;

/** Allows one prompt at a time. An ignored or superseded call resolves `cancelled`. */
export function useBiometricPrompt(): ShowPrompt {
  const { t } = useTranslation();
  const { biometrics, clock } = useServices();
  const pendingPromptRef = useRef<{ startMs: number } | null>(null);

  return async (operation, title) => {
    const prompt = { startMs: clock.getNow().getTime() };
    const pendingPrompt = pendingPromptRef.current;
    if (
      pendingPrompt !== null &&
      Math.abs(prompt.startMs - pendingPrompt.startMs) < PROMPT_TIMEOUT_MS
    ) {
      return 'cancelled';
    }
    pendingPromptRef.current = prompt;
    const result = await biometrics[operation]({
      title,
      cancel: t('common.dismiss'),
    });
    if (pendingPromptRef.current !== prompt) {
      return 'cancelled';
    }
    pendingPromptRef.current = null;
    return result;
  };
}
