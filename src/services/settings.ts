import { applyRules, type RulesChange } from '@/domain/lock/missingAmounts';
import { chooseApps } from '@/domain/lock/protectedApps';
import { type SetUp, startLedger } from '@/domain/lock/setUp';
import type { AppChoice } from '@/domain/model';
import { Refusal } from '@/domain/refusal';

import { onceSetUp } from './command';
import { newId } from './newId';
import type { Runner } from './runner';

export const completeOnboarding = (runner: Runner, setUp: SetUp) =>
  runner.run({
    findsApps: true,
    decide(ledger, localTime) {
      if (ledger) throw new Refusal('Dawnlatch is already set up.');
      return startLedger(newId(), setUp, localTime);
    },
  });

export const changeSettings = (runner: Runner, change: RulesChange) =>
  runner.run(onceSetUp((ledger, localTime) => applyRules(ledger, change, localTime)));

/** `apps` is the whole new list. */
export const protectApps = (runner: Runner, apps: AppChoice[]) =>
  runner.run(onceSetUp((ledger) => chooseApps(ledger, apps)));
