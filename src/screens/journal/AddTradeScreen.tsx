import { latestTimeOn } from '@/domain/forms/tradeOutlook';
import { NewTrade } from '@/features/trades/NewTrade';
import { useSession } from '@/store/useOverview';

import { closeToHome } from '../closeToHome';
import type { StackProps } from '../routes';

/** The Journal's way in, which is open in every state. */
export function AddTradeScreen({ navigation }: StackProps<'AddTrade'>) {
  return (
    <NewTrade
      asksWhenFirst
      title="Add a trade"
      at={useSession(({ today }) => latestTimeOn(today))}
      resumed={null}
      onSaved={(hasLocked) => (hasLocked ? closeToHome(navigation) : navigation.goBack())}
      onChecklist={() => navigation.navigate('Checklist')}
      onBack={navigation.goBack}
    />
  );
}
