import { useEffect } from 'react';
import { useAlertSettings } from '../hooks/alerts/useAlertSettings';
import { useDeviceRegistration } from '../hooks/alerts/useDeviceRegistration';
import { useOpenTopic } from '../hooks/alerts/useOpenTopic';
import { useServices } from '../hooks/useServices';

/** Keeps delivery on while any alert is enabled, and opens tapped notifications. */
export function useAlertDelivery(): void {
  const { push } = useServices();
  const { isLoaded, isAnyEnabled } = useAlertSettings();
  const openTopic = useOpenTopic();

  useDeviceRegistration(isAnyEnabled);

  // No cleanup: Android unmounts the app when it is closed, and delivery must
  // continue. The service stops itself at sign-out.
  useEffect(() => {
    if (isLoaded) {
      push
        .setEnabled(isAnyEnabled)
        .catch(error => console.warn('push.setEnabled failed.', error));
    }
  }, [push, isLoaded, isAnyEnabled]);

  useEffect(() => push.onPress(openTopic), [push, openTopic]);
}
