import { createContext } from 'react';
import type { Services } from '../services/services';
import { createDeviceStatus, type DeviceStatus } from './deviceStatus';
import { createDeviceStorage } from './scopedStorage';
import { createSession, type Session } from './session';
import {
  createStoredValueRegistry,
  type StoredValueRegistry,
} from './storedValue';
import type { UserData } from './userData';

/** The state that outlives a session. */
export type AppData = {
  services: Services;
  deviceStatus: DeviceStatus;
  session: Session;
  getStoredValue: StoredValueRegistry;
};

export const AppDataContext = createContext<AppData | null>(null);
export const UserDataContext = createContext<UserData | null>(null);

export function createAppData(services: Services): AppData {
  const deviceStatus = createDeviceStatus(services);
  const isOnline = deviceStatus.isOnline.getValue;
  return {
    services,
    deviceStatus,
    session: createSession({ services, isOnline }),
    getStoredValue: createStoredValueRegistry(
      createDeviceStorage(services.storage),
    ),
  };
}
