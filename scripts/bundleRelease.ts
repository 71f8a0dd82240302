import { releaseConfig } from '../mobile/src/config/releaseConfig';
import { bundleApp, type AppPlatform } from './release/bundleApp';
import { bundleFunctions } from './release/bundleFunctions';

const BUILDERS: Record<string, () => string> = {
  functions: () =>
    `${formatMegabytes(bundleFunctions().javascriptBytes)} of JavaScript`,
  android: () => buildApp('android'),
  ios: () => buildApp('ios'),
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function buildApp(platform: AppPlatform): string {
  const size = formatMegabytes(bundleApp(platform).bytecodeBytes);
  return releaseConfig.firebaseOptions.apiKey
    ? `${size} of Hermes bytecode`
    : `${size} of Hermes bytecode (cannot start until mobile/src/config/releaseConfig.ts is filled in)`;
}

const requestedTargets = process.argv.slice(2);
const targets =
  requestedTargets.length > 0 ? requestedTargets : Object.keys(BUILDERS);

for (const target of targets) {
  const buildTarget = BUILDERS[target];
  if (!buildTarget) {
    console.error(
      `Unknown target "${target}". Expected: ${Object.keys(BUILDERS).join(', ')}.`,
    );
    process.exit(1);
  }
  console.log(`${target}: ${buildTarget()}`);
}
