import { onSchedule } from 'firebase-functions/scheduler';
import type { ServerDependencies } from '../serverDependencies';
import { ingestRates } from './ingestRates';

export function createRateFunctions(dependencies: ServerDependencies) {
  return {
    ingestRates: onSchedule(
      {
        schedule: 'every 5 minutes',
        region: dependencies.rateSourceRegion,
        // BCV can take three sequential requests of 15 s each.
        timeoutSeconds: 120,
        maxInstances: 1,
      },
      () => ingestRates(dependencies),
    ),
  };
}
