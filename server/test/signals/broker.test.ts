import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_MESSAGE_BYTES } from '../../src/limits.ts';
import { backendSettings } from '../../src/settings.ts';
import { liveSignals } from '../../src/liveSignals.ts';
import { memoryLog, startBroker } from '../support/live.ts';
import { group, mapMessage, spatMessage } from '../support/messages.ts';
import { freePort, until } from '../support/processes.ts';

async function serve(env: Record<string, string>) {
  const log = memoryLog();
  const source = await liveSignals(backendSettings(env), log);
  onTestFinished(() => source.close());
  const phase = (now = Date.now()) => source.signals(['c1'], now).items[0]?.phase;
  return { source, log, phase };
}

const showing = (phase: string) => spatMessage(1, Date.now(), [group(1, phase)]);

test('a lost broker ends in unknown, and the feed comes back with it', async () => {
  const first = await startBroker();
  const { source, phase } = await serve({ MQTT_URL: first.url });
  expect(source.health().state).toBe('waiting');
  expect(source.crossings.read()).toMatchObject({ updatedAt: null, stale: true });
  await first.subscribed;
  await first.publish(mapMessage(1));
  await first.publish(showing('green'));
  await until(() => phase() === 'green');
  expect(source.health()).toMatchObject({ origin: 'live', state: 'ok', lastError: null });

  await first.stop();
  await until(() => source.health().lastError?.startsWith('no link to the broker'));
  expect(source.health().state).toBe('stale');
  expect(phase(Date.now() + 10_000)).toBe('unknown');

  const second = await startBroker({}, first.port);
  await second.subscribed;
  await second.publish(showing('red'));
  await until(() => phase() === 'red');
  expect(source.health()).toMatchObject({ state: 'ok', lastError: null });
});

test("a colour from before the server's clock was set back never returns", async () => {
  const broker = await startBroker();
  const { phase } = await serve({ MQTT_URL: broker.url });
  await broker.subscribed;
  await broker.publish(mapMessage(1));
  await broker.publish(showing('green'));
  await until(() => phase() === 'green');

  const realNow = Date.now;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => realNow() - 6_000);
  onTestFinished(() => clock.mockRestore());
  expect([phase(), phase(realNow())]).toEqual([undefined, undefined]);
  await broker.publish(showing('red'));
  await until(() => phase() === 'red');
});

test('a broker that starts late is found', async () => {
  const port = await freePort();
  const { source } = await serve({ MQTT_URL: `mqtt://127.0.0.1:${port}` });
  await until(() => source.health().lastError?.includes('ECONNREFUSED'));
  await (
    await startBroker({}, port)
  ).subscribed;
  expect(source.health().lastError).toBeNull();
});

test('a link that dies without closing is given up and made again', async () => {
  const broker = await startBroker();
  const { log } = await serve({ MQTT_URL: broker.url });
  await broker.subscribed;
  for (const socket of broker.sockets) socket.write = () => true;
  await until(() => broker.sockets.size > 1);
  expect(log.text()).toContain('Keepalive timeout');
});

test('a retained MAP is used, and a retained green is not', async () => {
  const broker = await startBroker();
  await broker.publish(mapMessage(1), { topic: 'map/1', retain: true });
  await broker.publish(spatMessage(1, null, [group(1, 'green')]), {
    topic: 'spat/1',
    retain: true,
  });
  const { source, phase } = await serve({ MQTT_URL: broker.url, MQTT_TOPICS: 'map/+, spat/#' });
  expect(await until(phase)).toBe('unknown');
  expect(source.report!().rejected).toEqual({ retained: 1 });
});

test('credentials reach the broker and no log, and a refused login is tried again', async () => {
  const logins: string[] = [];
  const authenticate = (_client: any, user: string, password: Buffer, done: any) =>
    done(null, logins.push(`${user} ${password}`) > 2);
  const broker = await startBroker({ authenticate });
  const { source, log } = await serve({
    MQTT_URL: `mqtt://operator:s3cr%40t%2F@127.0.0.1:${broker.port}`,
  });
  const refusal = await until(() => source.health().lastError);
  await broker.subscribed;
  expect(logins[0]).toBe('operator s3cr@t/');
  expect(refusal).toMatch(/Not authorized/i);
  expect(refusal + log.text()).not.toMatch(/operator|s3cr/);
});

test('a refused topic is reported and asked for again', async () => {
  let allowed = false;
  const broker = await startBroker({
    authorizeSubscribe: (_client: any, topic: any, done: any) => done(null, allowed ? topic : null),
  });
  await broker.publish(mapMessage(1), { topic: 'map', retain: true });
  const { source } = await serve({ MQTT_URL: broker.url, MQTT_TOPICS: 'map' });
  expect(await until(() => source.health().lastError)).toBe('the broker refuses map');
  allowed = true;
  await until(() => source.crossings.read().items.length === 1 && !source.health().lastError);
});

test('bad messages are counted by reason and logged once, and the good ones go on', async () => {
  const broker = await startBroker();
  const { source, log, phase } = await serve({ MQTT_URL: broker.url });
  await broker.subscribed;
  const tooLarge = { ...mapMessage(2), padding: 'x'.repeat(MAX_MESSAGE_BYTES) };
  for (const bad of [
    '{"spat":',
    '\u0000',
    'null',
    { cam: {} },
    { spat: { intersections: 3 } },
    tooLarge,
  ])
    await broker.publish(bad);
  await broker.publish(`\uFEFF${JSON.stringify(mapMessage(1), null, 2)}\r\n`);
  await broker.publish(showing('red'));
  await until(() => source.report!().messages === 8);
  expect(phase()).toBe('red');
  expect(source.report!()).toMatchObject({
    crossings: 1,
    rejected: { notJson: 1, notSignalMessage: 2, malformed: 2, tooLarge: 1 },
  });
  expect(log.text().match(/malformed/g)).toHaveLength(1);
});

test('with no broker set, the feed is off and has nothing', async () => {
  const { source } = await serve({});
  const nothing = { origin: 'none', updatedAt: null, stale: false, items: [] };
  expect([source.signals(null, Date.now()), source.crossings.read()]).toEqual([nothing, nothing]);
  expect(source.health().state).toBe('off');
});
