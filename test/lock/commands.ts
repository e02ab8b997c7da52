import { DEFAULT_SETTINGS } from '@/domain/forms/settingsForm';
import { itemKey } from '@/domain/lock/checklist';
import { deleteAllData } from '@/services/deleteAllData';
import {
  bookTimeOff,
  catchUp,
  dismissNudge,
  endDay,
  startBreak,
  submitChecklist,
  tickItem,
} from '@/services/session';
import { changeSettings, completeOnboarding, protectApps } from '@/services/settings';
import { deleteTrade, editTrade, logTrade } from '@/services/trades';

import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { DAY, HOUR } from '../support/testPhone';
import { entry } from './trader';

const apps = (...ids: string[]) => ids.map((packageId) => ({ packageId, label: packageId }));
const limits = (change) => ({ limits: { ...DEFAULT_SETTINGS.limits, ...change } });

const setUp = (runner) =>
  completeOnboarding(runner, { ...DEFAULT_SETTINGS, apps: apps(METATRADER) });
const logWin = (runner) => logTrade(runner, entry('first', 'win', '40'));
const logLoss = (runner) => logTrade(runner, entry('second', 'loss', '-80'));
const tick = (label: string) => (runner) =>
  tickItem(runner, itemKey({ label, ruleId: null }), true);
const launch = (_runner, phone) => phone.launch(METATRADER);
const waitADay = (_runner, phone) => phone.wait(DAY);

const tickMax = tick('I know my max trades: 3');
const ticked = [setUp, tickMax, tick('I accept the first loss ends the day')];
const open = [...ticked, submitChecklist, logWin];
const closed = [...open, logLoss];

const openWith = (change) => [
  setUp,
  (runner) => changeSettings(runner, limits({ firstLossEndsDay: false, ...change })),
  async (runner) => {
    const { session } = await catchUp(runner);
    for (const item of session.today.checklist) await tickItem(runner, itemKey(item), true);
  },
  submitChecklist,
];
const START = Date.parse('2027-01-07T09:00-05:00');
const moveWin = (at: number) => (runner) =>
  editTrade(runner, { ...entry('first', 'win', '40'), at });

/** Every command, as [name, what comes before it, the command]. */
export const COMMANDS = [
  ['onboarding', [], setUp],
  ['ticking an item', [setUp], tickMax],
  ['submitting the checklist', ticked, submitChecklist],
  ['logging a win', [...ticked, submitChecklist], logWin],
  ['logging a loss that locks', open, logLoss],
  ['an edit that locks', open, (runner) => editTrade(runner, entry('first', 'loss', '-40'))],
  ['deleting a trade', open, (runner) => deleteTrade(runner, 'first')],
  ['ending the day', open, endDay],
  ['taking a break', open, (runner) => startBreak(runner, 15)],
  ['taking time off', open, (runner) => bookTimeOff(runner, '2027-01-12')],
  ['a loss that pauses', openWith({ pauseAfter: { losses: 1, minutes: 30 } }), logLoss],
  ['a loss that meets the weekly limit', openWith({ weeklyLoss: '50' }), logLoss],
  [
    'hours that have ended for today',
    open,
    (runner) =>
      changeSettings(runner, limits({ hours: { windows: [['07:00', '08:00']], zone: null } })),
  ],
  ['moving a trade to yesterday', open, moveWin(START - DAY)],
  [
    'moving a trade to today, which locks',
    [...open, waitADay, ...openWith({ profitTarget: '40' }).slice(1)],
    moveWin(START + DAY - HOUR),
  ],
  ['a limit that locks', open, (runner) => changeSettings(runner, limits({ profitTarget: '40' }))],
  [
    'saving settings while closed',
    closed,
    (runner) => changeSettings(runner, { ...limits({ maxTradesPerDay: 9 }), strict: true }),
  ],
  ['swapping a protected app', [setUp], (runner) => protectApps(runner, apps(TRADINGVIEW))],
  ['dismissing the nudge', [...open, launch, catchUp], dismissNudge],
  ['importing an attempt and rolling the day', [...closed, launch, waitADay], catchUp],
  ['deleting all data', [setUp, launch], deleteAllData],
];
