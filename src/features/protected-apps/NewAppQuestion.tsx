import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { RowContent } from '@/components/RowContent';
import { Stack } from '@/components/Stack';
import type { SuggesterProps } from '@/features/shared/Suggestion';
import { settleNewApp } from '@/services/session';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

/** Asks about a trading app that was installed after set-up, until it is answered. */
export function NewAppQuestion({ otherwise }: SuggesterProps) {
  const app = useSession(({ ledger }) => ledger.checkpoint.newApps[0]);
  const { run, error } = useCommand(settleNewApp);
  if (!app) return otherwise;

  return (
    <Card>
      <Stack row gap="md">
        <RowContent
          icon="shield-plus-outline"
          title={`Protect ${app.label}?`}
          subtitle="It is new on this phone."
        />
      </Stack>
      {!!error && <Notice kind="error" message={error} />}
      <Stack row wrap gap="sm">
        <Button
          variant="quiet"
          label="Leave it"
          onPress={() => void run(app.packageId, false)}
          style={styles.answer}
        />
        <Button
          variant="outline"
          label="Protect it"
          onPress={() => void run(app.packageId, true)}
          style={styles.answer}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
