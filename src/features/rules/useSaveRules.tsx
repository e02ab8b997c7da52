import { useState } from 'react';

import { showToast } from '@/components/Toast';
import { useWeeklyQuestion } from '@/features/shared/useWeeklyQuestion';
import { changeSettings } from '@/services/settings';
import { useCommand } from '@/store/useCommand';

import { AmountsDialog } from './AmountsDialog';
import type { RulesForm } from './useRulesForm';

/** Saves every page at once, after asking for missing amounts and before locking a week. */
export function useSaveRules(form: RulesForm, onLocked: () => void) {
  const { run, busy, error } = useCommand(changeSettings);
  const weekly = useWeeklyQuestion();
  const [awaitingAmounts, setAwaitingAmounts] = useState<{ onSaved: () => void } | null>(null);
  const { lock } = form.outlook;

  async function save(onSaved: () => void): Promise<void> {
    const change = await form.submit();
    if (!change) return;
    if (form.missing.length > 0 && !awaitingAmounts) return setAwaitingAmounts({ onSaved });
    if (!(await weekly.confirm(lock))) return;

    const session = (await run(change))?.session;
    if (!session) return;
    setAwaitingAmounts(null);
    form.startAgainFrom(session.ledger);
    if (lock && session.today.access.holding) return onLocked();
    showToast({ title: 'Rules saved' });
    onSaved();
  }

  const amountsDialog = awaitingAmounts && form.missing.length > 0 && (
    <AmountsDialog
      missing={form.missing}
      lock={lock}
      busy={busy}
      error={error}
      onSave={() => void save(awaitingAmounts.onSaved)}
      onDismiss={() => setAwaitingAmounts(null)}
    />
  );
  return { save, busy, error, dialog: weekly.dialog ?? amountsDialog };
}
