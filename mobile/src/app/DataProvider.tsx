import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useObservable } from '../hooks/useObservable';
import type { Services } from '../services/services';
import {
  AppDataContext,
  createAppData,
  UserDataContext,
} from '../store/appData';
import { createQueryClient } from '../store/queryCache';
import { startSynchronization } from '../store/startSynchronization';

type Props = { services: Services; children: ReactNode };

/**
 * Renders nothing until the stored session is read. Remounts `children` on
 * sign-in and sign-out, so that no component state passes between accounts.
 */
export default function DataProvider({ services, children }: Props) {
  const [appData] = useState(() => createAppData(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  const { session, deviceStatus } = appData;
  const sessionState = useObservable(session);
  const userData =
    sessionState.status === 'signedIn' ? sessionState.userData : null;

  useEffect(() => deviceStatus.start(), [deviceStatus]);

  useEffect(() => {
    session.restore();
  }, [session]);

  useEffect(() => {
    if (userData === null) {
      return;
    }
    const stopSynchronization = startSynchronization(userData, deviceStatus);
    return () => {
      stopSynchronization();
      userData.close();
    };
  }, [userData, deviceStatus]);

  if (sessionState.status === 'loading') {
    return null;
  }
  return (
    <AppDataContext value={appData}>
      <UserDataContext key={userData?.userId} value={userData}>
        <QueryClientProvider
          client={userData?.queryClient ?? signedOutQueryClient}
        >
          {children}
        </QueryClientProvider>
      </UserDataContext>
    </AppDataContext>
  );
}
