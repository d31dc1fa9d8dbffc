import type { FastifyInstance } from 'fastify';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { SignalSource } from '../../backend.ts';
import { inTurns } from '../../inTurns.ts';
import { MAX_IDS_PER_REQUEST } from '../../limits.ts';
import { JSON_TYPE } from '../answerText.ts';
import { refuse } from '../refusal.ts';
import { signalsText } from '../signalsText.ts';

const compress = promisify(gzip);

export function signalsRoute(app: FastifyInstance, source: SignalSource) {
  // However many maps are browsed, the whole city is built by one job at a time.
  const wholeCity = inTurns(async () => {
    const plain = Buffer.from(signalsText(source, null, Date.now()));
    return { plain, gzipped: await compress(plain, { level: constants.Z_BEST_SPEED }) };
  });

  app.get<{ Querystring: { crossingId?: string | string[] } }>('/signals', (request, reply) => {
    reply.header('cache-control', 'no-store').header('content-type', JSON_TYPE);
    const { crossingId } = request.query;
    if (crossingId === undefined) {
      const gzipAccepted = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(
        request.headers['accept-encoding'] ?? '',
      );
      return wholeCity().then(({ plain, gzipped }) => {
        reply.header('vary', 'accept-encoding');
        if (gzipAccepted) reply.header('content-encoding', 'gzip');
        return gzipAccepted ? gzipped : plain;
      });
    }

    const ids = String(crossingId).split(',', MAX_IDS_PER_REQUEST + 1);
    if (ids.length > MAX_IDS_PER_REQUEST) {
      refuse(
        reply,
        400,
        `Ask for at most ${MAX_IDS_PER_REQUEST} crossings, or give no id for all.`,
      );
      return;
    }
    return signalsText(source, ids.length > 1 ? [...new Set(ids)] : ids, Date.now());
  });
}
