import type { AppChoice } from '../model';

export const TRADING_PACKAGES = [
  'com.spotware.ct', // cTrader
  'com.devexperts.dxmarket.client', // DXtrade
  'net.metaquotes.metatrader4', // MetaTrader 4
  'net.metaquotes.metatrader5', // MetaTrader 5
  'com.tradelocker.mobile', // TradeLocker
  'com.tradingview.tradingviewapp', // TradingView
  'nl.degiro.trader', // DEGIRO
  'com.etrade.mobilepro.activity', // E*TRADE
  'com.etoro.openbook', // eToro
  'com.fidelity.android', // Fidelity
  'io.freetrade.android', // Freetrade
  'com.ibkr.gt.app', // IBKR GlobalTrader
  'atws.app', // IBKR Mobile
  'com.moomoo.trade', // moomoo
  'com.questrade.edgemobile', // Questrade Edge
  'com.robinhood.android', // Robinhood
  'com.saxobank.investor', // SaxoInvestor
  'capital.scalable.droid', // Scalable Capital
  'com.schwab.mobile', // Schwab
  'com.stockbit.android', // Stockbit
  'com.devexperts.tdmobile.platform.android.thinkorswim', // thinkorswim
  'com.tigerbrokers.stock', // Tiger Trade
  'de.traderepublic.app', // Trade Republic
  'com.avuscapital.trading212', // Trading 212
  'com.wealthsimple.trade', // Wealthsimple
  'org.dayup.stocks', // Webull
  'com.admiralmarkets', // Admiral Markets
  'com.avatrade.mobile', // AvaTradeGO
  'com.exness.android.pa', // Exness
  'com.fbs.pa', // FBS
  'com.gaincapital.forex', // FOREX.com
  'com.fxproctrader.ct', // FxPro cTrader
  'com.fxtm.prod', // FXTM
  'com.hotforex.www.hotforex', // HF (HotForex)
  'com.iggroup.android.cfd', // IG
  'com.libertex.mobile', // Libertex
  'com.markets.android', // Markets.com
  'com.Plus500', // Plus500
  'com.xm.webapp', // XM
  'com.xm.webapp.global', // XM 360
  'com.xtb.xmobile2', // XTB
  'com.iqoption', // IQ Option
  'com.ticno.olymptrade', // Olymptrade
  'com.pocketoption.broker', // Pocket Option
  'io.quotex', // Quotex
  'com.binance.dev', // Binance
  'com.binance.us', // Binance.US
  'pro.bingbon.app', // BingX
  'com.bitget.exchange', // Bitget
  'com.bitpanda.bitpanda', // Bitpanda
  'com.bitvavo.android', // Bitvavo
  'com.bybit.app', // Bybit
  'com.coinbase.android', // Coinbase
  'com.coindcx.btc', // CoinDCX
  'co.mona.android', // Crypto.com
  'com.crypto.exchange', // Crypto.com Exchange
  'com.gateio.gateio', // Gate.io
  'com.gemini.android.app', // Gemini
  'com.kraken.invest.app', // Kraken
  'com.kraken.trade', // Kraken Pro
  'com.kubi.kucoin', // KuCoin
  'com.mexcpro.client', // MEXC
  'com.okinc.okex.gp', // OKX
  'com.fivepaisa.trade', // 5paisa
  'com.msf.angelmobile', // Angel One
  'com.dhan.live', // Dhan
  'com.fyers.trader', // FYERS
  'com.nextbillion.groww', // Groww
  'com.cloudtradetech.sky', // HDFC SKY
  'com.indiainfoline', // IIFL Markets
  'com.kotak.neo', // Kotak Neo
  'com.msf.sbicap.securities', // SBI Securities
  'in.upstox.app', // Upstox
  'in.upstox.pro', // Upstox Pro
  'com.zerodha.kite3', // Zerodha Kite
];

// For brokers and prop firms whose packages are not listed. A wrong guess only changes the order,
// or asks a question.
const TELLING_LABEL =
  /trad(e(?!mark|smen| me)|ing)|tradovate|topstep|ftmo|fundednext|rithmic|oanda|pepperstone|forex|broker|futures|crypto\b|\b(markets|stocks|invest|investing|investor|fx|cfd|mt[45])\b/i;

export const isTradingApp = ({ packageId, label }: AppChoice): boolean =>
  TRADING_PACKAGES.includes(packageId) || TELLING_LABEL.test(label);

/** Reading every app's label is slow, so new apps are first narrowed down by these parts of an id. */
export const TELLING_IDS = [
  ...TRADING_PACKAGES,
  ...'trad topstep ftmo funded rithmic oanda pepperstone forex broker futures'.split(' '),
  ...'crypto market stock invest fx cfd mt4 mt5'.split(' '),
];
