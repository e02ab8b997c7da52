import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { BlockerHealth } from '@/domain/blocker';
import { BackupRow } from '@/features/backup/BackupRow';
import { describeReset } from '@/features/reset-time/describeReset';
import { APPEARANCE_NAMES } from '@/features/settings/appearanceNames';
import { APP_VERSION } from '@/features/settings/appVersion';
import { DeleteAllData } from '@/features/settings/DeleteAllData';
import { RemindersRow } from '@/features/settings/RemindersRow';
import { summariseApps, summariseRules } from '@/features/settings/summaries';
import { useNextDayStart } from '@/features/shared/useNextDayStart';
import { useProtectedApps } from '@/store/queries/apps';
import { useRegion, useSession, useOverview } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

import type { TabProps } from '../routes';

const HEALTH_LABELS: Record<BlockerHealth, string> = {
  running: 'On',
  off: 'Off',
  stalled: 'Inactive',
  unreachable: 'Inactive',
};

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const region = useRegion();
  const nextDayStart = useNextDayStart();
  const rules = useSession(({ ledger }) => summariseRules(ledger, nextDayStart));
  const apps = summariseApps(useProtectedApps().installed.length);
  const profile = useSession(({ ledger }) => ledger.profile);
  const health = useOverview((overview) => overview.health);
  const [appearance] = usePreference('appearance');
  const blockerTone = health === 'running' ? 'brand' : 'caution';

  return (
    <Screen title="Settings">
      <Section label="Discipline">
        <RowGroup>
          <Row
            icon="format-list-checks"
            title="Rules"
            subtitle={rules}
            onPress={() => navigation.navigate('Rules')}
          />
          <Row
            icon="shield-lock-outline"
            title="Protected apps"
            subtitle={apps}
            onPress={() => navigation.navigate('ProtectedApps')}
          />
          <Row
            icon="clock-outline"
            title="Reset time"
            subtitle={describeReset(profile, region)}
            onPress={() => navigation.navigate('ResetTime')}
          />
          <Row
            icon="cash-multiple"
            title="Currency"
            subtitle={profile.currency ?? 'None'}
            onPress={() => navigation.navigate('Currency')}
          />
          <RemindersRow onPress={() => navigation.navigate('Reminders')} />
        </RowGroup>
      </Section>
      <Section label="This phone">
        <RowGroup>
          <Row
            icon={health === 'running' ? 'shield-check-outline' : 'shield-alert-outline'}
            iconTone={blockerTone}
            title="Blocker"
            subtitle="Accessibility service"
            trailing={<Badge label={HEALTH_LABELS[health]} tone={blockerTone} />}
            onPress={() => navigation.navigate('Blocker')}
          />
          <BackupRow onPress={() => navigation.navigate('Backup')} />
          <Row
            icon="theme-light-dark"
            title="Appearance"
            subtitle={APPEARANCE_NAMES[appearance]}
            onPress={() => navigation.navigate('Appearance')}
          />
          <Row
            icon="information-outline"
            title="About"
            subtitle={APP_VERSION}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
      <DeleteAllData />
    </Screen>
  );
}
