/**
 * What the manual of release 0.1.0 told people to write and send. The inputs are spelled out here,
 * not built, so that they stay as they were when the builders change.
 */

import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import {
  carParkRow,
  collection,
  localSource,
  publication,
  record,
  situation,
  stretch,
} from '../../server/test/city/fixtures.ts';
import { DIALECTS } from '../../server/test/support/dialects.ts';
import { startBroker, testFolder } from '../../server/test/support/live.ts';
import { command, getJson, printedFor } from './commands.ts';

const TIME = '2027-01-06T10:00:00.250Z';

const MAP = JSON.parse(`{"map":{"intersections":[{"id":{"region":49,"id":648},"revision":1,
  "refPoint":{"lat":422300000,"long":-87200000},"laneSet":[{"laneID":4,
  "laneAttributes":{"laneType":{"vehicle":{"value":"00","length":8}}},
  "nodeList":{"nodes":[{"delta":{"node-XY6":{"x":0,"y":-1000}}},{"delta":{"node-XY6":{"x":0,"y":-9000}}}]},
  "connectsTo":[{"connectingLane":{"lane":9,"maneuver":"8000"},"signalGroup":3}]}]}]}}`);

function redFor12Seconds(at: number) {
  const moy = Math.floor((at - Date.UTC(new Date(at).getUTCFullYear(), 0)) / 60_000);
  const end = Math.floor((at + 12_000) / 100) % 36_000;
  return JSON.parse(`{"spat":{"intersections":[{"id":{"region":49,"id":648},"revision":1,"name":null,
    "status":"0000","moy":${moy},"timeStamp":${at % 60_000},"states":[{"signalGroup":3,"state-time-speed":
    [{"eventState":"stop-And-Remain","timing":{"minEndTime":${end},"maxEndTime":${end}}}]}]}]}}`);
}

const RED = {
  approachId: 'c49-648-a4003',
  phase: 'red',
  nextPhase: 'green',
  secondsToChange: expect.closeTo(12, 0),
  confidence: expect.any(Number),
  marginSeconds: expect.any(Number),
  observedAt: expect.any(String),
  signalGroup: 3,
};

const ZONES = `{"type":"FeatureCollection","features":[{"type":"Feature",
  "properties":{"id":"z1","kind":"school","limitKmh":30,"activeHours":"Mo-Fr 08:00-17:00"},
  "geometry":{"type":"Polygon","coordinates":[[[-8.729,42.221],[-8.728,42.221],[-8.728,42.222],[-8.729,42.221]]]}}]}`;

const LIGHTS = `{"type":"FeatureCollection","features":[{"type":"Feature",
  "properties":{"highway":"traffic_signals"},"geometry":{"type":"Point","coordinates":[-8.71,42.24]}}]}`;

const answer = (items = '') =>
  `{"serverTime":"${TIME}","origin":"live","updatedAt":"${TIME}","stale":false,"items":[${items}]}`;
const APPROACH = `{"id":"c12-a2","crossingId":"c12","bearingDeg":20,"stopLineLat":42.230677,"stopLineLon":-8.719669,"speedLimitKmh":50}`;
const GREEN = `{"approachId":"c12-a2","phase":"green","secondsToChange":12.4,"nextPhase":"amber","confidence":0.95,"observedAt":"${TIME}"}`;

const DRIVE_LOG = `
{"type":"city","timeZone":"Europe/Madrid","crossings":[{"id":"c12","name":"Gran Vía","lat":42.2308,"lon":-8.7196,"centralized":true,"approaches":[${APPROACH}]}],"zones":[],"zonesOrigin":"live"}
{"drive":"a","type":"settings","at":0,"vehicle":"van","units":"kmh","alertKinds":["jam"]}
{"drive":"a","type":"alerts","at":900,"answer":${answer()}}
{"drive":"a","type":"signals","at":950,"sentAt":900,"answer":${answer(GREEN)}}
{"drive":"a","type":"fix","at":1000,"takenAt":600,"lat":42.23,"lon":-8.72,"speedMs":11.1,"headingDeg":20,"accuracyM":5}
{"drive":"a","type":"motion","at":1100,"forwardMs2":0}
{"drive":"a","type":"acceleration","at":1100,"x":0.1,"y":9.6,"z":1.9}
{"drive":"a","type":"tick","at":1100}
{"drive":"b","type":"fix","at":1000,"lat":42.2,"lon":-8.7,"speedMs":null,"headingDeg":-1,"accuracyM":null,"simulated":true}
{"drive":"b","type":"tick","at":1100}
{"drive":"a","type":"network","at":1200,"online":false}
{"drive":"a","type":"tick","at":1200}`;

const METRICS = `feed_up feed_age_seconds feed_rejected_total signal_messages_total
  signal_messages_rejected_total crossings crossings_silent countdown_readings_total
  countdowns_shown_total countdowns_right_total countdowns_shown_ratio countdowns_right_ratio
  usage_events_total resident_memory_bytes`.split(/\s+/);

function saved(name: string, content: string | Buffer) {
  const file = path.join(testFolder(), name);
  writeFileSync(file, content);
  return file;
}

