export const PROJECT_ID = 'demo-morocota';
export const FUNCTIONS_REGION = 'us-east1';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports repeat firebase.dev.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  control: 8700,
  rateSource: 8701,
  gemini: 8702,
  previewProxy: 8703,
  preview: 8710,
};

export const APP_VERSION = '1.0.0';
export const APP_CONFIG = {
  latestVersion: APP_VERSION,
  minVersion: APP_VERSION,
};
export const DEMO_EMAIL = 'demo@morocota.test';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
