import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { initialDrive, step } from '@tla/core';
import { expect, onTestFinished, test } from 'vitest';
import { liveCityFeeds } from '../../src/feeds/city.ts';
import { collection, quietLog } from './fixtures.ts';

const RING = [
  [-8.72, 42.23],
  [-8.71, 42.23, 15],
  [-8.71, 42.24],
  [-8.72, 42.23],
];
const zone = (
  properties: unknown,
  geometry: unknown = { type: 'Polygon', coordinates: [RING] },
) => ({
  type: 'Feature',
  properties,
  geometry,
});

async function zonesOf(text: string) {
  const folder = await mkdtemp(path.join(tmpdir(), 'zones-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const zonesFile = path.join(folder, 'zones.geojson');
  await writeFile(zonesFile, text);
  return (await liveCityFeeds({ zonesFile }, quietLog())).zones;
}

test('a file saved on Windows gives its zones, latitude first', async () => {
  const school = {
    id: 'Colexio Ría',
    kind: 'school',
    limitKmh: 20,
    activeHours: 'Mo-Fr 08:00-17:00',
  };
  const zones = await zonesOf(`\uFEFF\r\n${collection(zone(school))}\r\n`);
  const polygon = [
    [42.23, -8.72],
    [42.23, -8.71],
    [42.24, -8.71],
  ];
  expect(zones.read()).toMatchObject({ origin: 'live', stale: false });
  expect(zones.read().items).toEqual([{ ...school, polygon }]);
});

test.each([
  [42.2305, -8.7195, true],
  [42.232, -8.718, false],
  [42.2345, -8.7155, true],
  [42.237, -8.713, false],
])('with holes in a zone, a driver at %f, %f is in it: %o', async (lat, lon, inside) => {
  const square = (west, south, side) =>
    [0, 1, 2, 3, 0].map((n) => [west + (n % 3 ? side : 0), south + (n > 1 ? side : 0)]);
  const coordinates = [
    square(-8.72, 42.23, 0.01),
    square(-8.719, 42.231, 0.002),
    square(-8.714, 42.236, 0.002),
  ];
  const zones = await zonesOf(collection(zone({}, { type: 'Polygon', coordinates })));
  const { guidance } = [
    { type: 'city', timeZone: 'UTC', crossings: [], zones: zones.read().items },
    { type: 'fix', at: 0, lat, lon, speedMs: 8, headingDeg: 0, accuracyM: 5 },
    { type: 'tick', at: 0 },
  ].reduce(step, initialDrive);
  expect(guidance.notice?.kind === 'zone').toBe(inside);
});

test.each(['against', 'with'])('a hole drawn %s its outline runs against it', async (way) => {
  const outline = [
    [0, 0],
    [4, 0],
    [0, 4],
    [0, 0],
  ];
  const hole = [
    [1, 1],
    [1, 2],
    [2, 1],
    [1, 1],
  ];
  const coordinates = [outline, way === 'with' ? hole.toReversed() : hole];
  const zones = await zonesOf(collection(zone({}, { type: 'Polygon', coordinates })));
  const served = zones.read().items[0].polygon.slice(4).join(' ');
  expect(['1,1 2,1 1,2 1,1', '2,1 1,2 1,1 2,1']).toContain(served);
});

test("OpenStreetMap's tags serve too, and blanks take the defaults", async () => {
  const zones = await zonesOf(
    collection(
      zone({ maxspeed: '20', opening_hours: '24/7' }),
      zone({ kind: '', limitKmh: null, activeHours: ' ' }),
      zone(null),
    ),
  );
  expect(zones.read().items).toMatchObject([
    { id: 'zone-1', kind: 'limit30', limitKmh: 20, activeHours: '24/7' },
    { id: 'zone-2', kind: 'limit30', limitKmh: 30, activeHours: null },
    { id: 'zone-3', kind: 'limit30', limitKmh: 30, activeHours: null },
  ]);
});

test.each([
  ['ES:zone30', 30],
  ['ES:zone:20', 20],
  ['Zona 30', 30],
  ['20 km/h', 20],
  [' 10KMH ', 10],
  ['20,0', 20],
  ['20 mph', 32.19],
])('a limit written %j is %d km/h', async (maxspeed, kmh) => {
  const zones = await zonesOf(collection(zone({ maxspeed })));
  expect(zones.read().items[0].limitKmh).toBeCloseTo(kmh);
});

test("a shapefile's upper-case names are read", async () => {
  const zones = await zonesOf(collection(zone({ ID: 'a', KIND: 'SCHOOL', MAXSPEED: 20 })));
  expect(zones.read().items).toMatchObject([{ id: 'a', kind: 'school', limitKmh: 20 }]);
});

test('each part of a MultiPolygon is a zone with an id of its own', async () => {
  const twoParts = { type: 'MultiPolygon', coordinates: [[RING], [RING]] };
  const zones = await zonesOf(collection(zone({ id: 7 }, twoParts), zone({ id: '7-2' })));
  expect(zones.read().items.map(({ id }) => id)).toEqual(['7', '7-2', '7-2-2']);
});

test('a bad feature is skipped, counted and named', async () => {
  const zones = await zonesOf(
    collection(
      zone({ limitKmh: 'lento' }),
      zone({ maxspeed: 999 }),
      zone({ kind: 'park' }),
      zone({}, { type: 'Point', coordinates: [-8.7, 42.2] }),
      zone({}, { type: 'Polygon', coordinates: [RING.slice(0, 2)] }),
      zone({}),
    ),
  );
  expect(zones.read().items).toHaveLength(1);
  expect(zones.health()).toMatchObject({
    rejected: 5,
    lastError: expect.stringMatching(/^feature 1: properties.limitkmh/),
  });
});

const projected = { type: 'Polygon', coordinates: [RING.map(() => [523100, 4675200])] };

test.each([
  ['', /it is empty/],
  ['[1]', /not a GeoJSON FeatureCollection/],
  [collection(zone({}, projected)), /WGS 84/],
])('a file that cannot be read stops the start: %#', async (text, cause) => {
  await expect(zonesOf(text)).rejects.toThrow(cause);
});

test('a missing file names the setting', async () => {
  await expect(liveCityFeeds({ zonesFile: 'nowhere.geojson' }, quietLog())).rejects.toThrow(
    /ZONES_FILE nowhere.geojson: ENOENT/,
  );
});
