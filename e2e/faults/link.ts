import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

const API = /^\/(signals|crossings|alerts|zones|travel-times|car-parks|events)\b/;

/** Given the true answer, it writes what the phone gets in its place. */
export type Meddler = (response: ServerResponse, body: Buffer) => void;

async function ask(origin: string, incoming: IncomingMessage, headers: object) {
  const outgoing = request(origin + incoming.url, {
    method: incoming.method,
    headers: { ...incoming.headers, ...headers },
    agent: false,
  });
  const [answer] = (await once(incoming.pipe(outgoing), 'response')) as [IncomingMessage];
  return { answer, body: await buffer(answer) };
}

/** The network between the phone and the backend. The app's own files come from `webUrl`. */
export async function startLink(backendUrl: string, webUrl: string) {
  const server = createServer(async (incoming, response) => {
    const toBackend = API.test(incoming.url ?? '');
    try {
      const { answer, body } = toBackend
        ? await ask(backendUrl, incoming, { 'accept-encoding': 'identity' })
        : await ask(webUrl, incoming, {});
      if (toBackend && link.meddler) link.meddler(response, body);
      else response.writeHead(answer.statusCode!, answer.headers).end(body);
    } catch {
      response.destroy();
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const link = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    meddler: null as Meddler | null,
    stop: () => server.close().closeAllConnections(),
  };
  return link;
}

/** Takes the meddlers in turn, one for each answer. */
function inTurn(...meddlers: Meddler[]): Meddler {
  let turn = 0;
  return (response, body) => meddlers[turn++ % meddlers.length]!(response, body);
}

const firstHalf = (body: Buffer) => body.subarray(0, body.length / 2);

export const stall = inTurn(
  () => {},
  (response, body) => response.write(firstHalf(body)),
);

/** The body is sound, and must not be believed all the same. */
export const serverError: Meddler = (response, body) => response.writeHead(500).end(body);

export const garbage = inTurn(
  (response) => response.end('<html>Sign in to this network</html>'),
  (response, body) => response.end(firstHalf(body)),
  (response, body) => response.end(body.map((byte) => byte ^ 0xa5)),
  (response, body) => response.end(String(body).replace(/"serverTime":"/, '$&about ')),
  (response) => response.end('null'),
  (response) => response.end(),
  (response) => response.writeHead(304).end(),
);
