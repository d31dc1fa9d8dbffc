import { beforeLine, liveAnswer, standInCrossing, standInSignal } from '@tla/sim/stand-in';
import {
  appState,
  backend,
  device,
  driveTo,
  fixAt,
  gps,
  happen,
  launchLoop,
  sleep,
  standAt,
  wait,
} from './support/phone';

const pollsDuring = async (action) => {
  const before = backend.polls().length;
  await action();
  return backend.polls().slice(before);
};

const sideStreets = (count) =>
  Array.from({ length: count }, (_, n) => standInCrossing(`s${n}`, beforeLine(0, 200 * (n + 1))));

describe('polling', () => {
  it('asks for the next crossing once a second, and for a few in view less often', async () => {
    backend.crossings.push(...sideStreets(12));
    backend.play(['green', 60]);
    const app = await launchLoop();
    await driveTo(280, 30);
    app.watchCrossings(
      'map',
      backend.crossings.map(({ id }) => id),
    );
    app.watchCrossings('sheet', 'all');

    const polls = await pollsDuring(() => driveTo(280 - 1000 / 12, 30, 10));
    const [ahead, others] = [true, false].map((next) =>
      polls.filter(({ ids }) => (ids[0] === 'c1') === next),
    );
    expect(ahead.map(({ ids }) => ids)).toEqual(Array(10).fill(['c1']));
    expect(others.length).toBeLessThanOrEqual(6);
    expect(others[0].ids).toEqual(['s0', 's1']);
  });

  it('asks for the whole city only while its map is looked at', async () => {
    backend.play(['red', 30]);
    const app = await launchLoop();
    expect(await pollsDuring(() => wait(5))).toEqual([]);

    app.watchCrossings('map', 'all');
    const polls = await pollsDuring(() => wait(5));
    expect(polls.map(({ ids }) => ids)).toEqual([null, null, null]);
    expect(app.signalView(standInCrossing().approaches)).toMatchObject({
      phase: 'red',
      countdownStale: false,
    });

    app.watchCrossings('map', null);
    expect(await pollsDuring(() => wait(5))).toEqual([]);
  });

  it('goes on through a long red, and rests once parked unless the map is looked at', async () => {
    backend.play(['red', 900]);
    const app = await launchLoop();
    await driveTo(20, 12);
    await standAt(15, 80, 10);
    expect(app.shown()).toMatchObject({ session: 'paused', phase: 'red' });

    await standAt(15, 300, 10);
    expect(await pollsDuring(() => standAt(15, 15))).toEqual([]);
    expect(app.useDrive.getState().missingData).toEqual([]);
    app.watchCrossings('map', ['c1']);
    expect((await pollsDuring(() => standAt(15, 5))).length).toBe(5);
  });

  it('keeps one request under way when the backend stalls, and recovers by itself', async () => {
    backend.play(['green', 90]);
    const app = await launchLoop();
    await driveTo(250, 18);
    backend.faults['/signals'] = 'stall';
    const polls = await pollsDuring(() => driveTo(190, 18, 12));
    const gaps = polls.slice(1).map(({ at }, index) => at - polls[index].at);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2_500);
    expect(app.shown()).toMatchObject({ phase: 'unknown', advice: null });

    backend.faults = {};
    await driveTo(170, 18, 4);
    expect(app.shown()).toMatchObject({ phase: 'green', arrow: 'green' });
    expect(app.useDrive.getState().missingData).toEqual([]);
  });

  const green = (more) => JSON.stringify(liveAnswer([standInSignal('green', 30, 0, more)], 0));
  it.each([
    ['a refusal', 403],
    ['a server error', 500],
    ['a page of HTML', { body: '<html>Sign in to this network</html>' }],
    ['a cut-off answer', { body: green({}).slice(0, 90) }],
    ['an unknown phase', { body: green({ phase: 'blue' }) }],
    ['a negative countdown', { body: green({ secondsToChange: -4 }) }],
    ['null', { body: 'null' }],
  ])('treats %s as no answer', async (_name, fault) => {
    backend.play(['red', 90]);
    const app = await launchLoop();
    await driveTo(250, 18);
    backend.faults['/signals'] = fault;
    await driveTo(230, 18, 4);
    expect(app.shown()).toMatchObject({ phase: 'red', countdownStale: true });
    expect(app.useDrive.getState().missingData).toEqual(['signals']);
    await driveTo(195, 18, 7);
    expect(app.shown()).toMatchObject({ phase: 'unknown', arrow: null, advice: null });
  });

  it('shows the banner for a failed alert feed, and goes on advising', async () => {
    backend.play(['green', 90]);
    backend.faults['/alerts'] = 500;
    const app = await launchLoop();
    await driveTo(200, 40);
    expect(app.useDrive.getState().missingData).toEqual(['alerts']);
    expect(app.shown().arrow).toBe('green');
  });

  it('revalidates slow feeds, and an unchanged one still moves the time of day on', async () => {
    await launchLoop();
    const { fetchAnswer } = require('@/lib/api/client');
    await wait(20);
    const answer = await fetchAnswer('/crossings', require('@tla/core').crossingsAnswerSchema);
    expect(backend.requests.at(-1).status).toBe(304);
    expect(answer).toMatchObject({
      items: backend.crossings,
      serverTime: new Date().toISOString(),
    });
  });
});

