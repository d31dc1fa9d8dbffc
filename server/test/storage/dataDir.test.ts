import type { SignalState } from '@tla/core';
import { signalAt } from '@tla/sim';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { PipelineSource } from '../../src/signals/source.ts';
import { keepInDataDir } from '../../src/storage/dataDir.ts';
import { DIALECTS } from '../support/dialects.ts';
import { T0 } from '../support/feed.ts';
import { memoryLog, testFolder } from '../support/live.ts';
import { CROSSROADS, group, mapMessage, spatMessage } from '../support/messages.ts';
import { until } from '../support/processes.ts';

const PLANS = [0, 30].map((offsetSeconds) => ({
  cycleSeconds: 60,
  offsetSeconds,
  greenSeconds: 25,
}));
const LEARNED_AT = T0 + 15 * 60_000;

async function start(folder: string) {
  const source = new PipelineSource('live');
  const log = memoryLog();
  return { source, log, store: await keepInDataDir(folder, source, log) };
}

function coloursOnly(at: number) {
  const states = PLANS.map((plan, index) => group(index + 1, signalAt(plan, at).phase));
  return spatMessage(1, at, states);
}

function withLooseEnds(at: number) {
  const states = PLANS.map((plan, index) => {
    const { phase, secondsToChange } = signalAt(plan, at);
    const end = at + secondsToChange * 1000;
    return group(index + 1, phase, Math.max(at, end - 6_000), end + 12_000);
  });
  return spatMessage(648, at, states, { id: { region: 49, id: 648 } });
}

/** Sends a message each second, and returns the last answer for its crossing. */
function watch(source: PipelineSource, from: number, to: number, messageAt = coloursOnly) {
  let crossingIds: string[] = [];
  for (let at = from; at <= to; at += 1000) {
    crossingIds = source.take(messageAt(at), { receivedAt: at }).spatFor;
  }
  return source.signals(crossingIds, to).items[0]!;
}

async function usedFolder() {
  const folder = path.join(testFolder(), 'not/yet/made');
  const { source, store } = await start(folder);
  const [north, ...rest] = CROSSROADS as [object];
  for (const message of [
    mapMessage(1, [north], {}, 21),
    mapMessage(1, rest, {}, 22),
    DIALECTS.vanetza(mapMessage(2)),
  ]) {
    source.take(message, { receivedAt: T0 });
  }
  watch(source, T0, LEARNED_AT);
  await store.close();
  return { folder, crossings: source.crossings.read().items };
}

/** The answer 5 s into the first red after a restart. */
const afterRestart = (source: PipelineSource, messageAt = coloursOnly) =>
  watch(source, LEARNED_AT + 20_000, LEARNED_AT + 33_000, messageAt);

function expectCountdown({ confidence, secondsToChange }: SignalState, seconds: number) {
  expect(confidence).toBeGreaterThanOrEqual(0.7);
  expect(Math.abs(secondsToChange - seconds)).toBeLessThanOrEqual(2);
}

test('crossings and learning survive a restart, and the lights do not', async () => {
  const { folder, crossings } = await usedFolder();
  expect(readdirSync(folder)).toEqual(['crossings.jsonl', 'forecast.jsonl']);
  const { source, store, log } = await start(folder);
  expect(source.crossings.read().items).toEqual(crossings);
  expect(source.signals(null, LEARNED_AT).items).toEqual([]);
  expectCountdown(afterRestart(source), 27);
  expect(log.text()).toBe('');
  await store.close();
});

