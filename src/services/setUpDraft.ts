import { draftFrom, type SetUpDraft } from '@/domain/forms/setUpDraft';
import type { SetUp } from '@/domain/lock/setUp';

import type { Runner } from './runner';
import { completeOnboarding } from './settings';

// Android may end the app while the trader is in its settings, so onboarding keeps a draft.
// It is only a spare copy of the form: failing to read or write it never stops the set-up.
const KEY = 'setUpDraft';
const carryOn = () => null;

export const readDraft = ({ device }: Runner): Promise<SetUpDraft | null> =>
  device.flags
    .getItem(KEY)
    .then((text) => (text ? draftFrom(JSON.parse(text), device.clock.region()) : null))
    .catch(carryOn);

export const keepDraft = ({ device }: Runner, draft: SetUpDraft) =>
  device.flags.setItem(KEY, JSON.stringify(draft)).catch(carryOn);

export async function finishSetUp(runner: Runner, setUp: SetUp): Promise<void> {
  await completeOnboarding(runner, setUp);
  await runner.device.flags.removeItem(KEY).catch(carryOn);
}
