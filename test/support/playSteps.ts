import type { Step } from '../../dev/replay/caseFile';
import { createPlayer } from '../../dev/replay/player';
import type { Phone } from '../phone/phone';
import { passLockTest } from './passLockTest';

/** Sets a scene with replay steps, none of which may be refused. */
export async function playSteps(phone: Phone, steps: Step[]) {
  const { play } = createPlayer(phone);
  for (const step of steps) {
    const { refused, message } = await play(step);
    if (refused) throw new Error(`${JSON.stringify(step)} was refused: ${message}`);
    if (step.do === 'onboard') passLockTest(phone);
  }
}
