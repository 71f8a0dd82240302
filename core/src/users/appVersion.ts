import type { AppConfig } from './user';

export type UpdateStatus = 'upToDate' | 'available' | 'required';

type Version = { numbers: number[]; isPrerelease: boolean };

// Stores accept `1.2` as a version name, so the minor and patch are optional.
const VERSION_PATTERN = /^v?(\d+)(?:\.(\d+))?(?:\.(\d+))?(-[^+]+)?(?:\+.+)?$/;

/** `config/app` is edited by hand; a malformed version shows no notice. */
export function getUpdateStatus(
  appVersion: string,
  config: Partial<AppConfig> | null,
): UpdateStatus {
  if (isVersionBelow(appVersion, config?.minVersion)) {
    return 'required';
  }
  return isVersionBelow(appVersion, config?.latestVersion)
    ? 'available'
    : 'upToDate';
}

function isVersionBelow(text: string, otherText: string | undefined): boolean {
  const version = parseVersion(text);
  const other = parseVersion(String(otherText));
  if (version === null || other === null) {
    return false;
  }
  const firstDifference = version.numbers
    .map((number, index) => number - other.numbers[index]!)
    .find(difference => difference !== 0);
  return firstDifference === undefined
    ? version.isPrerelease && !other.isPrerelease
    : firstDifference < 0;
}

function parseVersion(text: string): Version | null {
  const match = VERSION_PATTERN.exec(text.trim());
  if (match === null) {
    return null;
  }
  const [, major, minor = '0', patch = '0', prerelease] = match;
  return {
    numbers: [major, minor, patch].map(Number),
    isPrerelease: prerelease !== undefined,
  };
}
