import type { FastifyInstance } from 'fastify';

/** The API is public and takes no cookies, so a page on any origin may use it. */
export const ANY_ORIGIN = { 'access-control-allow-origin': '*' };

export function allowAnyOrigin(app: FastifyInstance) {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(ANY_ORIGIN);
    done();
  });
  app.options('/*', (_request, reply) =>
    reply
      .code(204)
      .headers({
        'access-control-allow-methods': 'GET, POST',
        'access-control-allow-headers': 'content-type, if-none-match',
        'access-control-max-age': '86400',
      })
      .send(),
  );
}
