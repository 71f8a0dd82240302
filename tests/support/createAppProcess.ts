import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createEmulatorClient } from '../../dev/createEmulatorClient';
import { createFakePushService } from '../../dev/fakes/createFakePushService';
import type { Services } from '../../mobile/src/services/services';

type DeviceServices = Omit<Services, 'firebase' | 'push'>;

/**
 * Returns the services of one run of the app. After `kill`, that run receives
 * no event and reaches no storage, as if the OS had ended its process.
 */
export function createAppProcess(device: DeviceServices, proxyPort: number) {
  let isAlive = true;

  function whileAlive(action) {
    return (...args) => (isAlive ? action(...args) : new Promise(() => {}));
  }

  function guardEvents(service) {
    return {
      ...service,
      subscribe: listener => service.subscribe(whileAlive(listener)),
    };
  }

  const storage = {
    getItem: whileAlive(key => device.storage.getItem(key)),
    setItem: whileAlive((key, value) => device.storage.setItem(key, value)),
    removeItem: whileAlive(key => device.storage.removeItem(key)),
    getAllKeys: whileAlive(() => device.storage.getAllKeys()),
  };
  const baseServices = {
    ...device,
    storage,
    clock: guardEvents(device.clock),
    appState: guardEvents(device.appState),
    connectivity: guardEvents(device.connectivity),
    firebase: createEmulatorClient({
      authPersistence: getReactNativePersistence(storage),
      // Auth's storage key includes the name, so it is the same in each run.
      appName: `device-${proxyPort}`,
      proxyPort,
    }),
  };

  return {
    services: { ...baseServices, push: createFakePushService(baseServices) },
    kill: async () => {
      isAlive = false;
      await deleteApp(baseServices.firebase.auth.app);
    },
  };
}
