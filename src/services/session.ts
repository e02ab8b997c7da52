import { markItem, openSession } from '@/domain/lock/checklist';
import { closeByHand, takeTimeOff } from '@/domain/lock/closing';
import { noteAnswer } from '@/domain/lock/importLog';
import { answerNewApp } from '@/domain/lock/newApps';
import { takeBreak } from '@/domain/lock/pauses';
import type { DayDate } from '@/domain/model';
import { Refusal } from '@/domain/refusal';

import { CATCH_UP, onceSetUp } from './command';
import type { Runner } from './runner';

/** Imports the blocker's log, rolls the day and publishes. */
export const catchUp = (runner: Runner) => runner.run(CATCH_UP);

export const tickItem = (runner: Runner, key: string, checked: boolean) =>
  runner.run(onceSetUp((ledger) => markItem(ledger, key, checked)));

export const submitChecklist = (runner: Runner) => runner.run(onceSetUp(openSession));

export const endDay = (runner: Runner) => runner.run(onceSetUp(closeByHand));

export const startBreak = (runner: Runner, minutes: number) =>
  runner.run(onceSetUp((ledger) => takeBreak(ledger, minutes)));

/** `until` is the date on which trading resumes. */
export const bookTimeOff = (runner: Runner, until: DayDate) =>
  runner.run(onceSetUp((ledger, localTime) => takeTimeOff(ledger, until, localTime)));

export const dismissNudge = (runner: Runner) => runner.run(onceSetUp(noteAnswer));

export const settleNewApp = (runner: Runner, packageId: string, protect: boolean) =>
  runner.run(onceSetUp((ledger) => answerNewApp(ledger, packageId, protect)));

/** Catches up first, since opening an app that has just locked could be an attempt. */
export async function returnToBroker(runner: Runner, packageId: string): Promise<void> {
  const { session } = await catchUp(runner);
  if (session?.today.access.covered) throw new Refusal('Your apps have just locked.');
  await runner.device.blocker.openApp(packageId);
}
