import './launcher.css';

import mark from '../../../assets/mark.svg';
import { drawIcon } from '../../../test/phone/appIcons';
import { DAWNLATCH, SETTINGS } from '../../../test/phone/apps';
import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { localTime, timeFormat } from '../phoneTime';
import { AppIcon } from './AppIcon';

const DOCK = [
  { packageId: DAWNLATCH, label: 'Dawnlatch', iconUri: mark },
  { packageId: SETTINGS, label: 'Settings', iconUri: drawIcon('sliders', '#5F6B7A') },
];

export function Launcher({ phone }: { phone: Phone }) {
  usePhone(phone, () => phone.apps().length);
  const time = usePhone(phone, () => localTime(phone).format(timeFormat(phone)));
  const date = usePhone(phone, () => localTime(phone).format('dddd D MMMM'));

  return (
    <section className="launcher" aria-label="Apps">
      <h1>{time}</h1>
      <p>{date}</p>
      {Object.entries({ grid: phone.apps(), dock: DOCK }).map(([area, apps]) => (
        <div key={area} className={`launcher-${area}`}>
          {apps.map((app) => (
            <button key={app.packageId} onClick={() => phone.launch(app.packageId)}>
              <AppIcon app={app} size={58} />
              <span>{app.label}</span>
            </button>
          ))}
        </div>
      ))}
    </section>
  );
}
