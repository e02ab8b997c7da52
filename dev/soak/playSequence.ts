import { createPhone } from '../../test/phone/phone';
import { writeCases } from '../replay/caseFile';
import { createPlayer } from '../replay/player';
import { accessOf, timeLocked, timeOffEnd } from './oracle/access';
import { SECOND } from './oracle/calendar';
import { createReferee } from './referee';
import { stepsOf } from './stepsOf';

const MOST_WAITS = 200;

/** Time off is looked at in its last second, which few sequences would reach by chance. */
async function waitOutLock({ model, take }) {
  const wait = (until: number) => take({ do: 'wait', until: new Date(until).toISOString() });
  const end = model.phone.clock + timeLocked(model);
  if (model.real < timeOffEnd(model)) {
    await wait(end - SECOND);
    await take({ do: 'home' });
  }
  await wait(end);
}

/** However a sequence ends, waiting out each countdown and doing the checklist must unlock. */
async function waitForAccess({ model, take }) {
  const { phone } = model;
  if (phone.service !== 'running') await take({ do: 'service', on: true });
  await take({ do: 'home' });
  for (let waits = 0; accessOf(model) !== 'usable'; waits++) {
    if (waits === MOST_WAITS) throw new Error('The lock does not end.');
    if (accessOf(model) === 'checklist') await take({ do: 'checklist' });
    else await waitOutLock({ model, take });
    await take({ do: 'home' });
  }
  const [app] = model.user.apps.keys();
  if (!app) return;
  await take({ do: 'launch', app, answer: true });
  await take({ do: 'launch', app });
}

let emptyDatabase: Promise<Uint8Array> | undefined;

async function migrateEmptyDatabase() {
  const phone = await createPhone({ zone: 'UTC', start: 0 });
  await createPlayer(phone).openApp().repository();
  const file = phone.database.export();
  phone.dispose();
  return file;
}

/** Returns the steps played. A failure's message ends with them, as a replay file. */
export async function playSequence({ start: { zone, at }, onboarding, moves }) {
  const database = await (emptyDatabase ??= migrateEmptyDatabase());
  const phone = await createPhone({ zone, start: at, saved: { stored: {}, database } });
  const referee = createReferee(phone);
  const { model, steps, take } = referee;
  let trueTime = at;
  try {
    await take(onboarding);
    for (const move of moves.flatMap(({ next = [], ...first }) => [first].concat(next))) {
      const before = model.phone.clock;
      for (const step of stepsOf(move, model, trueTime)) await take(step);
      if (move.do !== 'setClock') trueTime += model.phone.clock - before;
      if (!model.user) await take(onboarding);
    }
    await waitForAccess(referee);
    return steps;
  } catch (error) {
    const replayCase = { name: 'found at random', zone, start: new Date(at).toISOString(), steps };
    throw new Error(`${error.message}\n${writeCases([replayCase])}`, { cause: error });
  } finally {
    phone.dispose();
  }
}