const recording = (dialect = DIALECTS.etsi) =>
  [MAP, redFor12Seconds(Date.parse(TIME))]
    .map((message) => `${JSON.stringify({ receivedAt: TIME, message: dialect(message) })}\n`)
    .join('');

test('a drive log with every type of line replays, and prints every field', async () => {
  expect(await printedFor(['replay', saved('drive.jsonl', DRIVE_LOG)])).toMatchObject([
    {
      drive: 'a',
      at: 1100,
      session: 'locating',
      approachId: 'c12-a2',
      distanceM: expect.closeTo(75, -1),
      phase: 'green',
      countdownS: 13,
      countdownStale: false,
      arrow: 'green',
      advice: { kind: 'atLeast', speed: expect.any(Number) },
      band: { from: expect.any(Number), to: 50 },
      turns: [],
      silence: null,
      warnings: 0,
      locked: true,
    },
    { drive: 'b', approachId: null, distanceM: null, phase: null, advice: null, band: null },
    { drive: 'a', silence: 'offline', countdownS: null, arrow: null },
  ]);
});

test.each(['etsi', 'j2735', 'vanetza'] as const)(
  'a recording in the %s dialect counts down',
  async (name) => {
    expect(await printedFor(['countdowns'], recording(DIALECTS[name]))).toMatchObject([
      { serverTime: TIME, origin: 'replay', updatedAt: TIME, stale: false, items: [RED] },
    ]);
  },
);

test('a gzipped recording plays in the demo', async () => {
  const file = saved('signals.jsonl.gz', gzipSync(recording()));
  const url = await command(['demo', '--recording', file]).address();
  await expect
    .poll(() => getJson(`${url}/signals`), { timeout: 40_000 })
    .toMatchObject({ origin: 'replay', items: [RED] });
});

test('serve takes every setting, and answers every request', async () => {
  const broker = await startBroker();
  const city = await localSource({
    parks: JSON.stringify([carParkRow()]),
    traffic: collection(stretch('Gran Vía')),
    incidents: publication(
      situation('s1', record('r1', { start: '2020-01-01T00:00:00Z' })),
      new Date().toISOString(),
    ),
  });
  const server = command(['serve'], {
    HOST: '127.0.0.1',
    MQTT_URL: broker.url.replace('//', '//user:pass%40word@'),
    MQTT_TOPICS: 'its/spatem/#,its/mapem/#',
    DATA_DIR: testFolder(),
    UNCOVERED_LIGHTS_FILE: saved('lights.geojson', LIGHTS),
    ZONES_FILE: saved('zones.geojson', ZONES),
    CAR_PARKS_URL: `${city.url}/parks`,
    TRAFFIC_URL: `${city.url}/traffic`,
    INCIDENTS_URL: `${city.url}/incidents`,
  });
  const [url] = await Promise.all([server.address(), broker.subscribed]);
  await broker.publish(MAP, { topic: 'its/mapem/648' });

  for (const [route, items] of Object.entries({
    '/signals?crossingId=c49-648,c2': [RED],
    '/signals': [RED],
    '/crossings': [{ id: 'c49-648', centralized: true }, { centralized: false }],
    '/zones': [{ id: 'z1', kind: 'school', limitKmh: 30, activeHours: 'Mo-Fr 08:00-17:00' }],
    '/alerts': [{ kind: 'works' }],
    '/car-parks': [{ capacity: 200 }],
    '/travel-times': expect.any(Array),
  })) {
    await broker.publish(redFor12Seconds(Date.now()), { topic: 'its/spatem/648' });
    await expect
      .poll(() => getJson(url + route), { timeout: 9_000 })
      .toMatchObject({
        serverTime: expect.any(String),
        origin: 'live',
        stale: expect.any(Boolean),
        items,
      });
  }

  const { headers } = await fetch(`${url}/zones`);
  const unchanged = await fetch(`${url}/zones`, {
    headers: { 'if-none-match': headers.get('etag')! },
  });
  expect([unchanged.status, unchanged.headers.has('x-server-time')]).toEqual([304, true]);

  const posted = await fetch(`${url}/events`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{ "deviceId": "…", "events": [{ "kind": "greenPass", "crossingId": "c12" }] }',
  });
  expect(posted.status).toBe(204);

  const status = await getJson(`${url}/status`);
  expect(Object.keys(status.feeds)).toEqual(
    expect.arrayContaining(['signals', 'crossings', 'alerts', 'zones', 'travelTimes', 'carParks']),
  );
  expect(status).toMatchObject({
    healthy: expect.any(Boolean),
    feeds: { signals: { origin: 'live', state: 'ok', lastError: null } },
    signalFeed: {
      rejected: {},
      crossings: 1,
      silentCrossings: [],
      countdowns: { readings: 0, shown: 0, right: 0 },
    },
  });
  const metrics = await (await fetch(`${url}/metrics`)).text();
  expect(METRICS.filter((name) => !metrics.includes(`# TYPE tla_${name} `))).toEqual([]);
  expect(await server.stop('SIGINT')).toBe(0);
});
