import {
  accelerometer,
  backend,
  comeBack,
  fixAt,
  killApp,
  launchLoop,
  launchWithBackground,
  leave,
  speaker,
  wait,
} from './support/phone';
import { vehicleAt } from './support/vehicle';

function watchSamples() {
  const feed = jest.spyOn(require('@/lib/drive/drives').drives.real, 'feed');
  return () => feed.mock.calls.flat().filter(({ type }) => type === 'acceleration');
}

/** Three starts and stops, in about 80 s. */
async function learnTheMount() {
  const car = vehicleAt(3_000);
  for (let stops = 0; stops < 3; stops++) {
    await car.hold(4);
    await car.speedUpTo(50);
    await car.hold(6);
    await car.brake();
  }
  await car.hold(2);
  return car;
}

it('is read at 25 Hz, in m/s²', async () => {
  await launchLoop();
  const samples = watchSamples();
  await vehicleAt(500).hold(2);
  expect(samples()).toHaveLength(50);
  const { x, y, z } = samples()[0];
  expect(Math.hypot(x, y, z)).toBeCloseTo(9.8, 0);
});

it('goes on behind another app', async () => {
  await launchWithBackground();
  await leave();
  const samples = watchSamples();
  await vehicleAt(500, 30).hold(2);
  expect(samples()).toHaveLength(50);
});

it('is left running in a parked vehicle only while the app is on screen', async () => {
  const app = await launchWithBackground();
  await vehicleAt(500).hold(1);
  await wait(400);
  expect([app.shown().parked, accelerometer.running]).toEqual([true, true]);
  await leave();
  expect(accelerometer.running).toBe(false);
});

describe('a mount learned on one drive', () => {
  let app;
  beforeEach(async () => {
    const first = await launchWithBackground();
    await learnTheMount();
    expect(first.shown().sensor).toBe('inUse');
    await leave();
    killApp();
    await comeBack();
    app = await launchLoop(null);
  });

  it('is in use within 10 s of the next, and spares a late stop its warning on a locked phone', async () => {
    backend.play(['red', 300]);
    const car = vehicleAt(400);
    await car.hold(2);
    await car.speedUpTo(50);
    expect(app.shown().sensor).toBe('inUse');

    await leave();
    car.timersStopped = true;
    await car.holdTo(50);
    await car.brake();
    await car.hold(2);
    expect(app.shown()).toMatchObject({ phase: 'red', sensor: 'inUse', warnings: 0 });
    expect(speaker.tones).toBe(0);
  });

  it('is in the drive log of a drive that begins with a fix, before any tick', async () => {
    const { drives, restartRealDrive } = require('@/lib/drive/drives');
    restartRealDrive();
    await fixAt(400, 30);
    expect(drives.real.log.text()).toContain('"type":"mount"');
  });

  it('is not trusted once the phone sits another way, and holds no warning back', async () => {
    backend.play(['red', 300]);
    const car = vehicleAt(150, 50);
    const upright = car.sensor;
    car.sensor = {
      read(at, motion) {
        const { x, y, z } = upright.read(at, motion);
        return { x: y, y: -x, z };
      },
    };
    await car.holdTo(35);
    expect(app.shown().sensor).not.toBe('inUse');
    expect(speaker.tones).toBe(1);
  });
});
