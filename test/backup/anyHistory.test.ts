import fc from 'fast-check';

import { catchUp } from '@/services/session';

import { playSequence } from '../../dev/soak/playSequence';
import { sequences } from '../../dev/soak/sequences';
import { home, traderAfter } from '../lock/trader';
import { backupOf, contentsOf, restoreOn } from './support';

const RUNS = Number(process.env.BACKUP_RUNS ?? 40);

const digitsOf = (countdown?: string) => Number(countdown?.replaceAll(':', '') ?? 0);

it('backs up after any run of trades, settings and clock changes, and restores no weaker lock', () =>
  fc.assert(
    fc.asyncProperty(sequences, fc.nat(), async (sequence, cut) => {
      const steps = await playSequence(sequence);
      const { zone, at } = sequence.start;
      const old = await traderAfter(steps.slice(0, 1 + (cut % steps.length)), { zone, start: at });
      fc.pre(contentsOf(old).rows.profile.length > 0);
      const zip = await backupOf(old);
      // Only a closed day takes an ignored move of the clock to another phone.
      const { ledger, today } = (await catchUp(old.openApp())).session;
      fc.pre(ledger.checkpoint.clockOffset === 0 || today.access.kind === 'closed');
      const fresh = await traderAfter([], { zone: old.phone.zone(), start: old.phone.now() });
      await restoreOn(fresh, zip);

      const { date, state, countdown } = await old.play(home);
      const relocked = state === 'open' ? 'pre_checklist' : state;
      const restored = await fresh.play(home);
      expect(restored).toMatchObject({ date, state: relocked });
      expect(digitsOf(restored.countdown)).toBeGreaterThanOrEqual(digitsOf(countdown));
      const expected = contentsOf(old);
      expected.rows.day_sessions.find((day) => day.date === date).state = relocked;
      expect(contentsOf(fresh)).toEqual(expected);
    }),
    { numRuns: RUNS, seed: 1, unbiased: true, endOnFailure: true },
  ));
