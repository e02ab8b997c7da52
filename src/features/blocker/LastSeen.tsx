import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatTimeAndDay } from '@/domain/time/words';
import { ProtectedAppIcon } from '@/features/protected-apps/AppIcon';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

/** Lets a trader tell that the service recognises their broker's app. */
export function LastSeen({ onChooseApps }: { onChooseApps: () => void }) {
  const apps = useSession(({ ledger }) => ledger.apps);
  const localTime = useLocalTime();

  return (
    <Section label="Apps it watches">
      <RowGroup>
        {apps.map(({ packageId, label, lastSeenAt }) => (
          <Row
            key={packageId}
            leading={<ProtectedAppIcon packageId={packageId} />}
            title={label}
            subtitle={
              lastSeenAt === null
                ? 'Not seen yet'
                : `Last seen at ${formatTimeAndDay(lastSeenAt, localTime)}`
            }
          />
        ))}
        {apps.length === 0 && (
          <Row
            leading={<Icon name="plus" color="brand" />}
            title="Choose apps to protect"
            titleColor="brand"
            onPress={onChooseApps}
          />
        )}
      </RowGroup>
      {apps.some((app) => app.lastSeenAt === null) && (
        <Text variant="caption" color="inkSoft">
          To check that an app is recognised, open it while your session is open, then look here.
        </Text>
      )}
    </Section>
  );
}
