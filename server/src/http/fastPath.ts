import type { RequestListener } from 'node:http';
import type { SignalSource } from '../backend.ts';
import { MAX_IDS_PER_REQUEST } from '../limits.ts';
import { SIGNALS_HEADERS } from './routes/signals.ts';
import { signalsText } from './signalsText.ts';

const PLAIN_REQUEST = /^\/signals\?crossingId=([\w,.-]+)$/;
const HEADER_LIST = Object.entries({
  'access-control-allow-origin': '*',
  ...SIGNALS_HEADERS,
}).flat();

/**
 * Answers a driver's once-a-second request ahead of Fastify, which saves a good part of its cost.
 * Anything unusual, a failure too, goes on to `routes`.
 */
export function withFastPath(source: SignalSource, routes: RequestListener): RequestListener {
  function answer(url = '') {
    const ids = PLAIN_REQUEST.exec(url)?.[1]?.split(',');
    if (!ids || ids.length > MAX_IDS_PER_REQUEST) return null;
    try {
      return signalsText(source, ids, Date.now());
    } catch {
      return null;
    }
  }

  return (request, response) => {
    const text = request.method === 'GET' ? answer(request.url) : null;
    if (text === null) return routes(request, response);
    response.writeHead(200, [...HEADER_LIST, 'content-length', text.length]).end(text, 'latin1');
  };
}
