import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import App from '../../mobile/src/app/App';
import { createSystemClock } from '../../mobile/src/services/native/createSystemClock';
import { createEmulatorClient } from '../createEmulatorClient';
import { createDeviceFakes } from '../fakes/createDeviceFakes';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakePushService } from '../fakes/createFakePushService';
import { storeSession } from '../storeSession';
import { createOffsetClock } from './createOffsetClock';
import type { PhoneParameters } from './phoneWindow';

const { language, proxyPort, now } = Object.fromEntries(
  new URLSearchParams(window.location.search),
) as PhoneParameters;

const deviceFakes = createDeviceFakes(language);
const baseServices = {
  ...deviceFakes,
  storage: AsyncStorage,
  clock: now
    ? createFakeClock(now)
    : createOffsetClock(createSystemClock(deviceFakes.appState)),
  firebase: createEmulatorClient({
    authPersistence: browserLocalPersistence,
    proxyPort: Number(proxyPort),
  }),
};
const services = { ...baseServices, push: createFakePushService(baseServices) };

AppRegistry.registerComponent('Morocota', () => App);

window.fakes = services;
window.signIn = customToken => storeSession(services, customToken);
window.launchApp = () =>
  AppRegistry.runApplication('Morocota', {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });
