import sqliteUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { loadSqlite } from '../../test/phone/database';
import { createPhone } from '../../test/phone/phone';
import { connectSystem } from '../../test/support/connectSystem';
import { passLockTest } from '../../test/support/passLockTest';
import { playSteps } from '../../test/support/playSteps';
import type { Step } from '../replay/caseFile';
import { loadSample, type SampleOptions } from '../sample/loadSample';
import { readAddress } from './address';
import { wakeOnAlarms } from './backgroundWake';
import { keepSaving, loadSaved } from './persistence';
import { applyTextScale } from './textScale';

const TICK_MS = 200;

/** Starts the phone that this browser last had, or a new one, with Dawnlatch in front. */
export async function startPhone() {
  const { start, zone, service, locale, scheme, textScale, clock, persist } = readAddress();
  const running = clock === 'running';
  applyTextScale(textScale);
  loadSqlite({ locateFile: () => sqliteUrl });

  const saved = persist ? await loadSaved() : undefined;
  const blockerFiles = { ...saved?.stored.accessibility.files };
  const phone = await createPhone({
    start,
    zone,
    locale,
    saved,
    textScale,
    serviceOn: service,
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    ...(running && { realTime: Date.now }),
  });
  // A reload does not stop a phone's blocker, so the start that it has just logged is undone.
  Object.assign(phone.service.files, blockerFiles);
  if (scheme) phone.setColorScheme(scheme);
  const fitWindow = () => phone.resize(innerWidth, innerHeight);
  addEventListener('resize', fitWindow);
  fitWindow();
  const hasScreens = wakeOnAlarms(phone);
  if (running) {
    if (saved) phone.wait(Math.max(0, Date.now() - saved.savedAt));
    setInterval(phone.tick, TICK_MS);
  }

  let drawsApp = true;

  /** Runs services on the phone while no screen competes with them, then starts the app cold. */
  async function withoutScreens(work: () => Promise<unknown>) {
    drawsApp = false;
    phone.kill();
    try {
      await work();
    } finally {
      phone.kill();
      drawsApp = true;
      phone.openApp();
    }
  }

  const erase = persist ? keepSaving(phone) : undefined;
  const previewPhone = {
    ...phone,
    ...connectSystem(phone),
    textScale,
    drawnApp: () => (drawsApp && hasScreens() ? phone.app() : undefined),
    withoutScreens,
    play: (steps: Step[]) => withoutScreens(() => playSteps(phone, steps)),
    loadSample: (options?: SampleOptions) =>
      withoutScreens(() => loadSample(phone, options).then(() => passLockTest(phone))),
    async startAfresh() {
      await erase?.();
      location.reload();
    },
  };
  phone.openApp();

  Object.assign(window, { phone: previewPhone });
  parent.dispatchEvent(new CustomEvent('phone', { detail: previewPhone }));
  return previewPhone;
}

export type PreviewPhone = Awaited<ReturnType<typeof startPhone>>;

declare global {
  interface Window {
    /** For browser tests and the console. */
    phone: PreviewPhone;
  }
  interface WindowEventMap {
    phone: CustomEvent<PreviewPhone>;
  }
}
