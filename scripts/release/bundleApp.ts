import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertNoDevModules } from './assertNoDevModules';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../paths';

export type AppPlatform = 'ios' | 'android';
export type AppBundleSize = { javascriptBytes: number; bytecodeBytes: number };

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the release bytecode into mobile/dist, with the flags that Gradle and Xcode use. */
export function bundleApp(platform: AppPlatform): AppBundleSize {
  const javascriptPath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${javascriptPath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  runCommand(process.execPath, [
    path.join(MODULES_DIRECTORY, 'react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    '--reset-cache',
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    `--bundle-output=${javascriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertNoDevModules(platform, sources);

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    javascriptPath,
  ]);
  return {
    javascriptBytes: statSync(javascriptPath).size,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
