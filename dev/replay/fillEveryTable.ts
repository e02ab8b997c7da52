import { changeScreenshots } from '@/domain/lock/trades';
import { onceSetUp } from '@/services/command';

import { BINANCE, METATRADER, TRADINGVIEW } from '../../test/phone/apps';
import { createPhone } from '../../test/phone/phone';
import { createPlayer } from './player';

const checklist = { do: 'checklist' };
const morningOf = (day: number) => ({ do: 'wait', until: `2027-01-${day}T09:00:00-05:00` });
const trade = (result: string, pnl: string, more = {}) => ({ do: 'trade', result, pnl, ...more });

const MONDAYS_LOSS = `Trading day,Time,Instrument,Direction,Result,P&L,After close,Note
2027-01-11,2027-01-11T09:01:00-05:00,EURUSD,short,loss,-80.1234,no,`;

const WEEK = [
  {
    do: 'onboard',
    apps: [METATRADER, TRADINGVIEW, BINANCE],
    resetTime: '16:00',
    resetZone: 'America/Chicago',
    rules: ['No trades around news', 'Größe halbieren 📉'],
  },
  // Monday closes on its first loss, and has a trade after the close.
  checklist,
  trade('win', '120.50', { note: `It's "A+";\nheld to target`, tags: ['Breakout', 'Größe'] }),
  { do: 'break', minutes: 15 },
  trade('loss', '80.1234', { instrument: 'EUR/USD', direction: 'short' }),
  trade('breakeven', ''),
  // Tuesday has an attempt and is left open.
  morningOf(12),
  { do: 'launch', app: METATRADER },
  checklist,
  // Wednesday has no checklist, only an import that pairs with Monday's loss.
  morningOf(13),
  { do: 'import', bytes: new TextEncoder().encode(MONDAYS_LOSS) },
  // Thursday is ended by hand with the service off.
  morningOf(14),
  checklist,
  { do: 'service', on: false },
  { do: 'endDay' },
  { do: 'service', on: true },
  // Friday is strict, closes at its loss limit, and is held against a clock set forward.
  morningOf(15),
  {
    do: 'settings',
    strict: true,
    firstLoss: false,
    lossLimit: '500',
    maxLosses: 3,
    profitTarget: '1000',
    weeklyLoss: '5000',
    giveBack: '400',
    hours: { windows: [['08:00', '20:00']] },
    pauseAfter: { losses: 2, minutes: 15 },
    promptAfter: 30,
  },
  checklist,
  { do: 'protect', apps: [METATRADER, TRADINGVIEW] },
  trade('loss', '300'),
  { do: 'editTrade', n: 4, pnl: '30' },
  trade('loss', '200'),
  { do: 'settings', strict: false, maxTrades: 10, lossLimit: null },
  { do: 'setClock', to: '2027-01-16T09:00:00-05:00' },
];

/** A phone whose database has rows in every table, and every kind of day. */
export async function fillEveryTable() {
  const start = Date.parse('2027-01-11T09:00:00-05:00');
  const phone = await createPhone({ zone: 'America/New_York', start });
  const { play, openApp, tradeIds } = createPlayer(phone);
  for (const step of WEEK) {
    const { refused, message } = await play(step);
    if (refused) throw new Error(message);
  }

  const [tradeId] = tradeIds;
  const shots = ['entry', 'exit'].map((id) => ({
    id,
    tradeId,
    fileUri: `${id}.png`,
    createdAt: start,
  }));
  const attach = onceSetUp((ledger) => changeScreenshots(ledger, tradeId, () => shots));
  await openApp().run({ ...attach, tradeId });

  const repository = await openApp().repository();
  await repository.saveReminder({
    id: 'open',
    time: '08:30',
    weekdays: [1, 5],
    label: 'New York open',
    enabled: true,
    notificationIds: ['open-1', 'open-5'],
  });
  const { ruleId, label } = (await repository.readChecklist('2027-01-11')).at(-1);
  await repository.saveWrapUp({
    sessionDate: '2027-01-11',
    answers: [{ ruleId, label, wasKept: false }],
    forTomorrow: 'Stop first, then the entry.',
  });
  return { phone, repository };
}

export async function everyRecord(repository) {
  const calendar = {
    ...(await repository.readSettings()),
    days: await repository.readDays({ from: '0', to: 'Z' }),
  };
  return {
    ...calendar,
    checklists: await Promise.all(calendar.days.map((day) => repository.readChecklist(day.date))),
    trades: await repository.readJournal({ search: '' }, null, 100),
    reminders: await repository.readReminders(),
    logCursor: (await repository.readSync()).logCursor,
  };
}
