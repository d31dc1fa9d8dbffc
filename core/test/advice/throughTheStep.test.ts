import { standInSignal } from '@tla/sim/stand-in';
import { describe, expect, test } from 'vitest';
import { beforeLine, Road, standInCrossing } from '../road.ts';

const atLeast = (speed: number) => ({ kind: 'atLeast', speed });
const atMost = (speed: number) => ({ kind: 'atMost', speed });
const PREPARE = { kind: 'prepareToStop' };
const actuated = (earliestSeconds, latestSeconds?, more?) => ({
  confidence: 0.3,
  window: { earliestSeconds, latestSeconds, confidence: 0.95 },
  ...more,
});
const ACTUATED_RED = actuated(12, 20, { greenSeconds: 20 });

test.each([
  ['A1', 'red', 45, {}, 219, 50, 'red', atMost(15)],
  ['A2', 'green', 21, {}, 95, 40, 'green', atLeast(20)],
  ['A3', 'green', 11, {}, 100, 25, 'amber', atLeast(45)],
  ['A4', 'green', 7, {}, 100, 60, 'amber', PREPARE],
  ['A5', 'red', 30, {}, 3, 0, 'red', null],
  ['A6', 'amber', 2, {}, 100, 50, 'red', PREPARE],
  ['A7', 'red', 5, {}, 250, 40, 'green', atMost(50)],
  ['A8', 'red', 45, {}, 180, 50, 'red', { kind: 'stop' }],
  ['A9', 'green', 1, {}, 10, 50, 'amber', null],
  ['A11', 'green', 4, { secondsToGreen: 47 }, 290, 50, 'amber', atMost(20)],
  ['A12', 'red', 20, { marginSeconds: 2 }, 200, 50, 'red', atMost(30)],
  ['A13', 'red', 1, { greenSeconds: 20 }, 250, 15, 'red', PREPARE],
  ['A15', 'green', 20, actuated(14), 100, 40, 'green', atLeast(30)],
  ['A15, past the latest end', 'green', 15, actuated(14, 16), 250, 40, 'amber', PREPARE],
  ['A16, before the window', 'red', 16, ACTUATED_RED, 120, 50, 'red', atMost(20)],
  ['A16, inside it', 'red', 16, ACTUATED_RED, 220, 50, 'amber', atMost(35)],
  ['A16, after it', 'red', 16, ACTUATED_RED, 290, 50, 'green', atMost(50)],
  ['A16, with no length of green', 'red', 16, actuated(12, 20), 120, 50, 'red', PREPARE],
  ['A16, with no latest end', 'red', 16, actuated(12), 120, 50, 'red', PREPARE],
  ['A17', 'amber', 3, {}, 280, 30, 'red', PREPARE],
  ['A18', 'red', 5, { greenSeconds: 21, marginSeconds: 2 }, 298, 40, 'amber', atLeast(45)],
])(
  '%s holds from a feed answer and a fix',
  (_, phase, seconds, more, metres, kmh, arrow, advice) => {
    const road = new Road().signal(phase, seconds, more).fix(metres, kmh);
    expect(road.tick()).toMatchObject({ arrow, advice, silence: null });
    expect(road.wait(100).tick()).toMatchObject({ arrow, advice, silence: null });
  },
);

test('the figure stays on show as a driver settles at 15 km/h, and goes in a real crawl', () => {
  const road = new Road()
    .play([
      ['red', 55],
      ['green', 30],
    ])
    .place(290, 42);
  road.run(5.1, { mps2: -1.5 }).run(5);
  expect(road.ticks.filter(({ advice }) => advice?.kind !== 'atMost')).toEqual([]);
  expect(road.run(2, { mps2: -1 }).run(2).guidance.advice).toBeNull();
});

test.each([
  ['A15: an arrival inside a green’s window', 'green', actuated(14), 250, 40],
  [
    'A16: an arrival after a red’s window, with no length of green',
    'red',
    actuated(12, 20),
    290,
    50,
  ],
  [
    'A16: an arrival after the green that is sure',
    'red',
    actuated(2, 6, { greenSeconds: 10 }),
    290,
    50,
  ],
  ['A16: an arrival after the earliest end, with no latest', 'red', actuated(12), 290, 50],
  ['an arrival after a sure red that promises no green', 'red', { greenSeconds: 0 }, 290, 50],
  [
    'an unsure window',
    'green',
    actuated(0, 0, { window: { earliestSeconds: 14, confidence: 0.69 } }),
    100,
    40,
  ],
])('%s gets the phase and no claim', (_, phase, more, metres, kmh) => {
  expect(new Road().signal(phase, 16, more).fix(metres, kmh).tick()).toMatchObject({
    phase,
    arrow: null,
    advice: null,
    band: null,
    silence: 'unsure',
  });
});

test.each(['green', 'red'])('A16: a window gives no countdown, and never rolls %s on', (phase) => {
  const road = new Road().signal(phase, 1, actuated(1, 2, { greenSeconds: 30 })).place(200, 40);
  for (const tick of road.run(2.5).ticks) expect(tick).toMatchObject({ phase, countdownS: null });
  expect(road.guidance).toMatchObject({ arrow: null, silence: 'unsure' });
});

test('W6: a window never removes a warning', () => {
  const road = new Road().signal('red', 1, actuated(0, 1, { greenSeconds: 30 })).fix(35, 50);
  expect(road.tick().warnings).toBe(1);
});

test('A17: the colour on arrival is claimed only when it is known', () => {
  const reason = (more) => new Road().signal('amber', 3, more).fix(100, 30).tick().reason;
  expect(reason({})).toBe('noSureGreen');
  expect(reason({ secondsToGreen: 40 })).toBe('redOnArrival');
});

