import { build, context, type BuildOptions } from 'esbuild';
import path from 'node:path';

const BUILD_OPTIONS: BuildOptions = {
  entryPoints: [path.join(__dirname, 'index.ts')],
  outfile: path.join(__dirname, 'dist/index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'error',
};

/** Bundles the dev entry. A running Functions emulator reloads the result. */
export async function buildFunctions(): Promise<void> {
  await build(BUILD_OPTIONS);
}

/** Bundles again after each source change, until the returned function is called. */
export async function watchFunctions(): Promise<() => Promise<void>> {
  const bundler = await context(BUILD_OPTIONS);
  await bundler.watch();
  return bundler.dispose;
}
