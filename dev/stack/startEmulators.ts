import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buildFunctions } from '../functions/buildFunctions';
import { PROJECT_ID } from '../settings';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';
import type { AddCleanup } from './runCommand';

export const EMULATOR_LOG_PATH = path.join(BUILD_DIRECTORY, 'emulators.log');

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const CLI_CONFIG_DIRECTORY = path.join(BUILD_DIRECTORY, 'firebase-cli');

/** Starts Auth, Firestore and Functions and resolves when they accept requests. */
export async function startEmulators(addCleanup: AddCleanup): Promise<void> {
  await buildFunctions();
  writeCliConfig();
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: getCliEnvironment(),
      stdio: ['ignore', 'pipe', 'pipe'],
      // Keeps Ctrl-C from the CLI: on a second SIGINT it exits and leaves Java running.
      detached: true,
    },
  );
  const exit = once(cli, 'exit');
  const stopCli = (): boolean => cli.kill('SIGINT');
  addCleanup(() => {
    stopCli();
    return exit;
  });
  // An uncaught error skips the cleanups.
  process.on('exit', stopCli);

  const log = createWriteStream(EMULATOR_LOG_PATH);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  await new Promise<void>((resolve, reject) => {
    const rejectStart = (): void =>
      reject(
        new Error(`The emulators did not start: see ${EMULATOR_LOG_PATH}`),
      );
    exit.then(rejectStart, reject);
    createInterface({ input: cli.stdout }).on('line', line => {
      if (line.includes(LOAD_FAILURE_MESSAGE)) {
        rejectStart();
      } else if (line.includes(READY_MESSAGE)) {
        resolve();
      }
    });
  });
}

/** A recent `motd.fetched` stops the CLI from downloading its message of the day. */
function writeCliConfig(): void {
  const storeDirectory = path.join(CLI_CONFIG_DIRECTORY, 'configstore');
  mkdirSync(storeDirectory, { recursive: true });
  writeFileSync(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Turns off the CLI's update checks and its search for cloud credentials. */
function getCliEnvironment(): NodeJS.ProcessEnv {
  return {
    ...process.env,
    XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
