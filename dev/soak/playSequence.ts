import { createPhone } from '../../test/phone/phone';
import { writeCases } from '../replay/caseFile';
import { createReferee } from './referee';

/** Turns a move, whose times and trades are relative, into replay steps. */
function stepsOf({ time, change, tradesBack, ...step }, model, trueTime: number) {
  const { now, user, trades } = model;
  const base = { ...user?.today, trueTime }[time?.base] ?? now;
  const instant = (earliest: number) =>
    new Date(Math.max(earliest, base + time.offset)).toISOString();
  const checklist = user?.today.state === 'pre_checklist' ? [{ do: 'checklist' }] : [];

  switch (step.do) {
    case 'wait':
      return [{ ...step, until: instant(now) }];
    case 'setClock':
      return [{ ...step, to: instant(0) }];
    case 'reboot':
      return [time ? { ...step, offUntil: instant(now) } : step];
    case 'service':
      return [{ ...step, on: !model.serviceOn }];
    case 'openAndTrade':
      return [...checklist, { ...step, do: 'trade' }];
    case 'openAndEnd':
      return [...checklist, { do: 'endDay' }];
    case 'editTrade':
    case 'deleteTrade':
      return [{ ...step, n: Math.max(1, trades.length - tradesBack) }];
    default:
      return [{ ...step, ...change }];
  }
}

/** However a sequence ends, waiting out each countdown and doing the checklist must unlock. */
async function waitForAccess({ model, take }) {
  await take({ do: 'home' });
  while (model.user.today.state !== 'open') {
    const { state, until } = model.user.today;
    if (state === 'closed') await take({ do: 'wait', until: new Date(until).toISOString() });
    await take({ do: 'checklist' });
  }
  const [app] = model.user.apps.keys();
  if (app) await take({ do: 'launch', app });
}

/** Returns the steps played. A failure's message ends with them, as a replay file. */
export async function playSequence({ start: { zone, at }, onboarding, moves }) {
  const phone = await createPhone({ zone, start: at });
  const referee = createReferee(phone);
  const { model, steps, take } = referee;
  let trueTime = at;
  try {
    await take(onboarding);
    for (const move of moves) {
      const before = model.now;
      for (const step of stepsOf(move, model, trueTime)) await take(step);
      if (move.do !== 'setClock') trueTime += model.now - before;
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
