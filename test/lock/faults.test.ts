import { catchUp } from '@/services/session';

import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { SECOND, testPhone } from '../support/testPhone';
import { COMMANDS } from './commands';
import { fakeTimeouts, outcomeOf, traderAfter } from './trader';

fakeTimeouts();

const changesSomething = ({ kind, name }) =>
  kind === 'write' || /^(publish|write|make|delete|erase|clear)/.test(name);

/**
 * The faults that can end differently. A kill or a hang anywhere is a kill after the last change,
 * unless a timeout ends the hang, and the reads between the first and last of a kind fail alike.
 */
function faultsOf(call, calls) {
  const reads = calls.filter((other) => other.kind === call.kind && !changesSomething(other));
  const hangs = call.kind === 'bridge' ? [{ effect: 'hang' }] : [];
  if (call === reads[0]) return [{ effect: 'fail' }, ...hangs];
  if (call === reads.at(-1)) return [{ effect: 'fail' }];
  if (!changesSomething(call)) return [];
  const afterwards = ['fail', 'kill'].map((effect) => ({ effect, when: 'after' }));
  return [{ effect: 'fail' }, ...hangs, ...afterwards];
}

const copyOf = (phone, database?) => ({
  saved: { stored: structuredClone(phone.stored), database },
});

/** Tried on a copy, since trying is an attempt. */
async function coveredApps(phone) {
  const copy = await testPhone(copyOf(phone));
  copy.splitScreen(METATRADER, TRADINGVIEW);
  return copy.covers().map((cover) => cover.packageId);
}

async function afterRestart({ phone, openApp }) {
  phone.kill();
  await catchUp(openApp());
  const { query } = phone.database;
  const names = query("SELECT name FROM sqlite_master WHERE type = 'table'").map((t) => t.name);
  const { sync, ...tables } = Object.fromEntries(
    names.map((name) => [name, query(`SELECT * FROM ${name} ORDER BY 1`)]),
  );
  // The profile's id is random, and real time has no fixed zero.
  const profile = tables.profile.map(({ id, ...chosen }) => chosen);
  const checkpoint = tables.checkpoint.map(({ date, details }) => ({
    ...JSON.parse(details),
    date,
    steady: 0,
  }));
  return { ...tables, profile, checkpoint, covered: await coveredApps(phone) };
}

it.each(COMMANDS)('%s is all or nothing, and fails locked', async (_name, before, command) => {
  const original = await traderAfter([]);
  for (const step of [catchUp, ...before]) await step(original.openApp(), original.phone);
  const file = original.phone.database.export();
  async function startAgain() {
    const trader = await traderAfter([], copyOf(original.phone, file));
    trader.phone.wait(SECOND);
    return trader;
  }

  const oldState = await afterRestart(await startAgain());
  const faultless = await startAgain();
  const recorded = faultless.phone.faults.record();
  await command(faultless.openApp());
  const calls = [...recorded];
  const newState = await afterRestart(faultless);
  expect(calls.map(({ name }) => name)).toEqual(expect.arrayContaining(['publish', 'COMMIT']));

  for (const [index, call] of calls.entries()) {
    for (const fault of faultsOf(call, calls)) {
      const trader = await startAgain();
      const struck = trader.phone.faults.inject({ ...fault, nth: index + 1 });
      const outcome = await outcomeOf(command(trader.openApp()));
      const coveredMeanwhile = await coveredApps(trader.phone);
      const carriesOn =
        outcome === 'unfinished' || (await outcomeOf(catchUp(trader.openApp()))) === 'done';
      const state = await afterRestart(trader);

      const isOld = outcome !== 'done' && JSON.stringify(state) === JSON.stringify(oldState);
      const isOnlyTheBridge = call.kind === 'bridge' && fault.effect !== 'kill';
      // An app that was only just ticked cannot be covered until a publish gets through.
      const stillLocked = state.covered.filter((app) =>
        oldState.protected_apps.some(({ packageId }) => packageId === app),
      );
      const met = await Promise.race([struck, 'never struck']);
      expect({ call: met, fault, state, coveredMeanwhile, carriesOn }).toEqual({
        call,
        fault,
        state: isOld && !isOnlyTheBridge ? oldState : newState,
        coveredMeanwhile: expect.arrayContaining(stillLocked),
        carriesOn: true,
      });
    }
  }
});
