import type { Page } from '@playwright/test';

import { spaceClicks } from './spaceClicks';
import { type Trader, traderOn } from './trader';

interface Scene {
  name: string;
  /** Words or a label on screen, which prove that the scene was reached. */
  shows: string | RegExp;
  reach(trader: Trader): Promise<unknown>;
}

/** Scenes on one new phone, each reached from the one before. */
export interface Tour {
  name: string;
  /** The preview's parameters: see dev/preview/address.ts. */
  address?: Record<string, string>;
  scenes: Scene[];
}

export interface Display {
  width: number;
  height: number;
  scheme: 'light' | 'dark';
}

export const USUAL = { width: 390, height: 844 };
export const SMALL = { width: 320, height: 640 };
export const LARGE_TEXT = 1.5;

export const scene = (name: string, shows: Scene['shows'], reach: Scene['reach']): Scene => ({
  name,
  shows,
  reach,
});

/** Toasts, tooltips and loading states end on a long timer. Here they stay to be looked at. */
function holdLongTimers() {
  const start = window.setTimeout;
  window.setTimeout = ((run, delay = 0, ...rest) =>
    delay < 2000 ? start(run, delay, ...rest) : 0) as typeof start;
}

/** Waits for the fonts, the pictures, and a few frames in which nothing changes. */
const settle = (page: Page) =>
  page.evaluate(async () => {
    let stillFrames = 0;
    const changes = new MutationObserver(() => (stillFrames = 0));
    changes.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stillFrames++ < 3) await new Promise(requestAnimationFrame);
    changes.disconnect();
    const transitions = document.getAnimations().filter((each) => each instanceof CSSTransition);
    transitions.forEach((transition) => transition.finish());
    await document.fonts.ready;
  });

export async function showOn(page: Page, { scheme, width, height }: Display) {
  await page.setViewportSize({ width, height });
  await page.evaluate((to) => window.phone.setColorScheme(to), scheme);
  await settle(page);
}

/** Yields each scene's name while it is on the page. */
export async function* walk(page: Page, { address, scenes }: Tour, textScale = 1) {
  const query = new URLSearchParams({
    start: '2027-01-07T09:00-05:00',
    zone: 'America/New_York',
    locale: 'en-US',
    service: 'on',
    clock: 'stopped',
    persist: 'off',
    textScale: String(textScale),
    ...address,
  });
  await page.addInitScript(holdLongTimers);
  await page.addInitScript(spaceClicks);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(`/?${query}`);
  await page.waitForFunction(() => 'phone' in window);
  page.setDefaultTimeout(15_000);

  const trader = traderOn(page);
  for (const { name, shows, reach } of scenes) {
    const proof = page.getByText(shows).or(page.getByLabel(shows)).filter({ visible: true });
    try {
      await reach(trader);
      await proof.first().waitFor();
    } catch (cause) {
      throw new Error(`The scene “${name}” was not reached.`, { cause });
    }
    await page.mouse.move(0, 0);
    yield name;
  }
}
