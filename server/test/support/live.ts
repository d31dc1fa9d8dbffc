import { Aedes } from 'aedes';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { freePort, scratchFolder } from './processes.ts';

export function testFolder() {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function memoryLog() {
  const lines: string[] = [];
  const write = (...parts: unknown[]) => void lines.push(JSON.stringify(parts));
  return { info: write, warn: write, error: write, text: () => lines.join('\n') };
}

export async function startBroker(options: object = {}, wantedPort?: number) {
  const port = wantedPort ?? (await freePort());
  const aedes = await Aedes.createBroker(options);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    aedes.handle(socket);
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  async function stop() {
    if (!server.listening) return;
    sockets.forEach((socket) => socket.destroy());
    await Promise.all([
      once(server.close(), 'close'),
      new Promise<void>((done) => aedes.close(done)),
    ]);
  }
  onTestFinished(stop);
  return {
    port,
    url: `mqtt://127.0.0.1:${port}`,
    sockets,
    stop,
    subscribed: new Promise((resolve) => aedes.once('subscribe', resolve)),
    publish(message: object | string, { topic = 'city/signals', retain = false } = {}) {
      const payload = typeof message === 'string' ? message : JSON.stringify(message);
      const packet = { cmd: 'publish', topic, payload, retain, qos: 0, dup: false } as const;
      return new Promise((done) => aedes.publish(packet, done));
    },
  };
}
