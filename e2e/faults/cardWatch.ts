/// <reference lib="dom" />
import type { Page } from '@playwright/test';
import { LATE_AFTER_MS, UNKNOWN_AFTER_MS } from '@tla/core';
import type { Controller } from './controller.ts';

/** The card at one moment of the true clock. */
interface Glance {
  at: number;
  /** The lamp's label, such as "Green, 12 seconds, delayed". Empty when there is no lamp. */
  lamp: string;
  arrow: boolean;
}

declare const wallClock: { trueNow(): number };
declare const glances: Glance[];

/**
 * A starved page redraws late through no fault of the app. The glances share its thread and its
 * period, so this many in a row means that the app has had as many ticks to put things right.
 */
const PATIENCE = 5;

function keepGlancing() {
  Object.assign(window, { glances: [] });
  setInterval(() => {
    const images = document.querySelectorAll('[data-testid="guidance-card"] [role="img"]');
    const labels = [...images].map((image) => image.ariaLabel ?? '');
    glances.push({
      at: wallClock.trueNow(),
      lamp: labels.find((label) => /^(Green|Amber|Red|Unknown)(,|$)/.test(label)) ?? '',
      arrow: labels.some((label) => label.endsWith('arrow')),
    });
  }, 100);
}

function breachIn({ at, lamp, arrow }: Glance, controller: Controller) {
  const colour = /^(Green|Amber|Red)/.exec(lamp)?.[0].toLowerCase();
  if (!colour) return arrow ? 'an arrow with no colour' : null;
  const wrongForMs = controller.wrongForMs(colour, at);
  const allowedMs = lamp.endsWith('delayed') ? UNKNOWN_AFTER_MS : LATE_AFTER_MS;
  return wrongForMs > allowedMs ? `"${lamp}", ${wrongForMs} ms after the light changed` : null;
}

/** Looks at the card ten times a second. Call it before the page is opened. */
export async function watchCard(page: Page, controller: Controller) {
  await page.addInitScript(keepGlancing);
  return {
    lamp: () => page.evaluate(() => glances.at(-1)?.lamp),
    /** Lasts until a colour that was true at `at` has had to go. */
    outlast: (at: number) =>
      page.waitForFunction(
        ([end, count]) => glances.filter((glance) => glance.at > end).length >= count,
        [at + UNKNOWN_AFTER_MS, PATIENCE] as const,
        { polling: 100 },
      ),
    /** Each spell in which the card has misled, since the page was opened. */
    async breaches() {
      let inARow = 0;
      return (await page.evaluate(() => glances)).flatMap((glance) => {
        const breach = breachIn(glance, controller);
        inARow = breach ? inARow + 1 : 0;
        return inARow === PATIENCE ? [breach] : [];
      });
    },
  };
}
