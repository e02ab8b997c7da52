import type { Overview } from '@/services/overview';

/** Why a lock would cover nothing, or null if it would. */
export function whyUnguarded({ health, session }: Overview): string | null {
  if (health === 'off' || health === 'stalled') return 'the blocker is not running';
  return session?.ledger.apps.length ? null : 'no app is protected';
}

/** Whether it is sure that a locked session locks any app. */
export const isGuarding = (overview: Overview): boolean =>
  overview.health === 'running' && !whyUnguarded(overview);
