import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { SegmentBar } from '@/components/SegmentBar';
import { Text } from '@/components/Text';

import type { Job } from './useJob';

const SEGMENTS = 20;

function Progress({ job: { words, stage, percent, isRunning, dismiss } }: { job: Job }) {
  // Back, a tap outside or a tap on a notification must not throw away minutes of work.
  const [isAsking, setAsking] = useState(false);
  const canStop = stage === 'working';
  const navigation = useNavigation();
  // A restore that has just ended may leave before this renders again.
  usePreventRemove(canStop, ({ data }) =>
    isRunning() ? setAsking(true) : navigation.dispatch(data.action),
  );
  const buttons = isAsking
    ? {
        dismissLabel: 'Keep going',
        action: { label: 'Stop', variant: 'danger', onPress: dismiss } as const,
      }
    : {};

  return (
    <Dialog
      visible
      title={words.working}
      trailing={<Text tabular variant="bodyStrong" color="brand">{`${percent}%`}</Text>}
      onDismiss={canStop ? () => setAsking(!isAsking) : dismiss}
      {...(canStop ? buttons : { dismissLabel: 'Hide' })}
    >
      <SegmentBar
        label={words.working}
        value={Math.floor((percent * SEGMENTS) / 100)}
        total={SEGMENTS}
      />
      <Text color="inkSoft">
        {!canStop && `${words.finishing} `}
        {canStop && isAsking
          ? 'Stop now? Your journal stays as it is.'
          : 'Keep Dawnlatch open until this is done.'}
      </Text>
    </Dialog>
  );
}

export function JobDialog({ job }: { job: Job }) {
  const { words, stage, failure, dismiss } = job;
  if (stage === 'working' || stage === 'finishing') return <Progress job={job} />;
  if (failure === null) return null;

  return (
    <Dialog visible title={words.failed} dismissLabel="OK" onDismiss={dismiss}>
      <Notice kind="error" message={failure} />
      {!!words.reassurance && <Text color="inkSoft">{words.reassurance}</Text>}
    </Dialog>
  );
}
