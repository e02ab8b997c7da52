import moment from 'moment-timezone';
import Papa from 'papaparse';

import { SERVER_CLOCK } from '@/domain/import/cells/fileZone';
import { DAY, HOUR, MINUTE } from '@/domain/time/units';

import type { Phone } from '../../test/phone/phone';
import { createDice, type Dice } from './dice';

interface MadeTrade {
  instrument: string;
  direction: string;
  cents: number;
  openedAt: number;
  closedAt: number;
}

const COMMISSION_CENTS = 350;
const USUAL_CENTS = { win: 18_000, loss: -15_000, breakeven: -COMMISSION_CENTS };

const money = (cents: number) => (cents / 100).toFixed(2);
/** The trader logs amounts before commission. An imported one already has it taken off. */
const centsOf = (pnl: unknown, isImported: boolean) =>
  Math.round(Number(pnl) * 100) - (isImported ? 0 : COMMISSION_CENTS);
/** From its time, so that a trade has the same one in every file. */
const idOf = ({ closedAt }: MadeTrade) => String(Math.floor(closedAt / 1000));

const madeUp = (
  dice: Dice,
  closedAt: number,
  instruments: string[],
  winRate = 0.55,
): MadeTrade => ({
  instrument: dice.pick(instruments),
  direction: dice.chance(0.55) ? 'long' : 'short',
  cents: dice.between(200, 1100) * (dice.chance(winRate) ? 25 : -20),
  openedAt: closedAt - dice.between(2, 9) * MINUTE,
  closedAt,
});

/** The journal's last weeks as the broker saw them, with a few trades that were never logged. */
function recentTrades(phone: Phone): MadeTrade[] {
  const { query } = phone.database;
  const days = query(
    'SELECT * FROM day_sessions WHERE checklistCompletedAt ORDER BY date DESC LIMIT 25',
  );
  return days.flatMap(({ date, closedAt, closeReason, checklistCompletedAt }) => {
    // Seeds that are close together would give nearly the same rolls.
    const dice = createDice(Math.abs(Math.sin(Date.parse(String(date)))));
    const logged = query('SELECT * FROM trades WHERE sessionDate = ? AND NOT notLogged', [date]);
    const trades = logged.map(({ instrument, direction, result, pnl, loggedAt, openedAt }) => ({
      instrument: String(instrument),
      direction: String(direction),
      cents: pnl === null ? USUAL_CENTS[String(result)] : centsOf(pnl, openedAt !== null),
      openedAt: Number(loggedAt) - 6 * MINUTE,
      closedAt: Number(loggedAt),
    }));
    if (dice.chance(0.15))
      trades.push(madeUp(dice, Number(checklistCompletedAt) + 10 * MINUTE + 7000, ['US30']));
    if (closeReason === 'loss' && dice.chance(0.3)) {
      trades.push(madeUp(dice, Number(closedAt) + 25 * MINUTE + 7000, ['US30', 'GER40'], 0.2));
    }
    return trades.filter((trade) => trade.closedAt <= phone.now());
  });
}

/** Two trades each weekday, for some weeks that end `weeksBefore` the trader began to use the app. */
function earlierTrades(phone: Phone, weeksBefore: number, weeks: number, instruments: string[]) {
  const [profile] = phone.database.query('SELECT createdAt FROM profile');
  const end = Math.floor(Number(profile?.createdAt ?? phone.now()) / DAY) - 7 * weeksBefore - 1;
  const dice = createDice(weeksBefore + 1);
  return Array.from({ length: 7 * weeks }, (_, back) => (end - back) * DAY)
    .filter((midnight) => new Date(midnight).getUTCDay() % 6 !== 0)
    .flatMap((midnight) =>
      [15, 17].map((hour) =>
        madeUp(dice, midnight + hour * HOUR + dice.between(0, 59) * MINUTE, instruments),
      ),
    );
}

const utf16 = (text: string) =>
  new Uint8Array(Uint16Array.from(`\ufeff${text}`.split(''), (unit) => unit.charCodeAt(0)).buffer);

const csvOf = (rows: string[][]) => new TextEncoder().encode(Papa.unparse(rows));

function metaTraderReport(phone: Phone) {
  const onServer = (at: number) =>
    moment.tz(at + SERVER_CLOCK.hoursAhead * HOUR, SERVER_CLOCK.zone).format('YYYY.MM.DD HH:mm:ss');
  const trades = [...earlierTrades(phone, 0, 3, ['XAUUSD', 'EURUSD']), ...recentTrades(phone)];
  const rows = [
    ['Account:', '5001234 (USD, Sample-Demo, demo, Hedge)'],
    'Time,Position,Symbol,Type,Time,Commission,Swap,Profit'.split(','),
    ...trades.map((trade) => [
      onServer(trade.openedAt),
      idOf(trade),
      trade.instrument.replace(/[<&]/g, ''),
      trade.direction === 'long' ? 'buy' : 'sell',
      onServer(trade.closedAt),
      money(-COMMISSION_CENTS),
      '0.00',
      money(trade.cents + COMMISSION_CENTS),
    ]),
  ];
  return utf16(
    `<html><table>${rows.map((row) => `<tr><td>${row.join('<td>')}`).join('\n')}</table></html>`,
  );
}

function topstepExport(phone: Phone) {
  const stamp = (at: number) => moment.tz(at, 'America/Chicago').format('MM/DD/YYYY HH:mm:ss Z');
  return csvOf([
    ['Id', 'ContractName', 'EnteredAt', 'ExitedAt', 'Fees', 'PnL', 'Type'],
    ...earlierTrades(phone, 3, 12, ['MNQ', 'MES']).map((trade) => [
      idOf(trade),
      trade.instrument,
      stamp(trade.openedAt),
      stamp(trade.closedAt),
      '1.48',
      money(trade.cents),
      trade.direction,
    ]),
  ]);
}

/** In no known format, with two accounts and one row that cannot be read. */
const spreadsheet = (phone: Phone) =>
  csvOf([
    ['Date', 'Account', 'Ticker', 'Side', 'Profit', 'Notes'],
    ...earlierTrades(phone, 15, 2, ['AAPL', 'NVDA', 'SPY']).map((trade, index) => [
      moment.tz(trade.closedAt, 'America/New_York').format('YYYY-MM-DD HH:mm'),
      index % 3 === 0 ? 'Practice' : 'Live',
      trade.instrument,
      trade.direction,
      index === 7 ? 'still open' : money(trade.cents),
      index % 4 === 0 ? 'Gap and go after earnings' : '',
    ]),
  ]);

/** Made-up files that fit the journal on the phone. */
export const BROKER_FILES = [
  {
    name: 'ReportHistory.html',
    about: 'MetaTrader 5, with trades that were never logged',
    make: metaTraderReport,
  },
  { name: 'trades_export.csv', about: 'TopstepX, from before this journal', make: topstepExport },
  { name: 'my-trades.csv', about: 'A spreadsheet, whose columns you match', make: spreadsheet },
];
