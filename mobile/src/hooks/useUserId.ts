import { useUserData } from './useAppData';

export function useUserId(): string {
  return useUserData().userId;
}
