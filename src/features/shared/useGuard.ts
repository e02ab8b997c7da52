import { useProtectedApps } from '@/store/queries/apps';
import { useOverview } from '@/store/useOverview';

export function useGuard() {
  const health = useOverview((overview) => overview.health);
  const hasApps = useProtectedApps().installed.length > 0;
  const withBlocker = hasApps ? null : 'no app on this phone is protected';

  return {
    hasApps,
    /** It is sure that a lock covers some app. */
    isGuarding: health === 'running' && hasApps,
    /** Why a lock would cover nothing, if that is sure. */
    hindrance:
      health === 'off' || health === 'stalled' ? 'the blocker is not running' : withBlocker,
  };
}
