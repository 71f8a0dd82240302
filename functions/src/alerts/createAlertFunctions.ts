import type { ServerDependencies } from '../serverDependencies';

export function createAlertFunctions(_dependencies: ServerDependencies) {
  return {};
}
