import { Notice } from '@/components/Notice';
import type { Today } from '@/domain/lock/today';
import type { Trade } from '@/domain/model';
import { changeCaveat } from '@/features/shared/lockWords';
import { useSession } from '@/store/useOverview';

export function ChangeCaveat({ trade, today }: { trade: Trade; today: Today }) {
  const strict = useSession(({ ledger }) => ledger.profile.strict);
  const caveat = changeCaveat(trade, today, strict);
  return caveat === null ? null : <Notice icon="lock-outline" message={caveat} />;
}
