import { signalAt } from '@tla/sim';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { PipelineSource } from '../../src/signals/source.ts';
import { keepInDataDir } from '../../src/storage/dataDir.ts';
import { memoryLog, testFolder } from '../support/live.ts';
import { group, spatMessage } from '../support/messages.ts';

// Release 0.1.0 wrote this folder after half an hour of the two crossings below, as colours only.
const WRITTEN = path.join(import.meta.dirname, 'format1DataDir');
const WRITTEN_AT = Date.parse('2026-03-10T10:30:00Z');
const [FIXED, ACTUATED] = [1, 2];

const planOf = (id: number, offsetSeconds: number) => ({
  cycleSeconds: 60,
  offsetSeconds,
  greenSeconds: 25,
  slackSeconds: id === ACTUATED ? 6 : 0,
});

/** Starts a server on the folder, and gives each crossing's first signal, early in its first red. */
async function startOn(folder: string) {
  const source = new PipelineSource('live');
  const log = memoryLog();
  const store = await keepInDataDir(folder, source, log);
  const now = WRITTEN_AT + 93_000;
  const [fixed, actuated] = [FIXED, ACTUATED].map((id) => {
    for (let at = now - 20_000; at <= now; at += 1000) {
      const phases = [0, 30].map((offset) => signalAt(planOf(id, offset), at).phase);
      const states = phases.map((phase, index) => group(index + 1, phase));
      source.take(spatMessage(id, at, states), { receivedAt: at });
    }
    const signal = source.signals([`c${id}`], now).items.find((item) => item.signalGroup === 1)!;
    return { ...signal, truth: signalAt(planOf(id, 0), now) };
  });
  await store.close();
  expect(log.text()).toBe('');
  return { fixed: fixed!, actuated: actuated! };
}

test('a format 1 DATA_DIR gives countdowns and windows at once, and again once rewritten', async () => {
  const folder = testFolder();
  cpSync(WRITTEN, folder, { recursive: true });
  for (const { fixed, actuated } of [await startOn(folder), await startOn(folder)]) {
    expect(fixed).toMatchObject({ phase: 'red', secondsToChange: 27, greenSeconds: 25 });
    expect(fixed.confidence).toBeGreaterThanOrEqual(0.7);

    const { window, greenSeconds, truth } = actuated;
    expect(window!.earliestSeconds).toBeGreaterThan(20);
    expect(window!.earliestSeconds).toBeLessThanOrEqual(truth.secondsToChange);
    expect(window!.latestSeconds).toBeGreaterThanOrEqual(truth.secondsToChange);
    expect(greenSeconds).toBeGreaterThanOrEqual(13);
    expect(greenSeconds).toBeLessThanOrEqual(truth.greenSeconds);
  }
});
