// The stand-in feed, behind axios.
import { liveAnswer, scriptedSignal, standInCrossing } from '@tla/sim/stand-in';
import axios, { AxiosError } from 'axios';
import { device } from './doubles/device';

const LISTS = {
  '/crossings': 'crossings',
  '/alerts': 'alerts',
  '/zones': 'zones',
  '/travel-times': 'travelTimes',
  '/car-parks': 'carParks',
};

export const backend = {
  reset() {
    Object.assign(backend, {
      origin: 'live',
      onThisDevice: false,
      crossings: [standInCrossing()],
      alerts: [],
      zones: [],
      travelTimes: [],
      carParks: [],
      /** `(now, crossingIds | null) => SignalState[]` */
      signals: () => [],
      /** By path: 'down', 'stall', a status code, or `{ body }` to answer with. */
      faults: {},
      /** Each is `{ path, ids, at, status }`, with `ids` null for all crossings. */
      requests: [],
      batches: [],
    });
  },

  /** Has the first crossing play these `[phase, seconds]` from now. */
  play(...script) {
    const startedAt = Date.now();
    backend.signals = (now) => [scriptedSignal(script, startedAt, now)];
  },

  polls: () => backend.requests.filter(({ path }) => path === '/signals'),
};
backend.reset();

function answer({ path, ids }, config) {
  const fault = backend.faults[path];
  if (typeof fault === 'number') return { status: fault, data: '' };
  if (fault) return { status: 200, data: fault.body };
  if (path === '/events') {
    backend.batches.push(JSON.parse(config.data));
    return { status: 204, data: '' };
  }
  const wrap = (items) =>
    JSON.stringify({ ...liveAnswer(items, Date.now()), origin: backend.origin });
  if (path === '/signals') {
    const asked = ({ approachId }) => !ids || ids.some((id) => approachId.startsWith(`${id}-`));
    return { status: 200, data: wrap(backend.signals(Date.now(), ids).filter(asked)) };
  }
  const items = backend[LISTS[path]];
  const etag = JSON.stringify([backend.origin, items]);
  const headers = { etag, 'x-server-time': new Date().toISOString() };
  const unchanged = config.headers.get('If-None-Match') === etag;
  return { headers, status: unchanged ? 304 : 200, data: unchanged ? '' : wrap(items) };
}

axios.defaults.adapter = async (config) => {
  const [path, query] = config.url.split('?crossingId=');
  const request = { path, ids: query?.split(',').map(decodeURIComponent) ?? null, at: Date.now() };
  backend.requests.push(request);

  const cutOff = !device.online && !backend.onThisDevice;
  if (cutOff || backend.faults[path] === 'down') throw new AxiosError('Network Error');
  if (backend.faults[path] === 'stall') {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw new AxiosError(`timeout of ${config.timeout}ms exceeded`);
  }
  const response = { headers: {}, config, ...answer(request, config) };
  request.status = response.status;
  if (!config.validateStatus(response.status)) throw new AxiosError(`Status ${response.status}`);
  return response;
};
