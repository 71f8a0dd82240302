import type {
  GeminiSettings,
  MailSettings,
  RateSourceSettings,
} from '../../functions/src/serverDependencies';
import { getLoopbackUrl, LOOPBACK_HOST, PORTS } from '../settings';

export function getMailSettings(): MailSettings {
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    fromAddress: 'Morocota <hola@morocota.test>',
  };
}

/** `MOROCOTA_GEMINI_API_KEY` selects the real API in place of the fake server. */
export function getGeminiSettings(): GeminiSettings {
  const apiKey = process.env.MOROCOTA_GEMINI_API_KEY;
  const model = process.env.MOROCOTA_GEMINI_MODEL ?? 'gemini-3.5-flash-lite';
  return apiKey
    ? { apiKey, model, baseUrl: null }
    : { apiKey: 'fake', model, baseUrl: getLoopbackUrl(PORTS.gemini) };
}

/** Each `MOROCOTA_*_URL` replaces one endpoint of the fake server with a live one. */
export function getRateSourceSettings(): RateSourceSettings {
  const origin = getLoopbackUrl(PORTS.rateSource);
  return {
    bcvUrl: process.env.MOROCOTA_BCV_URL ?? `${origin}/bcv`,
    bcvIntermediateUrl:
      process.env.MOROCOTA_BCV_INTERMEDIATE_URL ?? `${origin}/intermediate.crt`,
    p2pUrl: process.env.MOROCOTA_P2P_URL ?? `${origin}/p2p`,
  };
}
