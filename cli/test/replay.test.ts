import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeLine, liveAnswer, standInCrossing, standInSignal } from '@tla/sim/stand-in';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { driveEventSchema } from '@tla/core';
import { scratchFolder, until } from '../../server/test/support/processes.ts';
import { readJsonLines } from '../src/jsonLines.ts';
import { command } from './commands.ts';

const NOW = Date.parse('2027-01-06T10:00:00Z');
const city = (id, more = {}) => ({
  type: 'city',
  timeZone: 'Europe/Madrid',
  crossings: [standInCrossing(id)],
  zones: [],
  ...more,
});
const drive = (more = {}) =>
  [
    { type: 'signals', at: 0, answer: liveAnswer([standInSignal('green', 12, NOW)], NOW) },
    { type: 'fix', at: 0, ...beforeLine(80), speedMs: 11.1, headingDeg: 0, accuracyM: 5 },
    { type: 'tick', at: 0 },
  ].map((event) => ({ ...event, ...more }));
const text = (events, end = '\n') => events.map((event) => JSON.stringify(event) + end).join('');
const printed = ({ output }) =>
  output.stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));

function saved(content, name = 'drive.jsonl') {
  const file = path.join(scratchFolder(), name);
  writeFileSync(file, content);
  return file;
}

test('each tick on standard input is answered at once', async () => {
  const replay = command(['replay']);
  replay.child.stdin.write(text([city('c1'), ...drive()]));
  await until(() => replay.output.stdout.endsWith('\n'));
  expect(printed(replay)).toMatchObject([
    {
      at: 0,
      session: 'locating',
      approachId: 'c1-a1',
      distanceM: 80,
      phase: 'green',
      countdownS: 12,
      countdownStale: false,
      arrow: 'green',
      advice: { kind: 'atLeast', speed: 30 },
      silence: null,
      warnings: 0,
    },
  ]);
  replay.child.stdin.end();
  expect(await replay.exited).toBe(0);
});

test('drives are kept apart, and share the city unless they have their own', async () => {
  const events = [
    city('c2', { drive: 'b' }),
    city('c1'),
    ...drive({ drive: 'a' }),
    ...drive({ drive: 'b' }),
    { type: 'tick', at: 0, drive: 'c' },
  ];
  const replay = command(['replay', saved(gzipSync(text(events)), 'drive.jsonl.gz')]);
  await replay.exited;
  expect(printed(replay).map((line) => [line.drive, line.approachId])).toEqual([
    ['a', 'c1-a1'],
    ['b', 'c2-a1'],
    ['c', null],
  ]);
});

test('a byte-order mark, CRLF, blank lines and no last newline change nothing', async () => {
  const replay = command([
    'replay',
    saved(`\ufeff${text([city('c1'), ...drive()], '\r\n\r\n').trimEnd()}`),
  ]);
  expect(await replay.exited).toBe(0);
  expect(printed(replay)).toMatchObject([{ arrow: 'green' }]);
});

test.each([
  ['{"type":"fix","at":1,"lat":"north","lon":0}', /line 5: lat: .*expected number/],
  ['{"type":"tick",', /line 5: .*JSON/],
  ['{"type":"horn","at":1}', /line 5: type: /],
  ['{"type":"city","timeZone":"Vigo","crossings":[]}', /line 5: timeZone: not a time zone/],
])('the bad line %s is named, and the ticks before it are kept', async (line, message) => {
  const replay = command(['replay', saved(`${text([city('c1'), ...drive()])}${line}\n`)]);
  expect(await replay.exited).toBe(1);
  expect(replay.output.stderr).toMatch(message);
  expect(printed(replay)).toHaveLength(1);
});

test('a missing file is named', async () => {
  const replay = command(['replay', 'nowhere.jsonl']);
  expect(await replay.exited).toBe(1);
  expect(replay.output.stderr).toMatch(/nowhere\.jsonl: .*no such file/);
});

test('a damaged log is read or refused by line, never anything else', async () => {
  const clean = text([city('c1'), ...drive()]);
  const file = saved('');
  const damage = fc.tuple(
    fc.nat(clean.length),
    fc.nat(20),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const property = fc.asyncProperty(damage, async ([from, cut, inserted]) => {
    writeFileSync(file, clean.slice(0, from) + inserted + clean.slice(from + cut));
    const read = async () => {
      let count = 0;
      for await (const events of readJsonLines(file, driveEventSchema)) count += events.length;
      return `${count} events`;
    };
    expect(await read().catch((error) => error.message)).toMatch(/^[34] events$|, line \d: ./s);
  });
  await fc.assert(property, { seed: 7, numRuns: 300 });
});

test("a log that names only the city's time zone gets Galicia's holidays", async () => {
  const galicianLettersDay = Date.parse('2027-05-17T10:00:00Z');
  const polygon = [beforeLine(200, -50), beforeLine(200, 50), beforeLine(-200)];
  const school = {
    id: 'z1',
    kind: 'school',
    limitKmh: 30,
    activeHours: 'Mo-Fr 08:00-17:00; PH off',
    polygon: polygon.map(({ lat, lon }) => [lat, lon]),
  };
  const answer = liveAnswer([standInSignal('red', 2, galicianLettersDay)], galicianLettersDay);
  const events = ['Europe/Madrid', 'Europe/Rome'].flatMap((timeZone) => [
    city('c1', { drive: timeZone, timeZone, zones: [school] }),
    ...drive({ drive: timeZone, answer }),
  ]);
  const replay = command(['replay', saved(text(events))]);
  await until(() => printed(replay).length === 2);
  expect(printed(replay).map(({ advice }) => advice.speed)).toEqual([50, 30]);
});
