import { crossingSchema } from '@tla/core';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { followCrossingsFile } from '../../src/signals/layout/drawing/crossingsFile.ts';
import { readDrawing } from '../../src/signals/layout/drawing/drawing.ts';
import {
  crossingsFileText,
  drawnEastbound,
  drawnLine,
  drawnNorthbound,
} from '../support/drawing.ts';
import { feedDrawn, feedWith, T0 } from '../support/feed.ts';
import { memoryLog, testFolder } from '../support/live.ts';
import { group, spatMessage } from '../support/messages.ts';
import { until } from '../support/processes.ts';

const listed = (...features: object[]) => feedDrawn(...features).source.crossings.read().items;
const off = (properties: object = {}) => ({
  properties: { crossing: 1, off: true, ...properties },
  geometry: null,
});
const { geometry } = drawnNorthbound();
const NORTH_GOES = spatMessage(1, T0, [group(1, 'green'), group(2, 'red')]);

test('each line is an approach that ends at its stop line', () => {
  const [crossing] = listed(
    drawnNorthbound({ name: 'Urzáiz', maxspeed: 40, movements: 'right;straight' }),
    drawnEastbound({ vehicles: 'bus;taxi' }),
  );
  const [lon, lat] = geometry.coordinates.at(-1)!;
  expect(crossingSchema.parse(crossing)).toMatchObject({
    id: 'c1',
    name: 'Urzáiz',
    centralized: true,
    approaches: [
      {
        bearingDeg: 0,
        speedLimitKmh: 40,
        movements: ['straight', 'right'],
        stopLineLat: expect.closeTo(lat!, 6),
        stopLineLon: expect.closeTo(lon!, 6),
      },
    ],
    reservedApproaches: [{ bearingDeg: 90, speedLimitKmh: 30, vehicles: ['bus', 'taxi'] }],
  });
});

test.each([
  [
    'upper-case names',
    { properties: { CROSSING: 1, Group: 1, MAXSPEED: 40, MOVEMENTS: 'LEFT;UTURN' } },
  ],
  [
    'numbers as text',
    { properties: { crossing: ' 01', group: '1', maxspeed: '40', movements: 'left, uTurn' } },
  ],
  [
    'blank columns',
    {
      properties: {
        crossing: 'c1',
        group: 1,
        maxspeed: 40,
        movements: ['left', 'uTurn'],
        name: null,
        vehicles: '',
        off: 'FALSE',
      },
    },
  ],
  [
    'one part with heights',
    {
      geometry: {
        type: 'MultiLineString',
        coordinates: [geometry.coordinates.map((point) => [...point, 0])],
      },
    },
  ],
])('it reads the same with %s', (_how, variant) => {
  const clean = drawnNorthbound({ maxspeed: 40, movements: 'left;uTurn' });
  expect(listed({ ...clean, ...variant })).toEqual(listed(clean));
});

test("an approach's id follows its line and group, and not its place in the file", () => {
  const ids = (...features: object[]) => listed(...features)[0]!.approaches.map(({ id }) => id);
  const before = ids(drawnNorthbound(), drawnEastbound());
  expect(ids(drawnEastbound(), drawnNorthbound(), drawnNorthbound())).toEqual(before);
  expect(
    new Set([...before, ...ids(drawnNorthbound({ group: 2 }), drawnEastbound({ group: 1 }))]).size,
  ).toBe(4);
});

