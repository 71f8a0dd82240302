import type { ServerDependencies } from '../serverDependencies';

export function createRateFunctions(_dependencies: ServerDependencies) {
  return {};
}