test.each<[string, (text: string) => string]>([
  ['cut short', (text) => text.slice(0, text.length / 2)],
  ['emptied', () => ''],
  ['overwritten', () => '\u0000\u0001junk'],
  ['from a later version', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
])('a forecast file %s costs only the learning, and is kept aside', async (_how, damage) => {
  const { folder, crossings } = await usedFolder();
  const file = path.join(folder, 'forecast.jsonl');
  const damaged = damage(readFileSync(file, 'utf8'));
  writeFileSync(file, damaged);
  const { source, store, log } = await start(folder);
  expect(source.crossings.read().items).toEqual(crossings);
  expect(afterRestart(source)).toMatchObject({ phase: 'red', confidence: 0 });
  expect(log.text()).toContain('forecast.jsonl was not read in full');
  await store.close();
  expect(readFileSync(`${file}.unreadable`, 'utf8')).toBe(damaged);
});

test('a damaged line costs only its own crossing', async () => {
  const { folder, crossings } = await usedFolder();
  const file = path.join(folder, 'crossings.jsonl');
  writeFileSync(file, readFileSync(file, 'utf8').slice(0, -20));
  const { source, store } = await start(folder);
  expect(source.crossings.read().items).toEqual([crossings[0]]);
  await store.close();
});

test('files that an editor or a JSON tool has rewritten read the same', async () => {
  const { folder, crossings } = await usedFolder();
  for (const name of readdirSync(folder)) {
    const file = path.join(folder, name);
    const spaced = readFileSync(file, 'utf8').replaceAll('":', '": ').replaceAll('\n', ' \r\n\r\n');
    writeFileSync(file, `\uFEFF${spaced}`);
  }
  const { source, store, log } = await start(folder);
  expect(source.crossings.read().items).toEqual(crossings);
  expectCountdown(afterRestart(source), 27);
  expect(log.text()).toBe('');
  await store.close();
});

test('a save that fails is a fault, and leaves the earlier file whole', async () => {
  const { folder } = await usedFolder();
  const file = path.join(folder, 'crossings.jsonl');
  const before = readFileSync(file, 'utf8');
  const { source, store, log } = await start(folder);
  mkdirSync(`${file}.new`);
  source.take(mapMessage(3), { receivedAt: T0 });
  await expect(store.close()).rejects.toThrow('crossings.jsonl was not saved: EISDIR');
  expect(log.text()).toContain('crossings.jsonl was not saved');
  expect(readFileSync(file, 'utf8')).toBe(before);
});

test('a failed save is tried again within a minute, which ends the fault', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const folder = testFolder();
  const file = path.join(folder, 'crossings.jsonl');
  const { source, store } = await start(folder);
  mkdirSync(`${file}.new`);
  source.take(mapMessage(7001), { receivedAt: T0 });
  await store.saveCrossings();
  expect(store.fault()).toBe('crossings.jsonl was not saved: EISDIR');
  rmdirSync(`${file}.new`);
  vi.advanceTimersByTime(60_000);
  await until(() => store.fault() === null);
  expect(readFileSync(file, 'utf8')).toContain('7001');
  await store.close();
});

describe('a folder written by release 0.1.0', () => {
  // It had watched both crossings from T0 to LEARNED_AT. One MAP came in two layers, and the other
  // in Vanetza's dialect.
  function firstRelease() {
    const folder = testFolder();
    cpSync(path.join(import.meta.dirname, 'release-0.1.0'), folder, { recursive: true });
    return folder;
  }

  test.each(['as it is', 'after we have saved over it'])('opens whole %s', async (when) => {
    const folder = firstRelease();
    if (when !== 'as it is') await (await start(folder)).store.close();
    const { source, store, log } = await start(folder);
    const approaches = (id: string, stopLineLat: number) => [
      { id: `${id}-a1001`, bearingDeg: 0, stopLineLat },
      { id: `${id}-a2002`, bearingDeg: 90 },
    ];
    expect(source.crossings.read().items).toMatchObject([
      { id: 'c1', approaches: approaches('c1', 42.22991) },
      { id: 'c49-648', name: 'Praza de América', approaches: approaches('c49-648', 42.21991) },
    ]);
    expectCountdown(afterRestart(source), 27);
    expectCountdown(afterRestart(source, withLooseEnds), 27);
    expect(log.text()).toBe('');
    await store.close();
  });
});
