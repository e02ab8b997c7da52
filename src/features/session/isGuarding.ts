import type { Overview } from '@/services/overview';

/** Whether it is true to say that a locked session locks any app. */
export const isGuarding = ({ health, session }: Overview): boolean =>
  health === 'running' && !!session?.ledger.apps.length;
