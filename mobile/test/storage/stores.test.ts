import {
  allTrips,
  emptyDisk,
  launch,
  loadModules,
  putFile,
  putSample,
  relaunch,
  storedFile,
  storedRows,
} from './device';

const OFFICE = { refType: 'carPark', refId: 'p9' };
const labels = (app) => app.useSavedPlaces.getState().places.map((place) => place.label);

beforeEach(emptyDisk);
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('opens stored data of format 1, and changes none of it', async () => {
  await putSample();
  const before = storedRows();
  const app = await launch();

  expect(app.deviceId()).toBe('5b0c6f0e-7a52-4c1d-9f3b-2d8e41a6c7b9');
  expect(app.useSettings.getState()).toMatchObject({
    tone: false,
    voice: false,
    alertKinds: ['accident', 'closure'],
    units: 'mph',
    keepAwake: false,
    logTrips: false,
    vehicle: 'bus',
    muted: true,
    onboarded: true,
    backgroundGuidance: true,
  });
  expect(labels(app)).toEqual(['Oficina 🅿️', 'Estación']);
  expect(await allTrips(app)).toMatchObject([
    { distanceKm: 1.9, simulated: true },
    { distanceKm: 7.4, lightsMet: 18, greenPasses: 13, redRiskWarnings: 1, simulated: false },
  ]);
  expect(app.queryClient.getQueryData(['crossings']).items).toMatchObject([{ id: 'c1' }]);
  expect(storedRows()).toEqual(before);
});

test('settings, places and the device id outlive the app', async () => {
  const first = await launch();
  first.changeSettings({ units: 'mph' });
  first.savePlace(OFFICE, 'O\'Berbés"); DROP TABLE records; --');

  const second = await relaunch(first);
  expect(second.useSettings.getState()).toMatchObject({ units: 'mph', tone: true });
  expect(labels(second)).toEqual(['O\'Berbés"); DROP TABLE records; --']);
  expect(second.deviceId()).toBe(first.deviceId());
});

test('a change made before the load ends wins, and costs no stored setting', async () => {
  await putSample();
  const app = loadModules();
  const ready = app.storesReady();
  app.changeSettings({ vehicle: 'van' });
  await ready;

  expect(app.useSettings.getState()).toMatchObject({ vehicle: 'van', units: 'mph' });
  expect((await relaunch(app)).useSettings.getState()).toMatchObject({
    vehicle: 'van',
    units: 'mph',
  });
});

test('unreadable records are set aside whole, and the rest load', async () => {
  await putSample();
  storedFile().exec(`
    UPDATE records SET body = '"knots"' WHERE id = 'units';
    UPDATE records SET body = '{"id":' WHERE id LIKE '%0001';
    UPDATE records SET body = '{}' WHERE id LIKE '%0004';`);
  const app = await launch();

  expect(app.useSettings.getState()).toMatchObject({ units: 'kmh', vehicle: 'bus' });
  expect(labels(app)).toEqual(['Estación']);
  expect(await allTrips(app)).toMatchObject([{ distanceKm: 7.4 }]);
  expect(app.useStorageHealth.getState().setAside).toBe(true);

  app.changeSettings({ units: 'mph' });
  const next = await relaunch(app);
  expect(storedRows("kind = 'unreadable'").map((row) => row[2])).toEqual([
    '{"id":',
    '"knots"',
    '{}',
  ]);
  expect(next.useStorageHealth.getState().setAside).toBe(false);
});

test('a record that cannot be set aside is not written over', async () => {
  await putSample();
  storedFile().exec(
    `UPDATE records SET body = '"knots"' WHERE id = 'units'; PRAGMA query_only = ON`,
  );
  const app = await launch();
  storedFile().exec('PRAGMA query_only = OFF');
  app.changeSettings({ units: 'mph' });
  await app.saveChanges();

  expect(app.useStorageHealth.getState().closed).toBe('unavailable');
  expect(storedRows("id = 'units'")).toEqual([['setting', 'units', '"knots"']]);
});

