import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toast';
import { lookAhead } from '@/domain/lock/outlook';
import { removeTrade } from '@/domain/lock/trades';
import type { Trade } from '@/domain/model';
import { changeCaveat } from '@/features/shared/lockWords';
import { useLockConsequence } from '@/features/shared/useLockConsequence';
import { deleteTrade } from '@/services/trades';
import { useLocalTime } from '@/store/useClock';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

interface Props {
  trade: Trade;
  onDeleted: () => void;
  onDismiss: () => void;
}

function whatGoes({ screenshots: { length } }: Trade) {
  if (length === 0) return 'It leaves your journal for good.';
  return `It leaves your journal for good, with its ${length === 1 ? 'screenshot' : `${length} screenshots`}.`;
}

export function DeleteTradeDialog({ trade, onDeleted, onDismiss }: Props) {
  const { ledger, today } = useSession((session) => session);
  const localTime = useLocalTime();
  const command = useCommand(deleteTrade);
  const consequenceOf = useLockConsequence();
  const { lock } = lookAhead(ledger, localTime, (stored, at) => removeTrade(stored, trade.id, at));
  const effect = lock
    ? `${lock.warning} ${consequenceOf(lock.until).full}`
    : changeCaveat(trade, today, ledger.profile.strict);
  const words = {
    message: [whatGoes(trade), effect].filter(Boolean).join('\n\n'),
    confirmLabel: lock ? 'Delete and lock' : 'Delete',
  };
  // The deletion changes the session a moment before the dialog closes.
  const [agreedTo, setAgreedTo] = useState<typeof words | null>(null);

  async function confirm() {
    setAgreedTo(words);
    if (!(await command.run(trade.id))) return;
    if (!lock) showToast({ title: 'Trade deleted' });
    onDeleted();
  }

  return (
    <ConfirmDialog
      {...(agreedTo && !command.error ? agreedTo : words)}
      visible
      danger
      title="Delete this trade?"
      busy={command.busy}
      error={command.error ?? undefined}
      onConfirm={() => void confirm()}
      onDismiss={onDismiss}
    />
  );
}
