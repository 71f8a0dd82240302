import type { ServerDependencies } from '../serverDependencies';

export function createAccountFunctions(_dependencies: ServerDependencies) {
  return {};
}
