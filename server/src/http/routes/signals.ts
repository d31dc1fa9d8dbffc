import type { FastifyInstance, FastifyReply } from 'fastify';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { SignalSource } from '../../backend.ts';
import { inTurns } from '../../inTurns.ts';
import { MAX_IDS_PER_REQUEST } from '../../limits.ts';
import { JSON_TYPE } from '../answerText.ts';
import { refuse } from '../refusal.ts';
import { signalsText } from '../signalsText.ts';

export const SIGNALS_HEADERS = {
  'cache-control': 'no-store',
  'content-type': JSON_TYPE,
};
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

const compress = promisify(gzip);

export function signalsRoute(app: FastifyInstance, source: SignalSource) {
  // However many maps are browsed, the whole city is built by one job at a time. It is compressed
  // here too, since @fastify/compress would do that again for each of them.
  const wholeCity = inTurns(async () => {
    const plain = Buffer.from(signalsText(source, null, Date.now()));
    return { plain, gzipped: await compress(plain, { level: constants.Z_BEST_SPEED }) };
  });

  async function sendWholeCity(reply: FastifyReply, acceptEncoding = '') {
    const { plain, gzipped } = await wholeCity();
    reply.header('vary', 'accept-encoding');
    if (!ACCEPTS_GZIP.test(acceptEncoding)) return plain;
    reply.header('content-encoding', 'gzip');
    return gzipped;
  }

  app.get<{ Querystring: { crossingId?: string | string[] } }>('/signals', (request, reply) => {
    reply.headers(SIGNALS_HEADERS);
    const { crossingId } = request.query;
    if (crossingId === undefined) return sendWholeCity(reply, request.headers['accept-encoding']);

    const ids = String(crossingId).split(',');
    if (ids.length > MAX_IDS_PER_REQUEST) {
      const cause = `Ask for at most ${MAX_IDS_PER_REQUEST} crossings, or give no id for all.`;
      return refuse(reply, 400, cause);
    }
    return reply.send(signalsText(source, ids, Date.now()));
  });
}
