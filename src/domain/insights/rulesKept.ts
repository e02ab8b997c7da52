import Big from 'big.js';

import type { Amount } from '../model';
import { averageOf, toAmount } from '../money/amount';
import type { WrapUp } from '../review/wrapUp';
import type { Counter } from './slices';

export interface WrappedDay extends WrapUp {
  net: Amount | null;
}

export interface DaysEitherWay {
  days: number;
  /** The average of those that have a net. */
  average: Amount | null;
}

/** What the wrap-ups say of one of the trader's own rules. */
export interface RuleRecord {
  ruleId: string;
  /** As it was last worded. */
  label: string;
  kept: DaysEitherWay;
  notKept: DaysEitherWay;
}

function createDaysCounter(): Counter<Amount | null, DaysEitherWay> {
  let [days, priced, sum] = [0, 0, Big(0)];
  return {
    add(net) {
      days++;
      if (net === null) return;
      priced++;
      sum = sum.plus(net);
    },
    figures: () => ({ days, average: averageOf(toAmount(sum), priced) }),
  };
}

const startRule = () => ({ label: '', kept: createDaysCounter(), notKept: createDaysCounter() });

export function createRulesCounter(): Counter<WrappedDay, RuleRecord[]> {
  const rules = new Map<string, ReturnType<typeof startRule>>();
  return {
    add({ answers, net }) {
      for (const { ruleId, label, wasKept } of answers) {
        let rule = rules.get(ruleId);
        if (!rule) rules.set(ruleId, (rule = startRule()));
        rule.label = label;
        (wasKept ? rule.kept : rule.notKept).add(net);
      }
    },
    figures: () =>
      [...rules].map(([ruleId, { label, kept, notKept }]) => ({
        ruleId,
        label,
        kept: kept.figures(),
        notKept: notKept.figures(),
      })),
  };
}
