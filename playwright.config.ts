import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const vite = `--config dev/preview/vite.config.ts --outDir ../../.cache/preview-${port}`;

const chromium = execSync(
  'command -v chromium || command -v chromium-browser || command -v google-chrome || true',
  { encoding: 'utf8' },
).trim();
if (!chromium) throw new Error('The browser tests need chromium or google-chrome on PATH.');

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${port}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  fullyParallel: true,
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromium,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--no-first-run',
      ],
    },
  },
  webServer: {
    command: `npx vite build ${vite} --logLevel error && npx vite preview ${vite} --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    timeout: 300_000,
  },
});
