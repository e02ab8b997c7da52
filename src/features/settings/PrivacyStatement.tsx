import { Card } from '@/components/Card';
import { type HelpPoint, HelpPoints } from '@/components/HelpPoints';

// The short form of docs/privacy.md. Change the two together.
const POINTS: HelpPoint[] = [
  {
    icon: 'cloud-off-outline',
    title: 'Nothing is sent anywhere',
    text: 'Dawnlatch has no account, advertising or analytics, and no permission to use the internet.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Your records stay on this phone',
    text: 'Your trades, screenshots and rules, and when you opened a protected app, are kept where other apps cannot read them. Android’s cloud backup leaves them out.',
  },
  {
    icon: 'eye-off-outline',
    title: 'The blocker reads nothing inside an app',
    text: 'It sees which apps are on screen, and their windows’ titles, so that it can cover a locked one. It never reads passwords, balances or orders, and never taps or types for you.',
  },
  {
    icon: 'folder-lock-outline',
    title: 'Files go only where you put them',
    text: 'A backup or export is made only when you ask. It is not encrypted, so keep it somewhere private.',
  },
];

export function PrivacyStatement() {
  return (
    <Card>
      <HelpPoints points={POINTS} />
    </Card>
  );
}
