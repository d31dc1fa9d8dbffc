import { initialDrive, movePlace, step, type Crossing, type SignalState } from '@tla/core';
import { describe, expect, it } from 'vitest';
import { demoCar, demoLegs, forecastAt, type SignalPlan } from '../src/index.ts';
import { liveAnswer } from '../src/standIn.ts';
import { TIME_ZONE } from '@tla/city';
import { vigo } from '../src/vigo/index.ts';

const MORNING = Date.parse('2027-01-13T08:00:00Z');

interface Town {
  crossings: Crossing[];
  plans: Record<string, SignalPlan>;
}

/** Drives the demo's car through the core, as the app does. */
function drive({ crossings, plans }: Town, startedAt: number, seconds: number) {
  const legs = demoLegs(crossings, vigo.demoRoute);
  const ids = legs.flatMap(({ lights }) => lights.map(({ approach }) => approach.id));
  const signals = (at: number): SignalState[] =>
    ids.map((approachId) => ({
      approachId,
      ...forecastAt(plans[approachId]!, at),
      observedAt: new Date(at).toISOString(),
    }));

  const car = demoCar(legs, signals(startedAt));
  let state = step(initialDrive, { type: 'city', timeZone: TIME_ZONE, crossings, zones: [] });
  const log = {
    warnedAfterS: [] as number[],
    met: [] as string[],
    ranRed: 0,
    fromWindowS: 0,
    endedAfterS: NaN,
  };
  for (let tick = 0; tick < seconds * 10; tick++) {
    const at = startedAt + tick * 100;
    const before = state.guidance;
    const position = car.drive(before, 0.1);
    if (!position) return { ...log, endedAfterS: tick / 10 };
    if (tick % 10 === 0) {
      const answer = { ...liveAnswer(signals(at), at), origin: 'simulated' as const };
      state = step(state, { type: 'signals', at, answer });
    }
    if (tick % 3 === 0) state = step(state, { type: 'fix', at, ...position, simulated: true });
    state = step(state, { type: 'tick', at });

    const { warnings, approach, distanceM, phase, advice, countdownS } = state.guidance;
    if (advice && countdownS === null) log.fromWindowS += 0.1;
    if (warnings > before.warnings) log.warnedAfterS.push(tick / 10);
    if (approach && approach.id !== log.met.at(-1)) log.met.push(approach.id);
    if (distanceM === 0 && before.distanceM! > 0 && phase === 'red') log.ranRed += 1;
  }
  return log;
}

const startTimes = (count: number) => Array.from({ length: count }, (_, n) => MORNING + n * 13_700);

describe('the demo drive', () => {
  it.each(startTimes(8))('from %i is warned once, early, and runs no red', (startedAt) => {
    const log = drive(vigo, startedAt, 900);
    expect(log.warnedAfterS).toHaveLength(1);
    expect(log.warnedAfterS[0]).toBeGreaterThan(3);
    expect(log.warnedAfterS[0]).toBeLessThan(20);
    expect(log.ranRed).toBe(0);
    expect(log.met.length).toBeGreaterThanOrEqual(3);
    expect(log.endedAfterS).toBeGreaterThan(60);
  });

  it.each(startTimes(4))('from %i is advised from a window at an actuated light', (startedAt) => {
    expect(drive(vigo, startedAt, 900).fromWindowS).toBeGreaterThan(10);
  });

  it.each(startTimes(4))('from %i takes a recorded crossing’s approaches in turn', (startedAt) => {
    const centre = { lat: 51.21, lon: 4.4 };
    const approaches = [0, 90, 180, 270].map((bearingDeg, n) => {
      const line = movePlace(centre, bearingDeg + 160, 15);
      const place = { stopLineLat: line.lat, stopLineLon: line.lon };
      return { id: `c1-a${n}`, crossingId: 'c1', bearingDeg, speedLimitKmh: 50, ...place };
    });
    const plans = Object.fromEntries(
      approaches.map(({ id }, n) => [
        id,
        { cycleSeconds: 80, greenSeconds: 30, offsetSeconds: (n % 2) * 40 },
      ]),
    );
    const crossings = [{ id: 'c1', name: 'Recorded', ...centre, centralized: true, approaches }];

    const { met, ranRed, warnedAfterS } = drive({ crossings, plans }, startedAt, 400);
    const first = Number(met[0]!.at(-1));
    expect(met.slice(0, 5)).toEqual([0, 1, 2, 3, 4].map((n) => `c1-a${(first + n) % 4}`));
    expect(warnedAfterS).toHaveLength(1);
    expect(ranRed).toBe(0);
  });

  it('is over at once where no crossing is covered', () => {
    expect(drive({ crossings: [], plans: {} }, MORNING, 10).endedAfterS).toBe(0);
  });
});
