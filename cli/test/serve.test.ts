import { connectAsync } from 'mqtt';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { mosquittoPath, nginxPath } from '../../e2e/support/needs.ts';
import { startBroker, testFolder } from '../../server/test/support/live.ts';
import { group, mapMessage, spatMessage } from '../../server/test/support/messages.ts';
import {
  freePort,
  launch,
  startMosquitto,
  until,
  untilListening,
} from '../../server/test/support/processes.ts';
import { certificateIn } from './certificates.ts';
import { command, getJson } from './commands.ts';

const mosquitto = mosquittoPath();
const nginx = nginxPath();
const SLOW = { timeout: 180_000 };

const showing = (phase: string) => spatMessage(7001, Date.now(), [group(1, phase)]);
const phaseAt = async (url: string) =>
  (await getJson(`${url}/signals?crossingId=c7001`)).items[0]?.phase;

test('a bad setting or a port in use stops the start with a clear message', async () => {
  const { port, url } = await startBroker();
  const busy = command(['serve'], { PORT: port, MQTT_URL: url });
  const mistyped = command(['serve'], { MQTT_URL: 'mqt://user:secret@127.0.0.1' });
  expect([await busy.exited, await mistyped.exited]).toEqual([1, 1]);
  expect(busy.output.stderr).toContain(`Port ${port} is already in use`);
  expect(mistyped.output.stderr).toMatch(
    /^traffic-light-assistant: MQTT_URL: must look like .*\n$/,
  );
  expect(mistyped.output.stderr).not.toContain('secret');
});

test('a mistyped command is named, and starts no demo', async () => {
  const { exited, output } = command(['chek', 'pilot.jsonl']);
  expect(await exited).toBe(1);
  expect(output.stderr).toMatch(/unknown command 'chek'.*Did you mean check/s);
});

test('the password is not logged, even under DEBUG', async () => {
  const broker = await startBroker();
  const server = command(['serve'], {
    MQTT_URL: broker.url.replace('//', '//user:hunter2@'),
    DEBUG: '*',
  });
  await Promise.all([broker.subscribed, server.address()]);
  await server.stop();
  expect(server.output.stderr).toContain('Connected to the broker');
  expect(server.output.stdout + server.output.stderr).not.toContain('hunter2');
});

test('crossings survive a kill, and a stop saves and exits cleanly', SLOW, async () => {
  const broker = await startBroker();
  const env = { MQTT_URL: broker.url, DATA_DIR: testFolder() };
  const saved = (name: string) => readFileSync(path.join(env.DATA_DIR, name), 'utf8');
  const first = command(['serve'], env);
  await broker.subscribed;
  await broker.publish(mapMessage(7001));
  await until(() => saved('crossings.jsonl').includes('7001'));
  await first.stop('SIGKILL');

  const second = command(['serve'], env);
  const url = await second.address();
  expect(await getJson(`${url}/crossings`)).toMatchObject({
    origin: 'live',
    items: [{ id: 'c7001' }],
  });
  await until(async () => {
    await broker.publish(showing('red'));
    return (await phaseAt(url)) === 'red';
  });
  expect(await second.stop()).toBe(0);
  expect(saved('forecast.jsonl')).toContain('c7001');
  expect(second.output.stderr).not.toContain('c7001');
});

test(
  'a second server on one DATA_DIR refuses to start, even while the first is suspended',
  SLOW,
  async () => {
    const env = { MQTT_URL: (await startBroker()).url, DATA_DIR: testFolder() };
    const first = command(['serve'], env);
    await first.address();
    first.child.kill('SIGSTOP');
    const second = command(['serve'], env);
    expect(await second.exited).toBe(1);
    expect(second.output.stderr).toContain(`DATA_DIR ${env.DATA_DIR} is in use by another server`);
    first.child.kill('SIGCONT');
    expect(await first.stop()).toBe(0);
  },
);

test('saves that fail show in /status, /metrics and the exit code', SLOW, async () => {
  const broker = await startBroker();
  const DATA_DIR = testFolder();
  mkdirSync(path.join(DATA_DIR, 'crossings.jsonl.new'));
  const server = command(['serve'], { MQTT_URL: broker.url, DATA_DIR });
  const [url] = await Promise.all([server.address(), broker.subscribed]);
  await broker.publish(showing('red'));
  await broker.publish(mapMessage(7001));
  await until(async () => (await getJson(`${url}/status`)).saveError);
  expect(await getJson(`${url}/status`)).toMatchObject({
    healthy: false,
    saveError: 'crossings.jsonl was not saved: EISDIR',
    feeds: { signals: { state: 'ok' }, crossings: { state: 'ok' } },
  });
  expect(await (await fetch(`${url}/metrics`)).text()).toContain('tla_saves_failing 1');
  expect(await server.stop()).toBe(1);
  expect(server.output.stderr).toMatch(/crossings.jsonl was not saved: EISDIR\n$/);
});

