import type { Page } from '@playwright/test';

import { lightTheme } from '@/theme/themes';

import { showOn, USUAL, walk } from './tour';
import { toursTo } from './tours';

export const STRIP_FOLDER = 'docs/images';

const STRIPS = {
  screens: ['checklist', 'home-open', 'home-closed', 'overlay', 'insights'],
  day: ['checklist', 'home-open', 'home-paused', 'overlay-prompt'],
  review: ['journal-tagged', 'import-preview', 'insights', 'try-rule'],
};
const SCENES = Object.values(STRIPS).flat();
const DISPLAY = { ...USUAL, height: 880, scheme: 'light' } as const;
const WITHOUT_SIMULATOR = '[aria-label="Simulator controls"] { visibility: hidden }';

/** Lays the manual's pictures side by side on a page, and takes a picture of that. */
export async function writeStrips(newPage: () => Promise<Page>) {
  const pictures = new Map<string, Buffer>();
  for (const tour of toursTo((scene) => SCENES.includes(scene))) {
    const page = await newPage();
    for await (const scene of walk(page, tour)) {
      if (!SCENES.includes(scene)) continue;
      await showOn(page, DISPLAY);
      pictures.set(scene, await page.screenshot({ style: WITHOUT_SIMULATOR }));
    }
    await page.close();
  }

  const page = await newPage();
  for (const [name, scenes] of Object.entries(STRIPS)) {
    await page.setContent(`
      <!doctype html>
      <style>
        body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 4px }
        img { width: ${DISPLAY.width}px; border-radius: 32px; outline: 1px solid ${lightTheme.colors.outline} }
      </style>
      ${scenes.map((scene) => `<img src="data:image/png;base64,${pictures.get(scene).toString('base64')}">`).join('')}
    `);
    await page
      .locator('body')
      .screenshot({ path: `${STRIP_FOLDER}/${name}.png`, omitBackground: true });
  }
}
