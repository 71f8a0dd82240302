import { Linking, Share } from 'react-native';
import type { SharingService } from '../services';

export function createSharingService(): SharingService {
  return {
    canOpenUrl: url => Linking.canOpenURL(url),
    openUrl: url => Linking.openURL(url),
    openShareSheet: async text => {
      // Android reports sharedAction even if the sheet was dismissed.
      const { action } = await Share.share({ message: text });
      return action === Share.sharedAction;
    },
  };
}
