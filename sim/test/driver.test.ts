import { kmhToMs, type Advice } from '@tla/core';
import { expect, test } from 'vitest';
import { brakeForLine, followAdvice } from '../src/driver.ts';

const STEP_SECONDS = 0.1;
const LIMIT_MS = kmhToMs(50);

/** Speed and distance to the line after each step, under one piece of advice. */
function drive(advice: Advice | null, kmh: number, lineM: number, seconds: number) {
  const obey = followAdvice();
  let speedMs = kmhToMs(kmh);
  return Array.from({ length: seconds / STEP_SECONDS }, (_, step) => {
    const capMs = obey({ at: step * 100, advice, units: 'kmh', speedMs, lineM }, STEP_SECONDS);
    speedMs = Math.min(capMs, LIMIT_MS, speedMs + STEP_SECONDS);
    lineM -= speedMs * STEP_SECONDS;
    return { speedMs, lineM };
  });
}

test('a driver slows to the figure a second late, at 1.5 m/s²', () => {
  const steps = drive({ kind: 'atMost', speed: 20 }, 50, 300, 10);
  expect(steps[9]!.speedMs).toBe(LIMIT_MS);
  expect(steps[29]!.speedMs).toBeCloseTo(LIMIT_MS - 3);
  expect(steps.at(-1)!.speedMs).toBe(kmhToMs(20));
});

test('told to stop, a driver holds their speed and then brakes evenly to the line', () => {
  const steps = drive({ kind: 'stop' }, 30, 200, 40);
  expect(steps[150]!.speedMs).toBe(steps[10]!.speedMs);
  const slowings = steps.slice(1).map(({ speedMs }, index) => steps[index]!.speedMs - speedMs);
  expect(Math.max(...slowings.filter((_, index) => steps[index]!.speedMs > 2))).toBeLessThan(0.16);
  expect(steps.at(-1)!.speedMs).toBeLessThan(0.1);
  expect(steps.at(-1)!.lineM).toBeCloseTo(1, 0);
});

test('"at least" and silence leave a driver free', () => {
  expect(drive({ kind: 'atLeast', speed: 40 }, 30, 300, 10).at(-1)!.speedMs).toBe(LIMIT_MS);
  expect(drive(null, 30, 300, 10).at(-1)!.speedMs).toBe(LIMIT_MS);
});

test('a driver brakes harder when the line is near, and goes on when it is too near', () => {
  expect(LIMIT_MS - brakeForLine(LIMIT_MS, 33, 1)).toBeCloseTo(3, 1);
  expect(brakeForLine(LIMIT_MS, 20, 1)).toBe(Infinity);
});
