import type { Language } from '@morocota/core';
import type { DeviceService } from '../../mobile/src/services/services';
import { APP_VERSION } from '../settings';

export type FakeDeviceService = DeviceService & {
  getSettingsOpenCount: () => number;
};

const LOCALE_TAGS: Record<Language, string> = { es: 'es-VE', en: 'en-US' };

export function createFakeDeviceService(language: Language): FakeDeviceService {
  let settingsOpenCount = 0;
  return {
    appVersion: APP_VERSION,
    storeUrl: 'https://store.example.com/morocota',
    localeTag: LOCALE_TAGS[language],
    openSystemSettings: async () => {
      settingsOpenCount += 1;
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
