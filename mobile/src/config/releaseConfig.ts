/**
 * The deployment that release builds use. Fill in every value before a release
 * (docs/native.md). None is a secret: access is controlled by the Firestore
 * rules and by the functions. Debug builds do not read this file.
 */
export const releaseConfig = {
  /** Firebase console > Project settings > Your apps > Web app. */
  firebaseOptions: {
    apiKey: '',
    projectId: '',
    appId: '',
  },
  /** Must equal the functions' SERVER_REGION parameter. */
  functionsRegion: 'us-east1',
  /** App Store Connect > App Information > Apple ID. */
  appStoreId: '',
};