test.skipIf(!mosquitto)(
  'Mosquitto over TLS: green, unknown when it stops, and back',
  SLOW,
  async () => {
    const folder = testFolder();
    const { cert, key } = certificateIn(folder);
    const port = await freePort();
    const MQTT_URL = `mqtts://127.0.0.1:${port}`;
    async function brokerShowing(phase: string, url: string) {
      const broker = await startMosquitto(
        mosquitto!,
        folder,
        port,
        `certfile ${cert}\nkeyfile ${key}`,
      );
      onTestFinished(async () => void (await broker.stop()));
      const city = await connectAsync(MQTT_URL, { ca: readFileSync(cert) });
      await city.publishAsync('map/7001', JSON.stringify(mapMessage(7001)), { retain: true });
      await until(async () => {
        await city.publishAsync('spat/7001', JSON.stringify(showing(phase)));
        return (await phaseAt(url)) === phase;
      });
      await city.endAsync();
      return broker;
    }

    const url = await command(['serve'], {
      MQTT_URL,
      MQTT_TOPICS: 'map/+,spat/+',
      NODE_EXTRA_CA_CERTS: cert,
    }).address();
    const distrustful = await command(['serve'], { MQTT_URL }).address();
    const broker = await brokerShowing('green', url);
    await until(async () =>
      /self.signed/.test((await getJson(`${distrustful}/status`)).feeds.signals.lastError),
    );
    await broker.stop();

    const greenAges: number[] = [0];
    await until(async () => {
      const { serverTime, items } = await getJson(`${url}/signals?crossingId=c7001`);
      if (items[0].phase === 'green')
        greenAges.push(Date.parse(serverTime) - Date.parse(items[0].observedAt));
      return items[0].phase === 'unknown';
    });
    expect(Math.max(...greenAges)).toBeLessThan(10_000);
    expect((await getJson(`${url}/status`)).feeds.signals.state).toBe('stale');
    await brokerShowing('red', url);
  },
);

test.skipIf(!nginx)(
  'the documented nginx recipe outlives a server, and logs no driver',
  SLOW,
  async () => {
    const folder = testFolder();
    const { cert, key } = certificateIn(folder);
    const broker = await startBroker();
    await broker.publish(mapMessage(7001), { topic: 'map', retain: true });
    const servers = ['a', 'b'].map((name) =>
      command(['serve'], { MQTT_URL: broker.url, DATA_DIR: path.join(folder, name) }),
    );
    const urls = await Promise.all(servers.map((server) => server.address()));
    await until(async () => {
      await broker.publish(showing('green'));
      return String(await Promise.all(urls.map(phaseAt))) === 'green,green';
    });

    const port = await freePort();
    const recipe = /```nginx\n(.*?)```/s
      .exec(readFileSync('docs/connecting.md', 'utf8'))![1]!
      .replace('127.0.0.1:8081', new URL(urls[0]!).host)
      .replace('127.0.0.1:8082', new URL(urls[1]!).host)
      .replace('listen 443', `listen 127.0.0.1:${port}`)
      .replace(/\S+fullchain\.pem/, cert)
      .replace(/\S+privkey\.pem/, key);
    const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
      (kind) => `${kind}_temp_path ${kind};`,
    );
    const config = path.join(folder, 'nginx.conf');
    writeFileSync(
      config,
      `daemon off; pid nginx.pid; error_log error.log info; events {} http { access_log access.log; ${temporary.join(' ')}\n${recipe} }`,
    );
    const proxy = launch([nginx!, '-p', folder, '-e', 'error.log', '-c', config]);
    onTestFinished(async () => void (await proxy.stop()));
    await untilListening(port);

    const ask = async (route: string) =>
      (
        await once(
          get(`https://127.0.0.1:${port}${route}`, { ca: readFileSync(cert), agent: false }),
          'response',
        )
      )[0];
    const askAsDrivers = async () => {
      for (let driver = 0; driver < 6; driver += 1) {
        expect(await json(await ask('/signals?crossingId=c7001'))).toMatchObject({
          origin: 'live',
          items: [{ signalGroup: 1 }],
        });
      }
    };
    await askAsDrivers();
    expect((await ask('/metrics')).resume().statusCode).toBe(404);
    await servers[0]!.stop('SIGKILL');
    await askAsDrivers();

    await proxy.stop();
    const logs = ['access.log', 'error.log'].map((name) =>
      readFileSync(path.join(folder, name), 'utf8'),
    );
    expect(logs.join() + servers.map(({ output }) => output.stderr).join()).not.toMatch(
      /7001|client: /,
    );
  },
);
