import { expect, test } from 'vitest';
import { scoreFixedPlans } from '../../../bench/forecast/fixedPlans.ts';
import { Crossing, reading } from './crossing.ts';

test('with no timing and no past, the countdown and its confidence are both 0', () => {
  const crossing = new Crossing();
  const none = { secondsToChange: 0, confidence: 0 };
  expect(crossing.forecast.timing(1, crossing.at)).toMatchObject(none);
  expect(crossing.show('red', 5)).toEqual({ ...none, nextPhase: 'green', marginSeconds: 2 });
});

test('fixed plans sent as colours only are shown and right after five cycles', () => {
  const { readings, shown, right } = scoreFixedPlans(4);
  expect(shown / readings).toBeGreaterThanOrEqual(0.99);
  expect(right / shown).toBeGreaterThanOrEqual(0.99);
});

test('two like cycles are not yet a plan', () => {
  const crossing = new Crossing().cycles(3, 20, 37);
  expect(crossing.show('green', 20).confidence).toBeLessThan(0.7);
});

test.each([
  ['unevenly spaced', [20, 15], [8, 45]],
  ['evenly spaced', [20, 25], [10, 35]],
])('a plan with two greens a cycle, %s, is learned in five cycles', (_, first, second) => {
  const crossing = new Crossing();
  const play = () => {
    for (let cycle = 0; cycle < 5; cycle += 1) {
      for (const [green, red] of [first, second]) crossing.cycles(1, green!, red!);
    }
  };
  play();
  expect(crossing.during(play)).toMatchObject({ shown: 1, right: 1 });
});

test('a learned plan fills every field, on each colour', () => {
  const crossing = new Crossing().cycles(12, 20, 37);
  const lengths = { greenSeconds: 20, amberSeconds: 3, marginSeconds: 2 };
  for (const [colour, secondsToChange, nextPhase, secondsToGreen] of [
    ['green', 20, 'amber', 60],
    ['amber', 3, 'red', 40],
    ['red', 37, 'green', 37],
  ] as const) {
    const timing = crossing.show(colour, secondsToChange);
    expect(timing).toMatchObject({ secondsToChange, nextPhase, secondsToGreen, ...lengths });
    expect(timing.confidence).toBeGreaterThan(0.8);
  }
});

test('a light with no amber says that red is next', () => {
  const crossing = new Crossing();
  for (let cycle = 0; cycle < 10; cycle += 1) {
    crossing.show('green', 20);
    crossing.show('red', 30);
  }
  expect(crossing.show('green', 20)).toMatchObject({ nextPhase: 'red', amberSeconds: 0 });
});

test('red counts through red-with-amber to green', () => {
  const crossing = new Crossing();
  const reds = Array.from({ length: 8 }, () => {
    crossing.show('green', 20);
    return [crossing.show('red', 30), crossing.show('preGreen', 3)];
  });
  expect(reds.at(-1)!.map(({ secondsToGreen }) => secondsToGreen)).toEqual([33, 3]);
});

test('a light that follows the traffic gets no countdown, and no time to green', () => {
  const crossing = new Crossing();
  expect(crossing.during(() => crossing.cycles(80, [8, 50], [20, 80])).shown).toBeLessThan(0.01);
  const timing = crossing.show('green', 10);
  expect(timing).not.toHaveProperty('secondsToGreen');
  expect(timing).not.toHaveProperty('greenSeconds');
});

test('a green that starts on demand and ends on the cycle is counted down', () => {
  const crossing = new Crossing();
  const play = () => {
    for (let cycle = 0; cycle < 20; cycle += 1) {
      const red = crossing.draw([30, 55]);
      crossing.show('red', red);
      crossing.show('green', 75 - red);
    }
  };
  play();
  const { shown, right } = crossing.during(play, 'green');
  expect(shown).toBeGreaterThan(0.95);
  expect(right).toBe(1);
});

test("the end of another group's green foretells this one's start", () => {
  const crossing = new Crossing();
  const warnings = Array.from({ length: 25 }, () => {
    crossing.show('green', crossing.draw([8, 40]), 'red');
    crossing.show('red', crossing.draw([8, 40]), 'green');
    return crossing.show('red', 8, 'red');
  });
  expect(warnings.at(-1)!.secondsToChange).toBe(8);
  expect(warnings.at(-1)!.confidence).toBeGreaterThanOrEqual(0.7);
});

test.each([
  ['shorter', 14, 28],
  ['longer', 32, 55],
  ['split differently', 30, 27],
  ['longer in green alone', 30, 37],
  ['shorter in red alone', 20, 25],
])('a plan that turns %s is wrong at most once a colour, then learned', (_, green, red) => {
  const crossing = new Crossing().cycles(40, 20, 37);
  crossing.cycles(1, green, red);
  const relearning = crossing.during(() => crossing.cycles(5, green, red));
  expect(relearning.shown).toBeLessThan(0.8);
  expect(relearning.misled).toBe(0);
  expect(crossing.during(() => crossing.cycles(5, green, red))).toMatchObject({
    shown: 1,
    right: 1,
  });
});

test('a green held for a bus hides the countdown, which is back within three cycles', () => {
  const crossing = new Crossing().cycles(20, 20, 37);
  crossing.show('green', 23);
  expect(crossing.show('green', 10).confidence).toBeLessThan(0.7);
  crossing.show('amber', 3);
  const red = crossing.show('red', 24);
  expect(red.confidence).toBeLessThan(0.7);
  crossing.cycles(2, 20, 37);
  expect(crossing.during(() => crossing.cycles(5, 20, 37))).toMatchObject({ shown: 1, right: 1 });
});

test("one group's surprise hides the other groups' countdowns", () => {
  const crossing = new Crossing();
  for (let cycle = 0; cycle < 20; cycle += 1) {
    crossing.show('red', 15, 'green');
    crossing.show('red', 25, 'red');
    crossing.show('green', 20, 'red');
  }
  expect(crossing.show('red', 6, 'green').confidence).toBeGreaterThan(0.8);
  crossing.forecast.observe(crossing.at, [reading(2, 'red')]);
  expect(crossing.forecast.timing(1, crossing.at).confidence).toBeLessThan(0.7);
});

test('its own score is what an outside observer counts', () => {
  const crossing = new Crossing();
  const outside = crossing.during(() => crossing.cycles(12, 20, 37).cycles(12, 30, 20));
  const { readings, shown, right } = crossing.forecast.score();
  expect(readings).toBe(12 * 57 + 12 * 50 - 20);
  expect(shown / readings).toBe(outside.shown);
  expect(right / shown).toBe(outside.right);
  expect(right).toBeLessThan(shown);
});
