import { listApps, searchApps } from '@/domain/apps/appList';
import { isTradingApp } from '@/domain/apps/tradingApps';

const app = (label, packageId = `com.example.${label}`) => ({ packageId, label, iconUri: null });
const labels = (apps) => apps.map(({ label }) => label);

test('a trading app is known by its package, whatever it is called', () => {
  expect(isTradingApp(app('微牛', 'org.dayup.stocks'))).toBe(true);
});

test.each(['Tradovate', 'NinjaTrader', 'TradeStation', 'tastytrade', 'TopstepX', 'IC Markets'])(
  '%s is known by its label',
  (label) => {
    expect(isTradingApp(app(label))).toBe(true);
  },
);

test.each(['Firefox', 'Marketplace', 'Stockholm Metro', 'Cryptomator', 'Traductor'])(
  '%s is not taken for a trading app',
  (label) => {
    expect(isTradingApp(app(label))).toBe(false);
  },
);

test('apps are listed by group, then protected first, then by name in any case', () => {
  const installed = ['Zoom', 'eBay', 'Écran', 'Files', 'Tradovate', 'NinjaTrader'].map((label) =>
    app(label),
  );
  expect(labels(listApps(installed, [app('Zoom'), app('Gone')]))).toEqual([
    'NinjaTrader',
    'Tradovate',
    'Gone',
    'Zoom',
    'eBay',
    'Écran',
    'Files',
  ]);
});

test.each([
  ['meta trader', ['MetaTrader 5']],
  ['metatrader5', ['MetaTrader 5']],
  ['5  META', ['MetaTrader 5']],
  ['e-trade', ['E*TRADE']],
  ['societe', ['Société Générale']],
  ['(', []],
  ['example', []],
])('searching for "%s" finds %j', (query, found) => {
  const listed = listApps([app('MetaTrader 5'), app('E*TRADE'), app('Société Générale')], []);
  expect(labels(searchApps(listed, query))).toEqual(found);
});

test.each([
  ['mt5', ['MetaTrader 5', 'XM MT5']],
  ['MT 4', ['MetaTrader 4']],
  ['metatrader 5', ['MetaTrader 5', 'XM MT5']],
  ['tv', ['TradingView']],
  ['t212', ['Trading 212']],
  ['tos', ['thinkorswim']],
  ['interactive brokers', ['IBKR Mobile']],
])('what traders call "%s" is %j', (query, found) => {
  const installed = [
    'MetaTrader 4',
    'MetaTrader 5',
    'XM MT5',
    'TradingView',
    'Trading 212',
    'thinkorswim',
    'IBKR Mobile',
  ];
  const listed = listApps(
    installed.map((label) => app(label)),
    [],
  );
  expect(labels(searchApps(listed, query))).toEqual(found);
});
