import { crossingsAnswerSchema, signalsAnswerSchema } from '@tla/core';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createServer } from '../../src/http/createServer.ts';
import { MAX_BATCHES_PER_SECOND } from '../../src/http/routes/events.ts';
import { MAX_IDS_PER_REQUEST } from '../../src/limits.ts';
import { liveCityFeeds } from '../../src/feeds/city.ts';
import { feedWith, T0 } from '../support/feed.ts';
import { memoryLog, testFolder } from '../support/live.ts';
import { group, mapMessage, spatMessage } from '../support/messages.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: T0 }));
afterEach(() => void vi.useRealTimers());

async function start(webRoot?: string) {
  const { source, send } = feedWith(...[1, 2, 3].map((id) => mapMessage(id)));
  for (const id of [1, 2, 3])
    send(spatMessage(id, T0, [group(1, 'green', T0 + 12_000), group(2, 'red')]));
  const log = memoryLog();
  const city = await liveCityFeeds({}, log);
  const app = createServer({ signals: source, city }, { webRoot, log });
  onTestFinished(() => app.close());
  const get = (url: string, headers = {}) => app.inject({ url, headers });
  const post = (payload: any) =>
    app.inject({
      method: 'POST',
      url: '/events',
      payload,
      headers: { 'content-type': 'application/json' },
    });
  return { app, source, send, city, log, get, post };
}

const crossingsIn = (response: any) => [
  ...new Set(response.json().items.map((item: any) => item.approachId.split('-')[0])),
];

describe('/signals', () => {
  test('gives the asked crossings once each, and is never cached', async () => {
    const { get } = await start();
    const response = await get('/signals?crossingId=c3,c1,c3,nowhere,__proto__');
    expect(signalsAnswerSchema.parse(response.json())).toMatchObject({
      serverTime: '2026-03-10T10:20:00.000Z',
      origin: 'live',
      stale: false,
    });
    expect(response.json().items).toHaveLength(4);
    expect(crossingsIn(response)).toEqual(['c3', 'c1']);
    expect(response.headers).toMatchObject({
      'cache-control': 'no-store',
      'access-control-allow-origin': '*',
      'content-type': 'application/json; charset=utf-8',
    });
    expect(response.headers.etag).toBeUndefined();
  });

  test.each([
    ['?crossingId=c1%2Cc2', ['c1', 'c2']],
    ['?crossingId=c1&crossingId=c2', ['c1', 'c2']],
    ['?crossingId=', []],
    ['', ['c1', 'c2', 'c3']],
  ])('reads the query "%s"', async (query, crossings) => {
    expect(crossingsIn(await (await start()).get(`/signals${query}`))).toEqual(crossings);
  });

  test.each(['/signals?crossingId=c1', '/signals'])(
    '%s follows each message and the clock at once',
    async (url) => {
      const { get, send } = await start();
      const phase = async () => (await get(url)).json().items[0].phase;
      expect(await phase()).toBe('green');
      send(spatMessage(1, T0 + 1, [group(1, 'amber')]), T0 + 1);
      expect(await phase()).toBe('amber');
      vi.setSystemTime(T0 + 10_001);
      expect(await phase()).toBe('unknown');
    },
  );

  test('compresses the whole city, and builds it once for a crowd', async () => {
    const { get, source } = await start();
    const built = vi.spyOn(source, 'signals');
    const crowd = await Promise.all(
      Array.from({ length: 50 }, () => get('/signals', { 'accept-encoding': 'br, gzip' })),
    );
    expect(built.mock.calls.length).toBeLessThan(10);
    for (const { headers, rawPayload } of crowd) {
      expect(headers['content-encoding']).toBe('gzip');
      expect(JSON.parse(String(gunzipSync(rawPayload))).items).toHaveLength(6);
    }
    expect(
      (await get('/signals', { 'accept-encoding': 'gzip;q=0' })).headers['content-encoding'],
    ).toBeUndefined();
  });

  test('over a socket, where drivers take the fast path, the answers are the same', async () => {
    const { app, get, source } = await start();
    const origin = await app.listen({ host: '127.0.0.1', port: 0 });
    async function expectSame(query: string, status: number) {
      const url = `/signals?crossingId=${query}`;
      const [direct, routed] = [await fetch(origin + url), await get(url)];
      expect([direct.status, await direct.text()]).toEqual([status, routed.body]);
      for (const name of [
        'content-type',
        'content-length',
        'cache-control',
        'access-control-allow-origin',
      ]) {
        expect(direct.headers.get(name)).toBe(routed.headers[name]);
      }
      return routed.json();
    }
    for (const query of ['c1', 'c2,none,c1,c2', 'none', 'c1%2Cc3']) await expectSame(query, 200);
    await expectSame('c1,'.repeat(MAX_IDS_PER_REQUEST + 1), 400);

    const copy = source.signals(['c1'], T0);
    const signals = vi.spyOn(source, 'signals');
    signals.mockReturnValue({ ...copy, items: [{ ...copy.items[0]!, approachId: 'Vía 🚦' }] });
    expect((await expectSame('c1', 200)).items[0].approachId).toBe('Vía 🚦');
    signals.mockImplementation(() => {
      throw new Error('broken');
    });
    await expectSame('c1', 500);
  });

  test('refuses more ids than the limit', async () => {
    const { get } = await start();
    const ask = (count: number) =>
      get(`/signals?crossingId=${Array.from({ length: count }, (_, id) => `c${id}`)}`);
    expect((await ask(MAX_IDS_PER_REQUEST)).statusCode).toBe(200);
    const refusal = await ask(MAX_IDS_PER_REQUEST + 1);
    expect([refusal.statusCode, refusal.json().error]).toEqual([
      400,
      expect.stringContaining('at most 200'),
    ]);
  });

  test('a failure is logged without the request', async () => {
    const { get, source, log } = await start();
    vi.spyOn(source, 'signals').mockImplementation(() => {
      throw new Error('broken');
    });
    const response = await get('/signals?crossingId=c777');
    expect([response.statusCode, response.json()]).toEqual([500, { error: 'The server failed.' }]);
    expect(log.text()).toContain('broken');
    expect(log.text()).not.toMatch(/c777|127\.0\.0\.1/);
  });
});

