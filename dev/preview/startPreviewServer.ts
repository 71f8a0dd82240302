import {
  context,
  type BuildOptions,
  type OutputFile,
  type Plugin,
} from 'esbuild';
import { createServer } from 'node:http';
import path from 'node:path';
import { listenOnLoopback, type LoopbackServer } from '../listenOnLoopback';
import { workletsPlugin } from './workletsPlugin';

/** A development build is rebuilt after each change to its source. */
type Mode = 'development' | 'production';

const ENTRY_FILES = [
  'index.html',
  'panel.ts',
  'panel.css',
  'phone.html',
  'phone.ts',
  'phone.css',
];
const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js', '.mjs'];
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.js': 'text/javascript',
};

// A relaunch reads a production build locally, as a phone reads its bundle.
const CACHE_CONTROL: Record<Mode, string> = {
  development: 'no-store',
  production: 'max-age=3600',
};

/** Bundles the panel and the app, and serves them from memory. */
export async function startPreviewServer(
  port: number,
  mode: Mode,
): Promise<LoopbackServer> {
  let outputFiles: OutputFile[] = [];
  const outputPlugin: Plugin = {
    name: 'output',
    setup: build =>
      build.onEnd(result => {
        outputFiles =
          result.errors.length > 0 ? outputFiles : (result.outputFiles ?? []);
      }),
  };
  const bundler = await context({
    ...getBuildOptions(mode),
    plugins: [workletsPlugin, outputPlugin],
  });
  await bundler.rebuild().catch(async error => {
    await bundler.dispose();
    throw error;
  });
  if (mode === 'development') {
    await bundler.watch();
  }

  const server = await listenOnLoopback(
    createServer((request, response) => {
      const fileName = request.url?.split('?')[0]?.slice(1) || 'index.html';
      const file = outputFiles.find(
        output => path.basename(output.path) === fileName,
      );
      const contentType =
        CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
      response
        .writeHead(file ? 200 : 404, {
          'content-type': contentType,
          'cache-control': CACHE_CONTROL[mode],
        })
        .end(file?.contents);
    }),
    port,
  );
  return {
    ...server,
    close: async () => {
      await Promise.all([server.close(), bundler.dispose()]);
    },
  };
}

function getBuildOptions(mode: Mode): BuildOptions {
  return {
    entryPoints: ENTRY_FILES.map(fileName => path.join(__dirname, fileName)),
    outdir: path.join(__dirname, 'dist'),
    write: false,
    bundle: true,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['browser', 'source', 'module', 'main'],
    resolveExtensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
    loader: {
      '.js': 'jsx',
      '.html': 'copy',
      '.png': 'dataurl',
      '.woff': 'file',
      '.woff2': 'file',
    },
    define: {
      global: 'globalThis',
      __DEV__: String(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    // Metro's runtime defines this global, and libraries read it.
    banner: { js: 'globalThis.process = { env: {} };' },
    minify: mode === 'production',
    sourcemap: mode === 'development',
    logLevel: 'error',
  };
}
