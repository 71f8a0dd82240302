import { MINUTE_MS } from '@morocota/core';
import type { AppStateService, Clock } from '../services';

export function createSystemClock(appState: AppStateService): Clock {
  return {
    getNow: () => new Date(),
    subscribe: listener => {
      let timer: ReturnType<typeof setTimeout>;

      function scheduleTick(): void {
        timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
      }

      function handleTick(): void {
        clearTimeout(timer);
        scheduleTick();
        listener();
      }

      scheduleTick();
      // Timers are suspended in the background.
      const unsubscribe = appState.subscribe(status => {
        if (status === 'active') {
          handleTick();
        }
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
