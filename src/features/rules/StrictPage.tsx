import { Card } from '@/components/Card';
import { type HelpPoint, HelpPoints } from '@/components/HelpPoints';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/Switch';
import { Text } from '@/components/Text';
import type { LocalTime } from '@/domain/model';
import { formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';

import type { PageProps, StrictField } from './page';

const EFFECTS: HelpPoint[] = [
  {
    icon: 'calendar-lock-outline',
    title: 'Each day is fixed from its start',
    text: 'A looser rule or a new reset time waits for the next day, even before your checklist.',
  },
  {
    icon: 'clock-outline',
    title: 'The day runs on real time',
    text: 'Changing the clock does not end a lock or move today’s hours.',
  },
  {
    icon: 'pencil-outline',
    title: 'Edited or deleted trades still count',
    text: 'Towards today’s limits, and the weekly loss limit.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Your apps stay protected',
    text: 'Removing one takes 24 hours. A trading app that Dawnlatch knows is covered as you install it.',
  },
  {
    icon: 'shield-alert-outline',
    title: 'The blocker must stay on',
    text: 'Having it off whenever your apps should be covered breaks the day.',
  },
  {
    icon: 'trash-can-outline',
    title: 'Your record stays',
    text: 'You cannot delete all data or restore a backup.',
  },
];

/** Null unless it is switched off and still holds. */
export const strictCountdown = ({ endsAt }: StrictField, localTime: LocalTime) =>
  endsAt === null ? null : `Stays on until ${formatTimeAndDay(endsAt, localTime)}`;

export function StrictPage({ fields: { strict }, title, footer, onBack }: PageProps) {
  const countdown = strictCountdown(strict, useLocalTime());

  return (
    <Screen title={title} footer={footer} onBack={onBack}>
      <RowGroup>
        <SwitchRow
          icon="shield-lock-outline"
          iconTone={countdown ? 'caution' : 'brand'}
          title="Strict mode"
          subtitle={countdown ?? 'Starts at once, and takes 24 hours to turn off'}
          value={strict.value}
          onChange={strict.onChange}
        />
      </RowGroup>
      <Section label="While it is on">
        <Card>
          <HelpPoints points={EFFECTS} />
        </Card>
      </Section>
      <Section label="What it cannot stop">
        <Text variant="caption" color="inkSoft">
          You can still switch the blocker off, uninstall Dawnlatch, trade on another device, or
          skip tomorrow’s day off by setting the clock forward.
        </Text>
      </Section>
    </Screen>
  );
}
