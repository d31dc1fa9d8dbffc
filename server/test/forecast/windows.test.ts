import { expect, test } from 'vitest';
import { Calibration, createForecast, sumScores } from '../../src/signals/forecast/index.ts';
import { Crossing, reading } from './crossing.ts';

const actuated = () => new Crossing().cycles(50, [15, 30], [25, 45]);

test('a light that follows the traffic gets a window as wide as its past', () => {
  const crossing = actuated();
  const green = crossing.show('green', 20);
  crossing.show('amber', 3);
  const red = crossing.show('red', 30);
  for (const [{ confidence, window }, earliest, latest] of [
    [green, 15, 30],
    [red, 25, 45],
  ] as const) {
    expect(confidence).toBeLessThan(0.7);
    expect(window!.confidence).toBeGreaterThanOrEqual(0.7);
    expect(Math.abs(window!.earliestSeconds - earliest)).toBeLessThan(3);
    expect(Math.abs(window!.latestSeconds! - latest)).toBeLessThan(3);
  }
  expect(red.greenSeconds).toBeGreaterThanOrEqual(15);
  expect(red.greenSeconds).toBeLessThanOrEqual(17);
});

test('its windows call most arrivals, and nearly all of them rightly', () => {
  const score = actuated().cycles(100, [15, 30], [25, 45]).forecast.score();
  expect(score.called / score.arrivals).toBeGreaterThan(0.4);
  expect(score.calledRight / score.called).toBeGreaterThan(0.99);
  expect(score.calledGreenRight / score.calledGreen).toBeGreaterThan(0.99);
});

test("a red's window narrows as the other groups' stages pass", () => {
  const crossing = new Crossing();
  const widths = Array.from({ length: 40 }, () => {
    crossing.show('green', 15, 'red', 'red');
    const first = crossing.show('red', crossing.draw([10, 40]), 'green', 'red');
    const last = crossing.show('red', crossing.draw([8, 18]), 'red', 'green');
    return [first, last].map(
      ({ window }) => window && window.latestSeconds! - window.earliestSeconds,
    );
  });
  const [inFirstStage, inLastStage] = widths.at(-1)!;
  expect(inFirstStage).toBeGreaterThan(20);
  expect(inLastStage).toBeLessThan(12);
});

test('no green is promised after a red that often runs on through its turn', () => {
  const crossing = new Crossing();
  for (let round = 0; round < 5; round += 1) crossing.cycles(1, 10, 107).cycles(11, 10, 47);
  crossing.show('green', 10);
  crossing.show('amber', 3);
  const red = crossing.show('red', 47);
  expect(red.confidence).toBeGreaterThanOrEqual(0.7);
  expect(red).toMatchObject({ secondsToChange: 47, greenSeconds: 0 });
});

test('after a green is cut short, the next is not counted on until the crossing has recovered', () => {
  const crossing = actuated().cycles(1, 10, 30);
  expect(crossing.show('green', 20).window?.earliestSeconds ?? 0).toBeLessThan(7);
  crossing.show('red', 30);
  crossing.cycles(2, 20, 30);
  expect(crossing.show('green', 20).window!.earliestSeconds).toBeGreaterThan(9);
});

test('calls may risk more after a good record, and less after a bad one', () => {
  const calibration = new Calibration();
  const first = calibration.risks();
  const note = (made: number, right: number) => {
    const calls = { called: made, calledRight: right, calledGreen: made, calledGreenRight: right };
    calibration.noteCalls(0, { ...sumScores([]), ...calls });
    return calibration.risks();
  };
  const earned = note(10_000, 10_000);
  const lost = note(200, 0);
  for (const claim of ['greenCall', 'otherCall'] as const) {
    expect(earned[claim]).toBeGreaterThan(first[claim]);
    expect(lost[claim]).toBeLessThan(first[claim]);
  }
});

test('countdowns are shown up to the risk that has proved safe at their own lead time', () => {
  const calibration = new Calibration();
  const first = calibration.risks();
  const hidden = { risk: 0.2, seconds: 5000 };
  calibration.noteCountdowns(0, [
    { ...hidden, lead: 'short', right: true },
    { ...hidden, lead: 'long', right: true },
    { ...hidden, lead: 'long', right: false, seconds: 1000 },
  ]);
  expect(calibration.risks().shortCountdown).toBeGreaterThan(0.2);
  expect(calibration.risks().longCountdown).toBe(first.longCountdown);
});

test('a group that is not wanted is learned from, and neither forecast nor scored', () => {
  const forecast = createForecast();
  const play = (from: number, to: number, wanted: boolean) => {
    for (let second = from; second <= to; second += 1) {
      const readings = [reading(1, second % 60 < 20 ? 'green' : 'red')];
      forecast.observe(second * 1000, readings, () => wanted);
    }
    return forecast.timing(1, to * 1000);
  };
  expect(play(0, 600, false).confidence).toBe(0);
  expect(forecast.score().readings).toBe(0);
  expect(play(601, 605, true)).toMatchObject({ secondsToChange: 15, secondsToGreen: 55 });
});