describe('time', () => {
  it('does not take old signals for fresh after the phone has slept', async () => {
    backend.play(['green', 90]);
    const app = await launchLoop();
    await driveTo(200, 40);
    backend.faults['/signals'] = 'stall';
    sleep(30);
    await fixAt(190, 40);
    expect(app.shown()).toMatchObject({ phase: 'unknown', advice: null });
  });

  it('goes on ageing signals when the clock is set back', async () => {
    backend.play(['green', 90]);
    const app = await launchLoop();
    await driveTo(250, 18);
    backend.faults['/signals'] = 'down';
    sleep(-3600);
    await driveTo(195, 18, 11);
    expect(app.shown()).toMatchObject({ phase: 'unknown', silence: 'stale' });
  });

  it('drops the banner when a feed that failed answers after the clock is set back', async () => {
    backend.faults['/alerts'] = 500;
    const app = await launchLoop();
    expect(app.useDrive.getState().missingData).toEqual(['alerts']);
    sleep(-3600);
    backend.faults = {};
    await wait(20);
    expect(app.useDrive.getState().missingData).toEqual([]);
  });

  it('carries a late fix forward from when it was taken', async () => {
    const app = await launchLoop();
    await fixAt(200, 36, { timestamp: Date.now() - 800 });
    expect(app.shown().distanceM).toBeCloseTo(192, 0);
  });

  it('distrusts a cached fix, but not a stream of them on a phone whose clock is fast', async () => {
    const app = await launchLoop();
    await fixAt(200, 36, { timestamp: Date.now() - 240_000 });
    expect(app.shown().silence).toBe('weakPosition');
    await wait(1);
    await fixAt(190, 36, { timestamp: Date.now() - 240_000 });
    expect(app.shown().distanceM).toBeCloseTo(190, 0);
  });

  it('distrusts old fixes that arrive in a burst', async () => {
    const app = await launchLoop();
    for (const ageS of [32, 31, 30])
      await fixAt(ageS * 9, 32, { timestamp: Date.now() - ageS * 1000 });
    expect(app.shown().silence).toBe('weakPosition');
  });
});

describe('the store', () => {
  it('ticks ten times a second, and keeps the identity of what has not changed', async () => {
    backend.play(['red', 60]);
    const app = await launchLoop();
    await driveTo(250, 40);
    const before = app.shown();
    const ticks = new Set();
    app.useDrive.subscribe(({ guidance }) => ticks.add(guidance.at));
    await wait(1);

    expect(ticks.size).toBe(10);
    expect(app.shown().distanceM).toBeLessThan(before.distanceM);
    expect(before.advice).not.toBeNull();
    for (const slice of ['advice', 'approach', 'turns', 'alertsAhead', 'wantedCrossingIds']) {
      expect(app.shown()[slice]).toBe(before[slice]);
    }
  });
});

describe('the device', () => {
  it('locks and warns when the fixes have no speed or heading, which Android gives as 0', async () => {
    backend.play(['red', 60]);
    const app = await launchLoop();
    for (let metres = 160; metres >= 34; metres -= 14) {
      await wait(1);
      await fixAt(metres, 50, { speedMps: undefined, headingDeg: undefined });
    }
    expect(app.shown()).toMatchObject({ locked: true, warnings: 1 });
  });

  it('subscribes again when fixes stop, and holds one subscription', async () => {
    const app = await launchLoop();
    await driveTo(250, 18, 10);
    expect(gps.watchesMade).toBe(1);
    gps.watches.clear();
    await driveTo(220, 18, 6);
    expect(app.shown().silence).toBe('weakPosition');
    await driveTo(200, 18, 4);
    expect(app.shown().distanceM).toBeCloseTo(200, -1);
    await wait(60);
    expect(gps.watches.size).toBe(1);
  });

  it.each([
    ['withdrawn', { permission: 'denied' }],
    ['approximate', { precise: false }],
    ['servicesOff', { servicesOn: false }],
  ])(
    'reports location as %s mid-drive, and guides again once it is back',
    async (status, change) => {
      backend.play(['green', 90]);
      const app = await launchLoop();
      await driveTo(250, 18);
      Object.assign(gps, change);
      await driveTo(230, 18);
      expect(app.useDrive.getState().location).toBe(status);
      expect(app.shown().advice).toBeNull();

      gps.reset();
      await driveTo(200, 18, 6);
      expect(app.useDrive.getState().location).toBe('granted');
      expect(app.shown().arrow).toBe('green');
    },
  );

  it('lets go of the light when location is switched off at a standstill', async () => {
    backend.play(['green', 90]);
    const app = await launchLoop();
    await driveTo(40, 12);
    await standAt(35, 5);
    expect(app.shown().phase).toBe('green');
    gps.servicesOn = false;
    await wait(4);
    expect(app.shown()).toMatchObject({ phase: null, silence: 'weakPosition' });

    gps.reset();
    await standAt(35, 6);
    expect(app.shown().phase).toBe('green');
  });

  it('keeps the screen awake by its setting, while on screen', async () => {
    const app = await launchLoop();
    expect(device.wakeLocks.size).toBe(1);
    await happen(() => appState.set('background'));
    expect(device.wakeLocks.size).toBe(0);
    await happen(() => appState.set('active'));
    expect(device.wakeLocks.size).toBe(1);
    app.changeSettings({ keepAwake: false });
    await wait(0.1);
    expect(device.wakeLocks.size).toBe(0);
  });
});
