import type { Page } from '@playwright/test';
import { kmhToMps, movePlace } from '@tla/core';
import { fileURLToPath } from 'node:url';
import { CENTRE } from '../../server/test/support/messages.ts';
import { acceptNotice } from '../support/driver.ts';
import { browserGps } from '../support/gps.ts';

const SHIFTABLE_DATE = fileURLToPath(new URL('shiftableDate.js', import.meta.url));
const SPEED_KMH = 14;
const FROM_M = 290;
const LAP_M = 250;

/** Drives north at the crossing in real time, and starts again from afar just before the line. */
export async function startDriving(page: Page, url: string) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript({ path: SHIFTABLE_DATE });
  // Drawn in software, the map would starve the processes whose timing is under test.
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  // A browser may number its watches as it likes, and the app must not count on the first being 1.
  await page.addInitScript(
    'navigator.geolocation.clearWatch(navigator.geolocation.watchPosition(() => {}))',
  );
  await page.goto(url);
  await acceptNotice(page);

  const gps = await browserGps(page);
  const startedAt = performance.now();
  const timer = setInterval(() => {
    const drivenM = (kmhToMps(SPEED_KMH) * (performance.now() - startedAt)) / 1000;
    // A fix can be under way as the page closes.
    gps(movePlace(CENTRE, 180, FROM_M - (drivenM % LAP_M)), SPEED_KMH).catch(() => {});
  }, 1_000);
  page.on('close', () => clearInterval(timer));
}

/** The fixes keep the true time, as the satellites' do. */
export const setPhoneClock = (page: Page, offByMs: number) =>
  page.evaluate(`wallClock.offByMs = ${offByMs}`);
