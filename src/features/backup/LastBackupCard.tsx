import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import { backupAge, formatBackupDate } from '@/domain/backup/words';
import { formatTime } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { usePreference } from '@/store/usePreference';

export function LastBackupCard() {
  const [at] = usePreference('lastBackupAt');
  const localTime = useLocalTime();

  if (at === null) {
    return (
      <HeroCard tone="caution" icon="archive-outline" eyebrow="No backup yet">
        <Text variant="title">Keep a spare copy</Text>
        <Text>Your journal lives only on this phone. A backup brings it all back on another.</Text>
      </HeroCard>
    );
  }

  const { words, isOld } = backupAge(at, localTime);
  const advice = isOld
    ? 'Anything you have logged since is only on this phone.'
    : 'Keep a copy of the file away from this phone.';

  return (
    <HeroCard
      tone={isOld ? 'caution' : 'brand'}
      icon={isOld ? 'archive-clock-outline' : 'archive-check-outline'}
      eyebrow="Last backup"
      trailing={words}
    >
      <Text variant="title">{formatBackupDate(at, localTime.region)}</Text>
      <Text>{`Made at ${formatTime(at, localTime.region)}. ${advice}`}</Text>
    </HeroCard>
  );
}
