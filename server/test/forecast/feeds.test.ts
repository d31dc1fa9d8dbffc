import { expect, test } from 'vitest';
import { Crossing, exact, type Feed } from './crossing.ts';

const erratic = (crossing: Crossing, cycles: number) =>
  crossing.during(() => crossing.cycles(cycles, [10, 40], [20, 60]));

test('a tight window is counted down from the first message, to its midpoint', () => {
  const crossing = new Crossing();
  crossing.feed = (_at, _start, end) => ({ minEnd: end - 1000, maxEnd: end + 1000 });
  const timing = crossing.show('red', 12);
  expect(timing).toMatchObject({ secondsToChange: 12, secondsToGreen: 12 });
  expect(timing.confidence).toBeGreaterThan(0.8);
  expect(erratic(crossing, 20)).toMatchObject({ shown: 1, right: 1 });
});

test('an honest feed is followed straight through a change of plan', () => {
  const crossing = new Crossing();
  crossing.feed = exact;
  crossing.cycles(20, 20, 37);
  expect(crossing.during(() => crossing.cycles(8, 32, 25))).toMatchObject({ shown: 1, right: 1 });
});

test.each<[string, Feed]>([
  ['wide', (at) => ({ minEnd: at + 5000, maxEnd: at + 40_000 })],
  ['crossed', (at) => ({ minEnd: at + 5000, maxEnd: at })],
  ['already past', (at) => ({ minEnd: at - 9000, maxEnd: at - 9000 })],
])('a window that is %s earns no countdown', (_, feed) => {
  const crossing = new Crossing();
  crossing.feed = feed;
  expect(crossing.show('green', 1).confidence).toBeLessThan(0.7);
});

test('a feed that starts to lie loses its trust at once, and must earn it back', () => {
  const crossing = new Crossing();
  crossing.feed = exact;
  erratic(crossing, 30);
  crossing.feed = (_at, start) => ({ minEnd: start + 70_000, maxEnd: start + 70_000 });
  erratic(crossing, 1);
  expect(erratic(crossing, 10).misled).toBeLessThan(0.01);
  crossing.feed = exact;
  expect(crossing.show('green', 20).confidence).toBeLessThan(0.7);
  erratic(crossing, 20);
  const { shown, right } = erratic(crossing, 5);
  expect(shown).toBeGreaterThan(0.9);
  expect(right).toBe(1);
});

test('a feed whose tight end keeps sliding away is not believed', () => {
  const crossing = new Crossing();
  crossing.feed = (at) => ({ minEnd: at + 8000, maxEnd: at + 8000 });
  erratic(crossing, 1);
  expect(erratic(crossing, 20).misled).toBeLessThan(0.01);
});

test('a feed that lies one time in three is seldom believed', () => {
  const crossing = new Crossing();
  crossing.feed = (at, start, end) => exact(at, start, end + (start % 3000 === 0 ? 9000 : 0));
  erratic(crossing, 10);
  expect(erratic(crossing, 60).misled).toBeLessThan(0.03);
});

test.each<[string, Feed]>([
  ['is always 6 s early', (at, start, end) => exact(at, start, end - 6000)],
  ['ends at its latest', (at, _start, end) => ({ minEnd: Math.min(at, end - 4000), maxEnd: end })],
  ['ends at its earliest', (_at, start, end) => ({ minEnd: end, maxEnd: start + 120_000 })],
  ['has a true likely time', (at, _start, end) => ({ minEnd: at, likelyEnd: end })],
])('it learns to read a feed that %s', (_, feed) => {
  const crossing = new Crossing();
  crossing.feed = feed;
  erratic(crossing, 40);
  const { shown, right } = erratic(crossing, 20);
  expect(shown).toBeGreaterThan(0.8);
  expect(right).toBe(1);
});

test("a likely time that is only the window's midpoint is never shown", () => {
  const crossing = new Crossing();
  crossing.feed = (_at, start) => ({
    minEnd: start + 3000,
    maxEnd: start + 61_000,
    likelyEnd: start + 32_000,
  });
  expect(erratic(crossing, 40).shown).toBeLessThan(0.02);
});

test("the feed's end of plain red is carried on through red-with-amber", () => {
  const crossing = new Crossing();
  crossing.feed = exact;
  const reds = [25, 41, 28, 50, 33].map((seconds) => {
    crossing.show('green', 10);
    const red = crossing.show('red', seconds);
    crossing.show('preGreen', 2);
    return red;
  });
  expect(reds.at(-1)!.secondsToGreen).toBe(35);
});

test('a red whose ends take in the red with amber gets no more added', () => {
  const crossing = new Crossing();
  crossing.show('green', 10);
  crossing.show('red', 20);
  crossing.show('preGreen', 2);
  crossing.show('green', 10);
  crossing.feed = (at, start, end) => ({ ...exact(at, start, end), timedToGreen: true });
  expect(crossing.show('red', 33).secondsToGreen).toBe(33);
});

test('a wide window is passed on from the first message, with the shortest green there is', () => {
  const crossing = new Crossing();
  crossing.feed = (at) => ({ minEnd: at + 12_000, maxEnd: at + 20_000 });
  expect(crossing.show('red', 1)).toMatchObject({
    window: { earliestSeconds: 11.5, latestSeconds: 20.5 },
    greenSeconds: 5,
  });
});

test.each([
  [1, 0, 0.9, 1],
  [0.77, 40, 0.7, 0.77],
  [0.36, 40, 0, 0.36],
])(
  'a likely time of confidence %d, after %d cycles, gets %d to %d',
  (given, cycles, least, most) => {
    const crossing = new Crossing();
    crossing.feed = (at, _start, end) => ({ minEnd: at, likelyEnd: end, likelyConfidence: given });
    erratic(crossing, cycles);
    const { confidence } = crossing.show('green', 30);
    expect(confidence).toBeGreaterThanOrEqual(least);
    expect(confidence).toBeLessThanOrEqual(most);
  },
);
