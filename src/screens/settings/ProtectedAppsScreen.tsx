import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import type { AppChoice } from '@/domain/model';
import { AppPicker } from '@/features/protected-apps/AppPicker';
import type { StackProps } from '@/screens/routes';
import { protectApps } from '@/services/settings';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

const packagesOf = (apps: AppChoice[]) =>
  apps
    .map((app) => app.packageId)
    .sort()
    .join();

export function ProtectedAppsScreen({ navigation }: StackProps<'ProtectedApps'>) {
  const saved = useSession(({ ledger }) => ledger.apps).filter((app) => app.leavesAt === null);
  const [chosen, setChosen] = useState<AppChoice[]>(saved);
  const { dialog, leave } = useLeaveGuard(packagesOf(chosen) !== packagesOf(saved));
  const { run, busy, error } = useCommand(protectApps);

  async function save() {
    const isSaved = await run(chosen);
    if (isSaved && navigation.isFocused())
      leave(() => navigation.popTo('Tabs', { screen: 'Home' }));
  }

  return (
    <>
      <AppPicker
        chosen={chosen}
        onChange={setChosen}
        onBack={navigation.goBack}
        footer={
          <>
            {!!error && <Notice kind="error" message={error} />}
            <Button label="Save" busy={busy} onPress={() => void save()} />
          </>
        }
      />
      {dialog}
    </>
  );
}
