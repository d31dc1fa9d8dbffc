import { launchAt, open, page, travelTime } from '../pages/fixtures';
import { backend, device, driveTo, happen, speaker } from '../support/phone';
import { allTrips, putSample, storedRows } from './device';

const storedValues = (where) => storedRows(where).map(([, , body]) => JSON.parse(body));

beforeEach(() => putSample('written-by-0.1.0.sql'));

test('a database of version 0.1.0 opens whole, with no network, and is left as it was', async () => {
  const before = storedRows();
  device.online = false;
  await launchAt('/saved-places', null);
  expect(page().getByText('Oficina 🅿️')).toBeOnTheScreen();
  expect(page().getByText('Estación')).toBeOnTheScreen();
  await open('/parking');
  expect(page().getByText('Areal')).toBeOnTheScreen();

  const { deviceId, useSettings } = require('@/lib/stores');
  expect(deviceId()).toBe('af505c7f-e381-412a-8ede-651c7a3746e2');
  expect(useSettings.getState()).toEqual({
    tone: false,
    voice: true,
    spokenAdvice: 'off',
    alertKinds: ['jam', 'closure'],
    units: 'mph',
    keepAwake: false,
    logTrips: true,
    vehicle: 'van',
    muted: false,
    onboarded: true,
    backgroundGuidance: true,
  });
  const { queryClient } = require('@/lib/queries');
  expect(queryClient.getQueryData(['crossings']).items).toMatchObject([{ id: 'c1' }]);
  expect(queryClient.getQueryData(['zones']).items).toMatchObject([{ id: 'z1' }]);
  const trips = require('@/lib/stores/trips');
  await happen(() => allTrips(trips));
  expect(trips.useTrips.getState().trips).toEqual(storedValues("kind = 'trip'").reverse());
  expect(storedRows()).toEqual(before);
});

test('its places gain a position, and its last trip goes on, with nothing lost', async () => {
  const [office, station] = storedValues("kind = 'place'");
  const [first, interrupted] = storedValues("kind = 'trip'");
  backend.travelTimes = [travelTime({ lat: 42.2343, lon: -8.7139 })];
  backend.play(['red', 60]);
  await launchAt('/info', null);
  await driveTo(100, 36, 30);

  expect(storedValues("kind = 'place'")).toMatchObject([office, { ...station, lat: 42.2343 }]);
  const [unchanged, continued, ...more] = storedValues("kind = 'trip'");
  expect([unchanged, more]).toEqual([first, []]);
  expect(continued).toMatchObject({ startedAt: interrupted.startedAt, greenPasses: 1 });
  expect(continued.distanceKm).toBeGreaterThan(interrupted.distanceKm + 0.2);
  // Its `voice` still means alerts only.
  expect(speaker.said).toEqual([]);
});
