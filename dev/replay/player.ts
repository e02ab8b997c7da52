import { Refusal } from '@/domain/refusal';
import { createRunner } from '@/services/runner';
import { refresh } from '@/services/session';

import { createPhone } from '../../test/phone/phone';
import { appSteps } from './appSteps';
import type { ReplayCase, Step } from './caseFile';
import { lookSteps } from './lookSteps';
import { phoneSteps } from './phoneSteps';

/** Plays steps on a phone, through the real services and without screens. */
export function createPlayer(phone) {
  const runners = new WeakMap();
  const tradeIds: string[] = [];

  function openApp() {
    const host = phone.openApp();
    if (!runners.has(host)) runners.set(host, createRunner(host));
    return runners.get(host);
  }

  async function play(step: Step) {
    if (step.do in phoneSteps) {
      phone.goHome();
      return phoneSteps[step.do](phone, step) ?? {};
    }
    const runner = openApp();
    const app = { phone, runner, tradeIds, view: await refresh(runner) };
    if (step.do in lookSteps) return lookSteps[step.do](app, step);
    try {
      await appSteps[step.do](app, step);
      return { refused: false };
    } catch (error) {
      if (error instanceof Refusal) return { refused: true, message: error.message };
      throw error;
    }
  }

  return { play, openApp, tradeIds };
}

export async function playCase({ zone, start, locale = 'en-US', steps }: ReplayCase) {
  const phone = await createPhone({ zone, start: Date.parse(start), locale });
  const { play } = createPlayer(phone);
  const results: unknown[] = [];
  try {
    for (const step of steps) results.push(await play(step));
    return results;
  } finally {
    phone.dispose();
  }
}
