import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Decision, LightAhead, Situation } from '../../src/advice/decision.ts';
import { kmhToMps, mpsToKmh, stoppingDistanceM, unitsToKmh } from '../../src/model/driver.ts';
import { decide, decideAt, light, windowed } from './situations.ts';

const RUNS = { seed: 4, numRuns: 5_000 };
const DUST = 1e-6;

/** Tenths, so that exact multiples and zeros turn up often. */
const upTo = (max: number) => fc.noBias(fc.nat(max * 10)).map((tenths) => tenths / 10);
const optional = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 3 });

const lights = fc
  .record({
    phase: fc.constantFrom('green', 'amber', 'red'),
    seconds: upTo(50),
    distanceM: fc.oneof(upTo(300), upTo(300), upTo(3)),
    limitKmh: fc.constantFrom(10, 20, 30, 48, 50, 50, 70),
    redSeconds: optional(upTo(60)),
    greenSeconds: optional(upTo(50)),
    marginSeconds: fc.constantFrom(0, 2, 5),
    heldSeconds: upTo(60),
    windowSeconds: fc.option(fc.oneof(upTo(20), fc.constant(Infinity)), { freq: 2 }),
  })
  .map(({ phase, seconds, distanceM, redSeconds, windowSeconds, ...fields }) => {
    const secondsLeft = phase === 'amber' ? seconds % 3 : seconds;
    if (windowSeconds !== null) {
      return windowed(phase, [secondsLeft, secondsLeft + windowSeconds], distanceM, fields);
    }
    const toGreen = phase === 'red' ? secondsLeft : secondsLeft + 3 + (redSeconds ?? 0);
    const told = redSeconds === null ? {} : { secondsToGreen: toGreen };
    return light(phase, secondsLeft, distanceM, { ...fields, ...told });
  });

const situations = fc
  .record({
    light: lights,
    following: optional(lights),
    speedMps: upTo(75).map((kmh) => kmhToMps(5 + kmh)),
    vehicle: fc.constantFrom('car', 'van', 'bus'),
    units: fc.constantFrom('kmh', 'mph'),
    shiftM: optional(upTo(80)),
  })
  .map(({ shiftM, following, ...rest }): Situation => {
    const { distanceM } = rest.light;
    const first = {
      ...rest,
      following: following && { ...following, distanceM: distanceM + following.distanceM },
      spareSeconds: 0,
      previous: null,
    };
    if (shiftM === null) return first;
    const earlier = { ...rest.light, distanceM: Math.max(0, distanceM + shiftM - 40) };
    return { ...first, previous: decide({ ...first, light: earlier }) };
  });

function always(check: (decision: Decision, situation: Situation) => void) {
  fc.assert(
    fc.property(situations, (situation) => check(decide(situation), situation)),
    RUNS,
  );
}

function figuresOf({ band }: Decision) {
  if (!band) return [];
  return Array.from({ length: (band.to - band.from) / 5 + 1 }, (_, step) => band.from + step * 5);
}

function meetsGreen({ distanceM, timing }: LightAhead, kmh: number) {
  const { phase, secondsLeft, window, secondsToGreen, greenSeconds, marginSeconds } = timing;
  const seconds = distanceM / kmhToMps(kmh);
  if (window) {
    const { earliestSeconds, latestSeconds } = window;
    if (phase === 'green') return seconds <= earliestSeconds - 1 + DUST;
    const open = phase === 'red' && seconds >= latestSeconds + marginSeconds - DUST;
    return open && greenSeconds !== null && seconds <= earliestSeconds + greenSeconds - 1 + DUST;
  }
  if (phase === 'green' && seconds <= secondsLeft! - 1 + DUST) return true;
  if (secondsToGreen === null || seconds < secondsToGreen + marginSeconds - DUST) return false;
  return seconds <= secondsToGreen + (greenSeconds ?? Infinity) - 1 + DUST;
}

const unplanned = (situation: Situation): Situation => ({
  ...situation,
  previous: null,
  light: { ...situation.light, timing: { ...situation.light.timing, plannable: false } },
});

test('every figure is a multiple of 5, from 15 km/h up to the limit', () => {
  always(({ band }, { light, units }) => {
    if (!band) return;
    expect([band.from % 5, band.to % 5]).toEqual([0, 0]);
    expect(band.from).toBeLessThanOrEqual(band.to);
    expect(unitsToKmh(band.from, units)).toBeGreaterThanOrEqual(15);
    expect(unitsToKmh(band.to, units)).toBeLessThanOrEqual(light.limitKmh);
  });
});

