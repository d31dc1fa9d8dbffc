import { backendSettings, createLog, listenSettings, liveBackend } from '@tla/server';
import { listen } from './listen.ts';

export async function serve() {
  const address = listenSettings(process.env);
  const log = createLog();
  await listen(await liveBackend(backendSettings(process.env), log), address, log);
}
