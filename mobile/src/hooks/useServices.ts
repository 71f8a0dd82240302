import type { Services } from '../services/services';
import { useAppData } from './useAppData';

export function useServices(): Services {
  return useAppData().services;
}