describe('slow feeds', () => {
  test.each(['/alerts', '/zones', '/travel-times', '/car-parks'])(
    '%s says when it is off',
    async (url) => {
      const answer = (await (await start()).get(url)).json();
      expect(answer).toEqual({
        serverTime: '2026-03-10T10:20:00.000Z',
        origin: 'none',
        updatedAt: null,
        stale: false,
        items: [],
      });
    },
  );

  test('the ETag ignores the time, and a 304 still tells it', async () => {
    const { get, send } = await start();
    const first = await get('/crossings');
    expect(crossingsAnswerSchema.parse(first.json()).items).toHaveLength(3);
    vi.setSystemTime(T0 + 60_000);
    const again = () => get('/crossings', { 'if-none-match': first.headers.etag });
    expect(await again()).toMatchObject({
      statusCode: 304,
      body: '',
      headers: { etag: first.headers.etag, 'x-server-time': '2026-03-10T10:21:00.000Z' },
    });
    expect((await get('/crossings')).json().serverTime).toBe('2026-03-10T10:21:00.000Z');
    send(mapMessage(4));
    expect((await again()).json().items).toHaveLength(4);
  });

  test('the same items, gone stale, are a new answer', async () => {
    const { get, city } = await start();
    const { etag } = (await get('/alerts')).headers;
    const copy = city.alerts.read();
    vi.spyOn(city.alerts, 'read').mockReturnValue({ ...copy, stale: true });
    expect((await get('/alerts', { 'if-none-match': etag })).json().stale).toBe(true);
  });

  test("a change in one source's state is a new answer", async () => {
    const { get, city } = await start();
    const { etag } = (await get('/alerts')).headers;
    const sources = [{ name: 'incidents', state: 'waiting', updatedAt: null } as const];
    const copy = city.alerts.read();
    vi.spyOn(city.alerts, 'read').mockReturnValue({ ...copy, sources });
    expect((await get('/alerts', { 'if-none-match': etag })).json().sources).toEqual(sources);
  });

  test('a long answer is compressed', async () => {
    const { rawPayload } = await (await start()).get('/crossings', { 'accept-encoding': 'gzip' });
    expect(JSON.parse(String(gunzipSync(rawPayload))).items).toHaveLength(3);
  });

  test('a page on another origin may send and read ETags', async () => {
    const { app, get } = await start();
    const preflight = await app.inject({ method: 'OPTIONS', url: '/alerts' });
    expect(preflight.headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'content-type, if-none-match',
    });
    expect((await get('/alerts')).headers['access-control-expose-headers']).toBe(
      'etag, x-server-time',
    );
  });
});

