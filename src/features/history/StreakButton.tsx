import { Badge } from '@/components/Badge';
import { useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

export function StreakButton({ onPress }: { onPress: () => void }) {
  const days = useSession(({ today }) => today.streak.current);
  const tone = days > 0 ? 'caution' : 'neutral';
  const name = `${days}-day streak`;
  const label = useCramped() ? String(days) : name;
  return <Badge icon="fire" tone={tone} label={label} aria-label={name} onPress={onPress} />;
}
