import { deleteApp } from 'firebase-admin/app';
import {
  createRateDocuments,
  createSnapshots,
  type RateFixture,
  type RateValues,
} from '../../dev/seed/rateFixtures';
import { writeDocuments } from '../../dev/seed/writeDocuments';
import { callControl } from '../../dev/stack/callControl';
import { createAdminClient } from '../../dev/stack/createAdminClient';

/** The rates of the specification's acceptance checks. */
export const DEFAULT_RATES = { BCV_USD: 36.5, BCV_EUR: 39.8, P2P_USDT: 40 };

/** firebase-admin on the project that the app and the functions use. */
export const admin = createAdminClient();
export const { firestore } = admin;

// React Native's preset defines `window`, from which the SDK infers a browser.
firestore.settings({ fallback: false });

afterAll(() => deleteApp(admin.app));

/** Publishes DEFAULT_RATES with `values` over them, as fetched at `now`. */
export function setRates(values: RateValues = {}, now = new Date()) {
  const snapshots = createSnapshots({ ...DEFAULT_RATES, ...values }, now);
  return setRateFixture({ snapshots }, now);
}

export function setRateFixture(fixture: RateFixture, now = new Date()) {
  return writeDocuments(firestore, createRateDocuments(fixture, now));
}

/** Returns the fields of the document at `path`, or null if it is absent. */
export async function readDocument(path: string) {
  return (await firestore.doc(path).get()).data() ?? null;
}

export async function readUserDocuments(collection: string, userId: string) {
  const snapshot = await firestore
    .collection(collection)
    .where('userId', '==', userId)
    .get();
  return snapshot.docs.map(document => ({
    ...document.data(),
    id: document.id,
  }));
}

/** Returns the code in the last e-mail to `address`. */
export async function readLoginCode(address: string) {
  const email = await callControl('getLastEmail', address);
  const code = email?.subject.match(/\d{6}/)?.[0];
  if (code === undefined) {
    throw new Error(`No login code was sent to ${address}.`);
  }
  return code;
}
