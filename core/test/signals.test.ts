import { liveAnswer, standInSignal } from '@tla/sim/stand-in';
import { describe, expect, test } from 'vitest';
import { viewSignal } from '../src/index.ts';
import { ageSignal } from '../src/signals/ageing.ts';
import { EPOCH, Road, standInCrossing } from './road.ts';

const standing = () => new Road().fix(50, 0);

test('S1 and S2: age is the server’s own, plus the time since the request', () => {
  const road = standing().wait(5000);
  const serverNow = EPOCH + 240_000;
  const answer = liveAnswer([standInSignal('green', 12, serverNow - 2000)], serverNow);
  expect(road.send({ type: 'signals', answer }).tick().countdownS).toBe(10);
  expect(
    road.wait(4000).fix(50, 0).send({ type: 'signals', sentAt: 7000, answer }).tick(),
  ).toMatchObject({
    countdownS: 8,
    countdownStale: true,
  });
});

test('S2: small shifts never move the countdown back, and a real one shows', () => {
  const road = standing();
  road.feed = (now) => [
    standInSignal('green', 20 - road.at / 1000 + (road.at % 2000 ? 0.6 : -0.4), now),
  ];
  const shown = road.run(10).ticks.map((tick) => tick.countdownS);
  expect(shown).toEqual([...shown].sort((a, b) => b - a));
  expect(road.signal('green', 25).tick().countdownS).toBe(25);
});

test('S3: a sure green rolls on to amber and red', () => {
  const road = standing().signal('green', 1);
  expect(road.wait(1000).tick()).toMatchObject({ phase: 'amber', countdownS: 3 });
  expect(road.wait(3000).tick()).toMatchObject({ phase: 'red', countdownS: null, arrow: null });
});

test('S3: an unsure countdown does not run out', () => {
  const road = standing().signal('green', 1, { confidence: 0.69 });
  expect(road.wait(2500).tick()).toMatchObject({
    phase: 'green',
    countdownS: null,
    silence: 'unsure',
  });
});

test('S3: red waits for the feed, and warns only once the feed says it overran', () => {
  const road = new Road().signal('red', 1).place(70, 50).run(2.5);
  expect(road.guidance).toMatchObject({
    phase: 'red',
    countdownS: null,
    arrow: null,
    advice: null,
    warnings: 0,
  });
  expect(road.signal('red', 0).tick()).toMatchObject({ arrow: null, warnings: 1 });
});

test.each([0.5, 1, 2])('S3: a red that stays at %f s has overrun', (seconds) => {
  const road = new Road();
  road.feed = (now) => [standInSignal('red', seconds, now)];
  expect(road.place(100, 50).run(6).guidance).toMatchObject({ arrow: null, silence: 'unsure' });
  expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(43);
});

test('S3: a rolled-on red does not turn green either', () => {
  const road = standing().signal('amber', 1, { secondsToGreen: 4 });
  expect(road.wait(2000).tick()).toMatchObject({ phase: 'red', countdownS: 2 });
  expect(road.wait(3000).tick()).toMatchObject({ phase: 'red', countdownS: null, arrow: null });
});

describe('W10: a sure red that ends late', () => {
  const MARGIN = { marginSeconds: 2 };
  const NO_TIMING = { confidence: 0 };
  const redUntil = (road: Road) =>
    ageSignal(road.state.reception.cache.get('c1-a1'), road.at).redUntilSeconds;

  /** Red is due to end after 3 s, 200 m ahead, and the feed goes on saying red. */
  function overdue(onceDue) {
    const road = new Road().place(200, 40);
    road.feed = (now) => [
      road.at < 3000
        ? standInSignal('red', 3 - road.at / 1000, now, MARGIN)
        : standInSignal('red', 0, now, onceDue),
    ];
    return road;
  }

  test.each([
    ['zero seconds', MARGIN],
    ['no timing', NO_TIMING],
    ['an unsure second', { secondsToChange: 1, confidence: 0.4 }],
  ])('keeps the card through its margin when the feed then gives %s', (_, onceDue) => {
    const road = overdue(onceDue).run(4);
    expect(redUntil(road)).toBeCloseTo(1);
    for (const tick of road.run(1).ticks) {
      expect(tick).toMatchObject({ phase: 'red', arrow: 'green', silence: null });
      expect(tick.countdownS).toBeGreaterThanOrEqual(1);
    }
    expect(road.run(0.1).guidance).toMatchObject({ countdownS: null, silence: 'unsure' });
    expect(redUntil(road.run(5))).toBe(Infinity);
  });

  test('has not overrun until red is seen after the margin', () => {
    const road = standing().signal('red', 0.5, MARGIN).wait(2600);
    expect(road.tick()).toMatchObject({ phase: 'red', countdownS: null, arrow: null });
    expect(redUntil(road)).toBeLessThan(0);
  });

  test('takes a later sure end at once', () => {
    const road = standing().signal('red', 1, MARGIN).wait(1500).signal('red', 2.5, MARGIN);
    expect(redUntil(road)).toBe(4.5);
    expect(redUntil(road.wait(2000).signal('red', 0.5, MARGIN))).toBe(2.5);
  });

  test.each([
    ['an unsure timing before it is due', 5, { secondsToChange: 4, confidence: 0.5 }],
    ['no timing long before it is due', 30, NO_TIMING],
    ['a later window', 1, { ...NO_TIMING, window: { earliestSeconds: 9, confidence: 0.9 } }],
  ])('gives up its end for %s', (_, seconds, next) => {
    const road = standing().signal('red', seconds, MARGIN).wait(1000).signal('red', 0, next);
    expect(road.tick().countdownS).toBeNull();
    expect(redUntil(road)).toBe(Infinity);
  });

  test('does not lend that patience to a green', () => {
    const road = standing().signal('green', 6, MARGIN).wait(1000).signal('green', 0, NO_TIMING);
    expect(road.tick()).toMatchObject({ countdownS: null, silence: 'unsure' });
  });
});

