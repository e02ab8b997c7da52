import './notifications.css';

import { useEffect, useState } from 'react';

import { formatCountdown } from '@/domain/time/words';

import mark from '../../../assets/mark.svg';
import type { Shown } from '../../../test/phone/notificationsShade';
import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { Glyph } from '../Glyph';
import { localTime, timeFormat } from '../phoneTime';

const HEADS_UP_MS = 6000;

function PermissionPrompt({ phone }: { phone: Phone }) {
  const { answer } = phone.notifications;
  return (
    <div className="simulated notification-scrim">
      <section className="notification-prompt" role="alertdialog" aria-labelledby="notify-question">
        <Glyph name="bell-outline" size={28} />
        <p id="notify-question">Allow Dawnlatch to send you notifications?</p>
        <button onClick={() => answer(true)}>Allow</button>
        <button onClick={() => answer(false)}>Don’t allow</button>
      </section>
    </div>
  );
}

function Notification({ phone, shown, onTap }: { phone: Phone; shown: Shown; onTap(): void }) {
  const { id, title, body, at, ongoing, countsDownTo } = shown;
  const time = usePhone(phone, () =>
    countsDownTo
      ? formatCountdown(countsDownTo - phone.now())
      : localTime(phone, at).format(timeFormat(phone)),
  );
  return (
    <li className="notification">
      <button onClick={onTap}>
        <img src={mark} alt="" />
        <span>
          <small>Dawnlatch · {time}</small>
          <strong>{title}</strong>
          {body}
        </span>
      </button>
      {!ongoing && (
        <button aria-label="Dismiss" onClick={() => phone.notifications.dismiss(id)}>
          <Glyph name="close" />
        </button>
      )}
    </li>
  );
}

/** The permission prompt, the newest notification as it arrives, and the shade. */
export function Notifications({ phone }: { phone: Phone }) {
  const { shown, isAsking, tap } = phone.notifications;
  usePhone(phone, () => JSON.stringify([shown(), isAsking()]));
  const [isOpen, setOpen] = useState(false);
  const newest = phone.notifications.history().findLast(({ ongoing }) => !ongoing);
  const [seen, setSeen] = useState(newest);

  useEffect(() => {
    const timer = setTimeout(() => setSeen(newest), HEADS_UP_MS);
    return () => clearTimeout(timer);
  }, [newest]);

  if (isOpen && shown().length === 0) setOpen(false);
  if (isAsking()) return <PermissionPrompt phone={phone} />;
  if (shown().length === 0) return null;
  const listed = shown().filter((one) => isOpen || (one === newest && one !== seen));

  return (
    <div className="simulated">
      {isOpen && <div className="notification-scrim" onClick={() => setOpen(false)} />}
      <button
        className="shade-handle"
        aria-label="Notification shade"
        aria-expanded={isOpen}
        onClick={() => setOpen(!isOpen)}
      >
        <img src={mark} alt="" />
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
      </button>
      <ul className="shade" aria-label="Notifications">
        {listed.map((one) => (
          <Notification
            key={one.id}
            phone={phone}
            shown={one}
            onTap={() => {
              setOpen(false);
              tap(one.id);
            }}
          />
        ))}
      </ul>
    </div>
  );
}
