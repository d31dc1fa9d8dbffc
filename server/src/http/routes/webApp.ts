import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import path from 'node:path';
import { notFound } from '../refusal.ts';

/** The export names these files after their content. */
const HASHED_FILE = /[-.][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** A missing script or an unknown API route must fail, not come back as a page. */
function wantsPage({ method, url, headers: { accept = '*/*' } }: FastifyRequest) {
  if (method !== 'GET' && method !== 'HEAD') return false;
  return accept.includes('text/html') || (accept === '*/*' && path.extname(url) === '');
}

/** Serves the exported web app. A page's own path, such as /crossing/c12, gets the app too. */
export async function webAppRoutes(app: FastifyInstance, webRoot: string) {
  await app.register(fastifyStatic, {
    root: path.resolve(webRoot),
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      reply.header(
        'cache-control',
        HASHED_FILE.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
      );
      // A page's path can name the crossing that a driver is at.
      reply.header('referrer-policy', 'no-referrer');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    return wantsPage(request) ? reply.sendFile('index.html') : notFound(reply);
  });
}
