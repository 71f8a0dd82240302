import type { ServerDependencies } from '../serverDependencies';

export function createAssistantFunctions(_dependencies: ServerDependencies) {
  return {};
}
