import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getChromiumPath } from './browser/launchBrowser';
import { ROOT_DIRECTORY } from './stack/paths';
import { runCommand } from './stack/runCommand';
import { startStack } from './stack/startStack';

// The arguments go to Jest, as in `npm test -- tests/rules`.
runCommand(async addCleanup => {
  getChromiumPath();
  await startStack(addCleanup);
  const jest = spawn(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
  );
  addCleanup(() => jest.kill());
  const [exitCode] = await once(jest, 'exit');
  if (exitCode !== 0) {
    throw new Error(`Jest exited with code ${exitCode}.`);
  }
});
