import { useEffect, useState } from 'react';
import type { BiometryType } from '../../services/biometrics/biometricsService';
import { useAppStatus } from '../useAppStatus';
import { useServices } from '../useServices';

/** Selects the wording and the icon. It is `biometrics` while unknown or not enrolled. */
export function useBiometryType(): BiometryType {
  const { biometrics } = useServices();
  const appStatus = useAppStatus();
  const [biometryType, setBiometryType] = useState<BiometryType | null>(null);

  // The user can change the enrollment while the app is in the background.
  useEffect(() => {
    biometrics.getBiometryType().then(setBiometryType);
  }, [biometrics, appStatus]);

  return biometryType ?? 'biometrics';
}
