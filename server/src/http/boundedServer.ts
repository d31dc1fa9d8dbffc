import { createServer, type RequestListener } from 'node:http';
import type { Socket } from 'node:net';

const TIMEOUTS = {
  /** For a request to arrive in full, and for a client to take more of its answer. */
  stallMs: 10_000,
  /** Counted after `stallMs`. Together they outlast the 60 s for which nginx keeps a connection. */
  idleMs: 62_000,
};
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
      if (!socket.destroyed) process.nextTick(answer, request, response);
    });
  };
}

/** An HTTP server on which no connection can hold much memory, or hold it for long. */
export function boundedServer(answer: RequestListener, { stallMs, idleMs } = TIMEOUTS) {
  const answerInTurn = oneAtATime(answer);

  function onSilence(socket: Socket) {
    // A reset also frees what the kernel holds for a client that has stopped reading.
    if (socket.writableLength > 0) socket.resetAndDestroy();
    else if (socket.timeout === idleMs) socket.destroy();
    else socket.setTimeout(idleMs);
  }

  // Node's own keep-alive timeout would replace the socket's timer twice in every request.
  return createServer({ requestTimeout: stallMs, keepAliveTimeout: 0 }, (request, response) => {
    if (request.socket.timeout === idleMs) request.socket.setTimeout(stallMs);
    answerInTurn(request, response);
  }).setTimeout(stallMs, onSilence);
}
