// What can interrupt a shift, from outside the app.
import { Platform } from 'react-native';
import {
  accelerometer,
  backend,
  device,
  driveTo,
  fixAt,
  gps,
  happen,
  killApp,
  launchWithBackground,
  leave,
  reopen,
  sleep,
  speaker,
  swipeAway,
  wait,
} from './support/phone';
import { vehicleAt } from './support/vehicle';

const tray = () => [...device.tray.values()].map(({ title, body }) => `${title}: ${body}`);
const WAS_CLOSED = expect.stringMatching(/^Guidance is off: The app was closed/);

beforeEach(() => backend.play(['red', 900]));

describe('a locked phone, with its timers stopped', () => {
  it('is still checked several times a second, and lets the music back up after a warning', async () => {
    const app = await launchWithBackground();
    await leave();
    const car = Object.assign(vehicleAt(140, 50), { timersStopped: true });
    await car.hold(2);
    const ticks = new Set();
    app.useDrive.subscribe(({ guidance }) => ticks.add(guidance.at));
    await car.hold(3);
    expect(ticks.size).toBeGreaterThan(20);

    await car.holdTo(40);
    expect([speaker.tones, speaker.musicLowered]).toEqual([1, true]);
    await car.hold(4);
    expect([speaker.enabled, speaker.musicLowered]).toEqual([false, false]);
  });
});

describe('the app killed mid-shift', () => {
  it('says that guidance is off when the system wakes it, and removes its task', async () => {
    await launchWithBackground();
    await leave();
    killApp();
    require('@/lib/device/backgroundTask');
    await fixAt(200, 40);
    expect([gps.task, tray()]).toEqual([null, [WAS_CLOSED]]);
  });

  it('reopens with its settings and its trip, and guides from the background again', async () => {
    await launchWithBackground({ vehicle: 'bus' });
    await driveTo(700, 36, 30);
    await leave();
    killApp();
    sleep(30);

    const app = await reopen();
    await leave();
    await driveTo(30, 36, 37, sleep);
    expect(app.useSettings.getState().vehicle).toBe('bus');
    expect(speaker.tones).toBe(1);

    const { loadMoreTrips, useTrips } = require('@/lib/stores/trips');
    await happen(loadMoreTrips);
    expect(useTrips.getState().trips).toHaveLength(1);
    expect(useTrips.getState().trips[0].distanceKm).toBeGreaterThan(0.5);
  });
});

describe('the app swiped away', () => {
  it('guides from the background again once reopened', async () => {
    await launchWithBackground();
    await swipeAway();
    await reopen();
    expect(tray()).toEqual([]);
    await leave();
    await driveTo(30, 50, 6, sleep);
    expect(speaker.tones).toBe(1);
  });

  if (Platform.OS === 'android') {
    it('says at once that guidance is off, and stops the task and the sensor', async () => {
      await launchWithBackground();
      await driveTo(200, 40);
      await swipeAway();
      expect([gps.task, accelerometer.running, tray()]).toEqual([null, false, [WAS_CLOSED]]);
    });
  }
});

describe.each([
  ['withdrawn', { permission: 'denied' }],
  ['approximate', { precise: false }],
  ['servicesOff', { servicesOn: false }],
])('location lost off screen (%s)', (status, change) => {
  it('ends guidance with a notice, shows why, and guides again once it is back', async () => {
    await launchWithBackground();
    await leave();
    await driveTo(250, 18);
    Object.assign(gps, change);
    await wait(4);
    expect([gps.task, tray()]).toEqual([null, [expect.stringMatching(/is off: Your position/)]]);

    const app = await reopen();
    expect(app.useDrive.getState().location).toBe(status);
    expect(app.shown()).toMatchObject({ phase: null, advice: null });

    Object.assign(gps, { permission: 'granted', precise: true, servicesOn: true });
    await driveTo(200, 18, 6);
    expect([app.shown().phase, gps.serviceRunning]).toEqual(['red', true]);
  });

  it('is noticed on a locked phone too, where no fix or timer comes', async () => {
    await launchWithBackground();
    await leave();
    Object.assign(gps, change);
    await Object.assign(vehicleAt(250, 18), { timersStopped: true }).hold(4);
    expect(tray()).toEqual([expect.stringMatching(/is off: Your position/)]);
  });
});
