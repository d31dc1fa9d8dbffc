import { createServer, type RequestListener } from 'node:http';
import type { Socket } from 'node:net';

/** For a request to arrive in full, and for a client to take more of its answer. */
const STALL_MS = 10_000;
/** After `STALL_MS`, so together above the 60 s for which nginx keeps an idle connection to us. */
const IDLE_MS = 62_000;
/** Requests that may wait behind the one being answered on their connection. */
export const MAX_PIPELINED_REQUESTS = 128;

/**
 * Node would build an answer to every pipelined request at once, and hold them all until they are
 * read. Here each waits for its turn on the socket, so a connection holds one answer at a time.
 */
function oneAtATime(answer: RequestListener): RequestListener {
  const waiting = new WeakMap<Socket, number>();
  return (request, response) => {
    if (response.socket) return answer(request, response);
    const { socket } = request;
    const ahead = waiting.get(socket) ?? 0;
    if (ahead === MAX_PIPELINED_REQUESTS) return void socket.resetAndDestroy();
    waiting.set(socket, ahead + 1);
    response.once('socket', () => {
      waiting.set(socket, waiting.get(socket)! - 1);
      // Node is still handing the socket over.
      process.nextTick(answer, request, response);
    });
  };
}

/** A reset also frees what the kernel holds for a client that has stopped reading. */
function onSilence(socket: Socket) {
  if (socket.writableLength > 0) socket.resetAndDestroy();
  else if (socket.timeout === IDLE_MS) socket.destroy();
  else socket.setTimeout(IDLE_MS);
}

/** An HTTP server on which no connection can hold much memory, or hold it for long. */
export function boundedServer(answer: RequestListener) {
  const answerInTurn = oneAtATime(answer);
  // Node's keep-alive timeout would replace the socket's timer twice in every request.
  const timeouts = { requestTimeout: STALL_MS, keepAliveTimeout: 0 };
  return createServer(timeouts, (request, response) => {
    if (request.socket.timeout === IDLE_MS) request.socket.setTimeout(STALL_MS);
    answerInTurn(request, response);
  }).setTimeout(STALL_MS, onSilence);
}
