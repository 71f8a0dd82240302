import { constants } from 'node:os';

type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/**
 * Runs a command-line program. When `main` settles or a stop signal arrives,
 * runs the cleanups in reverse order and exits. An error prints its message.
 */
export async function runCommand(
  main: (addCleanup: AddCleanup) => Promise<void>,
): Promise<void> {
  const cleanups: Cleanup[] = [];
  const signalExitCode = new Promise<number>(resolve => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
  const mainExitCode = main(cleanup => cleanups.push(cleanup)).then(() => 0);
  const exitCode = await Promise.race([signalExitCode, mainExitCode]).catch(
    reportError,
  );
  while (cleanups.length > 0) {
    await Promise.resolve(cleanups.pop()?.()).catch(reportError);
  }
  process.exit(exitCode);
}

function reportError(error: Error): number {
  console.error(error.message);
  return 1;
}
