import { render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../../mobile/src/app/App';
import type { Services } from '../../mobile/src/services/services';

// Testing Library sends events only to its last root, so all devices share one.
const servicesByDeviceId = new Map<string, Services>();

function Devices() {
  return (
    <View>
      {[...servicesByDeviceId].map(([deviceId, services]) => (
        <View key={deviceId} testID={deviceId}>
          <App services={services} />
        </View>
      ))}
    </View>
  );
}

export function mountApp(deviceId: string, services: Services) {
  const renderRoot = servicesByDeviceId.size === 0 ? render : screen.rerender;
  servicesByDeviceId.set(deviceId, services);
  renderRoot(<Devices />);
}

export function unmountApp(deviceId: string) {
  if (servicesByDeviceId.delete(deviceId)) {
    screen.rerender(<Devices />);
  }
}

export function getDeviceScreen(deviceId: string) {
  return within(screen.getByTestId(deviceId));
}

// Testing Library unmounts the root after each test.
afterEach(() => servicesByDeviceId.clear());
