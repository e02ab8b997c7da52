import type { ReactNode } from 'react';

import { BackupSuggestion } from '@/features/backup/BackupSuggestion';
import { ReminderOffer } from '@/features/onboarding/ReminderOffer';
import { LockTestOffer } from '@/features/blocker/LockTestOffer';
import { NewAppQuestion } from '@/features/protected-apps/NewAppQuestion';
import { LogNudge } from '@/features/session/LogNudge';
import { UnfinishedTrade } from '@/features/trades/UnfinishedTrade';
import { WrapUpOffer } from '@/features/wrap-up/WrapUpOffer';
import type { TabProps } from '@/screens/routes';

/** Shows one suggestion at most. Those below it are not mounted, so they read nothing. */
export function Suggestions({ navigation: { navigate } }: Pick<TabProps<'Home'>, 'navigation'>) {
  const mostPressingFirst: ((otherwise: ReactNode) => ReactNode)[] = [
    (otherwise) => (
      <UnfinishedTrade
        otherwise={otherwise}
        onLog={() => navigate('LogTrade')}
        onEdit={(tradeId) => navigate('EditTrade', { tradeId })}
      />
    ),
    (otherwise) => <LogNudge otherwise={otherwise} onLog={() => navigate('LogTrade')} />,
    (otherwise) => <NewAppQuestion otherwise={otherwise} />,
    (otherwise) => <LockTestOffer otherwise={otherwise} />,
    (otherwise) => (
      <WrapUpOffer otherwise={otherwise} onWrapUp={(date) => navigate('WrapUp', { date })} />
    ),
    (otherwise) => <ReminderOffer otherwise={otherwise} onAdd={() => navigate('EditReminder')} />,
    (otherwise) => <BackupSuggestion otherwise={otherwise} onOpen={() => navigate('Backup')} />,
  ];
  return mostPressingFirst.reduceRight<ReactNode>((rest, suggest) => suggest(rest), null);
}
