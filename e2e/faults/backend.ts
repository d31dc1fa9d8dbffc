import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  freePort,
  launch,
  scratchFolder,
  startMosquitto,
  until,
} from '../../server/test/support/processes.ts';

const CLI = fileURLToPath(new URL('../../cli/src/main.ts', import.meta.url));
const PRELOADS = ['--import', 'tsx', '--import', new URL('serverClock.js', import.meta.url).href];

type Process = ReturnType<typeof launch>;

/** Mosquitto and the `serve` command, each on a port that it keeps through a restart. */
export async function backendOver(mosquitto: string) {
  const folder = scratchFolder();
  const brokerPort = await freePort();
  const PORT = await freePort();
  const brokerUrl = `mqtt://127.0.0.1:${brokerPort}`;
  let broker: Process | undefined;
  let server: Process | undefined;

  const backend = {
    url: `http://127.0.0.1:${PORT}`,
    brokerUrl,
    async startBroker() {
      broker = await startMosquitto(mosquitto, folder, brokerPort);
    },
    async startServer() {
      const env = { PORT, MQTT_URL: brokerUrl, DATA_DIR: folder };
      server = launch([process.execPath, ...PRELOADS, CLI, 'serve'], env);
      await server.address();
    },
    killBroker: () => broker?.stop('SIGKILL'),
    killServer: () => server?.stop('SIGKILL'),
    async setServerClock(offByMs: number) {
      const { child, output } = server!;
      const before = output.stdout;
      child.stdin.write(String(offByMs));
      await until(() => output.stdout !== before);
    },
    async stop() {
      await Promise.all([backend.killBroker(), backend.killServer()]);
      rmSync(folder, { recursive: true, force: true });
    },
  };
  return backend;
}
