import { createServer, type Backend } from '@tla/server';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const DEFAULT_WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** The real server on a free port, serving the built web app over the given sources. */
export async function serveSite(backend: Backend) {
  const webRoot = path.resolve(process.env.WEB_ROOT ?? DEFAULT_WEB_ROOT);
  if (!existsSync(path.join(webRoot, 'index.html'))) {
    throw new Error(`No web app is built in ${webRoot}. Run "npm run build:web", or set WEB_ROOT.`);
  }
  const server = createServer(backend, { webRoot });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    async close() {
      await server.close();
      await Promise.all([backend.signals.close(), backend.city.close()]);
    },
  };
}
