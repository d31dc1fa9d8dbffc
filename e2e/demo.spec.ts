import type { Page } from '@playwright/test';
import {
  createLog,
  demoCityFeeds,
  playRecording,
  recordedMessageSchema,
  simulatedSignals,
  type SignalSource,
} from '@tla/server';
import path from 'node:path';
import { readJsonLines } from '../cli/src/jsonLines.ts';
import { acceptNotice, observe, observed } from './support/driver.ts';
import { recordingsDir } from './support/needs.ts';
import { expect, test } from './support/test.ts';

const demoBackend = (signals: SignalSource) => ({ signals, city: demoCityFeeds() });

/** The demo runs on the real clock, and needs no location. */
async function startDemo(page: Page, url: string) {
  await page.context().grantPermissions([]);
  await observe(page);
  await page.goto(url);
  await acceptNotice(page);
  await page.getByRole('button', { name: 'Start demo drive' }).click();
  return page.getByTestId('guidance-card');
}

test('the demo drive guides its car, warns of a red, and ends with one tap', async ({
  page,
  serve,
}) => {
  const card = await startDemo(page, await serve(demoBackend(simulatedSignals())));

  await expect(card.getByTestId('countdown')).toBeVisible();
  await expect(card).toContainText('Gran Vía');
  await expect(page.getByText('Demo', { exact: true })).toBeVisible();
  await expect.poll(async () => (await observed(page)).flashes, { timeout: 150_000 }).toBe(1);

  await page.getByRole('button', { name: 'End demo' }).click();
  await expect(card).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Parking' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start demo drive' })).toBeVisible();
});

test("a recording's own phases reach the card", async ({ page, serve }) => {
  const recordings = recordingsDir();
  test.skip(!recordings, 'There are no recordings');
  const file = path.join(recordings!, 'signals/antwerp-2019-05-01.jsonl.gz');
  const source = playRecording(() => readJsonLines(file, recordedMessageSchema), createLog());
  await expect.poll(() => source.crossings.read().items).toHaveLength(1);
  const [crossing] = source.crossings.read().items;

  const card = await startDemo(page, await serve(demoBackend(source)));
  await expect(card).toContainText(crossing.name);
  await expect(page.getByText('Demo', { exact: true })).toBeVisible();

  // The card's colour and seconds are those that the recording gives one of its signals just then.
  await expect(async () => {
    const lamp = card.getByRole('img', { name: /^(Green|Amber|Red), \d+ second/ });
    const label = await lamp.getAttribute('aria-label', { timeout: 1_000 });
    const [colour, seconds] = label!.toLowerCase().split(/,? /);
    const now = Date.now();
    const served = source.signals([crossing.id], now).items.map((signal) => ({
      phase: signal.phase,
      seconds: signal.secondsToChange - (now - Date.parse(signal.observedAt)) / 1000,
    }));
    const agrees = (signal: (typeof served)[number]) =>
      signal.phase === colour && Math.abs(signal.seconds - Number(seconds)) < 2;
    expect(served.some(agrees), `${label} among ${JSON.stringify(served)}`).toBe(true);
  }).toPass({ timeout: 180_000, intervals: [250] });
});