test('data of a newer format is left untouched', async () => {
  await putSample();
  storedFile().exec('PRAGMA user_version = 2');
  const before = storedFile().export();
  const app = await launch();
  app.changeSettings({ tone: false });
  app.savePlace(OFFICE, 'Office');
  app.clearTrips();
  await app.saveChanges();

  expect(app.useStorageHealth.getState().closed).toBe('newerFormat');
  expect(labels(app)).toEqual(['Office']);
  expect(storedFile().export()).toEqual(before);
});

test('a failed write is reported, and goes through with the next one', async () => {
  const app = await launch();
  storedFile().exec('PRAGMA query_only = ON');
  app.savePlace(OFFICE, 'Office');
  await app.saveChanges();
  expect(app.useStorageHealth.getState().writeFailed).toBe(true);

  storedFile().exec('PRAGMA query_only = OFF');
  app.changeSettings({ tone: false });
  expect(labels(await relaunch(app))).toEqual(['Office']);
  expect(app.useStorageHealth.getState().writeFailed).toBe(false);
});

test('with a damaged file the app starts from defaults, and Clear data mends it', async () => {
  await putFile(new Uint8Array(4096).fill(7));
  const app = await launch();
  expect(app.useStorageHealth.getState().closed).toBe('unavailable');
  expect(app.useSettings.getState().tone).toBe(true);

  await app.clearData();
  app.savePlace(OFFICE, 'Office');
  expect(labels(await relaunch(app))).toEqual(['Office']);
});

test('the app starts even if storage never answers', async () => {
  jest.useFakeTimers();
  const app = loadModules();
  const { NativeDatabase } = require('../support/doubles/sqlite');
  jest.spyOn(NativeDatabase.prototype, 'initAsync').mockReturnValue(new Promise(() => {}));
  const started = jest.fn();
  app.storesReady().then(started);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(started).toHaveBeenCalled();
  expect(app.useStorageHealth.getState().closed).toBe('unavailable');
});

test('Clear data leaves only a new device id', async () => {
  await putSample();
  storedFile().exec("UPDATE records SET body = '?' WHERE id = 'units'");
  const app = await launch();
  const oldId = app.deviceId();
  await app.clearData();
  await app.saveChanges();

  expect(app.deviceId()).not.toBe(oldId);
  expect(storedRows()).toEqual([['device', 'id', `"${app.deviceId()}"`]]);
  expect(app.useSettings.getState()).toEqual(app.useSettings.getInitialState());
  expect([labels(app), await allTrips(app)]).toEqual([[], []]);
  expect(app.queryClient.getQueryData(['crossings'])).toBeUndefined();
});

describe('labels', () => {
  const FAMILY = '👨‍👩‍👧‍👦';

  test.each([
    ['spaces round it', '  Casa \n', null, 'Casa'],
    ['40 emoji', FAMILY.repeat(40), null, FAMILY.repeat(40)],
    ['40 letters with combining accents', 'e\u0301'.repeat(40), null, 'e\u0301'.repeat(40)],
    ['41 letters', 'a'.repeat(41), 'tooLong', 'Office'],
    ['41 flags', '🇪🇸'.repeat(41), 'tooLong', 'Office'],
    ['nothing', '', 'empty', 'Office'],
    ['nothing visible', ' \u00a0\u200b', 'empty', 'Office'],
  ])('%s', async (_, typed, problem, kept) => {
    const app = await launch();
    app.savePlace(OFFICE, 'Office');
    expect(app.renamePlace(app.useSavedPlaces.getState().places[0], typed)).toBe(problem);
    expect(labels(await relaunch(app))).toEqual([kept]);
  });

  test('a long or blank name from a feed still makes a valid label', async () => {
    const app = await launch();
    app.savePlace(OFFICE, FAMILY.repeat(50));
    app.savePlace({ refType: 'carPark', refId: 'p'.repeat(50) }, ' ');
    expect(labels(await relaunch(app))).toEqual([`${FAMILY.repeat(39)}…`, `${'p'.repeat(39)}…`]);
  });

  test('a place is saved once', async () => {
    const app = await launch();
    app.savePlace(OFFICE, 'Office');
    app.savePlace(OFFICE, 'Office again');
    expect(labels(await relaunch(app))).toEqual(['Office']);
  });
});
