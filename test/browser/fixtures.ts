import { test as base, expect } from '@playwright/test';

import { spaceClicks } from '../../dev/screenshots/spaceClicks';

/** The preview's address parameters: see dev/preview/address.ts. */
type Address = Record<string, string | number>;

const DEFAULTS: Address = {
  start: '2027-01-07T09:00:00-05:00',
  zone: 'America/New_York',
  locale: 'en-US',
  service: 'on',
};

export const test = base.extend<{
  problems: string[];
  openPreview(address?: Address): Promise<void>;
}>({
  /** Fails every test that logs an error, throws, or reaches beyond the preview's own origin. */
  problems: [
    async ({ context, baseURL }, provide) => {
      const problems: string[] = [];
      const isForeign = (url: URL) => url.host !== new URL(String(baseURL)).host;
      context.on('console', (message) => {
        if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
      });
      context.on('weberror', (thrown) => problems.push(`Uncaught: ${thrown.error().stack}`));
      await context.route(isForeign, (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      });
      await context.routeWebSocket(isForeign, (socket) => {
        problems.push(`Socket to ${socket.url()}`);
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  openPreview: ({ page }, provide) =>
    provide(async (address) => {
      const query = new URLSearchParams({ ...DEFAULTS, ...address } as Record<string, string>);
      await page.addInitScript(spaceClicks);
      await page.goto(`/?${query}`);
      await page.waitForFunction(() => 'phone' in window);
    }),
});

export { expect };
