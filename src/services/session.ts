import { markItem, openSession } from '@/domain/lock/checklist';
import { closeByHand } from '@/domain/lock/closing';
import { withCheckpoint } from '@/domain/lock/ledger';

import { CATCH_UP, onceSetUp } from './command';
import type { Runner } from './runner';

/** Imports the blocker's log, rolls the day and publishes. */
export const catchUp = (runner: Runner) => runner.run(CATCH_UP);

export const tickItem = (runner: Runner, key: string, checked: boolean) =>
  runner.run(onceSetUp((ledger) => markItem(ledger, key, checked)));

export const submitChecklist = (runner: Runner) => runner.run(onceSetUp(openSession));

export const endDay = (runner: Runner) => runner.run(onceSetUp(closeByHand));

export const dismissNudge = (runner: Runner) =>
  runner.run(onceSetUp((ledger) => withCheckpoint(ledger, { unloggedVisit: null })));
