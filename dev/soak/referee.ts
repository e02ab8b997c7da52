import { holds } from '../replay/expectations';
import { createPlayer } from '../replay/player';
import { home } from './oracle/home';
import { inApp } from './oracle/inApp';
import { createModel } from './oracle/model';
import { onPhone } from './oracle/onPhone';
import { checkDays, checkTrades, scoreOf, storedDays } from './oracle/records';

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
    played.expect = predict(result);
    const wrong = Object.keys(played.expect ?? {})
      .filter((field) => !holds(played.expect[field], result[field]))
      .map((field) => `${field} ${JSON.stringify(result[field])}`);
    if (wrong.length > 0) throw new Error(`The last step (${step.do}) gave ${wrong.join(', ')}`);
  }

  async function look() {
    let stored;
    await compare({ do: 'home' }, isInFront ? act : play, () => {
      stored = storedDays(phone.database);
      return { ...home(model), ...scoreOf(model, stored) };
    });
    checkDays(model, stored);
    checkTrades(model, phone.database, tradeIds);
    isInFront = true;
  }

  async function take(step) {
    if (step.do in onPhone) {
      isInFront = false;
      return compare(step, play, (shown) => onPhone[step.do](model, step, shown));
    }
    if (!isInFront) await look();
    if (step.do === 'home') return undefined;
    await compare(step, act, () => inApp[step.do](model, step) ?? { refused: false });
    return look();
  }

  return { model, steps, take };
}
