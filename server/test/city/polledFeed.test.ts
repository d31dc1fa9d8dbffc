import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { offFeed } from '../../src/feedHealth.ts';
import { mergeAlerts } from '../../src/feeds/alerts.ts';
import { poll } from '../../src/feeds/polledFeed.ts';
import { localSource, quietLog, until } from './fixtures.ts';

const HOUR = 3_600_000;
const RECENT = Date.now() - 60_000;
const copy = (content: string[], more = {}) =>
  JSON.stringify({ content, updatedAt: RECENT, skipped: [], ...more });

function follow(url: string, more = {}, log = quietLog()) {
  const read = async (body: any) => JSON.parse(await text(body));
  const source = { name: 'test', url, everyMs: 5, timeoutMs: 20_000, maxBytes: 1000, read };
  const poller = poll<string[]>({ ...source, ...more }, log);
  onTestFinished(poller.close);
  return Object.assign(
    poller.feed((content) => content),
    { close: poller.close },
  );
}
const reaches = (feed: any, state: string) => until(() => feed.health().state === state);

test('before its first copy a feed is stale, with no time', async () => {
  const { url } = await localSource({ feed: () => {} });
  const feed = follow(`${url}/feed`);
  expect(feed.read()).toEqual({ origin: 'live', updatedAt: null, stale: true, items: [] });
});

test.each([
  ['a refusal', 503, /answered 503/],
  ['an empty body', '', /empty/],
  ['an unreadable body', '<html>', /JSON/],
  ['a body over the limit', 'x'.repeat(1001), /over the limit/],
  ['an endless body', (response: any) => response.write('x'.repeat(1001)), /over the limit/],
  [
    'a body that unpacks past the limit',
    (response: any) =>
      response.setHeader('content-encoding', 'gzip').end(gzipSync(' '.repeat(1e5))),
    /over the limit/,
  ],
  ['an answer that is mostly bad', copy([], { fault: 'bad rows' }), /bad rows/],
  ['an answer with no time', copy([], { updatedAt: null }), /no time/],
  ['an answer from the future', copy([], { updatedAt: RECENT + 5 * HOUR }), /in the future/],
  ['a dropped connection', (response: any) => response.destroy(), /fetch failed/],
])('%s keeps the last good copy, stale, until the source is back', async (_, fault, cause) => {
  const { url, answers } = await localSource({ feed: copy(['a']) });
  const feed = follow(`${url}/feed`);
  await reaches(feed, 'ok');
  const good = feed.read();
  expect(good).toMatchObject({ stale: false, updatedAt: new Date(RECENT).toISOString() });

  answers.feed = fault;
  await reaches(feed, 'stale');
  expect(feed.read()).toEqual({ ...good, stale: true });
  expect(feed.health().lastError).toMatch(cause);

  answers.feed = copy(['b']);
  await reaches(feed, 'ok');
  expect(feed.read()).toMatchObject({ stale: false, items: ['b'] });
});

test.each([
  ['never answers', () => {}],
  ['stalls in its body', (response: any) => response.write('{')],
])('a source that %s times out', async (_, feedAnswer) => {
  const { url } = await localSource({ feed: feedAnswer });
  const feed = follow(`${url}/feed`, { timeoutMs: 50 });
  expect(await until(() => feed.health().lastError)).toMatch(/no whole answer within/);
});

test.each([
  ['an old time', { updatedAt: RECENT - HOUR }, /stopped renewing/],
  ['no time', { updatedAt: null }, /no time/],
  ['mostly bad rows', { fault: 'bad rows' }, /bad rows/],
])('a first answer with %s is served, but stale', async (_, more, cause) => {
  const { url } = await localSource({ feed: copy(['a'], more) });
  const feed = follow(`${url}/feed`);
  await until(() => feed.health().lastError);
  expect(feed.read()).toMatchObject({ stale: true, items: ['a'] });
  expect(feed.health().lastError).toMatch(cause);
});

test('a patched answer replaces the last good copy, but not its time', async () => {
  const { url, answers } = await localSource({ feed: copy(['a']) });
  const feed = follow(`${url}/feed`);
  await reaches(feed, 'ok');
  const good = feed.read();
  answers.feed = copy(['a', 'b'], { updatedAt: RECENT + 1000, fault: 'bad', patched: true });
  await reaches(feed, 'stale');
  expect(feed.read()).toEqual({ ...good, stale: true, items: ['a', 'b'] });
});

test('an answer with no time of its own is dated by Last-Modified', async () => {
  const modified = new Date(RECENT).toUTCString();
  const body = copy([], { updatedAt: null });
  const { url } = await localSource({
    feed: (response: any) => response.setHeader('last-modified', modified).end(body),
  });
  const feed = follow(`${url}/feed`);
  await reaches(feed, 'ok');
  expect(feed.read().updatedAt).toBe(new Date(modified).toISOString());
});

test('skipped rows add up, and an unchanged copy stays one array', async () => {
  const { url } = await localSource({ feed: copy(['a'], { skipped: ['row 2: bad'] }) });
  const feed = follow(`${url}/feed`);
  await reaches(feed, 'ok');
  const { items } = feed.read();
  const { rejected } = feed.health();
  await until(() => feed.health().rejected > rejected);
  expect(feed.read().items).toBe(items);
});

test('an outage is logged once, and a key in the URL is never shown', async () => {
  const { url } = await localSource({});
  const log = quietLog();
  const feed = follow(url.replace('//', '//user:secret@'), {}, log);
  await until(() => feed.health().lastError);
  await feed.close();
  expect(log.warn).toHaveBeenCalledOnce();
  expect(JSON.stringify([feed.health(), log.warn.mock.calls])).not.toContain('secret');
});

test('alerts are stale while either source is down, and as old as the older', async () => {
  const { url, answers } = await localSource({ one: copy(['a']), two: 500 });
  const [one, two] = [follow(`${url}/one`), follow(`${url}/two`)];
  const merged = mergeAlerts({ incidents: one, traffic: two });
  await until(() => one.health().state === 'ok' && two.health().lastError);
  expect(merged.read()).toMatchObject({
    stale: true,
    updatedAt: null,
    items: ['a'],
    sources: [{ state: 'ok' }, { state: 'waiting' }],
  });
  expect(merged.health().lastError).toBe('traffic: the source answered 500');

  answers.two = copy(['b'], { updatedAt: RECENT - 1000 });
  await reaches(merged, 'ok');
  const updatedAt = new Date(RECENT - 1000).toISOString();
  expect(merged.read()).toMatchObject({ stale: false, updatedAt, items: ['a', 'b'] });

  answers.one = 500;
  await reaches(merged, 'stale');
  expect(merged.read()).toMatchObject({ stale: true, items: ['a', 'b'] });
});

test('an alert source that is off is named, and makes nothing stale', async () => {
  const { url } = await localSource({ feed: copy([]) });
  const merged = mergeAlerts({ incidents: offFeed(), traffic: follow(`${url}/feed`) });
  await reaches(merged, 'ok');
  expect(merged.read()).toMatchObject({
    stale: false,
    sources: [
      { name: 'incidents', state: 'off', credit: undefined },
      { name: 'traffic', state: 'ok' },
    ],
  });
});
