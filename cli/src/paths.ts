import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The built web app, if there is one. The source and the bundle both lie two folders down. */
export function findWebRoot() {
  const webRoot = fileURLToPath(new URL('../../dist/web', import.meta.url));
  return existsSync(`${webRoot}/index.html`) ? webRoot : undefined;
}
