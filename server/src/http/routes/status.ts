import type { FastifyInstance } from 'fastify';
import type { Backend } from '../../backend.ts';
import { serverTime } from '../answerText.ts';
import { healthByFeed } from '../healthByFeed.ts';

export function statusRoute(app: FastifyInstance, backend: Backend) {
  app.get('/status', (_request, reply) => {
    const feeds = healthByFeed(backend);
    const saveError = backend.signals.saveError?.() ?? null;
    return reply.header('cache-control', 'no-store').send({
      serverTime: serverTime(Date.now()),
      healthy:
        !saveError && Object.values(feeds).every(({ state }) => state === 'ok' || state === 'off'),
      feeds,
      saveError,
      signalFeed: backend.signals.report?.(),
    });
  });
}
