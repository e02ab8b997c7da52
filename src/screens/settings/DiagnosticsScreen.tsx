import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/Section';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { ReportSection } from '@/domain/diagnostics';
import type { StackProps } from '@/screens/routes';
import { saveDiagnostics, shareDiagnostics } from '@/services/diagnostics';
import { useDiagnostics } from '@/store/queries/diagnostics';
import { useCommand } from '@/store/useCommand';

/** A package id can be wider than the screen. */
const wrappingAtDots = (line: string) => line.replace(/\.(?=[a-z])/gi, '.\u200B');

function PassOn({ report }: { report: ReportSection[] }) {
  const share = useCommand(shareDiagnostics, { ifFailed: 'It could not be shared.' });
  const save = useCommand(saveDiagnostics);
  const error = share.error ?? save.error;

  function startSharing() {
    save.clearError();
    void share.run(report);
  }

  async function saveFile() {
    share.clearError();
    if (await save.run(report)) showToast({ title: 'Diagnostics saved' });
  }

  return (
    <>
      {!!error && <Notice kind="error" message={error} />}
      <Stack row wrap gap="sm">
        <Button
          variant="outline"
          label="Save as a file"
          busy={save.busy}
          onPress={() => void saveFile()}
          style={styles.button}
        />
        <Button
          icon="share-variant-outline"
          label="Share"
          onPress={startSharing}
          style={styles.button}
        />
      </Stack>
    </>
  );
}

export function DiagnosticsScreen({ navigation }: StackProps<'Diagnostics'>) {
  const read = useDiagnostics();
  const report = read.data;

  return (
    <Screen
      title="Diagnostics"
      onBack={navigation.goBack}
      footer={report && <PassOn report={report} />}
    >
      <Text color="inkSoft">
        For whoever helps you with the lock. It has no trades, amounts or notes.
      </Text>
      {read.isPending && (
        <Skeleton>
          <Card>
            <SkeletonRows count={5} />
          </Card>
        </Skeleton>
      )}
      {read.isError && <ErrorState title="The diagnostics could not be read" read={read} />}
      {report && (
        <Card>
          <Stack gap="lg">
            {report.map(({ title, lines }) => (
              <Stack key={title} gap="xs">
                <SectionLabel label={title} />
                {lines.map((line, position) => (
                  <Text key={position} variant="caption">
                    {wrappingAtDots(line)}
                  </Text>
                ))}
              </Stack>
            ))}
          </Stack>
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
