import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';

const DEV_DIRECTORY_PREFIX = path.join(ROOT_DIRECTORY, 'dev', path.sep);

/** `modulePaths` are absolute or relative to the repository root. */
export function assertNoDevModules(
  bundleName: string,
  modulePaths: string[],
): void {
  const devModulePaths = modulePaths.filter(modulePath =>
    path.resolve(ROOT_DIRECTORY, modulePath).startsWith(DEV_DIRECTORY_PREFIX),
  );
  if (devModulePaths.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains dev modules: ${devModulePaths.join(', ')}`,
    );
  }
}
