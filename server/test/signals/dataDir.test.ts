import { signalAt } from '@tla/sim';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { BoardSource } from '../../src/signals/boardSource.ts';
import { keepInDataDir } from '../../src/storage/dataDir.ts';
import { DIALECTS } from '../support/dialects.ts';
import { T0 } from '../support/feed.ts';
import { memoryLog, testFolder } from '../support/live.ts';
import { CROSSROADS, group, mapMessage, spatMessage } from '../support/messages.ts';

const PLAN = { cycleSeconds: 60, offsetSeconds: 0, greenSeconds: 25 };
const LEARNED_AT = T0 + 15 * 60_000;

async function start(folder: string) {
  const source = new BoardSource('live');
  const log = memoryLog();
  return { source, log, store: await keepInDataDir(folder, source, log) };
}

/** Sends colours with no timing, and returns the last answer. */
function watch(source: BoardSource, from: number, to: number) {
  for (let at = from; at <= to; at += 1000) {
    source.take(spatMessage(1, at, [group(1, signalAt(PLAN, at).phase)]), { receivedAt: at });
  }
  return source.signals(['c1'], to).items[0]!;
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
const afterRestart = (source: BoardSource) =>
  watch(source, LEARNED_AT + 20_000, LEARNED_AT + 33_000);

test('crossings and learning survive a restart, and the lights do not', async () => {
  const { folder, crossings } = await usedFolder();
  expect(readdirSync(folder)).toEqual(['crossings.jsonl', 'forecast.jsonl']);
  const { source, store, log } = await start(folder);
  expect(source.crossings.read().items).toEqual(crossings);
  expect(source.signals(null, LEARNED_AT).items).toEqual([]);
  const state = afterRestart(source);
  expect(state.confidence).toBeGreaterThanOrEqual(0.7);
  expect(Math.abs(state.secondsToChange - 27)).toBeLessThanOrEqual(2);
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

test('a save that fails is reported, and leaves the earlier file whole', async () => {
  const { folder } = await usedFolder();
  const file = path.join(folder, 'crossings.jsonl');
  const before = readFileSync(file, 'utf8');
  const { source, store, log } = await start(folder);
  mkdirSync(`${file}.new`);
  source.take(mapMessage(3), { receivedAt: T0 });
  await store.close();
  expect(log.text()).toContain('crossings.jsonl was not saved');
  expect(readFileSync(file, 'utf8')).toBe(before);
});
