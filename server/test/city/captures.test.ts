import { alertSchema, carParkSchema, distanceM, travelTimeSchema } from '@tla/core';
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { recordingsDir } from '../../../e2e/support/needs.ts';
import { liveCityFeeds } from '../../src/feeds/city.ts';
import { readIncidents } from '../../src/feeds/datex/incidents.ts';
import { KEY_POINTS } from '@tla/city';
import { readTraffic } from '../../src/feeds/vigo/traffic.ts';
import { localSource, quietLog, until } from './fixtures.ts';

const folder = recordingsDir();
const capture = (name: string) => readFileSync(`${folder}/${name}`);
const WORLD = { south: -90, west: -180, north: 90, east: 180 };

async function feedsOf(answers: Record<string, unknown>) {
  const { url } = await localSource(answers);
  const settings = Object.fromEntries(Object.keys(answers).map((key) => [key, `${url}/${key}`]));
  const feeds = await liveCityFeeds(settings, quietLog());
  onTestFinished(feeds.close);
  return feeds;
}
/** The traffic capture has no time of its own. */
const dated = (body: unknown) => (response: any) =>
  response.setHeader('last-modified', new Date().toUTCString()).end(body);

const firstCopy = async (feed: any) => {
  await until(() => feed.health().state !== 'waiting');
  expect(feed.health().rejected).toBe(0);
  return feed.read();
};

test('with no settings every feed is off and empty', async () => {
  const { alerts, zones, travelTimes, carParks } = await feedsOf({});
  for (const feed of [alerts, zones, travelTimes, carParks]) {
    expect(feed.read()).toEqual({ origin: 'none', updatedAt: null, stale: false, items: [] });
    expect(feed.health().state).toBe('off');
  }
});

describe.skipIf(!folder)('the captured answers', () => {
  test('car parks', async () => {
    const feeds = await feedsOf({ carParksUrl: capture('vigo/parkings-ocupacion.json') });
    const { items, updatedAt } = await firstCopy(feeds.carParks);
    expect(carParkSchema.array().parse(items)).toHaveLength(12);
    expect(updatedAt).toBe('2026-11-14T17:37:04.000Z');
    expect(items.filter(({ freeSpaces }: any) => freeSpaces === 0)).toHaveLength(7);
  });

  test('traffic gives every key point, and no jam on a quiet Sunday', async () => {
    const feeds = await feedsOf({ trafficUrl: dated(capture('vigo/treal.geojson')) });
    const { items } = await firstCopy(feeds.travelTimes);
    expect(travelTimeSchema.array().parse(items)).toHaveLength(KEY_POINTS.length);
    expect(items[0]).toMatchObject({ id: 'praza-america', minutes: 5.7 });
    expect(feeds.alerts.read()).toMatchObject({ stale: false, items: [] });
  });

  test('each chain runs on from stretch to stretch', () => {
    const { content } = readTraffic(capture('vigo/treal.geojson').toString(), Infinity);
    for (const { chain } of KEY_POINTS) {
      const lines = chain.map((name) => content.find((stretch) => stretch.name === name)!.line);
      lines.slice(1).forEach((line, index) => {
        const gapM = distanceM(lines[index].at(Infinity), line.at(0));
        expect(gapM, chain[index]).toBeLessThan(80);
      });
    }
  });

  test('jams are still served, but stale, while the incidents feed is down', async () => {
    const jammed = capture('vigo/treal.geojson').toString().replaceAll('"Lento"', '"Denso"');
    const { alerts } = await feedsOf({ trafficUrl: dated(jammed), incidentsUrl: 502 });
    const { items, stale } = await firstCopy(alerts);
    expect(alertSchema.array().parse(items)).toHaveLength(4);
    expect(stale).toBe(true);
  });

  test("all of Spain's incidents, of which none was in Vigo", async () => {
    const packed = capture('dgt/datex2-v36-spain.xml.gz');
    const { alerts } = await feedsOf({
      incidentsUrl: (response: any) => response.setHeader('content-encoding', 'gzip').end(packed),
    });
    const { items, updatedAt } = await firstCopy(alerts);
    expect(items).toEqual([]);
    expect(updatedAt).toMatch(/^2026-01-02/);
  });

  test.each([
    ['datex2-v36-pontevedra.xml', '2026-01-03', { works: 3 }],
    ['datex2-v37-five.xml', '2026-07-18T12:00Z', { closure: 3, works: 4 }],
    ['datex2-v36-spain.xml.gz', '2026-01-03', { accident: 21, closure: 101, jam: 26, works: 148 }],
  ])('%s is read whole', async (name, day, kinds) => {
    const bytes = capture(`dgt/${name}`);
    const xml = (name.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
    const { content, skipped } = await readIncidents(Readable.from([xml]), WORLD, Date.parse(day));
    const counts: Record<string, number> = {};
    for (const { kind } of alertSchema.array().parse(content.alerts))
      counts[kind] = (counts[kind] ?? 0) + 1;
    expect(skipped).toEqual([]);
    expect(content.credit).toEqual({ name: 'Dirección General de Tráfico', licence: 'CC BY' });
    expect(counts).toEqual(kinds);
  });
});
