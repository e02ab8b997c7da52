import { StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { STATE_SENTENCES } from '@/domain/lock/accessWords';
import { formatTimeAndDay } from '@/domain/time/words';
import { BlockerWarning } from '@/features/blocker/BlockerWarning';
import { useLocalTime } from '@/store/useClock';
import { useOverview } from '@/store/useOverview';
import { space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

const LOGINS =
  'Some broker apps also approve desktop logins, and cannot do that while they are locked.';

export function PickerNotices() {
  const session = useOverview((overview) => overview.session);
  const localTime = useLocalTime();
  const cramped = useCramped();
  const access = session?.today.access;

  return (
    <Stack gap="md" style={styles.notices}>
      <BlockerWarning brief />
      {session && !!access?.holding && (
        <Notice
          icon="lock-outline"
          message={`${STATE_SENTENCES[access.kind]} You can add apps now, and remove them after ${formatTimeAndDay(session.today.reopensAt, localTime)}.`}
        />
      )}
      {!access?.holding && session?.ledger.profile.strict && (
        <Notice
          kind="info"
          icon="shield-lock-outline"
          message="In strict mode, an app that you untick stays protected for 24 hours."
        />
      )}
      {!cramped && (
        <Text variant="caption" color="inkSoft">
          {`Tick the apps to lock. ${LOGINS}`}
        </Text>
      )}
    </Stack>
  );
}

/** On a cramped screen the note on logins comes after the first apps, so that they are in view. */
export function PickerFootnote() {
  return (
    <Text variant="caption" color="inkSoft" style={styles.footnote}>
      {LOGINS}
    </Text>
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: space.xs },
  footnote: { paddingTop: space.lg },
});
