import { useCallback, useSyncExternalStore } from 'react';

import type { Phone } from '../phone/phone';

/** Renders again when `read` gives another value. */
export function usePhone<Value>(phone: Phone, read: () => Value): Value {
  const subscribe = useCallback(
    (notify: () => void) => {
      phone.events.on('*', notify);
      return () => phone.events.off('*', notify);
    },
    [phone],
  );
  return useSyncExternalStore(subscribe, read);
}
