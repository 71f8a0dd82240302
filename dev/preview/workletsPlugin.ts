import { transformAsync } from '@babel/core';
import type { Plugin } from 'esbuild';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { version } from 'react-native-worklets/package.json';
import { BUILD_DIRECTORY } from '../stack/paths';

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'worklets', version);
const SOURCE_PATTERN = /\.(js|tsx?)$/;
const WORKLET_PATTERN =
  /['"](worklet|react-native-(reanimated|gesture-handler))['"]|useAnimated[A-Z]/;

/** Applies the Babel step that Reanimated needs, with its output cached on disk. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  setup: async build => {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    build.onLoad({ filter: SOURCE_PATTERN }, async ({ path: filePath }) => {
      const source = await readFile(filePath, 'utf8');
      if (!WORKLET_PATTERN.test(source)) {
        return undefined;
      }
      return {
        contents: await loadTransformed(filePath, source),
        loader: 'jsx',
      };
    });
  },
};

async function loadTransformed(
  filePath: string,
  source: string,
): Promise<string> {
  const hash = createHash('sha256')
    .update(filePath)
    .update(source)
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, hash);
  if (!existsSync(cachePath)) {
    // The rename keeps a concurrent build from reading a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await writeFile(temporaryPath, await transformWorklets(filePath, source));
    await rename(temporaryPath, cachePath);
  }
  return readFile(cachePath, 'utf8');
}

async function transformWorklets(
  filePath: string,
  source: string,
): Promise<string> {
  const result = await transformAsync(source, {
    filename: filePath,
    configFile: false,
    presets: ['@babel/preset-typescript'],
    plugins: [
      ...(filePath.endsWith('.ts') ? [] : ['@babel/plugin-syntax-jsx']),
      ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
    ],
  });
  return result?.code ?? '';
}
