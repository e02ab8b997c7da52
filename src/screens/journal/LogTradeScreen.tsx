import { NewTrade } from '@/features/trades/NewTrade';
import { useDraftToResume } from '@/store/queries/tradeDrafts';

import { closeToHome } from '../closeToHome';
import type { StackProps } from '../routes';

export function LogTradeScreen({ navigation }: StackProps<'LogTrade'>) {
  return (
    <NewTrade
      title="Log trade"
      resumed={useDraftToResume(null)}
      onSaved={() => closeToHome(navigation)}
      onChecklist={() => navigation.navigate('Checklist')}
      onBack={navigation.goBack}
    />
  );
}
