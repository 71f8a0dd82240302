import { build } from 'esbuild';
import path from 'node:path';

/** Bundles the dev entry. A running Functions emulator reloads the result. */
export async function buildFunctions(): Promise<void> {
  await build({
    entryPoints: [path.join(__dirname, 'index.ts')],
    outfile: path.join(__dirname, 'dist/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'error',
  });
}
