import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Takes over the system's Back while this screen is in front, unless `onBack` is null. */
export function useSystemBack(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const presses = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => presses.remove();
    }, [onBack]),
  );
}
