import { expect, type Page } from '@playwright/test';
import { kmhToMs } from '@tla/core';
import { beforeLine } from '@tla/sim/stand-in';
import { browserGps, type Gps } from './gps.ts';

interface Observed {
  fixes: number;
  tones: number;
  flashes: number;
  requestsOpen: number;
}

declare const observed: Observed;

/** Runs in the page before the app, and counts what a test cannot catch by looking. */
function observe() {
  const counts = { fixes: 0, tones: 0, flashes: 0, requestsOpen: 0 };
  Object.assign(window, { observed: counts });

  const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
  navigator.geolocation.watchPosition = (hear, ...rest) =>
    watch(
      (position) => {
        hear(position);
        counts.fixes++;
      },
      ...rest,
    );

  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    counts.requestsOpen++;
    this.addEventListener('loadend', () => counts.requestsOpen--);
    send.call(this, body);
  };

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    // A muted player runs beside the voice.
    if (!this.muted) counts.tones++;
    return play.call(this);
  };

  let shown: Element | null = null;
  new MutationObserver(() => {
    const flash = document.querySelector('[data-testid="red-flash"]');
    if (flash && flash !== shown) counts.flashes++;
    shown = flash;
  }).observe(document, { childList: true, subtree: true });
}

/** Behind the real clock, which stamps the fixes, so that none of them looks late. */
const CLOCK_BEHIND_MS = 3_600_000;
/** Far enough ahead that a slow machine does not pass the moment before it is set. */
const PAUSE_AHEAD_MS = 30_000;
const QUICKLY = { intervals: [10, 25, 50, 100] };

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
    await page.addInitScript(observe);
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

  observed = () => this.page.evaluate(() => observed);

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
      await this.fix(this.metres - kmhToMs(speedKmh), speedKmh);
    }
  }
}
