import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== 'background';

/** True while this screen is the one showing, and the app is in front. */
export function useOnScreen(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(onAppStateChange, isInFront) && isFocused;
}
