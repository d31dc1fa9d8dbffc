import { beforeLine, standInCrossing, standInSignal } from '@tla/sim/stand-in';
import { appState, backend, driveTo, happen, launchLoop } from './support/phone';

const IDS = ['c1', 'c2', 'c3'];

async function passThreeGreens(settings = {}) {
  backend.crossings = IDS.map((id, n) => standInCrossing(id, beforeLine(-120 * n)));
  backend.signals = (now) =>
    IDS.map((id) => standInSignal('green', 60, now, { approachId: `${id}-a1` }));
  const app = await launchLoop(settings);
  await driveTo(-290, 50, 28);
  return app;
}

async function leaveAndReturn() {
  await happen(() => appState.set('background'));
  await happen(() => appState.set('active'));
}

afterEach(() => jest.restoreAllMocks());

it('sends usage in a shuffled batch, with no time or position', async () => {
  const app = await passThreeGreens();
  expect(backend.batches).toEqual([]);
  let draw = 1;
  jest.spyOn(Math, 'random').mockImplementation(() => (draw /= 2));
  await leaveAndReturn();

  const passes = ['c3', 'c2', 'c1'].map((crossingId) => ({ kind: 'greenPass', crossingId }));
  expect(backend.batches).toEqual([
    { deviceId: app.deviceId(), events: [...passes, { kind: 'appOpened' }] },
  ]);
});

it('keeps a batch that was refused, and sends it once', async () => {
  await passThreeGreens();
  backend.faults['/events'] = 503;
  await leaveAndReturn();
  backend.faults = {};
  await leaveAndReturn();
  await leaveAndReturn();
  expect(backend.batches.map(({ events }) => events.length)).toEqual([4]);
});

it('does not send one id’s events under the next', async () => {
  await passThreeGreens();
  require('@/lib/stores/deviceId').renewDeviceId();
  await leaveAndReturn();
  expect(backend.batches).toEqual([]);
});

it('sends nothing before First launch has said what is sent', async () => {
  await passThreeGreens({ onboarded: false });
  await leaveAndReturn();
  expect(backend.batches).toEqual([]);
});
