import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { NewLock } from '@/domain/lock/newLock';
import { formatAmount } from '@/domain/money/amount';
import { formatTime } from '@/domain/time/words';
import { useRegion } from '@/store/useOverview';

import { RulesLockWarning, saveLabel } from './SaveRules';
import type { MissingAmount } from './useMissingAmounts';

interface Props {
  missing: MissingAmount[];
  /** With the amounts as they are typed. */
  lock: NewLock | null;
  busy: boolean;
  error: string | null;
  onSave: () => void;
  onDismiss: () => void;
}

/** Asks for the P&L of today's trades that have none, before a money limit is saved. */
export function AmountsDialog({ missing, lock, busy, error, onSave, onDismiss }: Props) {
  const region = useRegion();
  const [wasRefused, setRefused] = useState(false);
  const [isWarning, setWarning] = useState(false);
  const failure = !!error && <Notice kind="error" message={error} />;

  function save() {
    if (missing.some((field) => field.error)) setRefused(true);
    else if (lock && !lock.weekNet) setWarning(true);
    else onSave();
  }

  // Beneath the fields, the keyboard would hide it. The weekly limit asks its own question.
  if (lock && isWarning) {
    return (
      <Dialog
        visible
        title="Save and lock?"
        action={{ label: saveLabel(lock), busy, onPress: onSave }}
        dismissLabel="Check the amounts"
        onDismiss={() => setWarning(false)}
      >
        <RulesLockWarning lock={lock} />
        {failure}
      </Dialog>
    );
  }

  return (
    <Dialog
      visible
      hasFields
      title="Add today’s amounts"
      action={{ label: lock ? 'Continue' : 'Save', busy, onPress: save }}
      onDismiss={onDismiss}
    >
      <Text color="inkSoft">Your limits need the P&L of each win or loss today.</Text>
      {missing.map(({ trade, amount, ...field }, index) => (
        <TextField
          key={trade.id}
          label={`${index + 1}. ${trade.instrument} ${trade.result} at ${formatTime(trade.loggedAt, region)}`}
          inputMode="decimal"
          value={field.typed}
          hint={amount === null ? undefined : `Saves as ${formatAmount(amount, region)}`}
          error={wasRefused ? field.error : undefined}
          onChangeText={field.onChange}
        />
      ))}
      {failure}
    </Dialog>
  );
}
