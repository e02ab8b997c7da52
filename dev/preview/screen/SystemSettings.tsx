import './systemSettings.css';

import mark from '../../../assets/mark.svg';
import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { Glyph } from '../Glyph';

interface SwitchProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

const SwitchRow = ({ label, on, onChange }: SwitchProps) => (
  <label className="setting">
    {label}
    <input type="checkbox" role="switch" checked={on} onChange={() => onChange(!on)} />
  </label>
);

function Main({ phone }: { phone: Phone }) {
  const scheme = usePhone(phone, phone.colorScheme);
  return (
    <>
      {(['accessibility', 'appInfo'] as const).map((page) => (
        <button key={page} className="setting" onClick={() => phone.openSettings(page)}>
          {PAGES[page].title}
          <Glyph name="chevron-right" size={22} />
        </button>
      ))}
      <SwitchRow
        label="Dark theme"
        on={scheme === 'dark'}
        onChange={(dark) => phone.setColorScheme(dark ? 'dark' : 'light')}
      />
    </>
  );
}

function Accessibility({ phone }: { phone: Phone }) {
  const health = usePhone(phone, phone.service.health);
  return (
    <>
      <SwitchRow label="Use Dawnlatch" on={health !== 'off'} onChange={phone.switchService} />
      {health === 'stalled' && <p role="alert">Not working. Switch it off and on again.</p>}
      <p>Lets Dawnlatch see which apps are on screen, and cover the ones that you have locked.</p>
    </>
  );
}

function AppInfo({ phone }: { phone: Phone }) {
  const app = usePhone(phone, phone.app);
  const health = usePhone(phone, phone.service.health);
  const { allow, allowed } = phone.notifications;
  const mayNotify = usePhone(phone, () => allowed().notifications);
  const mayBeExact = usePhone(phone, () => allowed().exactAlarms);

  // Android also switches off the accessibility service of an app that is stopped by force.
  function forceStop() {
    phone.kill();
    phone.stallService();
    phone.switchService(false);
  }

  return (
    <>
      <h2>
        <img src={mark} alt="" />
        Dawnlatch
      </h2>
      <button className="setting" onClick={() => phone.openApp()}>
        Open
        <Glyph name="open-in-new" size={22} />
      </button>
      <button className="setting" disabled={!app && health === 'off'} onClick={forceStop}>
        Force stop
        <Glyph name="alert-outline" size={22} />
      </button>
      <SwitchRow
        label="Notifications"
        on={mayNotify}
        onChange={(notifications) => allow({ notifications })}
      />
      <SwitchRow
        label="Alarms & reminders"
        on={mayBeExact}
        onChange={(exactAlarms) => allow({ exactAlarms })}
      />
    </>
  );
}

const PAGES = {
  main: { title: 'Settings', Page: Main },
  accessibility: { title: 'Accessibility', Page: Accessibility },
  appInfo: { title: 'App info', Page: AppInfo },
};

export function SystemSettings({ phone }: { phone: Phone }) {
  const { title, Page } = PAGES[usePhone(phone, phone.settingsPage)];
  return (
    <section className="system-settings" aria-label="System settings">
      <button className="navigate-up" aria-label="Navigate up" onClick={phone.leave}>
        <Glyph name="arrow-left" size={24} />
      </button>
      <h1>{title}</h1>
      <Page phone={phone} />
    </section>
  );
}
