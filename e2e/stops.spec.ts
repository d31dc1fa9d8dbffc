import { phoneAccelerometer, seededRandom } from '@tla/sim';
import { beforeLine, standInSignal } from '@tla/sim/stand-in';
import type { Sensed } from './support/driver.ts';
import { expect, test } from './support/test.ts';

// Two good approaches to a red, neither of which may be flashed.

const STEP_MS = 40;
const STEP_SECONDS = STEP_MS / 1000;

/** What a phone senses as its vehicle goes through these accelerations and ends `shortM` short. */
function sensed(stages: [seconds: number, mps2: number][], shortM: number) {
  let [speedMps, drivenM] = [0, 0];
  const steps = stages
    .flatMap(([seconds, mps2]) => Array<number>(Math.round(seconds / STEP_SECONDS)).fill(mps2))
    .map((forwardMps2) => {
      speedMps = Math.max(0, speedMps + forwardMps2 * STEP_SECONDS);
      drivenM += speedMps * STEP_SECONDS;
      return { speedMps, forwardMps2, drivenM };
    });

  const sensor = phoneAccelerometer(seededRandom(1));
  return steps.flatMap((step, index): Sensed[] => {
    const at = index * STEP_MS;
    const place = beforeLine(shortM + drivenM - step.drivenM);
    const fix: Sensed = { type: 'fix', at, ...place, speedMs: step.speedMps, headingDeg: 0 };
    return at % 1000 === 0 ? [sensor.read(at, step), fix] : [sensor.read(at, step)];
  });
}

test('braking at 2 m/s² from 50 km/h, 50 m before a red, is felt in time', async ({
  city,
  driver,
}) => {
  const startAndStop: [number, number][] = [
    [3, 0],
    [10, 1.4],
    [10, 0],
    [7, -2],
  ];
  // The mount is learned on the way.
  const log = sensed([...Array(4).fill(startAndStop).flat(), [3, 0]], 2);
  await driver.openWithoutMap();
  for (const { at } of log.filter(({ type }) => type === 'fix')) {
    city.show('red', 150 - at / 1000);
    await driver.play(log, at);
  }

  await expect(driver.card.getByText('Wait for green')).toBeVisible();
  await expect(driver.card.getByText('GPS only')).toBeHidden();
  expect(await driver.observed()).toMatchObject({ flashes: 0, tones: 0 });
});

test('a driver who obeys the figure is not warned when the red ends a second late', async ({
  city,
  driver,
}) => {
  let secondsLeft = 11;
  city.signals = (now) => [
    secondsLeft > -1
      ? standInSignal('red', Math.max(0, secondsLeft), now, { marginSeconds: 2 })
      : standInSignal('green', 30, now),
  ];
  await driver.openWithoutMap();
  await driver.fix(100, 25);
  await expect(driver.card.getByText('≤ 25 km/h')).toBeVisible();

  while (secondsLeft > -3) {
    secondsLeft -= 1;
    await driver.drive(1);
    expect(await driver.card.innerText()).toMatch(/km\/h/);
  }
  await expect(driver.card.getByLabel(/^Green, \d+ seconds$/)).toBeVisible();
  expect(await driver.observed()).toMatchObject({ flashes: 0, tones: 0 });
});
