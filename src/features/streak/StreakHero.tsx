import { HeroCard } from '@/components/HeroCard';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Verdict } from '@/domain/model';
import { counted } from '@/domain/counted';
import { useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

const TODAY_WORDS: Record<Verdict, string> = {
  neutral: 'Today’s checklist adds one.',
  clean: 'Today counts, and is clean so far.',
  unguarded: 'The blocker was off, so today is left out.',
  broken: 'Your next clean day starts a new one.',
};

export function StreakHero() {
  const { current, best } = useSession(({ today }) => today.streak);
  const verdict = useSession(({ today }) => today.verdict);
  const cramped = useCramped();
  const end = cramped ? 'stretch' : 'flex-end';

  return (
    <HeroCard tone="caution" icon="fire" eyebrow="Current streak">
      <Stack row={!cramped} gap="md" align={end} justify="space-between">
        <Stack
          fill={!cramped}
          accessible
          role="group"
          aria-label={`Current streak: ${counted(current, 'day')}`}
        >
          <Text variant="figure">{current}</Text>
          <Text variant="caption" color="inkSoft">
            {current === 1 ? 'clean day' : 'clean days in a row'}
          </Text>
        </Stack>
        <Stack
          accessible
          role="group"
          aria-label={`Best streak: ${counted(best, 'day')}`}
          align={end}
        >
          <Text variant="title" color="caution">
            {best}
          </Text>
          <Text variant="caption" color="inkSoft">
            your best
          </Text>
        </Stack>
      </Stack>
      <Text variant="captionMedium" color="caution">
        {TODAY_WORDS[verdict]}
      </Text>
    </HeroCard>
  );
}
