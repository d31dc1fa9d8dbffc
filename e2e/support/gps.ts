import type { Page } from '@playwright/test';
import { kmhToMps, type Place } from '@tla/core';

/** Playwright's own `setGeolocation` cannot give a speed or a heading, so this speaks to Chromium. */
export async function browserGps(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async (
    { lat, lon }: Place,
    speedKmh: number,
    headingDeg: number | null = 0,
    accuracy = 5,
  ) => {
    await session.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lon,
      speed: kmhToMps(speedKmh),
      heading: headingDeg ?? undefined,
      accuracy,
    });
  };
}

export type Gps = Awaited<ReturnType<typeof browserGps>>;
