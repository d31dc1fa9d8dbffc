import { test as base, expect } from '@playwright/test';
import type { Backend } from '@tla/server';
import { Driver } from './driver.ts';
import { chromiumPath } from './needs.ts';
import { serveSite } from './site.ts';
import { StandInCity } from './standInCity.ts';

export { expect };

const chromium = chromiumPath();

interface Fixtures {
  city: StandInCity;
  /** Starts a server that lasts for the test, and gives its address. */
  serve: (backend: Backend) => Promise<string>;
  /** The address of a server over `city`. */
  site: string;
  driver: Driver;
  needsChromium: void;
}

/** Every test also fails on an uncaught error, or on a request to any host but its own server. */
export const test = base.extend<Fixtures>({
  launchOptions: [{ executablePath: chromium ?? undefined }, { scope: 'worker' }],

  needsChromium: [
    async ({}, use, testInfo) => {
      testInfo.skip(!chromium, 'Chromium is not installed');
      await use();
    },
    { auto: true },
  ],

  context: async ({ context }, use) => {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    await context.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
      (route) => {
        faults.push(`A request left for ${route.request().url()}`);
        return route.abort();
      },
    );
    await use(context);
    expect(faults).toEqual([]);
  },

  city: async ({}, use) => use(new StandInCity()),

  serve: async ({}, use) => {
    const sites: Awaited<ReturnType<typeof serveSite>>[] = [];
    await use(async (backend) => {
      const site = await serveSite(backend);
      sites.push(site);
      return site.url;
    });
    await Promise.all(sites.map((site) => site.close()));
  },

  site: async ({ serve, city }, use) => use(await serve(city.backend())),

  driver: async ({ page, site }, use) => use(new Driver(page, site)),
});
