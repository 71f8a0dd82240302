import { createAccountFunctions } from './account/createAccountFunctions';
import { createAlertFunctions } from './alerts/createAlertFunctions';
import { createAssistantFunctions } from './assistant/createAssistantFunctions';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createRateFunctions } from './rates/createRateFunctions';
import type { ServerDependencies } from './serverDependencies';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: ServerDependencies) {
  return {
    ...createAuthFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createRateFunctions(dependencies),
    ...createAlertFunctions(dependencies),
    ...createAssistantFunctions(dependencies),
  };
}
