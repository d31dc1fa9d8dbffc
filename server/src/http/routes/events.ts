import fastifyRateLimit from '@fastify/rate-limit';
import { usageBatchSchema, type Crossing } from '@tla/core';
import type { FastifyInstance } from 'fastify';
import { Counter, type Registry } from 'prom-client';
import type { Feed } from '../../backend.ts';
import { MAX_EVENTS_BYTES } from '../../limits.ts';
import { describeIssue } from '../../input/reading.ts';
import { oncePer } from '../../oncePer.ts';
import { refuse } from '../refusal.ts';

/** Three times what 10,000 drivers send. The app keeps a refused batch for its next try. */
export const MAX_BATCHES_PER_SECOND = 50;

const idsOf = oncePer((crossings: Crossing[]) => new Set(crossings.map(({ id }) => id)));

/** Adds usage events to totals. The device id and the sender's address go no further. */
export async function eventsRoute(
  app: FastifyInstance,
  crossings: Feed<Crossing>,
  registry: Registry,
) {
  const totals = new Counter({
    name: 'tla_usage_events_total',
    help: 'Usage events from the app, by kind and crossing.',
    labelNames: ['kind', 'crossing'],
    registers: [registry],
  });

  await app.register(fastifyRateLimit, { global: false });
  // One count for all senders, since a count for each would mean keeping who they are.
  const rateLimit = { max: MAX_BATCHES_PER_SECOND, timeWindow: 1_000, keyGenerator: () => 'all' };

  app.post('/events', { bodyLimit: MAX_EVENTS_BYTES, config: { rateLimit } }, (request, reply) => {
    const { data: batch, error } = usageBatchSchema.safeParse(request.body);
    if (error) return refuse(reply, 400, describeIssue(error));
    const known = idsOf(crossings.read().items);
    // An id that we did not publish is the sender's own text, so it is never kept.
    for (const { kind, crossingId = '' } of batch.events) {
      totals.inc({ kind, crossing: known.has(crossingId) ? crossingId : '' });
    }
    return reply.code(204).send();
  });
}
