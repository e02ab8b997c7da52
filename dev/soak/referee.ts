import { holds } from '../replay/expectations';
import { createPlayer } from '../replay/player';
import { home } from './oracle/home';
import { inApp } from './oracle/inApp';
import { createModel } from './oracle/model';
import { onPhone } from './oracle/onPhone';
import { checkAttempts, checkDays, checkTrades, storedDays } from './oracle/records';

/** Plays each step on the phone and in the oracle, and throws where the two differ. */
export function createReferee(phone) {
  const { play, act, tradeIds } = createPlayer(phone);
  const model = createModel(phone.now(), phone.zone());
  const steps = [];
  let isInFront = false;

  async function compare(step, perform, predict) {
    const played = { ...step };
    steps.push(played);
    const result = await perform(step);
    played.expect = predict();
    if (!holds(played.expect ?? {}, result)) {
      throw new Error(`The last step gave ${JSON.stringify(result)}`);
    }
  }

  async function look() {
    let stored;
    await compare({ do: 'home' }, isInFront ? act : play, () => {
      stored = storedDays(phone.database);
      checkAttempts(model, stored);
      return home(model, stored);
    });
    checkDays(model, stored);
    checkTrades(model, phone.database, tradeIds);
    isInFront = true;
  }

  async function take(step) {
    // Nothing else opens the file, and locking it for each statement is a quarter of the run.
    if (!phone.app()) phone.database.query('PRAGMA locking_mode = EXCLUSIVE');
    if (step.do in onPhone) {
      isInFront = false;
      return compare(step, play, () => onPhone[step.do](model, step));
    }
    if (!isInFront) await look();
    if (step.do === 'home') return undefined;
    await compare(step, act, () => inApp[step.do](model, step) ?? { refused: false });
    return look();
  }

  return { model, steps, take };
}
