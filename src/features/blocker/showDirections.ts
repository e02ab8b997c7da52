import { showToast } from '@/components/Toast';

/** For a system page that the bridge could not open: tells the trader how to get there. */
export const showDirections = (directions: string) => () =>
  showToast({ kind: 'error', title: 'That did not open', message: directions });
