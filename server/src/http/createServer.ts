import fastifyCompress from '@fastify/compress';
import Fastify, { type FastifyError } from 'fastify';
import { Registry } from 'prom-client';
import type { Backend } from '../backend.ts';
import type { Log } from '../log.ts';
import { allowAnyOrigin } from './anyOrigin.ts';
import { serverWithDriversLane } from './driversLane.ts';
import { refuse } from './refusal.ts';
import { eventsRoute } from './routes/events.ts';
import { metricsRoute } from './routes/metrics.ts';
import { signalsRoute } from './routes/signals.ts';
import { slowFeedRoute } from './routes/slowFeed.ts';
import { statusRoute } from './routes/status.ts';
import { webAppRoutes } from './routes/webApp.ts';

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
    serverFactory: (routes) => serverWithDriversLane(signals, routes),
  });

  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const status = error.statusCode ?? 500;
    if (status < 500) return refuse(reply, status, error.message);
    log?.error(`A request failed: ${error.stack}`);
    return refuse(reply, status, 'The server failed.');
  });

  signalsRoute(app, signals);

  // In a context of their own, so that /signals is compressed only in its own way.
  app.register(async (others) => {
    allowAnyOrigin(others);
    await others.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
    slowFeedRoute(others, '/crossings', signals.crossings);
    slowFeedRoute(others, '/alerts', city.alerts);
    slowFeedRoute(others, '/zones', city.zones);
    slowFeedRoute(others, '/travel-times', city.travelTimes);
    slowFeedRoute(others, '/car-parks', city.carParks);
    const usage = new Registry();
    eventsRoute(others, signals.crossings, usage);
    statusRoute(others, backend);
    metricsRoute(others, backend, usage);
    if (webRoot) await webAppRoutes(others, webRoot);
    else
      others.setNotFoundHandler((_request, reply) => refuse(reply, 404, 'There is nothing here.'));
  });
  return app;
}
