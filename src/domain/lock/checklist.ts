import type { ChecklistItem, LocalTime, Region } from '../model';
import { Refusal } from '../refusal';
import { refuseUnlessAllowed } from './access';
import { closeIfLimitMet } from './closing';
import { fixDay } from './fixDay';
import { dayInForce, type Ledger, limitsInForce, withCheckpoint, withToday } from './ledger';
import { formatLimit, limitsOn, timeRulePledges } from './limits';

/** Holds the text, so that an item whose text changes loses its tick. */
export const itemKey = ({ ruleId, label }: Omit<ChecklistItem, 'checked'>): string =>
  `${ruleId ?? ''}:${label}`;

/** Before the checklist, the items to tick; after it, the items as they were submitted. */
export function checklistOf(ledger: Ledger, region: Region): ChecklistItem[] {
  if (dayInForce(ledger).state !== 'pre_checklist') return ledger.submitted.items;
  const limits = limitsInForce(ledger);
  const fixed = [
    ...limitsOn(limits).map((limit) => limit.pledge(formatLimit(limit, limits, region))),
    ...timeRulePledges(limits, region),
  ].map((label) => ({ label, ruleId: null }));
  const own = ledger.rules
    .filter((rule) => rule.enabled)
    .map((rule) => ({ label: rule.text, ruleId: rule.id }));
  return [...fixed, ...own].map((item) => ({
    ...item,
    checked: ledger.checkpoint.ticks.includes(itemKey(item)),
  }));
}

export function dropStaleTicks(ledger: Ledger, region: Region): Ledger {
  const keys = checklistOf(ledger, region).map(itemKey);
  const ticks = ledger.checkpoint.ticks.filter((key) => keys.includes(key));
  return withCheckpoint(ledger, { ticks });
}

export function markItem(ledger: Ledger, key: string, checked: boolean): Ledger {
  refuseUnlessAllowed(ledger, 'checklist');
  const others = ledger.checkpoint.ticks.filter((ticked) => ticked !== key);
  return withCheckpoint(ledger, { ticks: checked ? [...others, key] : others });
}

/** What submitting the checklist makes of the day, whatever is ticked so far. */
export function afterChecklist(ledger: Ledger, { now, region }: LocalTime): Ledger {
  const opened = withToday(fixDay(ledger, limitsInForce(ledger), region.zone), {
    state: 'open',
    checklistCompletedAt: dayInForce(ledger).checklistCompletedAt ?? now,
  });
  // The week's trades, or those of a day that the clock came back to, may already meet a limit.
  return closeIfLimitMet(withCheckpoint(opened, { ticks: [], unloggedVisit: null }), region.zone);
}

export function openSession(ledger: Ledger, localTime: LocalTime): Ledger {
  refuseUnlessAllowed(ledger, 'checklist');
  const items = checklistOf(ledger, localTime.region);
  if (items.some((item) => !item.checked)) throw new Refusal('Tick every item first.');
  const submitted = { sessionDate: ledger.checkpoint.date, items };
  return afterChecklist({ ...ledger, submitted }, localTime);
}