describe('/events', () => {
  const usage = async (get: any) =>
    (await get('/metrics')).body.split('\n').filter((line: string) => line.startsWith('tla_usage'));

  test('keeps totals by kind and known crossing, and nothing else', async () => {
    const { get, post, log } = await start();
    const events = [
      { kind: 'greenPass', crossingId: 'c1' },
      { kind: 'greenPass', crossingId: 'c1' },
      { kind: 'stopped', crossingId: 'my home"}' },
      { kind: 'appOpened' },
    ];
    expect((await post({ deviceId: 'device-123', events })).statusCode).toBe(204);
    expect(await usage(get)).toEqual([
      'tla_usage_events_total{kind="greenPass",crossing="c1"} 2',
      'tla_usage_events_total{kind="stopped",crossing=""} 1',
      'tla_usage_events_total{kind="appOpened",crossing=""} 1',
    ]);
    expect((await get('/metrics')).body + (await get('/status')).body + log.text()).not.toMatch(
      /device-123|my home/,
    );
  });

  test('refuses batches past the rate limit, whoever sends them, until the next second', async () => {
    const { app, get, post, log } = await start();
    const payload = { deviceId: 'd', events: [{ kind: 'appOpened' }] };
    for (let sent = 0; sent < MAX_BATCHES_PER_SECOND; sent += 1) await post(payload);
    const refusal = await app.inject({
      method: 'POST',
      url: '/events',
      payload,
      remoteAddress: '127.0.0.2',
    });
    expect(refusal).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '1', 'access-control-allow-origin': '*' },
    });
    expect(refusal.json()).toEqual({ error: expect.stringContaining('Rate limit') });
    expect(await usage(get)).toEqual([expect.stringMatching(` ${MAX_BATCHES_PER_SECOND}$`)]);
    expect(log.text()).toBe('');
    vi.setSystemTime(T0 + 1_000);
    expect((await post(payload)).statusCode).toBe(204);
  });

  test.each([
    [
      'an unknown kind',
      { deviceId: 'd', events: [{ kind: 'appOpened' }, { kind: 'sped' }] },
      400,
      'events.1.kind',
    ],
    [
      'too many events',
      { deviceId: 'd', events: Array(501).fill({ kind: 'stopped' }) },
      400,
      '500',
    ],
    ['broken JSON', '{"deviceId":', 400, 'JSON'],
    ['too large a body', { deviceId: 'x'.repeat(70_000), events: [] }, 413, 'too large'],
  ])('refuses %s, and counts none of it', async (_what, body, status, cause) => {
    const { get, post } = await start();
    const response = await post(body);
    expect([response.statusCode, response.json().error]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
    expect(await usage(get)).toEqual([]);
  });
});

test('a page on another origin may read /status, and not /metrics', async () => {
  const { get } = await start();
  const allowed = async (url: string) =>
    (await get(url, { origin: 'https://page.example' })).headers['access-control-allow-origin'];
  expect([await allowed('/status'), await allowed('/metrics')]).toEqual(['*', undefined]);
});

