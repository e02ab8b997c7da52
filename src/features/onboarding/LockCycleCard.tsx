import { Card } from '@/components/Card';
import { RowContent, type RowContentProps } from '@/components/RowContent';
import { Stack } from '@/components/Stack';

const STAGES: RowContentProps[] = [
  {
    icon: 'weather-sunset-up',
    iconTone: 'caution',
    title: 'Start with your checklist',
    subtitle: 'Your trading apps stay locked until you have ticked every rule.',
  },
  {
    icon: 'lock-open-variant-outline',
    iconTone: 'brand',
    title: 'Trade and log',
    subtitle: 'Each trade you log counts towards your daily limit.',
  },
  {
    icon: 'weather-night',
    iconTone: 'night',
    title: 'Done means done',
    subtitle: 'A loss or your last trade locks the apps until the next day.',
  },
];

export function LockCycleCard() {
  return (
    <Card>
      <Stack gap="lg">
        {STAGES.map((stage) => (
          <Stack key={stage.title} row accessible gap="md">
            <RowContent {...stage} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
