import type { Services } from '../services';
import { createBackgroundFetchScheduler } from './createBackgroundFetchScheduler';
import {
  createInboxPushService,
  type PushDependencies,
} from './createInboxPushService';
import { createNotifeeCenter } from './createNotifeeCenter';
import type { PushService } from './pushService';

/**
 * Call once, while the entry module loads: it registers the headless task and
 * Notifee's background handler, which the system invokes without rendering.
 */
export function createNativePushService(
  dependencies: PushDependencies & Pick<Services, 'device'>,
): PushService {
  return createInboxPushService(
    dependencies,
    createNotifeeCenter(dependencies.device.localeTag),
    createBackgroundFetchScheduler(),
  );
}
