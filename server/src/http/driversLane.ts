import { createServer, type RequestListener } from 'node:http';
import type { SignalSource } from '../backend.ts';
import { MAX_IDS_PER_REQUEST } from '../limits.ts';
import { SIGNALS_HEADERS } from './routes/signals.ts';
import { signalsText } from './signalsText.ts';

const PLAIN_REQUEST = /^\/signals\?crossingId=([\w,.-]+)$/;
const HEADER_LIST = Object.entries(SIGNALS_HEADERS).flat();
/** Above the 60 s for which nginx keeps an idle connection to us. */
const KEEP_ALIVE_MS = 72_000;

/**
 * An HTTP server that answers a driver's once-a-second request itself, which saves a good part of
 * its cost. Anything unusual, a failure too, goes on to the routes in `others`.
 */
export function serverWithDriversLane(source: SignalSource, others: RequestListener) {
  function answer(url = '') {
    const ids = PLAIN_REQUEST.exec(url)?.[1]?.split(',');
    if (!ids || ids.length > MAX_IDS_PER_REQUEST) return null;
    try {
      return signalsText(source, ids, Date.now());
    } catch {
      return null;
    }
  }

  const timeouts = { requestTimeout: 10_000, keepAliveTimeout: KEEP_ALIVE_MS };
  return createServer(timeouts, (request, response) => {
    const text = request.method === 'GET' ? answer(request.url) : null;
    if (text === null) return others(request, response);
    response.writeHead(200, [...HEADER_LIST, 'content-length', text.length]).end(text, 'latin1');
  });
}
