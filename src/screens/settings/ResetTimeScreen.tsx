import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { resetOutlook } from '@/domain/lock/resetOutlook';
import { sameReset } from '@/domain/time/resetPresets';
import { dayEndSentence, outlookWords } from '@/features/reset-time/outlookWords';
import { ResetEditor } from '@/features/reset-time/ResetEditor';
import type { StackProps } from '@/screens/routes';
import { changeSettings } from '@/services/settings';
import { useLocalTime } from '@/store/useClock';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

export function ResetTimeScreen({ navigation }: StackProps<'ResetTime'>) {
  const ledger = useSession((session) => session.ledger);
  const localTime = useLocalTime();
  const { resetTime, resetZone } = ledger.profile;
  const [reset, setReset] = useState({ resetTime, resetZone });
  const isChanged = !sameReset(reset, ledger.profile);
  const { dialog, leave } = useLeaveGuard(isChanged);
  const { run, busy, error } = useCommand(changeSettings);

  const outlook = resetOutlook(ledger, reset, localTime);
  const endsToday = outlook.effect === 'ends_today';
  const { summary, ...effect } = outlookWords(reset, outlook, localTime);

  async function save() {
    const today = (await run({ reset }))?.session?.today;
    if (!today) return;
    showToast({ title: 'Reset time saved', message: dayEndSentence(today.day.endsAt, localTime) });
    leave();
  }

  return (
    <>
      <ResetEditor
        value={reset}
        summary={summary}
        onChange={setReset}
        onBack={navigation.goBack}
        footer={
          <>
            {error ? (
              <Notice kind="error" message={error} />
            ) : (
              isChanged && <Notice kind={endsToday ? 'caution' : 'info'} {...effect} />
            )}
            <Button label={endsToday ? 'Save and end today' : 'Save'} busy={busy} onPress={save} />
          </>
        }
      />
      {dialog}
    </>
  );
}
