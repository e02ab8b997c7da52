import type { Page } from '@playwright/test';

import { type Display, LARGE_TEXT, showOn, SMALL, type Tour, USUAL, walk } from './tour';

export const FOLDER = 'screenshots';
const TALLEST = 1800;

/** An unrolled display grows until what would scroll is in view. */
type View = Display & { unrolled?: boolean };

/** The text size is fixed when the phone starts, so each has a walk of its own. */
const PASSES: { textScale: number; views: Record<string, View> }[] = [
  {
    textScale: 1,
    views: {
      '390-light': { ...USUAL, scheme: 'light' },
      '320-light': { ...SMALL, scheme: 'light', unrolled: true },
      '320-dark': { ...SMALL, scheme: 'dark' },
      '390-dark': { ...USUAL, scheme: 'dark' },
    },
  },
  {
    textScale: LARGE_TEXT,
    views: {
      '320-large-text': { ...SMALL, scheme: 'light' },
      '320-large-text-unrolled': { ...SMALL, scheme: 'light', unrolled: true },
      '390-large-text': { ...USUAL, scheme: 'light' },
    },
  },
];

/** The passes that have one of these views; with no names, every view. */
export const passesFor = (names?: string[]) =>
  PASSES.map(({ textScale, views }) => ({
    textScale,
    views: Object.fromEntries(
      Object.entries(views).filter(([name]) => names?.includes(name) ?? true),
    ),
  })).filter(({ views }) => Object.keys(views).length > 0);

function heightOutOfView() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollers.map((each) => each.scrollHeight - each.clientHeight));
}

export async function capture(
  page: Page,
  tour: Tour,
  { textScale, views }: (typeof PASSES)[number],
  isWanted: (scene: string) => boolean,
) {
  for await (const scene of walk(page, tour, textScale)) {
    if (!isWanted(scene)) continue;
    for (const [name, view] of Object.entries(views)) {
      await showOn(page, view);
      if (view.unrolled) {
        const height = Math.min(TALLEST, view.height + (await page.evaluate(heightOutOfView)));
        await showOn(page, { ...view, height });
      }
      await page.screenshot({ path: `${FOLDER}/${name}/${scene}.png` });
    }
  }
}