test('holding any speed in the band arrives on green', () => {
  always((decision, { light, units }) => {
    for (const figure of figuresOf(decision)) {
      expect(meetsGreen(light, unitsToKmh(figure, units))).toBe(true);
    }
  });
});

test('a green arrow means green on arrival, with or without any speed above the limit', () => {
  always(({ arrow }, { light, speedMps }) => {
    const kmh = mpsToKmh(speedMps);
    if (arrow !== 'green') return;
    expect(meetsGreen(light, kmh)).toBe(true);
    expect(meetsGreen(light, Math.min(kmh, light.limitKmh))).toBe(true);
  });
});

test('the words name the edge of the band', () => {
  always(({ advice, band }) => {
    if (advice?.kind === 'atLeast') expect(advice.speed).toBe(band?.from);
    else if (advice?.kind === 'atMost') expect(advice.speed).toBe(band?.to);
    else expect(band).toBeNull();
  });
});

test('the arrow agrees with the words to within one step', () => {
  always((_, situation) => {
    const { arrow, advice, band } = decide({ ...situation, previous: null });
    const { light, speedMps, units } = situation;
    const kmh = Math.min(mpsToKmh(speedMps), light.limitKmh);
    if (!band) return void (advice && expect(arrow).not.toBe('green'));

    if (arrow === 'green') {
      expect(kmh).toBeLessThan(unitsToKmh(band.to + 5, units));
      if (kmh >= 15) expect(kmh).toBeGreaterThan(unitsToKmh(band.from - 5, units) - DUST);
    } else if (advice?.kind === 'atLeast') {
      expect(kmh).toBeLessThan(unitsToKmh(band.from, units));
    } else if (arrow === 'red') {
      expect(mpsToKmh(speedMps)).toBeGreaterThan(unitsToKmh(band.to, units));
    }
  });
});

test('A18: a driver who must speed up is given the lower end', () => {
  always(({ advice, band, bothEnds, reason }, { light, speedMps, units }) => {
    const kmh = mpsToKmh(speedMps);
    if (reason !== 'nextGreen' || !band || meetsGreen(light, kmh)) return;
    if (kmh < unitsToKmh(band.from, units))
      expect(bothEnds || advice.kind === 'atLeast').toBe(true);
  });
});

test('without the optional fields, the following light does not change the answer', () => {
  always((_, situation) => {
    const plain = unplanned(situation);
    expect(decide(plain)).toEqual(decide({ ...plain, following: null }));
  });
});

test('planning and holding steady are never less careful', () => {
  always((planned, situation) => {
    const plain = decide(unplanned(situation));
    if (planned.arrow === 'green') expect(plain.arrow).toBe('green');
    const gaveUpTheGreen = planned.arrow === 'amber' && planned.advice?.kind === 'atMost';
    if (gaveUpTheGreen && plain.advice?.kind !== 'atMost') return;
    for (const figure of figuresOf(planned)) expect(figuresOf(plain)).toContain(figure);
  });
});

test('a bus that holds its speed and will miss the green is told while it can stop at 1 m/s²', () => {
  const approaches = fc.record({ kmh: fc.integer({ min: 15, max: 50 }), share: upTo(1) });
  fc.assert(
    fc.property(approaches, fc.constantFrom(0.1, 1), ({ kmh, share }, stepSeconds) => {
      const speedMps = kmhToMps(kmh);
      const greenSeconds = (300 / speedMps) * (0.8 + share * 0.2);
      let previous: Decision | null = null;
      for (let seconds = 0; seconds < greenSeconds; seconds += stepSeconds) {
        const distanceM = 300 - speedMps * seconds;
        const ahead = light('green', greenSeconds - seconds, distanceM);
        previous = decideAt(kmh, ahead, { vehicle: 'bus', previous });
        if (previous.advice?.kind !== 'prepareToStop') continue;
        expect(distanceM).toBeGreaterThanOrEqual(stoppingDistanceM(speedMps, 1));
        return;
      }
      expect.unreachable('never told to stop');
    }),
    { ...RUNS, numRuns: 300 },
  );
});
