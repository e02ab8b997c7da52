import { Notice } from '@/components/Notice';
import { counted } from '@/domain/counted';
import type { GroupName } from '@/domain/forms/ruleGroups';
import { uncountedThisWeek } from '@/domain/lock/missingAmounts';
import type { RulesOutlook } from '@/domain/lock/rulesOutlook';
import { useSession } from '@/store/useOverview';

/** Where a group's rules do less than they seem to, as today and this week stand. */
export function GroupCaveat({ group, outlook }: { group: GroupName; outlook: RulesOutlook }) {
  const uncounted = useSession(({ ledger }) => uncountedThisWeek(ledger));

  if (group === 'hours' && outlook.sparesToday) {
    return <Notice kind="info" message="Today has begun as a trading day, and stays one." />;
  }
  if (group === 'limits' && outlook.tomorrow.weeklyLoss && uncounted > 0) {
    return (
      <Notice
        lead={`Earlier this week you logged ${counted(uncounted, 'trade')} with no P&L.`}
        message="The weekly loss limit counts only the amounts in your Journal."
      />
    );
  }
  return null;
}
