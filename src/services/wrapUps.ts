import type { DayDate } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import type { LastSession, WrapUp } from '@/domain/review/wrapUp';

import type { Runner } from './runner';

export async function readLastSession(runner: Runner, upTo: DayDate): Promise<LastSession | null> {
  const repository = await runner.repository();
  const date = await repository.readLastSessionDate(upTo);
  if (!date) return null;
  const [wrapUp = null] = await repository.readWrapUps({ from: date, to: date });
  return { date, wrapUp };
}

/** Takes its turn among the commands, so that it cannot outlive a day that is being deleted. */
export const saveWrapUp = (runner: Runner, wrapUp: WrapUp): Promise<WrapUp> =>
  runner.exclusively(async () => {
    const repository = await runner.repository();
    if ((await repository.readLastSessionDate(wrapUp.sessionDate)) !== wrapUp.sessionDate)
      throw new Refusal('That day has no checklist to wrap up.');
    await repository.saveWrapUp(wrapUp);
    return wrapUp;
  });
