import BackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';
import type { BackgroundScheduler } from './pushService';

const CONFIG: BackgroundFetchConfig = {
  // Minutes; the shortest interval that either system accepts.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export function createBackgroundFetchScheduler(): BackgroundScheduler {
  let registeredTask: (() => Promise<void>) | null = null;

  async function runTask(taskId: string): Promise<void> {
    await registeredTask?.();
    BackgroundFetch.finish(taskId);
  }

  return {
    registerTask: task => {
      registeredTask = task;
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
      );
    },
    setEnabled: async isEnabled => {
      // configure rejects if the user turned off Background App Refresh on
      // iOS; foreground polling must still start.
      await (
        isEnabled
          ? BackgroundFetch.configure(CONFIG, runTask, BackgroundFetch.finish)
          : BackgroundFetch.stop()
      ).catch(() => {});
    },
  };
}
