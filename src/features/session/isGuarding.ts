import type { Overview } from '@/services/overview';

/** True when a lock would really cover something: the blocker runs, and an app is protected. */
export const isGuarding = ({ health, session }: Overview): boolean =>
  health === 'running' && !!session?.ledger.apps.length;
