import './otherApp.css';

import { useState } from 'react';

import type { InstalledApp } from '@/domain/blocker';

import { BINANCE, METATRADER, TRADINGVIEW, TRADOVATE } from '../../../test/phone/apps';
import { AppIcon } from './AppIcon';

const INSTRUMENTS: Record<string, string> = {
  [METATRADER]: 'EURUSD',
  [TRADINGVIEW]: 'XAUUSD',
  [BINANCE]: 'BTCUSDT',
  [TRADOVATE]: 'NQ',
};

function Candles({ seed }: { seed: number }) {
  const level = (step: number) =>
    200 - 3 * step + 55 * Math.sin(step / 3.5 + seed) + 16 * Math.sin(step * 1.9 + seed);
  return (
    <svg viewBox="0 0 300 320" preserveAspectRatio="none" aria-hidden>
      {Array.from({ length: 24 }, (_, step) => {
        const [open, close, x] = [level(step), level(step + 1), 12 + 12 * step];
        return (
          <g key={step} stroke={close < open ? '#2FAE84' : '#E4604E'}>
            <path d={`M${x} ${Math.min(open, close) - 9}V${Math.max(open, close) + 9}`} />
            <path d={`M${x} ${open}V${close}`} strokeWidth={7} />
          </g>
        );
      })}
    </svg>
  );
}

function Market({ instrument }: { instrument: string }) {
  const [position, setPosition] = useState(0);
  return (
    <>
      <h2>
        {instrument}
        <span>
          {position ? `${position > 0 ? 'Long' : 'Short'} ${Math.abs(position)}` : 'Flat'}
        </span>
      </h2>
      <Candles seed={instrument.charCodeAt(0)} />
      <div className="orders">
        <button onClick={() => setPosition(position - 1)}>Sell</button>
        <button onClick={() => setPosition(position + 1)}>Buy</button>
      </div>
    </>
  );
}

export function OtherApp({ app, covered }: { app: InstalledApp; covered: boolean }) {
  const instrument = INSTRUMENTS[app.packageId];
  return (
    <section className="other-app" aria-label={app.label} inert={covered}>
      <h1>
        <AppIcon app={app} size={32} />
        {app.label}
      </h1>
      {instrument ? (
        <Market instrument={instrument} />
      ) : (
        <textarea aria-label={`Write in ${app.label}`} placeholder="Type something" />
      )}
      <p>A stand-in for {app.label}. Nothing here is real.</p>
    </section>
  );
}
