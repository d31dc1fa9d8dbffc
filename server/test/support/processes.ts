import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), 'tla-'));

/** Resolves with the first truthy result. A throw counts as "not yet". */
export async function until<Result>(check: () => Result | Promise<Result>, timeoutMs = 45_000) {
  const deadline = performance.now() + timeoutMs;
  let cause: unknown;
  while (performance.now() < deadline) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${check}`, { cause });
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export const untilListening = (port: number) =>
  until(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    return socket.destroy();
  });

/** The process gets no setting but those in `env`. */
export function launch([command, ...args]: readonly [string, ...string[]], env: object = {}) {
  const child = spawn(command, args, { env: { PATH: process.env.PATH, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return {
    child,
    output,
    exited,
    /** The address that a server prints once it listens. */
    address: () => until(() => /http:\/\/\S+(?=\n)/.exec(output.stdout)?.[0]),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function startMosquitto(program: string, folder: string, port: number, more = '') {
  const config = path.join(folder, 'mosquitto.conf');
  const lines = [
    `listener ${port} 127.0.0.1`,
    more,
    'allow_anonymous true',
    'set_tcp_nodelay true',
  ];
  writeFileSync(config, `${lines.join('\n')}\n`);
  const broker = launch([program, '-c', config]);
  await untilListening(port);
  return broker;
}
