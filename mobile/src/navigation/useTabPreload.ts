import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import type { TabRoutes } from './routes';

const PRELOADED_TABS: (keyof TabRoutes)[] = [
  'Calculator',
  'Requests',
  'Assistant',
];
const PRELOAD_INTERVAL_MS = 500;

/** Mounts the other tabs one at a time after launch, so that they open at once. */
export function useTabPreload(
  navigation: BottomTabBarProps['navigation'],
): void {
  useEffect(() => {
    const timers = PRELOADED_TABS.map((name, index) =>
      setTimeout(
        () => {
          const state = navigation.getState();
          if (state.routes[state.index]?.name !== name) {
            navigation.preload(name);
          }
        },
        (index + 1) * PRELOAD_INTERVAL_MS,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
