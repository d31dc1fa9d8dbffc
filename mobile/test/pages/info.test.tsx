import { screen } from '@testing-library/react-native';
import { backend, wait } from '../support/phone';
import {
  answering,
  incident,
  minutesAgo,
  open,
  page,
  press,
  travelTime,
  launchAt,
} from './fixtures';

const NO_INCIDENTS = 'No incidents reported.';

test('lists travel times and active incidents, and a tap centres the map', async () => {
  backend.travelTimes = [travelTime()];
  backend.alerts = [incident(), incident({ id: 'a2', street: 'Over', endsAt: minutesAgo(1) })];
  const view = await launchAt('/info');

  for (const words of ['Hospital', 'From Porto', '12 min', 'Rising', /end not known/]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Over/)).toBeNull();

  await press(/Closure · Rúa Nova/);
  expect(view.getPathname()).toBe('/');
  const { lat, lon } = incident();
  expect(require('@/lib/map/focus').useMapFocus.getState().place).toMatchObject({ lat, lon });
});

test.each([
  ['unreachable', 'down', /could not be loaded/],
  ['refused', 503, /could not be loaded/],
  ['malformed', { body: '<html>' }, /could not be loaded/],
  ['still waiting for its source', answering({}), /could not be loaded/],
  ['off', answering({ origin: 'none', stale: false }), /not connected/],
  ['stale', answering({ updatedAt: minutesAgo(20) }), /is not known/],
])('a feed that is %s never reads as "no incidents"', async (_, fault, words) => {
  backend.faults['/alerts'] = fault;
  backend.travelTimes = [travelTime()];
  await launchAt('/info');

  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByText(NO_INCIDENTS)).toBeNull();
  expect(screen.getByText('12 min')).toBeOnTheScreen();
});

test('"no incidents" is withdrawn when the feed fails, and returns with it', async () => {
  await launchAt('/info');
  expect(screen.getByText(NO_INCIDENTS)).toBeOnTheScreen();

  backend.faults['/alerts'] = 'down';
  await wait(31);
  expect(screen.queryByText(NO_INCIDENTS)).toBeNull();

  backend.faults = {};
  await wait(16);
  expect(screen.getByText(NO_INCIDENTS)).toBeOnTheScreen();
});

test('simulated data is labelled Demo, never Live', async () => {
  backend.origin = 'simulated';
  await launchAt('/info');
  expect(page().getAllByText('Demo')).toHaveLength(2);
  expect(page().queryByText('Live')).toBeNull();
});

test('travel times are fetched once at start-up, so that Info opens with its rows', async () => {
  backend.travelTimes = [travelTime()];
  await launchAt('/');
  await wait(70);
  expect(backend.requests.filter(({ path }) => path === '/travel-times')).toHaveLength(1);

  backend.faults['/travel-times'] = 'down';
  await open('/info');
  expect(page().getByText('Hospital')).toBeOnTheScreen();
});

test('travel times are not polled once Info is left', async () => {
  await launchAt('/info');
  await open('/more');
  backend.requests = [];
  await wait(70);
  expect(backend.requests.map(({ path }) => path)).not.toContain('/travel-times');
});
