import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a changed form is left. Render `dialog`; after a save, go through `leave`. */
export function useLeaveGuard(changed: boolean, onDiscard?: () => void) {
  const { dispatch, goBack } = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  // A form that has just saved leaves before it renders again as unchanged.
  const leaving = useRef(false);

  usePreventRemove(changed, ({ data }) =>
    leaving.current ? dispatch(data.action) : setHeldBack(data.action),
  );

  function leave(navigate: () => void = goBack) {
    leaving.current = true;
    navigate();
    leaving.current = false;
  }

  const dialog = heldBack && (
    <ConfirmDialog
      visible
      danger
      title="Discard your changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      dismissLabel="Keep editing"
      onDismiss={() => setHeldBack(null)}
      onConfirm={() => {
        setHeldBack(null);
        onDiscard?.();
        dispatch(heldBack);
      }}
    />
  );

  return { dialog, leave };
}
