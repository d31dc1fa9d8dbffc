import { createServer, type Backend, type ListenSettings, type Log } from '@tla/server';
import type { AddressInfo } from 'node:net';
import { findWebRoot } from './paths.ts';
import { stopSignal } from './stopSignal.ts';

/** After a restart, every driver connects again within a second. */
const BACKLOG = 16_384;

function explain(error: NodeJS.ErrnoException, { HOST, PORT }: ListenSettings) {
  if (error.code === 'EADDRINUSE') return `Port ${PORT} is already in use. Set PORT to another.`;
  if (error.code === 'EACCES')
    return `This user may not listen on port ${PORT}. Set PORT to another.`;
  return `Cannot listen on HOST ${HOST}: ${error.message}`;
}

/** Prints the address and serves until told to stop, then closes the feeds, which save. */
export async function listen(backend: Backend, settings: ListenSettings, log: Log) {
  const webRoot = findWebRoot();
  const app = createServer(backend, { webRoot, log });
  const stopped = stopSignal();
  try {
    await app
      .listen({ host: settings.HOST, port: settings.PORT, backlog: BACKLOG })
      .catch((error) => {
        throw new Error(explain(error, settings));
      });
    const { address, family, port } = app.server.address() as AddressInfo;
    const host = family === 'IPv6' ? `[${address}]` : address;
    if (!webRoot) log.warn('The web app is not built, so only the API is served.');
    console.log(`Traffic Light Assistant is at http://${host}:${port}`);
    await stopped;
  } finally {
    await app.close();
    await Promise.all([backend.signals.close(), backend.city.close()]);
  }
}
