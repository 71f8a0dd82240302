import type { ServerDependencies } from '../serverDependencies';

export function createAuthFunctions(_dependencies: ServerDependencies) {
  return {};
}
