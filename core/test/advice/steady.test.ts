import { phoneGps, seededRandom } from '@tla/sim';
import { expect, test } from 'vitest';
import { beforeLine, Road } from '../road.ts';
import { FEEDS, flipsBack, obey } from './obeying.ts';
import { decideAt, light } from './situations.ts';

const arrowOf = ({ arrow }) => arrow;
const wordsOf = ({ advice, reason, bothEnds, band }) => [advice, reason, bothEnds && band.from];
const flipsIn = ({ ticks }: Road) => [...flipsBack(ticks, arrowOf), ...flipsBack(ticks, wordsOf)];
const seeds = (count: number) => Array.from({ length: count }, (_, index) => 1000 + index);

test.each([
  [20, {}],
  [20, { marginSeconds: 2, greenSeconds: 30 }],
  [15, {}],
  [15, { marginSeconds: 2, greenSeconds: 30 }],
])('A18: holding %i km/h, which only just meets green, flips nothing back (%j)', (kmh, more) => {
  for (const seed of seeds(25)) {
    const gps = phoneGps(seededRandom(seed));
    const road = new Road().play([['red', 40]], more).place((43 * kmh) / 3.6, kmh);
    const fix = ({ at, metres, speedMps }) => ({
      ...gps(at, { ...beforeLine(metres), speedMps, headingDeg: 0 }),
      at,
    });
    expect(flipsIn(road.run(38, { fix })), `seed ${seed}`).toEqual([]);
  }
});

/** What is left is news that safety cannot wait for, such as a speed that GPS gave 2 s late. */
test.each(Object.keys(FEEDS))('A18: obeying a %s feed, hardly any approach flips back', (feed) => {
  const unsteady = seeds(60).filter((seed) => flipsIn(obey(seed, feed)).length > 0);
  expect(unsteady.length).toBeLessThanOrEqual(3);
});

test('a red that is put off is acted on at once, however lately the card changed', () => {
  const road = new Road()
    .play([['red', 20]])
    .place(250, 50)
    .run(1)
    .run(3, { mps2: -1.5 });
  while (road.guidance.arrow !== 'green') road.run(0.1);
  expect(road.signal('red', 60).tick()).toMatchObject({ arrow: 'red', advice: { kind: 'stop' } });
});

test('a stop that is held into amber no longer speaks of this green', () => {
  const previous = decideAt(30, light('green', 1, 250));
  expect(previous).toMatchObject({ reason: 'greenEnds', advice: { kind: 'prepareToStop' } });
  const reasons = new Set<string | null>();
  for (let secondsToGreen = 5; secondsToGreen < 70; secondsToGreen += 0.5) {
    const amber = light('amber', 2, 250, { secondsToGreen, greenSeconds: 8 });
    reasons.add(decideAt(15, amber, { previous }).reason);
  }
  expect(reasons).toContain('nextGreen');
  expect(reasons).not.toContain('greenEnds');
});
