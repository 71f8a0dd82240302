import { useCallback } from 'react';
import { isAccessDenied } from '../api/apiError';
import { callFunction } from '../api/callFunction';
import { useAppData } from './useAppData';

/**
 * Returns a function that calls the Cloud Function `name` and rejects with an
 * ApiError. A denial triggers the session check. Works when signed out.
 */
export function useCallFunction<Request, Reply>(
  name: string,
  timeoutMs?: number,
): (request: Request) => Promise<Reply> {
  const { services, session } = useAppData();
  return useCallback(
    async request => {
      try {
        return await callFunction<Request, Reply>(
          services.firebase,
          name,
          request,
          timeoutMs,
        );
      } catch (error) {
        if (isAccessDenied(error)) {
          await session.check();
        }
        throw error;
      }
    },
    [services, session, name, timeoutMs],
  );
}
