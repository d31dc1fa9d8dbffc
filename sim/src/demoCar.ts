import {
  HANDLING,
  kmhToMps,
  REACTION_SECONDS,
  saysStop,
  SURE_CONFIDENCE,
  type Guidance,
  type SignalState,
} from '@tla/core';
import type { Leg } from './demoLegs.ts';
import { followAdvice, speedToStopIn } from './driver.ts';

const ACCELERATION_MPS2 = 1.5;
/** The hardest that the driver brakes for an amber. Nearer than that allows, they go through. */
const FIRM_BRAKING_MPS2 = 3;
const EMERGENCY_BRAKING_MPS2 = 6;
const STOP_SHORT_M = 3;
/** Braking this much ahead of need, the driver is seen to be stopping before a warning is due. */
const IN_HAND_S = 1.5;
const RUN_UP_M = 200;
const CLEAR_OF_LINE_M = 40;
/** Time enough to drive the run-up, with the light still red well after arrival. */
const RED_NEEDED_S = 20;

/** What the driver sees. The lamp on the card stands in for the one in the street. */
type Sight = Pick<
  Guidance,
  'at' | 'advice' | 'units' | 'phase' | 'distanceM' | 'limitKmh' | 'warnings'
>;

/** Lower is better: a sure red that lasts long enough, with the least wait after, then any red. */
function unfitness(signal: SignalState | undefined) {
  if (signal?.phase !== 'red') return 3_000;
  if (signal.confidence < SURE_CONFIDENCE) return 1_000;
  return signal.secondsToChange >= RED_NEEDED_S ? signal.secondsToChange : 2_000;
}

/** Sets off before a light that is red now, so that the warning comes at the first light. */
function chooseStart(legs: Leg[], signals: readonly SignalState[]) {
  const starts = legs.flatMap(({ lights, lengthM }, legIndex) =>
    lights.map(({ approach, atM }, index) => {
      const previousM = lights[index - 1]?.atM ?? -Infinity;
      const fromM = Math.max(0, atM - RUN_UP_M, previousM + CLEAR_OF_LINE_M);
      const signal = signals.find(({ approachId }) => approachId === approach.id);
      // A late start leaves little of the route, and a short run-up little time to read the card.
      const cost = unfitness(signal) + (200 * fromM) / lengthM - (atM - fromM) / 2;
      return { legIndex, fromM, cost: atM - fromM < RUN_UP_M / 2 ? Infinity : cost };
    }),
  );
  return starts.sort((a, b) => a.cost - b.cost)[0] ?? { legIndex: 0, fromM: 0 };
}

function mustStop({ phase, distanceM, advice }: Sight, speedMps: number) {
  if (phase === 'amber') return speedMps ** 2 <= 2 * FIRM_BRAKING_MPS2 * (distanceM ?? 0);
  return phase === 'red' || saysStop(advice);
}

/**
 * The demo's driver. They ignore the card until it warns of a red, brake hard, and follow its
 * advice from then on. A lone leg is driven once; several are driven in turn without end.
 */
export function demoCar(legs: Leg[], signals: readonly SignalState[]) {
  let { legIndex, fromM: metres } = chooseStart(legs, signals);
  const cruisingKmh = () => legs[legIndex]?.lights[0]?.approach.speedLimitKmh ?? 0;
  let speedMps = kmhToMps(cruisingKmh());
  let obey = followAdvice();
  let warnedAt = Infinity;

  function wantedSpeed(sight: Sight, seconds: number) {
    const limitMps = kmhToMps(sight.limitKmh ?? cruisingKmh());
    const gentlyMps = speedMps - HANDLING.car.gentleBrakingMps2 * seconds;
    const freeMps = Math.min(speedMps + ACCELERATION_MPS2 * seconds, Math.max(limitMps, gentlyMps));
    if (sight.warnings > 0) warnedAt = Math.min(warnedAt, sight.at);
    if (sight.at - warnedAt < REACTION_SECONDS * 1000) return freeMps;

    const advisedMps = obey({ ...sight, speedMps }, seconds);
    const barred = sight.distanceM !== null && mustStop(sight, speedMps);
    const roomM = (sight.distanceM ?? 0) - STOP_SHORT_M - speedMps * IN_HAND_S;
    const lineMs = barred ? speedToStopIn(roomM) : Infinity;
    return Math.min(freeMps, advisedMps, lineMs);
  }

  return {
    /** A place further along the present leg, or at its end. */
    placeAhead: (aheadM: number) => legs[legIndex]?.placeAt(metres + aheadM),

    /** Moves the car on. Gives null once the drive is over. */
    drive(sight: Sight, seconds: number) {
      const before = speedMps;
      speedMps = Math.max(
        wantedSpeed(sight, seconds),
        speedMps - EMERGENCY_BRAKING_MPS2 * seconds,
        0,
      );
      metres += ((before + speedMps) / 2) * seconds;
      if (metres >= (legs[legIndex]?.lengthM ?? 0)) {
        if (legs.length <= 1) return null;
        legIndex = (legIndex + 1) % legs.length;
        metres = 0;
        obey = followAdvice();
      }
      return { ...legs[legIndex]!.placeAt(metres), speedMps };
    },
  };
}

export type DemoCar = ReturnType<typeof demoCar>;
