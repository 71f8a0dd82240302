import type { NotificationTopic } from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens the screen to which a notification leads. */
export function useOpenTopic(): (topic: NotificationTopic) => void {
  const navigation = useNavigation();
  return useCallback(
    topic => {
      if (topic === 'DAILY_SUMMARY') {
        navigation.navigate('Tabs', { screen: 'Rates' }, { pop: true });
      } else {
        navigation.navigate('History', { rateKey: topic });
      }
    },
    [navigation],
  );
}