test('an amber that runs out keeps its words until its red has been timed', () => {
  const road = new Road().signal('amber', 0.5, { marginSeconds: 2 }).place(200, 40).run(2);
  expect(road.guidance.phase).toBe('red');
  for (const tick of road.ticks) expect(tick).toMatchObject({ arrow: 'red', advice: PREPARE });
});

describe('standing and crawling', () => {
  const first = (phase, metres, kmh) => new Road().signal(phase, 30).fix(metres, kmh).tick();

  test.each(['red', 'amber', 'green'])('A5: standing, the arrow follows %s', (phase) => {
    expect(first(phase, 3, 0)).toMatchObject({ arrow: phase, advice: null, band: null });
    expect(first(phase, 200, 4.9)).toMatchObject({ arrow: phase, advice: null });
  });

  test('under 10 km/h the arrow predicts and no speed is urged', () => {
    expect(first('green', 40, 8)).toMatchObject({ arrow: 'green', advice: null });
    expect(first('green', 100, 8)).toMatchObject({ arrow: 'amber', advice: null });
    expect(first('red', 20, 8)).toMatchObject({ arrow: 'red', advice: null });
    expect(first('green', 100, 10)).toMatchObject({ arrow: 'amber', advice: atLeast(15) });
  });

  test('A14: after 5 s under 15 km/h no speed-up is urged, until the road clears', () => {
    const road = new Road().play([['green', 30]]).place(170, 12);
    expect(road.run(4).guidance.advice?.kind).toBe('atLeast');
    expect(road.run(1.1).guidance).toMatchObject({ countdownS: 25, advice: null, band: null });
    expect(road.run(4, { mps2: 1.5 }).guidance.advice?.kind).toBe('atLeast');
  });

  test('A14: a crawl counts from its first fix, with or without ticks', () => {
    const road = new Road();
    for (let second = 0; second <= 5; second++) road.wait(1000).fix(170 - second * 3.33, 12);
    expect(road.signal('green', 20).tick()).toMatchObject({ countdownS: 20, advice: null });
  });
});

describe('V2: a bus at a learned red', () => {
  function holding50(vehicle) {
    const road = new Road().send({ type: 'settings', vehicle }).place(290, 50);
    road.feed = (now) => {
      const seconds = 30 - road.at / 1000;
      return [standInSignal('red', seconds, now, { secondsToGreen: seconds, marginSeconds: 2 })];
    };
    return road.run(16).ticks;
  }

  test('is told to stop before a van, and a van before a car', () => {
    const [bus, van, car] = ['bus', 'van', 'car'].map(
      (vehicle) => holding50(vehicle).find(({ advice }) => advice?.kind === 'stop').distanceM,
    );
    expect(bus).toBeGreaterThan(Math.max(110, van));
    expect(van).toBeGreaterThan(car);
  });

  test('can reach every figure by slowing at 1 m/s², and then meets green', () => {
    const advised = holding50('bus').filter(({ advice }) => advice?.kind === 'atMost');
    expect(advised.length).toBeGreaterThan(50);
    for (const { at, distanceM, advice } of advised) {
      const [fromMps, toMps] = [50 / 3.6, advice.speed / 3.6];
      const steadyM = distanceM - fromMps - (fromMps ** 2 - toMps ** 2) / 2;
      expect(at / 1000 + 1 + (fromMps - toMps) + steadyM / toMps).toBeGreaterThan(31.99);
    }
  });
});

describe('V1: a bus that may be under either of two signals', () => {
  function card(general, reserved, vehicle = 'bus') {
    const crossing = standInCrossing();
    crossing.reservedApproaches = [{ ...crossing.approaches[0], id: 'c1-bus', vehicles: ['bus'] }];
    const road = new Road({ crossings: [crossing] }).send({ type: 'settings', vehicle });
    const signal = ([phase, seconds, more], approachId) =>
      standInSignal(phase, seconds, road.now, { approachId, ...more });
    return road
      .answer([signal(general, 'c1-a1'), signal(reserved, 'c1-bus')])
      .fix(200, 40)
      .tick();
  }

  test('is shown both, with no speed and no claim while their colours differ', () => {
    expect(card(['red', 60], ['green', 30])).toMatchObject({
      phase: 'red',
      reason: 'signalsDiffer',
      turns: [{ phase: 'green', vehicles: ['bus'] }],
    });
    expect(card(['green', 30], ['red', 5])).toMatchObject({ arrow: 'red', advice: null });
    expect(card(['green', 30], ['red', 5], 'car')).toMatchObject({ arrow: 'green', turns: [] });
  });

  test('is advised only on the green that both will show', () => {
    const long = ['red', 15, { greenSeconds: 30 }];
    expect(card(long, ['red', 10, { greenSeconds: 30 }]).arrow).toBe('green');
    expect(card(long, ['red', 5, { greenSeconds: 6 }])).toMatchObject({ arrow: 'red', band: null });
  });
});

test('A18: a figure for the following light says so', () => {
  const road = new Road({
    crossings: [standInCrossing(), standInCrossing('c2', beforeLine(-100))],
  });
  const figure = (redSeconds) =>
    road
      .answer([
        standInSignal('green', 40, road.now, { greenSeconds: 40 }),
        standInSignal('red', redSeconds, road.now, { approachId: 'c2-a1', greenSeconds: 40 }),
      ])
      .fix(200, 50)
      .tick();
  expect(figure(10)).toMatchObject({ advice: atLeast(20), forFollowingLight: false });
  expect(figure(45)).toMatchObject({ advice: atMost(25), forFollowingLight: true });
});
