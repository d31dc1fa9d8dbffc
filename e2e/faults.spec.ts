import { setPhoneClock } from './faults/drive.ts';
import { garbage, serverError, stall, type Meddler } from './faults/link.ts';
import { test } from './faults/test.ts';

const HOUR_MS = 3_600_000;
/** Too much to pass for a slow link, and too little to make the last message look old. */
const A_LITTLE_MS = 6_000;

test('the broker, then the server, is killed and restarted', async ({ backend, endure }) => {
  await endure('the broker', { begin: backend.killBroker, end: backend.startBroker });
  await endure('the server', { begin: backend.killServer, end: backend.startServer });
});

test.describe('at a light that gives no end times', () => {
  test.use({ givesEndTimes: false });

  test('both are killed, and the server is back first', ({ backend, endure }) =>
    endure('both', {
      begin: () => Promise.all([backend.killBroker(), backend.killServer()]),
      end: () => backend.startServer().then(backend.startBroker),
    }));
});

test('answers stall, fail and turn to garbage, and the phone’s clock steps', async ({
  page,
  link,
  endure,
}) => {
  const meddling = (meddler: Meddler, phoneOffByMs: number) => ({
    async begin() {
      link.meddler = meddler;
      await setPhoneClock(page, phoneOffByMs);
    },
    end: () => (link.meddler = null),
  });
  await endure('stalls', meddling(stall, 0));
  await endure('500s, with the phone an hour ahead', meddling(serverError, HOUR_MS));
  await endure('garbage, with the phone an hour behind', meddling(garbage, -HOUR_MS));
});

test('the controller’s clock steps', async ({ controller, endure }) => {
  const offBy = (ms: number) => ({
    begin: () => (controller.clockOffByMs = ms),
    end: () => (controller.clockOffByMs = 0),
  });
  await endure('an hour ahead', offBy(HOUR_MS));
  await endure('a little behind', { ...offBy(-A_LITTLE_MS), partial: true });
});

test('the server’s clock steps', async ({ backend, endure }) => {
  const offBy = (ms: number) => ({
    begin: () => backend.setServerClock(ms),
    end: () => backend.setServerClock(0),
  });
  await endure('an hour ahead', offBy(HOUR_MS));
  await endure('a little behind', offBy(-A_LITTLE_MS));
});
