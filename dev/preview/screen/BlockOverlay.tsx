import './blockOverlay.css';

import type { InstalledApp } from '@/domain/blocker';

import markSource from '../../../assets/mark.svg?raw';
import type { Cover } from '../../../test/phone/blocker/service';
import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { localTime, timeFormat } from '../phoneTime';
import { AppIcon } from './AppIcon';

const markOnNight = `data:image/svg+xml,${encodeURIComponent(
  markSource.replace('#146F56', '#5CC9A2').replace('#F8F7F3', '#182542'),
)}`;

interface Props {
  phone: Phone;
  cover: Cover;
}

function useCountdown({ phone, cover }: Props) {
  const until = cover.until ?? 0;
  const seconds = usePhone(phone, () => Math.max(0, Math.ceil((until - phone.now()) / 1000)));
  const digits = [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  const filled = Math.max(0, 1 - (seconds * 1000) / Math.max(1, until - (cover.ringFrom ?? 0)));
  return { until, digits, filled };
}

function Ring({ phone, cover }: Props) {
  const { until, digits, filled } = useCountdown({ phone, cover });
  const end = localTime(phone, until);
  const daysAway = end.clone().startOf('day').diff(localTime(phone).startOf('day'), 'days');
  const day = ['Today', 'Tomorrow'][daysAway] ?? end.format('ddd D MMM');

  return (
    <div className="overlay-countdown">
      <svg className="full-only" viewBox="0 0 256 256" aria-hidden>
        <circle />
        <circle pathLength={1} strokeDasharray={`${filled} 1`} />
      </svg>
      {cover.countdownLabel && <h2>{cover.countdownLabel}</h2>}
      <div role="timer" className="overlay-figure">
        {digits}
      </div>
      {cover.form !== 'short' && <small>{`${day}, ${end.format(timeFormat(phone))}`}</small>}
    </div>
  );
}

function Card({ phone, cover }: Props) {
  const { digits } = useCountdown({ phone, cover });
  return (
    <div className="overlay-panel overlay-card">
      <svg viewBox="0 0 40 40" aria-hidden>
        <path d="M12,13h5v5h-5zM21.5,15.5h7M11.5,24.5l2.5,2.5l4,-4.5M21.5,25h7" />
      </svg>
      <div>
        {cover.note && <strong>{cover.note}</strong>}
        <small>
          {cover.countdownLabel} <span role="timer">{digits}</span>
        </small>
      </div>
    </div>
  );
}

function Buttons({ phone, cover }: Props) {
  const open = (screen: string) => () => phone.pressOverlayButton(`dawnlatch://${screen}`);
  return cover.isPrompt ? (
    <>
      <button className="overlay-action" onClick={open(`log?app=${cover.packageId}`)}>
        Log a trade
      </button>
      <button className="overlay-answer" onClick={() => phone.answerPrompt()}>
        Nothing new
      </button>
    </>
  ) : (
    <>
      <button className="overlay-action" onClick={open('home')}>
        Back to the app
      </button>
      <button className="overlay-help" onClick={open('position')}>
        Position still open?
      </button>
    </>
  );
}

/** A drawing of the Android overlay. The blocker's core decides when it shows, and its words. */
export function BlockOverlay({ phone, app, cover }: Props & { app: InstalledApp }) {
  const { form, look, bounds } = cover;
  const clearOfBars = {
    borderTopWidth: `max(0px, var(--status-bar) - ${bounds.top}px)`,
    borderBottomWidth: `max(0px, var(--navigation-bar) + ${bounds.bottom}px - 100vh)`,
  };

  return (
    <section className="overlay" aria-label="Block Overlay" data-form={form} style={clearOfBars}>
      <header className="full-only">
        <img src={markOnNight} alt="" />
        Dawnlatch
      </header>
      <div className="overlay-body" tabIndex={0}>
        {form !== 'short' && <AppIcon app={app} size={form === 'full' ? 56 : 40} />}
        <h1>
          <span>{cover.title}</span>
        </h1>
        {cover.reason && <p>{cover.reason}</p>}
        {look === 'ring' && <Ring phone={phone} cover={cover} />}
        {look === 'card' && <Card phone={phone} cover={cover} />}
        {(cover.figure || cover.caption) && (
          <div className="overlay-panel">
            <div className="overlay-figure">{cover.figure}</div>
            <small>{cover.caption}</small>
          </div>
        )}
        {look !== 'card' && cover.note && <small className="overlay-note">{cover.note}</small>}
      </div>
      <Buttons phone={phone} cover={cover} />
    </section>
  );
}
