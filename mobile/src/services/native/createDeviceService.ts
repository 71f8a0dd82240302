import { I18nManager, Linking, Platform, Settings } from 'react-native';
import { getBundleId, getVersion } from 'react-native-device-info';
import type { DeviceService } from '../services';

const DEFAULT_LOCALE_TAG = 'es-VE';

export function createDeviceService(appStoreId: string): DeviceService {
  return {
    appVersion: getVersion(),
    storeUrl:
      Platform.OS === 'ios'
        ? `https://apps.apple.com/app/id${appStoreId}`
        : `https://play.google.com/store/apps/details?id=${getBundleId()}`,
    localeTag: getLocaleTag() ?? DEFAULT_LOCALE_TAG,
    openSystemSettings: () => Linking.openSettings(),
  };
}

function getLocaleTag(): string | undefined {
  return Platform.OS === 'ios'
    ? Settings.get('AppleLanguages')?.[0]
    : I18nManager.getConstants().localeIdentifier?.replace('_', '-');
}