test.each([
  [drawnEastbound({ crossing: null }), 'feature 2: properties.crossing'],
  [drawnEastbound({ group: null }), 'feature 2, of crossing c1: properties.group'],
  [drawnEastbound({ vehicles: 'tram' }), 'expected some of bus, taxi'],
  [drawnEastbound({ movements: 'recto' }), 'expected some of straight'],
  [drawnEastbound({ maxspeed: 500 }), 'maxspeed'],
  [drawnEastbound({ off: 'perhaps' }), 'off: expected true or false'],
  [
    { ...drawnEastbound(), geometry: { type: 'Point', coordinates: [0, 0] } },
    'expected a LineString',
  ],
  [
    {
      ...drawnEastbound(),
      geometry: {
        type: 'MultiLineString',
        coordinates: [geometry.coordinates, geometry.coordinates],
      },
    },
    'one part',
  ],
  [
    {
      ...drawnEastbound(),
      geometry: {
        ...geometry,
        coordinates: [
          [523_000, 4_675_000],
          [523_000, 4_675_090],
        ],
      },
    },
    'WGS 84',
  ],
  [{ ...drawnEastbound(), geometry: { ...geometry, coordinates: [] } }, 'two points'],
  [
    drawnLine({ crossing: 1, group: 2 }, [
      [0, 0],
      [0, 0],
    ]),
    'no length',
  ],
  [
    drawnLine({ crossing: 1, group: 2 }, [
      [0, 2000],
      [0, 2100],
    ]),
    'over 1 km',
  ],
])('a bad feature is named: %#', (feature, cause) => {
  expect(() => readDrawing([drawnNorthbound(), feature])).toThrow(cause);
});

test('a drawn crossing replaces its MAP, whose revision then does not matter, until it is erased', () => {
  const { send, source, phases, approaches } = feedWith();
  source.draw(readDrawing([drawnNorthbound({ group: 2 })]));
  send(spatMessage(1, T0, [group(1, 'green'), group(2, 'red')], { revision: 9 }));
  expect([phases(), approaches().length]).toEqual([['red'], 1]);
  source.draw(readDrawing([]));
  expect([phases(), approaches().length]).toEqual([['unknown', 'unknown'], 2]);
});

describe('off', () => {
  test.each([
    [[off()]],
    [[off({ off: '1' })]],
    [[drawnNorthbound({ off: 'true' }), drawnEastbound()]],
  ])('leaves a crossing listed as not covered, with no signals and no faults: %#', (features) => {
    const { send, source, phases, faults } = feedWith();
    send(NORTH_GOES);
    source.draw(readDrawing(features));
    expect(source.crossings.read().items).toMatchObject([
      { centralized: false, approaches: [{}, {}] },
    ]);
    expect([phases(), faults(T0 + 60_000), source.report().silentCrossings]).toEqual([[], [], []]);
  });

  test('on a point lists a crossing that has no other place', () => {
    const point = { type: 'Point', coordinates: [-8.7, 42.2] };
    expect(listed({ ...off(), geometry: point }, off({ crossing: 2 }))).toMatchObject([
      { id: 'c1', lat: 42.2, centralized: false },
    ]);
  });
});

test(
  'the file is followed through an edit, a bad edit, its loss and a rename',
  { timeout: 20_000 },
  async () => {
    const file = path.join(testFolder(), 'crossings.geojson');
    const { send, source, phases } = feedWith();
    const log = memoryLog();
    const lastError = () => source.crossings.health().lastError;
    await expect(followCrossingsFile(file, source, log)).rejects.toThrow(`CROSSINGS_FILE ${file}`);

    writeFileSync(file, `\uFEFF${crossingsFileText([drawnNorthbound()])}`);
    onTestFinished(await followCrossingsFile(file, source, log));
    send(NORTH_GOES);
    expect(phases()).toEqual(['green']);

    writeFileSync(file, crossingsFileText([drawnNorthbound(), drawnEastbound({ group: '' })]));
    await until(() => lastError()?.includes('feature 2'));
    rmSync(file);
    await until(() => lastError()?.includes('ENOENT'));
    expect(phases()).toEqual(['green']);
    expect(log.text()).toContain('The last good file stays in force');

    writeFileSync(`${file}.new`, crossingsFileText([drawnNorthbound({ off: true })]));
    renameSync(`${file}.new`, file);
    await until(() => phases().length === 0);
    expect(lastError()).toBeNull();
  },
);
