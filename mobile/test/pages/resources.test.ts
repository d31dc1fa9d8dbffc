import { focusManager } from '@tanstack/react-query';
import { vigo } from '@tla/sim/vigo';
import { backend, happen, killApp, wait } from '../support/phone';
import { answering } from './fixtures';

async function watchCity() {
  await happen(require('@/lib/stores').storesReady);
  const seen: any = {};
  for (const name of ['crossings', 'zones']) {
    require('@/lib/queries').watchResource(name, (resource) => (seen[name] = resource));
  }
  await wait(0.1);
  return seen;
}

const ids = (resource) => resource.items.map((item) => item.id);
const ALL_DOWN = { '/crossings': 'down', '/zones': 'down' };

test('with no backend ever reached, the bundled city is given as demo data', async () => {
  backend.faults = ALL_DOWN;
  const { crossings } = await watchCity();
  expect(crossings).toMatchObject({ origin: 'simulated', freshness: 'failed', unreachable: true });
  expect(crossings.items).toBe(vigo.crossings);
});

test("bundled zones never join a live backend's crossings, offline either", async () => {
  backend.faults['/zones'] = 'down';
  expect((await watchCity()).zones.items).toEqual([]);

  killApp();
  backend.faults = ALL_DOWN;
  const { crossings, zones } = await watchCity();
  expect(crossings).toMatchObject({ origin: 'live', freshness: 'stale' });
  expect([ids(crossings), ids(zones)]).toEqual([['c1'], []]);
});

test("a demo backend's data is not kept", async () => {
  backend.origin = 'simulated';
  await watchCity();
  killApp();
  backend.origin = 'live';
  backend.faults['/crossings'] = 'down';
  expect(ids((await watchCity()).crossings)).toEqual([]);
});

test.each([
  ['refuses', 500],
  ['has restarted and knows no crossings yet', answering({})],
])('the last good copy stays, as stale, when the backend %s', async (_, fault) => {
  const seen = await watchCity();
  const { items } = seen.crossings;
  backend.faults['/crossings'] = fault;
  await wait(61);
  expect(seen.crossings.items).toBe(items);
  expect(seen.crossings.freshness).toBe('stale');

  backend.faults = {};
  await wait(61);
  expect(seen.crossings.items).toBe(items);
  expect(seen.crossings).toMatchObject({ freshness: 'fresh', unreachable: false });
});

test('nothing polls while the app is not looked at', async () => {
  await watchCity();
  focusManager.setFocused(false);
  backend.requests = [];
  await wait(600);
  expect(backend.requests).toEqual([]);
});
