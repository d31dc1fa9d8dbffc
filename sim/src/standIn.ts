import {
  movePlace,
  type Answer,
  type Crossing,
  type Phase,
  type Place,
  type SignalState,
} from '@tla/core';

/** The scripted feed that tests run against. No command or setting reaches it. */

const STOP_LINE: Place = { lat: 42.2255, lon: -8.7222 };
const NEXT_PHASE: Record<Phase, Phase> = {
  green: 'amber',
  amber: 'red',
  red: 'green',
  unknown: 'unknown',
};

/** A place on a road that runs due north, `metres` before the first stop line. */
export const beforeLine = (metres: number, eastM = 0) =>
  movePlace(movePlace(STOP_LINE, 180, metres), 90, eastM);

/** A crossing on that road with one northbound approach, `${id}-a1`. */
export function standInCrossing(id = 'c1', line = STOP_LINE, centralized = true): Crossing {
  const approach = {
    id: `${id}-a1`,
    crossingId: id,
    bearingDeg: 0,
    stopLineLat: line.lat,
    stopLineLon: line.lon,
    speedLimitKmh: 50,
  };
  return {
    id,
    name: `Cruce ${id}`,
    ...movePlace(line, 0, 10),
    centralized,
    approaches: [approach],
  };
}

export function standInSignal(
  phase: Phase,
  secondsToChange: number,
  observedAt: number,
  more: Partial<SignalState> = {},
): SignalState {
  return {
    approachId: 'c1-a1',
    phase,
    secondsToChange,
    nextPhase: NEXT_PHASE[phase],
    observedAt: new Date(observedAt).toISOString(),
    confidence: 0.9,
    ...more,
  };
}

/** Plays phases in turn from `startedAt`. The last one holds at zero once it has run out. */
export function scriptedSignal(
  script: readonly [phase: Phase, seconds: number][],
  startedAt: number,
  now: number,
): SignalState {
  let endsAt = startedAt;
  for (const [phase, seconds] of script) {
    endsAt += seconds * 1000;
    if (now < endsAt) return standInSignal(phase, (endsAt - now) / 1000, now);
  }
  return standInSignal(script.at(-1)?.[0] ?? 'unknown', 0, now);
}

export function liveAnswer<Item>(items: Item[], now: number): Answer<Item> {
  const time = new Date(now).toISOString();
  return { serverTime: time, origin: 'live', updatedAt: time, stale: false, items };
}
