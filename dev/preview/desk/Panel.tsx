import './panel.css';

import mark from '../../../assets/mark.svg';
import { drawIcon } from '../../../test/phone/appIcons';
import { usePhone } from '../../../test/support/usePhone';
import { reloadWith } from '../address';
import { localTime, timeFormat } from '../phoneTime';
import type { PreviewPhone } from '../startPhone';
import { Control, Group } from './controls';
import { TimeControls } from './TimeControls';

const HEALTH = { running: 'Blocker running', stalled: 'Blocker stalled', off: 'Blocker off' };

const NEW_APP = {
  packageId: 'com.spotware.ct',
  label: 'cTrader',
  iconUri: drawIcon('candles', '#B8372B'),
};

export function Panel({ phone }: { phone: PreviewPhone }) {
  const time = usePhone(phone, () => localTime(phone).format(`ddd D MMM, ${timeFormat(phone)}`));
  const health = usePhone(phone, phone.service.health);
  const app = usePhone(phone, phone.app);
  const hasNewApp = usePhone(phone, () =>
    phone.apps().some(({ packageId }) => packageId === NEW_APP.packageId),
  );
  const dark = usePhone(phone, phone.colorScheme) === 'dark';
  const large = phone.textScale > 1;

  return (
    <div className="simulated panel">
      <header>
        <h1>
          <img src={mark} alt="" />
          Dawnlatch preview
        </h1>
        <p>This is a simulation. It locks nothing on this computer.</p>
      </header>
      <p className="readout">
        {time}
        <span data-health={health}>{HEALTH[health]}</span>
      </p>
      <TimeControls phone={phone} />
      <Group title="Phone">
        <Control icon="apps" onClick={() => phone.goHome()}>
          Go to the launcher
        </Control>
        <Control icon="close-circle-outline" disabled={!app} onClick={() => phone.kill()}>
          Kill the app
        </Control>
        <Control icon="restart" onClick={() => phone.reboot()}>
          Reboot
        </Control>
        <Control
          icon="shield-alert-outline"
          disabled={health !== 'running'}
          onClick={() => phone.stallService()}
        >
          Stall the blocker
        </Control>
        <Control
          icon="download-outline"
          onClick={() => (hasNewApp ? phone.uninstall(NEW_APP.packageId) : phone.install(NEW_APP))}
        >
          {hasNewApp ? 'Uninstall' : 'Install'} {NEW_APP.label}
        </Control>
      </Group>
      <Group title="Display">
        <Control
          icon="weather-night"
          aria-pressed={dark}
          onClick={() => phone.setColorScheme(dark ? 'light' : 'dark')}
        >
          Dark theme
        </Control>
        <Control
          icon="format-size"
          aria-pressed={large}
          onClick={() => reloadWith('textScale', large ? '1' : '1.5')}
        >
          Large text
        </Control>
      </Group>
      <Group title="Data">
        <Control
          icon="database-import-outline"
          onClick={() => phone.loadSample({ currency: 'USD' })}
        >
          Load sample data
        </Control>
        <Control icon="delete-restore" onClick={phone.startAfresh}>
          Start afresh
        </Control>
      </Group>
    </div>
  );
}
