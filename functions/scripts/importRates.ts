import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { RATE_SOURCES, type ClosesBySource } from '@morocota/core';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import {
  importRateHistory,
  type ImportResult,
} from '../src/rates/importRateHistory';
import { resolveArgumentPath, runCommand } from './commandLine';
import { parseRateCsv } from './rateCsv/parseRateCsv';

const USAGE =
  'Usage: npm run import:rates -- FILE (--project PROJECT_ID | --dry-run) [--day-first]';

/** Loads past daily rates from a CSV file into the project that --project names. */
async function importRates(): Promise<void> {
  const { positionals, values: options } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      'dry-run': { type: 'boolean', default: false },
      'day-first': { type: 'boolean', default: false },
    },
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const { closes, ignoredColumns } = parseRateCsv(
    readFileSync(resolveArgumentPath(file)),
    { now: new Date(), isDayFirst: options['day-first'] },
  );
  printCloses(closes);
  if (ignoredColumns.length > 0) {
    console.log(`Ignored columns: ${ignoredColumns.join(', ')}`);
  }
  if (options['dry-run']) {
    return;
  }
  // Credentials and environment variables must not select the project silently.
  if (!options.project) {
    throw new Error(`Nothing was written: --project is missing.\n${USAGE}`);
  }
  const host = process.env.FIRESTORE_EMULATOR_HOST ?? 'Cloud Firestore';
  console.log(`Importing into project ${options.project} (${host})`);
  const firestore = getFirestore(initializeApp({ projectId: options.project }));
  printResult(await importRateHistory(firestore, closes));
}

function printCloses(closes: ClosesBySource): void {
  for (const source of RATE_SOURCES) {
    const days = Object.keys(closes[source]).sort();
    const [first, last] = [days[0], days.at(-1)].map(
      day => day && `${day} (${closes[source][day]})`,
    );
    const range = first ? `, from ${first} to ${last}` : '';
    console.log(`${source}: ${days.length} closes${range}`);
  }
}

function printResult(result: ImportResult): void {
  for (const { source, valueDate, valueBs } of result.skippedCloses) {
    console.log(
      `Skipped ${source} ${valueDate} (${valueBs}): the server fetched another value.`,
    );
  }
  console.log(
    `${result.addedCount} added, ${result.correctedCount} corrected, ${result.unchangedCount} unchanged, ${result.skippedCloses.length} skipped`,
  );
}

runCommand(importRates);
