import { expect, type Page } from '@playwright/test';
import { kmhToMps, mpsToKmh, type EventOf } from '@tla/core';
import { beforeLine } from '@tla/sim/stand-in';
import { fileURLToPath } from 'node:url';
import { browserGps, type Gps } from './gps.ts';

interface Observed {
  fixes: number;
  tones: number;
  flashes: number;
  requestsOpen: number;
}

export type Sensed = EventOf<'fix' | 'acceleration'>;

const OBSERVER = fileURLToPath(new URL('observer.js', import.meta.url));
const PLAYBACK = fileURLToPath(new URL('playback.js', import.meta.url));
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
  private playedTo?: number;

  constructor(
    private readonly page: Page,
    private readonly url: string,
  ) {
    this.card = page.getByTestId('guidance-card');
  }

  private async install(route: string) {
    const { page } = this;
    await page.context().grantPermissions(['geolocation']);
    await observe(page);
    await page.addInitScript({ path: PLAYBACK });
    await page.clock.install({ time: Date.now() - CLOCK_BEHIND_MS });
    await page.goto(this.url + route);
    await acceptNotice(page);
    await expect(page.getByText(/^(Waiting for movement|Esperando movimiento)$/)).toBeVisible();
    this.gps = await browserGps(page);
  }

  private async stopClock() {
    const { page } = this;
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_AHEAD_MS);
    await this.answered();
  }

  /** A fresh install with location allowed, past the first launch, with the clock then stopped. */
  async open(route = '/') {
    await this.install(route);
    await this.page
      .getByRole('button', { name: /^Cruce /, includeHidden: true })
      .first()
      .waitFor({ state: 'attached' });
    await this.stopClock();
  }

  /** The same for a long drive, where drawing the map in software would take minutes. */
  async openWithoutMap() {
    await this.page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
    await this.install('/');
    await this.stopClock();
  }

  observed = () => observed(this.page);

  private answered = () =>
    expect.poll(async () => (await this.observed()).requestsOpen, QUICKLY).toBe(0);

  /** A fix `metres` before the stop line, heading for it. */
  async fix(metres: number, speedKmh: number, accuracyM?: number) {
    Object.assign(this, { metres, speedKmh });
    await this.deliver(beforeLine(metres), speedKmh, 0, accuracyM);
  }

  private async deliver(...fix: Parameters<Gps>) {
    const { fixes } = await this.observed();
    await this.gps?.(...fix);
    await expect.poll(async () => (await this.observed()).fixes, QUICKLY).toBeGreaterThan(fixes);
    await this.answered();
  }

  /** Plays a drive log on, to its last fix by `untilAt`, each line at its own time. */
  async play(log: Sensed[], untilAt = Infinity) {
    let from = (this.playedTo ??= log[0]!.at - 1);
    for (const fix of log) {
      if (fix.type !== 'fix' || fix.at <= from || fix.at > untilAt) continue;
      const samples = log
        .filter(({ type, at }) => type === 'acceleration' && at > from && at <= fix.at)
        .map((sample) => ({ ...sample, at: sample.at - from }));
      const ageMs = fix.at - (fix.takenAt ?? fix.at);
      await this.page.evaluate(`playback.next(${JSON.stringify(samples)}, ${ageMs})`);
      await this.page.clock.runFor(fix.at - from);
      const { speedMs, headingDeg = null, accuracyM } = fix;
      await this.deliver(fix, mpsToKmh(speedMs ?? 0), headingDeg, accuracyM ?? undefined);
      from = this.playedTo = fix.at;
    }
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
