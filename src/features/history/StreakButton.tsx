import { Badge } from '@/components/Badge';
import { useSession } from '@/store/useView';

export function StreakButton({ onPress }: { onPress: () => void }) {
  const days = useSession(({ today }) => today.streak.current);
  const tone = days > 0 ? 'caution' : 'neutral';
  return <Badge icon="fire" tone={tone} label={`${days}-day streak`} onPress={onPress} />;
}
