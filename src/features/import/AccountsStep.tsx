import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { countedInFull } from '@/domain/backup/words';
import { countByAccount } from '@/domain/import/summary';
import { useRegion } from '@/store/useOverview';

import { ListStep } from './ListStep';
import type { ReadFile } from './useImport';
import { withMember } from './withMember';

interface Props {
  read: ReadFile;
  onChoose: (accounts: string[]) => void;
  onBack: () => void;
}

export function AccountsStep({ read: { reading, accounts }, onChoose, onBack }: Props) {
  const region = useRegion();
  const [ticked, setTicked] = useState(accounts);
  const counts = useMemo(() => countByAccount(reading.trades), [reading]);

  return (
    <ListStep
      title="Which accounts?"
      explanation="This file holds more than one. Those that you tick go into the same journal, and count towards the same limits."
      items={reading.accounts}
      renderRow={(account) => (
        <CheckRow
          title={account}
          subtitle={countedInFull(counts.get(account) ?? 0, 'trade', region)}
          checked={ticked.includes(account)}
          onChange={(checked) => setTicked(withMember(ticked, account, checked))}
        />
      )}
      footer={
        <Button label="Continue" disabled={ticked.length === 0} onPress={() => onChoose(ticked)} />
      }
      onBack={onBack}
    />
  );
}
