import { liveAnswer, standInSignal } from '@tla/sim/stand-in';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { driveEventSchema, initialDrive, step } from '../src/index.ts';
import { beforeLine, EPOCH, Road, standInCrossing } from './road.ts';

const seeded = { seed: 20270106, numRuns: 300 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const phase = fc.constantFrom('green', 'amber', 'red', 'unknown');
const extras = (seconds) =>
  fc.record({
    confidence: fc.constantFrom(0, 0.5, 0.7, 1),
    nextPhase: phase,
    secondsToGreen: maybe(seconds),
    greenSeconds: maybe(seconds),
    amberSeconds: maybe(seconds),
    marginSeconds: maybe(seconds),
  });
const saysNothing = {
  phase: 'unknown',
  countdownS: null,
  arrow: null,
  advice: null,
  band: null,
  warnings: 0,
};

test('nothing is said from offline, demo or 10-second-old data', () => {
  const spoil = fc.constantFrom(
    (road, signal) => road.answer([signal]).send({ type: 'network', online: false }),
    (road, signal) => road.answer([signal], { origin: 'simulated' }),
    (road, signal) => road.answer([signal], { origin: 'replay' }),
    (road, signal) => road.answer([signal]).wait(10_000),
    (road, signal) => road.wait(10_000).answer([signal]),
  );
  const property = fc.property(
    spoil,
    phase,
    between(0, 90),
    extras(between(0, 90)),
    between(1, 299),
    between(6, 90),
    (spoilt, colour, seconds, more, metres, kmh) => {
      const road = spoilt(new Road(), standInSignal(colour, seconds, EPOCH, more));
      expect(road.fix(metres, kmh).tick()).toMatchObject(saysNothing);
    },
  );
  fc.assert(property, seeded);
});

test('one pass brings at most one warning, and advice never exceeds the limit', () => {
  const second = fc.record({
    colour: phase,
    seconds: between(0, 30),
    more: extras(between(0, 60)),
    mps2: between(-4, 2),
    errorM: between(-5, 5),
    accuracyM: fc.constantFrom(5, 5, 5, 60),
  });
  const property = fc.property(
    fc.array(second, { minLength: 15, maxLength: 25 }),
    between(20, 70),
    (seconds, kmh) => {
      const road = new Road().place(90, kmh);
      for (const { colour, seconds: left, more, mps2, errorM, accuracyM } of seconds) {
        road
          .signal(colour, left, more)
          .run(1, { mps2, fix: { ...beforeLine(road.metres + errorM), accuracyM } });
      }
      expect(road.guidance.warnings).toBeLessThanOrEqual(1);
      expect(road.ticks.every(({ advice }: any) => (advice?.speed ?? 0) <= 50)).toBe(true);
    },
  );
  fc.assert(property, seeded);
});

function badNumbers(value) {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(badNumbers) : [];
}

test('no valid input makes the step throw or yield a number that is not finite', () => {
  const wild = fc.oneof(
    between(-5, 60),
    between(-1e15, 1e15),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  const place = fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .tuple(between(-40, 320), between(-30, 30))
        .map(([metres, east]) => beforeLine(metres, east)),
    },
    { weight: 1, arbitrary: fc.record({ lat: between(-90, 90), lon: between(-180, 180) }) },
  );
  const pairs = fc.array(
    place.map(({ lat, lon }) => [lat, lon]),
    { maxLength: 5 },
  );
  const crossing = fc
    .tuple(
      fc.constantFrom('c1', 'c2'),
      place,
      maybe(pairs),
      fc.oneof(fc.constant(0), wild),
      wild.map(Math.abs),
    )
    .map(([id, line, path, bearingDeg, speedLimitKmh]) => {
      const plain = standInCrossing(id, line);
      return {
        ...plain,
        approaches: [{ ...plain.approaches[0], path, bearingDeg, speedLimitKmh }],
      };
    });
  const zone = fc.record({
    id: fc.constant('z'),
    kind: fc.constant('school'),
    polygon: pairs,
    limitKmh: wild.map(Math.abs),
    activeHours: fc.option(fc.string()),
  });
  const reading = fc.option(fc.oneof(between(0, 25), wild));
  const event = fc.oneof(
    fc
      .tuple(fc.array(crossing, { maxLength: 3 }), fc.array(zone, { maxLength: 1 }))
      .map(([crossings, zones]) => ({ type: 'city', timeZone: 'UTC', crossings, zones })),
    fc
      .tuple(place, reading, reading, reading, maybe(wild))
      .map(([where, speedMs, headingDeg, accuracyM, takenAt]) => ({
        type: 'fix',
        ...where,
        speedMs,
        headingDeg,
        accuracyM,
        takenAt,
      })),
    fc
      .tuple(place, between(0, 25))
      .map(([where, speedMs]) => ({ type: 'fix', ...where, speedMs, headingDeg: 0 })),
    fc
      .tuple(phase, wild.map(Math.abs), extras(wild.map(Math.abs)))
      .map(([colour, seconds, more]) => ({
        type: 'signals',
        answer: liveAnswer([standInSignal(colour, seconds, EPOCH, more)], EPOCH),
      })),
    wild.map((forwardMs2) => ({ type: 'motion', forwardMs2 })),
    fc.tuple(wild, wild, wild).map(([x, y, z]) => ({ type: 'acceleration', x, y, z })),
  );
  const wait = fc.oneof(
    { weight: 20, arbitrary: between(0, 1200) },
    { weight: 1, arbitrary: between(-1e12, 1e12) },
  );

  const property = fc.property(
    fc.array(fc.tuple(wait, event), { minLength: 20, maxLength: 40 }),
    (events) => {
      let state = new Road().state;
      let at = 0;
      for (const [ms, each] of events) {
        at += ms;
        const parsed = driveEventSchema.safeParse({ at, ...each });
        if (parsed.success) state = step(step(state, parsed.data), { type: 'tick', at });
        expect(badNumbers(state.guidance)).toEqual([]);
      }
    },
  );
  fc.assert(property, seeded);
});

test('a step leaves the state that it was given as it was', () => {
  const road = new Road()
    .play([['red', 30]])
    .place(100, 50)
    .run(3);
  const { state } = road;
  const tickAt = (from) => step(from, { type: 'tick', at: 4500 }).guidance;
  const first = tickAt(state);
  road.run(10);
  expect(tickAt(state)).toEqual(first);
  expect(tickAt(initialDrive)).toMatchObject({ session: 'locating', warnings: 0 });
});
