import type { View } from '@/services/view';

/** Whether it is true to say that a locked session locks any app. */
export const isGuarding = ({ health, session }: View): boolean =>
  health === 'running' && !!session?.ledger.apps.length;
