import { MINUTE_MS } from '@morocota/core';
import path from 'node:path';
import { setInterval } from 'node:timers/promises';
import { importRateHistory } from '../functions/src/rates/importRateHistory';
import { watchFunctions } from './functions/buildFunctions';
import { startPreviewServer } from './preview/startPreviewServer';
import { createAccount } from './seed/createAccount';
import { generateRateHistory } from './seed/generateRateHistory';
import { createSampleAccount } from './seed/sampleAccount';
import { DEMO_EMAIL, PORTS } from './settings';
import { runCommand } from './stack/runCommand';
import { EMULATOR_LOG_PATH } from './stack/startEmulators';
import { startStack } from './stack/startStack';

const INGESTION_INTERVAL_MS = 5 * MINUTE_MS;

runCommand(async addCleanup => {
  const { admin, controls } = await startStack(addCleanup);
  addCleanup(await watchFunctions());

  console.log('Seeding sample data and building the preview...');
  const now = new Date();
  await importRateHistory(admin.firestore, generateRateHistory(now));
  await controls.ingestRates();
  await createAccount(
    admin,
    { ...createSampleAccount(now), user: { email: DEMO_EMAIL } },
    now,
  );
  const preview = await startPreviewServer(PORTS.preview, 'development');
  addCleanup(preview.close);

  console.log(`
Morocota is running at ${preview.url}

Sign in as ${DEMO_EMAIL}, or with any other address for a new account.
The code appears in the panel beside the phone; no e-mail leaves this computer.
Function logs are in ${path.relative('.', EMULATOR_LOG_PATH)}. Ctrl-C stops everything.`);

  for await (const ingestRates of setInterval(
    INGESTION_INTERVAL_MS,
    controls.ingestRates,
  )) {
    await ingestRates();
  }
});
