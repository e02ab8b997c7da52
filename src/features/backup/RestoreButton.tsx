import { Button } from '@/components/Button';

import { useRestore } from './useRestore';

/** For a phone that is not set up yet. */
export function RestoreButton() {
  const { start, busy, dialog } = useRestore();

  return (
    <>
      <Button variant="quiet" label="Restore a backup" busy={busy} onPress={start} />
      {dialog}
    </>
  );
}
