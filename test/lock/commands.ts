import { DEFAULT_SETTINGS } from '@/domain/forms/settingsForm';
import { itemKey } from '@/domain/lock/checklist';
import { deleteAllData } from '@/services/deleteAllData';
import { dismissNudge, endDay, catchUp, submitChecklist, tickItem } from '@/services/session';
import { changeSettings, completeOnboarding, protectApps } from '@/services/settings';
import { deleteTrade, editTrade, logTrade } from '@/services/trades';

import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { DAY } from '../support/testPhone';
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
