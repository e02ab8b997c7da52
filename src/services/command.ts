import type { Ledger } from '@/domain/lock/ledger';
import type { LocalTime } from '@/domain/model';
import { Refusal } from '@/domain/refusal';

import type { Command } from './runner/execute';

export const CATCH_UP: Command = { decide: (ledger) => ledger, findsApps: true };

/** A command that needs a profile. */
export const onceSetUp = (decide: (ledger: Ledger, localTime: LocalTime) => Ledger): Command => ({
  decide(ledger, localTime) {
    if (!ledger) throw new Refusal('Set up Dawnlatch first.');
    return decide(ledger, localTime);
  },
});
