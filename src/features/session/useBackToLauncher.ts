import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { showToast } from '@/components/Toast';
import { useDevice } from '@/store/appStore';

/** Back goes to the launcher, since leaving normally could reveal a locked app and end the streak. */
export function useBackToLauncher(isLocked: boolean): void {
  const { blocker } = useDevice();

  useFocusEffect(
    useCallback(() => {
      if (!isLocked) return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        blocker
          .openLauncher()
          .catch(() =>
            showToast({ kind: 'info', title: 'To leave, go to your phone’s home screen' }),
          );
        return true;
      });
      return () => back.remove();
    }, [blocker, isLocked]),
  );
}
