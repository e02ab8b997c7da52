import { Refusal } from '@/domain/refusal';
import { createRunner } from '@/services/runner';
import { catchUp } from '@/services/session';

import { createPhone } from '../../test/phone/phone';
import { appSteps } from './appSteps';
import type { ReplayCase, Step } from './caseFile';
import { nameStep } from './expectations';
import { importSteps } from './importSteps';
import { lookSteps } from './lookSteps';
import { phoneSteps } from './phoneSteps';
import { reviewSteps } from './reviewSteps';

/** Plays steps on a phone, through the real services and without screens. */
export function createPlayer(phone) {
  const runners = new WeakMap();
  const tradeIds: string[] = [];
  let overview;

  function openApp() {
    const host = phone.openApp();
    const show = (next) => (overview = next);
    if (!runners.has(host)) runners.set(host, createRunner(host, show));
    return runners.get(host);
  }

  /** A step in the app as it stands on screen, with no catching up first. */
  async function act(step: Step) {
    const app = { phone, runner: openApp(), tradeIds, overview };
    if (step.do in lookSteps) return lookSteps[step.do](app, step);
    try {
      if (step.do in reviewSteps) return await reviewSteps[step.do](app, step);
      if (step.do in importSteps)
        return { refused: false, ...(await importSteps[step.do](app, step)) };
      await appSteps[step.do](app, step);
      return { refused: false };
    } catch (error) {
      if (error instanceof Refusal) return { refused: true, message: error.message };
      throw error;
    }
  }

  async function play(step: Step) {
    if (step.do in phoneSteps) {
      phone.goHome();
      return phoneSteps[step.do](phone, step) ?? {};
    }
    await catchUp(openApp());
    return act(step);
  }

  return { play, act, openApp, tradeIds };
}

export async function playCase(replayCase: ReplayCase) {
  const { zone, start, locale = 'en-US', steps } = replayCase;
  const phone = await createPhone({ zone, start: Date.parse(start), locale });
  const { play } = createPlayer(phone);
  const results: unknown[] = [];
  try {
    for (const step of steps) results.push(await play(step));
    return results;
  } catch (error) {
    throw new Error(`${nameStep(replayCase, results.length)}: ${error.message}`, { cause: error });
  } finally {
    phone.dispose();
  }
}
