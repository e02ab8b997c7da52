import type { Ledger } from '@/domain/lock/ledger';
import type { Occasion } from '@/domain/model';
import { Refusal } from '@/domain/refusal';

import type { Command } from './runner';

export const CATCH_UP: Command = { decide: (ledger) => ledger };

/** A command that needs a profile. */
export const onceSetUp = (decide: (ledger: Ledger, occasion: Occasion) => Ledger): Command => ({
  decide(ledger, occasion) {
    if (!ledger) throw new Refusal('Set up Dawnlatch first.');
    return decide(ledger, occasion);
  },
});
