import type { FirebaseClient } from '../api/firebaseClient';
import type { BiometricsService } from './biometrics/biometricsService';
import type { PushService } from './push/pushService';

export type Unsubscribe = () => void;

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export type Clock = {
  getNow: () => Date;
  /** Calls `listener` at the start of every minute and on return to the foreground. */
  subscribe: (listener: () => void) => Unsubscribe;
};

export type ConnectivityService = {
  /** Calls `listener` with the current state, then after each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type AppStatus = 'active' | 'inactive' | 'background';

export type AppStateService = {
  getStatus: () => AppStatus;
  subscribe: (listener: (status: AppStatus) => void) => Unsubscribe;
};

export type SharingService = {
  canOpenUrl: (url: string) => Promise<boolean>;
  openUrl: (url: string) => Promise<void>;
  /** Resolves false if the user dismissed the sheet. */
  openShareSheet: (text: string) => Promise<boolean>;
};

export type ClipboardService = { copyText: (text: string) => void };

export type DeviceService = {
  appVersion: string;
  storeUrl: string;
  /** The device locale, such as `es-VE`. */
  localeTag: string;
  openSystemSettings: () => Promise<void>;
};

/** Everything that the app uses from outside. An entry point supplies it. */
export type Services = {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: ConnectivityService;
  appState: AppStateService;
  sharing: SharingService;
  clipboard: ClipboardService;
  device: DeviceService;
  biometrics: BiometricsService;
  push: PushService;
};
