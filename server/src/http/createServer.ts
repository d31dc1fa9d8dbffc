import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import Fastify, { type FastifyError } from 'fastify';
import { Registry } from 'prom-client';
import type { Backend } from '../backend.ts';
import type { Log } from '../log.ts';
import { boundedServer } from './boundedServer.ts';
import { withFastPath } from './fastPath.ts';
import { notFound, refuse } from './refusal.ts';
import { eventsRoute } from './routes/events.ts';
import { metricsRoute } from './routes/metrics.ts';
import { signalsRoute } from './routes/signals.ts';
import { slowFeedRoute } from './routes/slowFeed.ts';
import { statusRoute } from './routes/status.ts';
import { webAppRoutes } from './routes/webApp.ts';

/** The API is public and takes no cookies, so a page on any origin may use it. */
const CORS = {
  origin: '*',
  allowedHeaders: ['content-type', 'if-none-match'],
  exposedHeaders: ['etag', 'x-server-time'],
  maxAge: 86_400,
  strictPreflight: false,
};

export interface ServerOptions {
  /** The exported web app's folder. */
  webRoot?: string;
  log?: Log;
}

export function createServer(backend: Backend, { webRoot, log }: ServerOptions = {}) {
  const { signals, city } = backend;
  // A request says where a driver is, so Fastify gets no logger that could record one.
  const app = Fastify({
    logger: false,
    forceCloseConnections: true,
    serverFactory: (routes) => boundedServer(withFastPath(signals, routes)),
  });

  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const status = error.statusCode ?? 500;
    if (status < 500) return refuse(reply, status, error.message);
    log?.error(`A request failed: ${error.stack}`);
    return refuse(reply, status, 'The server failed.');
  });

  app.register(fastifyCors, CORS);
  app.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
  app.register(async (routes) => {
    signalsRoute(routes, signals);
    slowFeedRoute(routes, '/crossings', signals.crossings);
    slowFeedRoute(routes, '/alerts', city.alerts);
    slowFeedRoute(routes, '/zones', city.zones);
    slowFeedRoute(routes, '/travel-times', city.travelTimes);
    slowFeedRoute(routes, '/car-parks', city.carParks);
    const usage = new Registry();
    await eventsRoute(routes, signals.crossings, usage);
    statusRoute(routes, backend);
    metricsRoute(routes, backend, usage);
    if (webRoot) await webAppRoutes(routes, webRoot);
    else routes.setNotFoundHandler((_request, reply) => notFound(reply));
  });
  return app;
}
