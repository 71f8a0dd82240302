import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** Generated files: caches, preview builds and logs. Git ignores it. */
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/build');
