import { timeOffEnd } from './oracle/access';
import { plusDays } from './oracle/calendar';
import { readClocks, timeToNextEdge } from './oracle/time';
import { APPS } from './values';

const iso = (at: number) => new Date(at).toISOString();

/** What the clock will read at the moment that a move's time is counted from. */
function clockAt(base: string, model, trueTime: number) {
  if (base === 'now') return model.phone.clock;
  if (base === 'trueTime') return trueTime;
  // A copy, since nothing on the phone has read the clocks.
  const present = structuredClone(model);
  readClocks(present);
  const { user, phone, now, real } = present;
  if (base === 'from') return user.today.from;
  if (base === 'until') return phone.clock + user.today.until - now;
  if (base === 'nextEdge') return phone.clock + timeToNextEdge(present);
  return phone.clock + Math.max(0, timeOffEnd(present) - real);
}

/** Turns a move, whose times and trades are relative, into replay steps. */
export function stepsOf({ time, change, tradesBack, daysOn, ...step }, model, trueTime: number) {
  const { phone, user, trades, now } = model;
  const instant = (earliest: number) =>
    iso(Math.max(earliest, clockAt(time.base, model, trueTime) + time.offset));
  const timed = time && { at: iso((time.base === 'now' ? now : user.today.from) + time.offset) };
  const onceOpen = (name: string) => [
    ...(user.today.state === 'pre_checklist' ? [{ do: 'checklist' }] : []),
    { ...step, do: name },
  ];

  switch (step.do) {
    case 'wait':
      return [{ ...step, until: instant(phone.clock) }];
    case 'setClock':
      return [{ ...step, to: instant(0) }];
    case 'reboot':
      return [time ? { ...step, offUntil: instant(phone.clock) } : step];
    case 'service':
      return [{ ...step, on: phone.service !== 'running' }];
    case 'launch':
      return [[...APPS, ...phone.installed].includes(step.app) ? step : { ...step, app: APPS[0] }];
    case 'openAndTrade':
      return onceOpen('trade');
    case 'openAndEnd':
      return onceOpen('endDay');
    case 'openAndBreak':
      return onceOpen('break');
    case 'timeOff':
      return [{ ...step, until: plusDays(user.today.date, daysOn) }];
    case 'addRule':
      return [{ ...step, text: `Rule ${user.ownRules + 1}` }];
    case 'editTrade':
    case 'deleteTrade':
      return [{ ...step, ...timed, n: Math.max(1, trades.length - tradesBack) }];
    default:
      return [{ ...step, ...timed, ...change }];
  }
}
