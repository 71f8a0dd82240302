import type { Language } from '@morocota/core';
import {
  createFakeAppStateService,
  type FakeAppStateService,
} from './createFakeAppStateService';
import {
  createFakeBiometricsService,
  type FakeBiometricsService,
} from './createFakeBiometricsService';
import {
  createFakeClipboardService,
  type FakeClipboardService,
} from './createFakeClipboardService';
import {
  createFakeConnectivityService,
  type FakeConnectivityService,
} from './createFakeConnectivityService';
import {
  createFakeDeviceService,
  type FakeDeviceService,
} from './createFakeDeviceService';
import {
  createFakeSharingService,
  type FakeSharingService,
} from './createFakeSharingService';

/** The services that depend on no other service. */
export type DeviceFakes = {
  appState: FakeAppStateService;
  biometrics: FakeBiometricsService;
  clipboard: FakeClipboardService;
  connectivity: FakeConnectivityService;
  device: FakeDeviceService;
  sharing: FakeSharingService;
};

export function createDeviceFakes(language: Language): DeviceFakes {
  return {
    appState: createFakeAppStateService(),
    biometrics: createFakeBiometricsService(),
    clipboard: createFakeClipboardService(),
    connectivity: createFakeConnectivityService(),
    device: createFakeDeviceService(language),
    sharing: createFakeSharingService(),
  };
}
