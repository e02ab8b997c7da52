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

function Countdown({ phone, cover, until }: { phone: Phone; cover: Cover; until: number }) {
  const { ringFrom, countdownLabel } = cover;
  const seconds = usePhone(phone, () => Math.max(0, Math.ceil((until - phone.now()) / 1000)));
  const digits = [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  const filled = ringFrom === null ? 0 : Math.max(0, 1 - (seconds * 1000) / (until - ringFrom));
  const end = localTime(phone, until);
  const daysAway = end.clone().startOf('day').diff(localTime(phone).startOf('day'), 'days');
  const day = ['Today', 'Tomorrow'][daysAway] ?? end.format('ddd D MMM');

  return (
    <div className="overlay-countdown">
      <svg className="full-only" viewBox="0 0 256 256" aria-hidden>
        <circle />
        <circle pathLength={1} strokeDasharray={`${filled} 1`} />
      </svg>
      <h2>{countdownLabel}</h2>
      <div role="timer">{digits}</div>
      {cover.form !== 'short' && <small>{`${day}, ${end.format(timeFormat(phone))}`}</small>}
    </div>
  );
}

/** A drawing of the Android overlay. The blocker's core decides when it shows, and its words. */
export function BlockOverlay({
  phone,
  app,
  cover,
}: {
  phone: Phone;
  app: InstalledApp;
  cover: Cover;
}) {
  const { form, bounds } = cover;
  const help = (
    <small className="overlay-help">
      Position still open? Find help in Dawnlatch, under Settings, Blocker.
    </small>
  );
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
          <span>{app.label} is locked</span>
        </h1>
        <p>{cover.reason}</p>
        {cover.until !== null && <Countdown phone={phone} cover={cover} until={cover.until} />}
        {form !== 'full' && help}
        <small className="overlay-note">{cover.note}</small>
      </div>
      {form === 'full' && help}
      <button onClick={() => phone.pressOverlayButton()}>Back to the app</button>
      <small>Opens Dawnlatch</small>
    </section>
  );
}
