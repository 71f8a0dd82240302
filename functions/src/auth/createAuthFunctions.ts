import { onCall } from 'firebase-functions/https';
import type { ServerDependencies } from '../serverDependencies';
import { requestLogin } from './requestLogin';
import { verifyLogin } from './verifyLogin';

export function createAuthFunctions(dependencies: ServerDependencies) {
  const { region, secrets } = dependencies;
  const options = { region, secrets: secrets.login };
  return {
    requestLogin: onCall(options, ({ data }) =>
      requestLogin(dependencies, data),
    ),
    verifyLogin: onCall(options, ({ data }) => verifyLogin(dependencies, data)),
  };
}
