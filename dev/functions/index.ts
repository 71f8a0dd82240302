import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/createFunctions';
import { FUNCTIONS_REGION } from '../settings';
import {
  getGeminiSettings,
  getMailSettings,
  getRateSourceSettings,
} from './serverSettings';

const app = initializeApp();

module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNow: () => new Date(),
  region: FUNCTIONS_REGION,
  rateSourceRegion: FUNCTIONS_REGION,
  // A declared secret without a local value makes the emulator call Secret Manager.
  secrets: { login: [], assistant: [] },
  getMailSettings,
  getLoginHashKey: () => 'development-login-hash-key',
  getRateSourceSettings,
  getGeminiSettings,
});
