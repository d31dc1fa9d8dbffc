import { once } from 'node:events';
import { connect, type AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { boundedServer, MAX_PIPELINED_REQUESTS } from '../../src/http/boundedServer.ts';

/** More than the kernel takes for a client that does not read. */
const LARGE = Buffer.alloc(32 * 2 ** 20);
const NEVER_MS = 600_000;

const request = (url: string, headers = '') =>
  `GET ${url} HTTP/1.1\r\nHost: test\r\n${headers}\r\n`;

async function connected(timeouts: { stallMs: number; idleMs: number }) {
  const answered: string[] = [];
  const server = boundedServer(({ url = '' }, response) => {
    answered.push(url);
    response.end(url === '/large' ? LARGE : `<${url}>`);
  }, timeouts).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = connect((server.address() as AddressInfo).port, '127.0.0.1').on('error', () => {});
  onTestFinished(() => {
    client.destroy();
    server.close();
  });
  const [socket] = await once(server, 'connection');
  return { client, socket, answered, dropped: new Promise((done) => socket.on('close', done)) };
}

test('pipelined requests are answered in order', async () => {
  const { client } = await connected({ stallMs: NEVER_MS, idleMs: 2 * NEVER_MS });
  const urls = Array.from({ length: MAX_PIPELINED_REQUESTS }, (_, index) => `/${index}`);
  client.write(
    urls.map((url) => request(url)).join('') + request('/last', 'Connection: close\r\n'),
  );
  expect((await text(client)).match(/(?<=<).*?(?=>)/g)).toEqual([...urls, '/last']);
});

test('a client that pipelines past the limit is dropped at once', async () => {
  const { client, answered, dropped } = await connected({
    stallMs: NEVER_MS,
    idleMs: 2 * NEVER_MS,
  });
  client.write(request('/large').repeat(10 * MAX_PIPELINED_REQUESTS));
  await dropped;
  expect(answered).toHaveLength(1);
});

test('a client that reads nothing costs one answer and is dropped, also after a rest', async () => {
  const { client, socket, answered, dropped } = await connected({ stallMs: 50, idleMs: NEVER_MS });
  await once(socket, 'timeout');
  client.write(request('/large').repeat(20));
  await dropped;
  expect(answered).toHaveLength(1);
});

test('an idle connection outlasts a stalled one, and is closed in the end', async () => {
  const { client, socket, dropped } = await connected({ stallMs: 50, idleMs: 1_000 });
  client.resume().write(request('/first'));
  await once(socket, 'timeout');
  await sleep(200);
  expect(socket.destroyed).toBe(false);
  await dropped;
});
