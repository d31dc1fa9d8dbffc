import { expect, test } from 'vitest';
import { createForecast } from '../../src/signals/forecast/index.ts';
import { Crossing, exact } from './crossing.ts';
import saved from './format1.json' with { type: 'json' };

// Release 0.1.0 saved this after 20 cycles in which group 1's red ended 8 s after group 2's green,
// each green lasted 8 to 40 s, and the feed timed group 1's green 6 s short.
function resumed(learned: unknown) {
  const crossing = new Crossing();
  crossing.forecast = createForecast(learned);
  crossing.at = saved.heardAt + 30_000;
  crossing.show('red', 10, 'green');
  const red = crossing.show('red', 8, 'red');
  crossing.feed = (at, start, end) => exact(at, start, end - 6000);
  return { red, green: crossing.show('green', 25, 'red') };
}

test.each([
  ['as it was saved', saved],
  ['once saved again', JSON.parse(JSON.stringify(createForecast(saved).save()))],
])("format 1 carries over its lengths, its stages and the feed's bias, %s", (_, learned) => {
  const { red, green } = resumed(learned);
  const greens = saved.groups[0].green.phases.map(([, length]) => length / 1000);
  expect(red).toMatchObject({ secondsToChange: 8, greenSeconds: Math.min(...greens) });
  expect(green.secondsToChange).toBe(25);
  expect(Math.min(red.confidence, green.confidence)).toBeGreaterThanOrEqual(0.7);
});

test('without it, neither is known', () => {
  const { red, green } = resumed(undefined);
  expect([red.confidence, green.secondsToChange]).toEqual([0, 19]);
});
