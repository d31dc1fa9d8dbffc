import type { RequestListener, ServerResponse } from 'node:http';
import type { SignalSource } from '../backend.ts';
import { MAX_IDS_PER_REQUEST } from '../limits.ts';
import { SIGNALS_HEADERS } from './routes/signals.ts';
import { signalsText } from './signalsText.ts';

const PLAIN_REQUEST = /^\/signals\?crossingId=([\w,.-]+)$/;
const HEADER_LIST = Object.entries({
  'access-control-allow-origin': '*',
  ...SIGNALS_HEADERS,
}).flat();

/** `end(text)` would add an empty second chunk, and with it a copy of the text for `writev`. */
function send(response: ServerResponse, text: string) {
  response.writeHead(200, [...HEADER_LIST, 'content-length', text.length]).cork();
  response.write(text, 'latin1');
  response.uncork();
  response.end();
}

/**
 * Answers a driver's once-a-second request ahead of Fastify, which saves a good part of its cost.
 * Anything unusual, a failure too, goes on to `routes`.
 */
export function withFastPath(source: SignalSource, routes: RequestListener): RequestListener {
  const waiting: { ids: string[]; response: ServerResponse }[] = [];

  // Reading a turn's requests and then writing all their answers is cheaper than alternating.
  function answerWaiting() {
    for (const { ids, response } of waiting.splice(0)) {
      try {
        send(response, signalsText(source, ids, Date.now()));
      } catch {
        routes(response.req, response);
      }
    }
  }

  return (request, response) => {
    const ids = request.method === 'GET' && PLAIN_REQUEST.exec(request.url!)?.[1]?.split(',');
    if (!ids || ids.length > MAX_IDS_PER_REQUEST) return routes(request, response);
    if (waiting.length === 0) setImmediate(answerWaiting);
    waiting.push({ ids, response });
  };
}
