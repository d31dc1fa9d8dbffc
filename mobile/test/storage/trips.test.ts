import { allTrips, emptyDisk, launch, relaunch, storedFile, storedRows } from './device';

const START = Date.parse('2027-01-06T09:00:00Z');

/** Ticks ten times a second at 36 km/h, on a clock that is not the date. */
function tripOf(app, startedAt = 500_000) {
  const progress = {
    startedAt,
    endedAt: startedAt,
    distanceKm: 0,
    lightsMet: 0,
    greenPasses: 0,
    redRiskWarnings: 0,
    simulated: false,
  };
  app.recordTrip({ ...progress }, false);
  const ticks = async (seconds: number, change = () => {}) => {
    for (let tick = 0; tick < seconds * 10; tick++) {
      jest.advanceTimersByTime(100);
      change();
      app.recordTrip({ ...progress }, false);
      await app.saveChanges();
    }
  };
  return {
    drive: (seconds: number) =>
      ticks(seconds, () => {
        progress.endedAt += 100;
        progress.distanceKm += 0.001;
      }),
    stand: ticks,
    passLight: () => ticks(0.1, () => progress.lightsMet++),
    close: () => app.recordTrip({ ...progress }, true),
  };
}

const writes = () => storedFile().exec('SELECT total_changes()')[0].values[0][0];

beforeEach(() => {
  emptyDisk();
  jest.useFakeTimers({ now: START });
});
afterEach(() => jest.useRealTimers());

test('N2: a trip is one record, dated by the calendar, that ends at its last movement', async () => {
  const app = await launch();
  const trip = tripOf(app);
  await trip.drive(62);
  await trip.stand(20);
  trip.close();

  expect(await allTrips(await relaunch(app))).toMatchObject([
    {
      startedAt: '2027-01-06T09:00:00.000Z',
      endedAt: '2027-01-06T09:01:02.000Z',
      distanceKm: expect.closeTo(0.62),
    },
  ]);
});

test('an app killed mid-trip keeps every count, and all but the last seconds', async () => {
  const app = await launch();
  const trip = tripOf(app);
  await trip.drive(31);
  await trip.passLight();
  await trip.drive(4);

  expect(await allTrips(await launch())).toMatchObject([
    { lightsMet: 1, distanceKm: expect.closeTo(0.31) },
  ]);
});

test('it writes every 5 s in motion, and not at all while standing', async () => {
  const trip = tripOf(await launch());
  await trip.drive(5);
  const before = writes();
  await trip.drive(60);
  await trip.stand(60);
  expect(writes() - before).toBe(12);
});

test.each(['deleteTrip', 'clearTrips', 'clearData'])(
  '%s on a paused trip is not undone when it closes',
  async (remove) => {
    const app = await launch();
    const trip = tripOf(app);
    await trip.drive(12);
    await app[remove](app.useTrips.getState().openId);
    await trip.stand(10);
    trip.close();
    expect(await allTrips(await relaunch(app))).toEqual([]);
  },
);

test('driving on after a deletion logs only what follows', async () => {
  const app = await launch();
  const trip = tripOf(app);
  await trip.drive(20);
  await trip.passLight();
  app.clearTrips();
  await trip.drive(10);
  trip.close();
  expect(await allTrips(await relaunch(app))).toMatchObject([
    { lightsMet: 0, distanceKm: expect.closeTo(0.1) },
  ]);
});

test('nothing driven with logging off is ever stored', async () => {
  const app = await launch();
  app.changeSettings({ logTrips: false });
  const trip = tripOf(app);
  await trip.drive(20);
  expect(storedRows("kind = 'trip'")).toEqual([]);

  app.changeSettings({ logTrips: true });
  await trip.drive(10);
  trip.close();
  expect(await allTrips(await relaunch(app))).toMatchObject([{ distanceKm: expect.closeTo(0.1) }]);
});

describe('N2: after the app is killed mid-trip', () => {
  async function restartAfter(seconds: number) {
    const trip = tripOf(await launch());
    await trip.drive(20);
    await trip.passLight();
    jest.advanceTimersByTime(seconds * 1000);
    return launch();
  }

  async function driveOn(app) {
    const trip = tripOf(app, 4_000);
    await trip.drive(10);
    await trip.passLight();
    trip.close();
    return allTrips(await relaunch(app));
  }

  test('driving on before it would have closed continues it', async () => {
    expect(await driveOn(await restartAfter(350))).toMatchObject([
      {
        startedAt: '2027-01-06T09:00:00.000Z',
        endedAt: '2027-01-06T09:06:20.100Z',
        distanceKm: expect.closeTo(0.3),
        lightsMet: 2,
      },
    ]);
  });

  test('driving on later starts another', async () => {
    const trips = await driveOn(await restartAfter(361));
    expect(trips).toMatchObject([{ lightsMet: 1 }, { lightsMet: 1 }]);
  });

  test('a trip that has been deleted does not come back', async () => {
    const app = await restartAfter(10);
    app.deleteTrip((await allTrips(app))[0].id);
    expect(await driveOn(app)).toMatchObject([{ distanceKm: expect.closeTo(0.1), lightsMet: 1 }]);
  });
});

test('start-up reads only the last trip, and pages bring each once, newest first', async () => {
  const first = await launch();
  for (let number = 0; number < 120; number++) {
    const trip = tripOf(first, number * 1000);
    await trip.drive(0.2);
    trip.close();
    jest.advanceTimersByTime(3_600_000);
  }
  const app = await relaunch(first);
  expect(app.useTrips.getState().trips).toHaveLength(1);

  await tripOf(app).drive(1);
  await Promise.all([app.loadMoreTrips(), app.loadMoreTrips()]);
  expect(app.useTrips.getState().trips).toHaveLength(50);
  const starts = (await allTrips(app)).map((trip) => trip.startedAt);
  expect(starts).toHaveLength(121);
  expect(starts).toEqual([...new Set(starts)].sort().reverse());
});
