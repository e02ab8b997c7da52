import { showToast } from '@/components/Toast';
import { useSystemBack } from '@/components/useSystemBack';
import { useDevice } from '@/store/appStore';

/** Back goes to the launcher, since leaving normally could reveal a locked app and end the streak. */
export function useBackToLauncher(isLocked: boolean): void {
  const { blocker } = useDevice();

  const explain = () =>
    showToast({ kind: 'info', title: 'To leave, go to your phone’s home screen' });

  useSystemBack(isLocked ? () => void blocker.openLauncher().catch(explain) : null);
}
