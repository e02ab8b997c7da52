import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatTimeAndDay } from '@/domain/time/words';
import { AppIcon, ProtectedAppIcon } from '@/features/protected-apps/AppIcon';
import { useProtectedApps } from '@/store/queries/apps';
import { useLocalTime } from '@/store/useClock';
import { useCramped } from '@/theme/useCramped';

import { useLockTest } from './useLockTest';

/** Lets a trader tell that the service recognises their broker's app. */
export function WatchedApps({ onChooseApps }: { onChooseApps: () => void }) {
  const { installed, missing } = useProtectedApps();
  const localTime = useLocalTime();
  const cramped = useCramped();
  const test = useLockTest();

  return (
    <Section label="Apps it watches">
      <RowGroup>
        {installed.map(({ packageId, label, lastSeenAt }) => (
          <Row
            key={packageId}
            leading={!cramped && <ProtectedAppIcon packageId={packageId} />}
            title={label}
            subtitle={
              lastSeenAt === null
                ? 'Not seen yet'
                : `Last seen at ${formatTimeAndDay(lastSeenAt, localTime)}`
            }
            control={
              <Button
                variant="quiet"
                label="Test"
                aria-label={`Test the lock on ${label}`}
                onPress={() => void test.run(packageId)}
              />
            }
          />
        ))}
        {missing.map(({ packageId, label }) => (
          <Row
            key={packageId}
            leading={!cramped && <AppIcon uri={null} />}
            title={label}
            subtitle="Not installed"
          />
        ))}
        {installed.length === 0 && (
          <Row
            leading={<Icon name="plus" color="brand" />}
            title="Choose apps to protect"
            titleColor="brand"
            onPress={onChooseApps}
          />
        )}
      </RowGroup>
      {!!test.error && <Notice kind="error" message={test.error} />}
      {installed.length > 0 && (
        <Text variant="caption" color="inkSoft">
          A test opens the app and covers it for up to a minute. Your streak is safe.
        </Text>
      )}
    </Section>
  );
}