test('S4: flashing amber says give way and nothing else', () => {
  const road = new Road().signal('unknown', 9, { giveWay: true }).fix(20, 50);
  expect(road.tick()).toMatchObject({
    silence: 'giveWay',
    countdownS: null,
    arrow: null,
    advice: null,
    warnings: 0,
  });
});

test('S5: an older answer is ignored, and a step back in the server’s clock freezes nothing', () => {
  const answer = (phase, now) => liveAnswer([standInSignal(phase, 20, now)], now);
  const road = standing().wait(2000);
  road.send({ type: 'signals', sentAt: 1900, answer: answer('red', EPOCH) });
  road.send({ type: 'signals', sentAt: 900, answer: answer('green', EPOCH + 5000) });
  expect(road.tick().phase).toBe('red');
  road
    .wait(1000)
    .send({ type: 'signals', sentAt: 2900, answer: answer('green', EPOCH - 3_600_000) });
  expect(road.tick().phase).toBe('green');
});

test('S5: with no sentAt, the server’s time orders the answers', () => {
  const road = standing().signal('red', 20);
  road.send({
    type: 'signals',
    answer: liveAnswer([standInSignal('green', 5, EPOCH - 1000)], EPOCH - 1000),
  });
  expect(road.tick().phase).toBe('red');
});

test('a repeated observation ages, and one dated in the future is not believed', () => {
  const road = standing();
  road.feed = () => [standInSignal('green', 60, EPOCH)];
  expect(road.run(10.1).guidance).toMatchObject({ phase: 'unknown', silence: 'stale' });
  expect(
    standing()
      .answer([standInSignal('green', 60, EPOCH + 60_000)])
      .tick().phase,
  ).toBe('unknown');
});

test('a colour with no countdown greys out too', () => {
  const road = standing().signal('green', 0, { confidence: 0 });
  expect(road.wait(3100).tick()).toMatchObject({ phase: 'green', countdownStale: true });
});

test('a light that the feed knows nothing of has no data', () => {
  expect(standing().answer([]).tick()).toMatchObject({
    phase: 'unknown',
    silence: 'noData',
    liveDataUnavailable: false,
  });
});

test.each(['simulated', 'replay'])('S7: %s signals guide only a simulated vehicle', (origin) => {
  const drive = (simulated) =>
    new Road().answer([standInSignal('red', 30, EPOCH)], { origin }).fix(20, 50, { simulated });
  const real = drive(false);
  expect(real.tick()).toMatchObject({
    phase: 'unknown',
    countdownS: null,
    advice: null,
    silence: 'demoData',
    warnings: 0,
    demo: true,
  });
  expect(viewSignal(real.state, standInCrossing().approaches, 0).phase).toBe('unknown');
  expect(drive(true).tick()).toMatchObject({
    phase: 'red',
    countdownS: 30,
    warnings: 1,
    demo: true,
  });
});

test('S7: demo signals can be browsed with no drive under way', () => {
  const road = new Road().answer([standInSignal('red', 30, EPOCH)], { origin: 'simulated' });
  expect(viewSignal(road.state, standInCrossing().approaches, 2000)).toMatchObject({
    phase: 'red',
    countdownS: 28,
    ageMs: 2000,
  });
});
