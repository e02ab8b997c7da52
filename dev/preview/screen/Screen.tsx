import './screen.css';

import { type CSSProperties, memo } from 'react';

import { App } from '@/App';

import { DAWNLATCH, LAUNCHER, SETTINGS } from '../../../test/phone/apps';
import type { Phone } from '../../../test/phone/phone';
import type { PhoneWindow } from '../../../test/phone/windows';
import { usePhone } from '../../../test/support/usePhone';
import type { PreviewPhone } from '../startPhone';
import { BlockOverlay } from './BlockOverlay';
import { DocumentPicker } from './DocumentPicker';
import { GalleryPicker } from './GalleryPicker';
import { Launcher } from './Launcher';
import { NavigationBar } from './NavigationBar';
import { Notifications } from './Notifications';
import { OtherApp } from './OtherApp';
import { ShareSheet } from './ShareSheet';
import { StatusBar } from './StatusBar';
import { SystemSettings } from './SystemSettings';

const RunningApp = memo(App);

const place = ({ bounds }: PhoneWindow): CSSProperties => ({
  top: bounds.top,
  bottom: `calc(100% - ${bounds.bottom}px)`,
  borderTopWidth: bounds.top > 0 ? 6 : 0,
});

function Contents({ phone, shown }: { phone: Phone; shown: PhoneWindow }) {
  if (shown.packageId === SETTINGS) return <SystemSettings phone={phone} />;
  const app = phone.apps().find(({ packageId }) => packageId === shown.packageId);
  if (!app) return <Launcher phone={phone} />;
  const cover = phone.covers().find(({ windowId }) => windowId === shown.id);
  return (
    <>
      <OtherApp app={app} covered={cover !== undefined} />
      {cover && <BlockOverlay phone={phone} app={app} cover={cover} />}
    </>
  );
}

/** Everything on the phone's display, from the back to the front. */
export function Screen({ phone, withPanel }: { phone: PreviewPhone; withPanel: boolean }) {
  usePhone(phone, () => JSON.stringify(phone.covers()));
  const windows = usePhone(phone, phone.windows);
  const scheme = usePhone(phone, phone.colorScheme);
  const app = usePhone(phone, phone.drawnApp);
  const own = windows.find(({ packageId }) => packageId === DAWNLATCH);
  const isDark = (shown?: PhoneWindow) =>
    shown?.packageId === LAUNCHER || phone.covers().some(({ windowId }) => windowId === shown?.id);

  return (
    <div className="screen" data-scheme={scheme}>
      {app && (
        <div
          key={app.process.id}
          id="app"
          className="window"
          style={own && place(own)}
          inert={!own}
        >
          <RunningApp host={app.host} />
        </div>
      )}
      {windows
        .filter((shown) => shown !== own)
        .map((shown) => (
          <div key={`window ${shown.id}`} className="simulated window" style={place(shown)}>
            <Contents phone={phone} shown={shown} />
          </div>
        ))}
      <GalleryPicker phone={phone} />
      <DocumentPicker phone={phone} />
      <ShareSheet phone={phone} />
      <Notifications phone={phone} />
      <StatusBar phone={phone} onDark={isDark(windows[0])} />
      <NavigationBar phone={phone} onDark={isDark(windows.at(-1))} withPanel={withPanel} />
    </div>
  );
}
