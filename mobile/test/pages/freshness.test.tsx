import { screen } from '@testing-library/react-native';
import { beforeLine, standInSignal } from '@tla/sim/stand-in';
import { backend, device, driveTo, happen, killApp, launchApp, wait } from '../support/phone';
import { answering, carPark, incident, launchAt, minutesAgo, open, page } from './fixtures';

const BANNER = 'Live data unavailable';
const CLOSURE = incident({ source: 'incidents', endsAt: minutesAgo(-3) });
const JAM = incident({ id: 'j1', kind: 'jam', source: 'traffic', street: 'Beiramar' });

function serveAlerts(incidents: object, more = {}) {
  const sources = [
    { name: 'incidents', updatedAt: null, ...incidents },
    { name: 'traffic', state: 'ok', updatedAt: minutesAgo(1) },
  ];
  const answer = { stale: false, updatedAt: minutesAgo(1), sources, ...more };
  backend.faults['/alerts'] = answering(answer);
}

test('failing sources behind a sound backend are named on the map, and guidance goes on', async () => {
  backend.play(['green', 60]);
  serveAlerts({ state: 'stale' }, { stale: true });
  backend.faults['/car-parks'] = answering({ updatedAt: minutesAgo(5) });
  await launchApp();
  await driveTo(80, 40);

  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Incidents · Car parks')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Green arrow/)).toBeOnTheScreen();
});

test("S6: the banner names the signals once a light's data is 3 s late, though answers come", async () => {
  let delayMs = 1000;
  backend.signals = (now) => [standInSignal('green', 40, now - delayMs)];
  await launchApp();
  await driveTo(200, 30);
  expect(screen.queryByText(BANNER)).toBeNull();

  delayMs = 4000;
  await driveTo(150, 30, 5);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Signals')).toBeOnTheScreen();
});

test('a source that is off is named, with no Live, no banner and no credit', async () => {
  serveAlerts({ state: 'off' });
  await launchAt('/info');
  expect(page().getByText('Partial')).toBeOnTheScreen();
  expect(page().getByText(/^Closures, works and accidents: not connected/)).toBeOnTheScreen();
  expect(screen.queryByText(/No incidents reported/)).toBeNull();
  expect(screen.queryByText(BANNER)).toBeNull();

  await open('/sources');
  expect(screen.queryByText(/Dirección General/)).toBeNull();
  expect(screen.getByText('Licence: GNU LGPL 3.0')).toBeOnTheScreen();
});

test('the incidents are credited to whoever the backend names', async () => {
  serveAlerts({ state: 'ok', credit: { name: 'Deputación' } });
  await launchAt('/sources');
  expect(screen.getByText('Deputación')).toBeOnTheScreen();
});

test('a backend restarted in an outage costs no closure before its end', async () => {
  serveAlerts({ state: 'ok' }, { items: [CLOSURE, JAM] });
  await launchAt('/info');
  serveAlerts({ state: 'waiting' }, { stale: true, updatedAt: null });
  await wait(70);
  expect(page().getByText('Closure · Rúa Nova')).toBeOnTheScreen();
  expect(page().getByText(/^Last updated \d\d:59/)).toBeOnTheScreen();
  expect(page().queryByText(/Beiramar/)).toBeNull();

  await wait(130);
  expect(page().queryByText(/Rúa Nova/)).toBeNull();
  expect(page().getByText('Stale')).toBeOnTheScreen();
});

test('a list stops being Live as soon as the phone is offline', async () => {
  backend.carParks = [carPark('p1', 'Areal')];
  await launchAt('/parking');
  expect(page().getByText('Live')).toBeOnTheScreen();
  await happen(() => device.setOnline(false));
  await wait(0.5);
  expect(page().getByText('Stale')).toBeOnTheScreen();
});

test("a crossing's sheet is Stale from 3 s, and offline it blames the connection", async () => {
  backend.play(['green', 60]);
  await launchAt('/crossing/c1');
  await wait(1);
  expect(screen.getByText('Live')).toBeOnTheScreen();
  backend.faults['/signals'] = 503;
  await wait(3);
  expect(screen.getByText('Stale')).toBeOnTheScreen();

  killApp();
  device.online = false;
  await launchAt('/crossing/c1', null);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test.each([
  ['08:00', 1],
  ['02:00', 0],
])('started offline at %s UTC, a school zone shows %i banner', async (time, count) => {
  const corners = [beforeLine(900, -80), beforeLine(900, 80), beforeLine(400)];
  const polygon = corners.map(({ lat, lon }) => [lat, lon]);
  const activeHours = 'Mo-Fr 08:30-16:30';
  backend.zones = [{ id: 'z1', kind: 'school', limitKmh: 30, activeHours, polygon }];
  await launchApp();
  killApp();
  device.online = false;
  jest.setSystemTime(Date.parse(`2027-01-14T${time}Z`));
  await launchApp(null);
  await driveTo(800, 30);
  expect(screen.queryAllByText(/^School zone/)).toHaveLength(count);
});
