import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';

const serverRegion = defineString('SERVER_REGION', {
  default: 'us-east1',
  description: "Region of the functions. It must equal the app's setting.",
});
const rateSourceRegion = defineString('RATE_SOURCE_REGION', {
  default: 'southamerica-east1',
  description: 'Region of the rate fetch. Binance may block US regions.',
});
const mailFromAddress = defineString('MAIL_FROM_ADDRESS', {
  description: 'Sender of the login e-mails, as Morocota <hola@example.com>.',
});
const bcvUrl = defineString('BCV_URL', { default: 'https://www.bcv.org.ve/' });
const bcvIntermediateUrl = defineString('BCV_INTERMEDIATE_URL', {
  default:
    'http://crt.sectigo.com/SectigoPublicServerAuthenticationCAOVR36.crt',
});
const p2pUrl = defineString('P2P_URL', {
  default: 'https://p2p.binance.com/bapi/c2c/v2/friendly/c2c/adv/search',
});
const geminiModel = defineString('GEMINI_MODEL', {
  default: 'gemini-3.5-flash-lite',
});

const smtpUrl = defineSecret('SMTP_URL');
const loginHashKey = defineSecret('LOGIN_HASH_KEY');
const geminiApiKey = defineSecret('GEMINI_API_KEY');

const app = initializeApp();

// The Firebase CLI deploys each top-level property as one function.
module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNow: () => new Date(),
  region: serverRegion,
  rateSourceRegion,
  secrets: { login: [smtpUrl, loginHashKey], assistant: [geminiApiKey] },
  getMailSettings: () => ({
    smtpUrl: smtpUrl.value(),
    fromAddress: mailFromAddress.value(),
  }),
  getLoginHashKey: () => loginHashKey.value(),
  getRateSourceSettings: () => ({
    bcvUrl: bcvUrl.value(),
    bcvIntermediateUrl: bcvIntermediateUrl.value(),
    p2pUrl: p2pUrl.value(),
  }),
  getGeminiSettings: () => ({
    apiKey: geminiApiKey.value(),
    model: geminiModel.value(),
    baseUrl: null,
  }),
});
