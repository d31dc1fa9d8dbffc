import { expect, test } from 'vitest';
import { forecastAt, signalAt } from '../src/plans.ts';

const plan = { cycleSeconds: 90, offsetSeconds: 10, greenSeconds: 40 };
const MANY_CYCLES_MS = 20_000_000 * 90_000;

test.each([
  [10, 'green', 40, 'amber', 90],
  [49.9, 'green', 0.1, 'amber', 50.1],
  [50, 'amber', 3, 'red', 50],
  [53, 'red', 47, 'green', 47],
  [0, 'red', 10, 'green', 10],
])('at %d s the signal is %s for %d s', (second, phase, secondsToChange, nextPhase, toGreen) => {
  for (const start of [0, MANY_CYCLES_MS]) {
    expect(signalAt(plan, start + second * 1000)).toEqual({
      phase,
      secondsToChange,
      nextPhase,
      secondsToGreen: toGreen,
      greenSeconds: 40,
      amberSeconds: 3,
    });
  }
});

test('an actuated light changes at varied times, always inside the window that it gave', () => {
  const actuated = { ...plan, slackSeconds: 8 };
  const greens = new Set<number>();
  for (let at = MANY_CYCLES_MS; at < MANY_CYCLES_MS + 1_800_000; at += 1000) {
    const truth = signalAt(actuated, at);
    const { phase, confidence, window, greenSeconds } = forecastAt(actuated, at);
    greens.add(truth.greenSeconds);
    expect(phase).toBe(truth.phase);
    if (phase !== 'red') expect(signalAt(plan, at).phase).not.toBe('red');
    if (phase === 'amber') continue;
    expect(confidence).toBeLessThan(0.7);
    expect(truth.secondsToChange).toBeGreaterThanOrEqual(window!.earliestSeconds);
    expect(truth.secondsToChange).toBeLessThanOrEqual(window!.latestSeconds!);
    if (phase === 'red') expect(truth.greenSeconds).toBeGreaterThanOrEqual(greenSeconds!);
  }
  expect(greens.size).toBeGreaterThan(5);
});
