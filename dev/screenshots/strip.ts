import type { Page } from '@playwright/test';

import { lightTheme } from '@/theme/themes';

import { showOn, USUAL, walk } from './tour';
import { toursTo } from './tours';

export const STRIP = 'docs/images/screens.png';
const SCENES = ['checklist', 'home-open', 'home-closed', 'overlay', 'history'];

/** Lays the README's pictures side by side on a page, and takes a picture of that. */
export async function writeStrip(newPage: (options: object) => Promise<Page>) {
  const sharp = { deviceScaleFactor: 1.25 };
  const pictures = new Map<string, Buffer>();
  for (const tour of toursTo((scene) => SCENES.includes(scene))) {
    const page = await newPage(sharp);
    for await (const scene of walk(page, tour)) {
      if (!SCENES.includes(scene)) continue;
      await showOn(page, { ...USUAL, scheme: 'light' });
      pictures.set(scene, await page.screenshot());
    }
    await page.close();
  }

  const page = await newPage(sharp);
  await page.setContent(`
    <style>
      body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 4px }
      img { width: ${USUAL.width}px; border-radius: 32px; outline: 1px solid ${lightTheme.colors.outline} }
    </style>
    ${SCENES.map((scene) => `<img src="data:image/png;base64,${pictures.get(scene).toString('base64')}">`).join('')}
  `);
  await page.locator('body').screenshot({ path: STRIP, omitBackground: true });
}
