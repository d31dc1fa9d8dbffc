import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import path from 'node:path';
import { refuse } from '../refusal.ts';

/** The export names these files after their content. */
const HASHED_FILE = /[-.][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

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
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return wantsPage ? reply.sendFile('index.html') : refuse(reply, 404, 'There is nothing here.');
  });
}
