import { createFirebaseClient } from './src/api/firebaseClient';
import { registerApp } from './src/app/registerApp';
import { releaseConfig } from './src/config/releaseConfig';
import { createNativeServices } from './src/services/native/createNativeServices';

registerApp(
  createNativeServices({
    createFirebase: authPersistence =>
      createFirebaseClient({
        options: releaseConfig.firebaseOptions,
        functionsRegion: releaseConfig.functionsRegion,
        authPersistence,
      }),
    appStoreId: releaseConfig.appStoreId,
  }),
);
