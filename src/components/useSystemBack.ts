import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** For a page within a route: the system's Back does what the page's own back button does. */
export function useSystemBack(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const presses = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => presses.remove();
    }, [onBack]),
  );
}
