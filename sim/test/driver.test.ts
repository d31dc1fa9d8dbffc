import { kmhToMps, type Advice } from '@tla/core';
import { expect, test } from 'vitest';
import { brakeForLine, followAdvice } from '../src/driver.ts';

const STEP_SECONDS = 0.1;
const LIMIT_MPS = kmhToMps(50);

/** Speed and distance to the line after each step, under one piece of advice. */
function drive(advice: Advice | null, kmh: number, lineM: number, seconds: number) {
  const obey = followAdvice();
  let speedMps = kmhToMps(kmh);
  return Array.from({ length: seconds / STEP_SECONDS }, (_, step) => {
    const capMps = obey({ at: step * 100, advice, units: 'kmh', speedMps, lineM }, STEP_SECONDS);
    speedMps = Math.min(capMps, LIMIT_MPS, speedMps + STEP_SECONDS);
    lineM -= speedMps * STEP_SECONDS;
    return { speedMps, lineM };
  });
}

test('a driver slows to the figure a second late, at 1.5 m/s²', () => {
  const steps = drive({ kind: 'atMost', speed: 20 }, 50, 300, 10);
  expect(steps[9]!.speedMps).toBe(LIMIT_MPS);
  expect(steps[29]!.speedMps).toBeCloseTo(LIMIT_MPS - 3);
  expect(steps.at(-1)!.speedMps).toBe(kmhToMps(20));
});

test('told to stop, a driver holds their speed and then brakes evenly to the line', () => {
  const steps = drive({ kind: 'stop' }, 30, 200, 40);
  expect(steps[150]!.speedMps).toBe(steps[10]!.speedMps);
  const slowings = steps.slice(1).map(({ speedMps }, index) => steps[index]!.speedMps - speedMps);
  expect(Math.max(...slowings.filter((_, index) => steps[index]!.speedMps > 2))).toBeLessThan(0.16);
  expect(steps.at(-1)!.speedMps).toBeLessThan(0.1);
  expect(steps.at(-1)!.lineM).toBeCloseTo(1, 0);
});

test('"at least" and silence leave a driver free', () => {
  expect(drive({ kind: 'atLeast', speed: 40 }, 30, 300, 10).at(-1)!.speedMps).toBe(LIMIT_MPS);
  expect(drive(null, 30, 300, 10).at(-1)!.speedMps).toBe(LIMIT_MPS);
});

test('a driver brakes harder when the line is near, and goes on when it is too near', () => {
  expect(LIMIT_MPS - brakeForLine(LIMIT_MPS, 33, 1)).toBeCloseTo(3, 1);
  expect(brakeForLine(LIMIT_MPS, 20, 1)).toBe(Infinity);
});
