import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import browserTests from '../../playwright.config';
import { capture, FOLDER, passesFor } from './capture';
import { STRIP_FOLDER, writeStrips } from './strip';
import { USUAL } from './tour';
import { toursTo } from './tours';

// npm run screenshots -- [part of a scene's name]... [--view NAME]... [--strip] [--port PORT]
const { values, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    strip: { type: 'boolean' },
    port: { type: 'string' },
    view: { type: 'string', multiple: true },
  },
});
const isWanted = (scene: string) =>
  names.length === 0 || names.some((name) => scene.includes(name));
const PAGES_AT_ONCE = 4;

async function startPreview() {
  const { build, preview } = await import('vite');
  const config = {
    configFile: 'dev/preview/vite.config.ts',
    logLevel: 'error' as const,
    build: { outDir: path.resolve('.cache/preview-screenshots') },
    preview: { port: 4174 },
  };
  await build(config);
  return preview(config);
}

async function writeScreenshots(newPage) {
  if (names.length === 0) rmSync(FOLDER, { recursive: true, force: true });
  const walks = toursTo(isWanted).flatMap((tour) =>
    passesFor(values.view).map((pass) => ({ tour, pass })),
  );
  const queue = walks.values();

  async function work() {
    for (const { tour, pass } of queue) {
      const page = await newPage();
      await capture(page, tour, pass, isWanted).catch(fail);
      await page.close();
    }
  }
  await Promise.all(Array.from({ length: PAGES_AT_ONCE }, work));
}

async function main() {
  if (toursTo(isWanted).length === 0)
    throw new Error(`No scene in dev/screenshots/scenes is named like “${names.join('” or “')}”.`);

  const server = values.port ? undefined : await startPreview();
  const baseURL = `http://127.0.0.1:${Number(values.port ?? server?.config.preview.port)}`;
  const browser = await chromium.launch(browserTests.use?.launchOptions);
  const newPage = () => browser.newPage({ baseURL, viewport: USUAL });
  try {
    await writeScreenshots(newPage);
    if (values.strip) await writeStrips(newPage);
    console.log(`See ${FOLDER}/${values.strip ? ` and ${STRIP_FOLDER}` : ''}`);
  } finally {
    await browser.close();
    await server?.close();
  }
}

function fail({ message, cause }: Error) {
  console.error(message, cause instanceof Error ? cause.message : '');
  process.exitCode = 1;
}

main().catch(fail);
