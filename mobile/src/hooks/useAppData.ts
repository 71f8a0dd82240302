import { useContext } from 'react';
import {
  AppDataContext,
  UserDataContext,
  type AppData,
} from '../store/appData';
import type { UserData } from '../store/userData';

export function useAppData(): AppData {
  const appData = useContext(AppDataContext);
  if (appData === null) {
    throw new Error('useAppData requires a DataProvider ancestor.');
  }
  return appData;
}

export function useUserData(): UserData {
  const userData = useContext(UserDataContext);
  if (userData === null) {
    throw new Error('useUserData requires a signed-in session.');
  }
  return userData;
}
