import type { FastifyInstance } from 'fastify';
import { hash } from 'node:crypto';
import type { Feed } from '../../backend.ts';
import { oncePer } from '../../oncePer.ts';
import { answerTail, answerText, JSON_TYPE, serverTime } from '../answerText.ts';

const digest = (text: string) => hash('sha1', text, 'base64url');

const serialised = oncePer((items: unknown[]) => {
  const json = JSON.stringify(items);
  return { json, digest: digest(json) };
});

/** Serves a feed that changes over minutes. Its ETag covers all but `serverTime`. */
export function slowFeedRoute(app: FastifyInstance, path: string, feed: Feed<unknown>) {
  app.get(path, (request, reply) => {
    const now = Date.now();
    const copy = feed.read();
    const items = serialised(copy.items);
    const tag = `"${digest(answerTail(copy, items.digest))}"`;
    reply.headers({
      etag: `W/${tag}`,
      // A cache in between would pass off an old `serverTime` as new, so only the app keeps a copy.
      'cache-control': 'no-store',
      'x-server-time': serverTime(now),
    });
    if (request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
    return reply.type(JSON_TYPE).send(answerText(now, answerTail(copy, items.json)));
  });
}