test('/status and /metrics tell the truth about a feed that has stopped', async () => {
  const { get, send } = await start();
  expect((await get('/status')).json()).toMatchObject({
    healthy: true,
    feeds: { signals: { state: 'ok' }, alerts: { state: 'off' } },
  });
  send(spatMessage(1, T0 - 3_600_000, []));
  vi.setSystemTime(T0 + 12_000);
  expect((await get('/status')).json()).toMatchObject({
    healthy: false,
    feeds: {
      signals: {
        state: 'stale',
        rejected: 1,
        lastError: "c1: the message's time is 1 hour behind the server's",
      },
    },
    signalFeed: { messages: 7, crossings: 3, silentCrossings: ['c1', 'c2', 'c3'] },
  });
  const metrics = await get('/metrics');
  expect(metrics.headers['content-type']).toContain('text/plain');
  expect(metrics.body.split('\n')).toEqual(
    expect.arrayContaining([
      'tla_feed_up{feed="signals"} 0',
      'tla_feed_age_seconds{feed="signals"} 12',
      'tla_signal_messages_rejected_total{reason="wrongTime"} 1',
      'tla_crossings_silent 3',
      'tla_countdowns_shown_total 0',
    ]),
  );
});

test("/status and /metrics name a crossing's fault", async () => {
  const { get, send } = await start();
  send(spatMessage(2, T0 + 1, [group(1, 'green'), group(1, 'red'), group(2, 'red')]));
  const { faults } = (await get('/status')).json().signalFeed;
  expect(faults).toMatchObject([{ crossingId: 'c2', problem: expect.any(String) }]);
  expect((await get('/metrics')).body).toContain(`tla_crossing_faults{kind="${faults[0].kind}"} 1`);
});

describe('the web app', () => {
  const bundle = `/js/entry-${'a'.repeat(32)}.js`;
  const script = 'console.log("app");'.repeat(200);
  const page = { accept: 'text/html' };
  const gzip = { 'accept-encoding': 'gzip' };

  function webRoot() {
    const outside = testFolder();
    const root = path.join(outside, 'web');
    mkdirSync(path.join(root, 'js'), { recursive: true });
    writeFileSync(path.join(outside, 'private.txt'), 'private');
    writeFileSync(path.join(root, 'index.html'), '<title>app</title>');
    writeFileSync(path.join(root, 'worker.mjs'), script);
    writeFileSync(root + bundle, script);
    writeFileSync(`${root}${bundle}.gz`, gzipSync('made at build time'));
    return root;
  }

  test.each(['/', '/car', '/crossing/c49-648', '/crossing/u42.230000_-8.720000'])(
    '%s is the app',
    async (url) => {
      const response = await (await start(webRoot())).get(url, page);
      expect(response).toMatchObject({
        statusCode: 200,
        body: '<title>app</title>',
        headers: { 'cache-control': 'no-cache' },
      });
    },
  );

  test('a file that is missing, or outside the folder, is not served', async () => {
    const { get } = await start(webRoot());
    expect((await get('/js/gone.js')).statusCode).toBe(404);
    expect((await get('/signal', { accept: 'application/json' })).statusCode).toBe(404);
    expect((await get('/car')).statusCode).toBe(200);
    expect((await get('/..%2fprivate.txt')).statusCode).toBeGreaterThanOrEqual(400);
  });

  test('files are compressed, from the build where it did so', async () => {
    const { get } = await start(webRoot());
    const built = await get(bundle, gzip);
    expect(String(gunzipSync(built.rawPayload))).toBe('made at build time');
    expect(built.headers['cache-control']).toContain('immutable');
    expect(String(gunzipSync((await get('/worker.mjs', gzip)).rawPayload))).toBe(script);
  });

  test('with none built, the API still answers', async () => {
    const { get } = await start();
    expect([(await get('/', page)).statusCode, (await get('/status')).statusCode]).toEqual([
      404, 200,
    ]);
  });
});
