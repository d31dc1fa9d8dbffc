import { expect, type Page } from '@playwright/test';
import { kmhToMps } from '@tla/core';
import { beforeLine } from '@tla/sim/stand-in';
import { fileURLToPath } from 'node:url';
import { browserGps, type Gps } from './gps.ts';

interface Observed {
  fixes: number;
  tones: number;
  flashes: number;
  requestsOpen: number;
}

const OBSERVER = fileURLToPath(new URL('observer.js', import.meta.url));
/** Behind the real clock, which stamps the fixes, so that none of them looks late. */
const CLOCK_BEHIND_MS = 3_600_000;
/** Far enough ahead that a slow machine does not pass the moment before it is set. */
const PAUSE_AHEAD_MS = 30_000;
const QUICKLY = { intervals: [10, 25, 50, 100] };

export const observe = (page: Page) => page.addInitScript({ path: OBSERVER });

export const observed = (page: Page) => page.evaluate<Observed>('window.observed');

export const acceptNotice = (page: Page) =>
  page.getByRole('button', { name: /^(Accept and allow|Aceptar y permitir)/ }).click();

/**
 * Drives the app along the stand-in road. The page's clock moves only when told to, and each step
 * waits for its fix and its answers, so a slow machine gives the same result as a fast one.
 */
export class Driver {
  readonly card;
  private gps?: Gps;
  private metres = 0;
  private speedKmh = 0;

  constructor(
    private readonly page: Page,
    private readonly url: string,
  ) {
    this.card = page.getByTestId('guidance-card');
  }

  /** A fresh install with location allowed, past the first launch, with the clock then stopped. */
  async open(route = '/') {
    const { page } = this;
    await page.context().grantPermissions(['geolocation']);
    await observe(page);
    await page.clock.install({ time: Date.now() - CLOCK_BEHIND_MS });
    await page.goto(this.url + route);
    await acceptNotice(page);
    await expect(page.getByText(/^(Waiting for movement|Esperando movimiento)$/)).toBeVisible();
    await page
      .getByRole('button', { name: /^Cruce /, includeHidden: true })
      .first()
      .waitFor({ state: 'attached' });
    this.gps = await browserGps(page);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_AHEAD_MS);
    await this.answered();
  }

  observed = () => observed(this.page);

  private answered = () =>
    expect.poll(async () => (await this.observed()).requestsOpen, QUICKLY).toBe(0);

  /** A fix `metres` before the stop line, heading for it. */
  async fix(metres: number, speedKmh: number, accuracyM?: number) {
    Object.assign(this, { metres, speedKmh });
    const { fixes } = await this.observed();
    await this.gps?.(beforeLine(metres), speedKmh, 0, accuracyM);
    await expect.poll(async () => (await this.observed()).fixes, QUICKLY).toBeGreaterThan(fixes);
    await this.answered();
  }

  /** Lets time pass with no fix. */
  async wait(ms: number) {
    await this.page.clock.fastForward(ms);
    await this.answered();
  }

  /** Goes on for whole seconds with a fix each second, at the same speed unless given another. */
  async drive(seconds: number, speedKmh = this.speedKmh) {
    for (let second = 0; second < seconds; second++) {
      await this.wait(500);
      await this.wait(500);
      await this.fix(this.metres - kmhToMps(speedKmh), speedKmh);
    }
  }
}
