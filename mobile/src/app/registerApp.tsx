import { AppRegistry } from 'react-native';
import type { Services } from '../services/services';
import App from './App';

/** MainActivity.kt and AppDelegate.swift start the component by this name. */
const COMPONENT_NAME = 'Morocota';

export function registerApp(services: Services): void {
  function Root() {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(COMPONENT_NAME, () => Root);
}
