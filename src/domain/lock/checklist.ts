import type { ChecklistItem, LocalTime, Region } from '../model';
import { Refusal } from '../refusal';
import { closeIfLimitMet } from './closing';
import { dayInForce, type Ledger, limitsInForce, withDay, withCheckpoint } from './ledger';
import { formatLimit, limitsOn } from './limits';

/** Holds the text, so that an item whose text changes loses its tick. */
export const itemKey = ({ ruleId, label }: Omit<ChecklistItem, 'checked'>): string =>
  `${ruleId ?? ''}:${label}`;

/** Before the checklist, the items to tick; after it, the items as they were submitted. */
export function checklistOf(ledger: Ledger, region: Region): ChecklistItem[] {
  if (dayInForce(ledger).state !== 'pre_checklist') return ledger.submitted.items;
  const limits = limitsInForce(ledger);
  const fixed = limitsOn(limits).map((limit) => ({
    label: limit.pledge(formatLimit(limit, limits, region)),
    ruleId: null,
  }));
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
  return withCheckpoint(ledger, {
    ticks: ledger.checkpoint.ticks.filter((key) => keys.includes(key)),
  });
}

function refuseUnlessDue(ledger: Ledger): void {
  const { state } = dayInForce(ledger);
  if (state === 'open') throw new Refusal('Today’s checklist is already done.');
  if (state === 'closed') throw new Refusal('Your session is closed until the next day.');
}

export function markItem(ledger: Ledger, key: string, checked: boolean): Ledger {
  refuseUnlessDue(ledger);
  const others = ledger.checkpoint.ticks.filter((ticked) => ticked !== key);
  return withCheckpoint(ledger, { ticks: checked ? [...others, key] : others });
}

export function openSession(ledger: Ledger, { now, region }: LocalTime): Ledger {
  refuseUnlessDue(ledger);
  const items = checklistOf(ledger, region);
  if (items.some((item) => !item.checked)) throw new Refusal('Tick every item first.');

  const day = dayInForce(ledger);
  const opened = withDay({ ...ledger, submitted: { sessionDate: day.date, items } }, day.date, {
    state: 'open',
    checklistCompletedAt: day.checklistCompletedAt ?? now,
    limitsSnapshot: limitsInForce(ledger),
  });
  // A day that the clock came back to keeps its trades, and they may already meet a limit.
  return closeIfLimitMet(withCheckpoint(opened, { ticks: [] }), now);
}
