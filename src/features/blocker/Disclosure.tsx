import { type HelpPoint, HelpPoints } from '@/components/HelpPoints';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

// Google Play compares this with the declaration in docs/releasing.md: change the two together.
const POINTS: HelpPoint[] = [
  {
    icon: 'shield-lock-outline',
    title: 'What it does',
    text: 'Dawnlatch uses Android’s accessibility service to notice when an app that you protect is on screen, and to cover it when your rules say so.',
  },
  {
    icon: 'eye-outline',
    title: 'What it sees',
    text: 'It reads only which app owns each window, where the window is and its title, and notes when you open a protected app.',
  },
  {
    icon: 'cellphone-lock',
    title: 'What stays private',
    text: 'It reads nothing inside a window, and nothing leaves this phone. You can switch it off at any time.',
  },
];

/** What the trader agrees to before the first trip to accessibility settings. */
export function Disclosure({ compact }: { compact?: boolean }) {
  return compact ? (
    <Stack gap="sm">
      {POINTS.map(({ text }) => (
        <Text key={text} variant="caption" color="inkSoft">
          {text}
        </Text>
      ))}
    </Stack>
  ) : (
    <HelpPoints points={POINTS} />
  );
}
