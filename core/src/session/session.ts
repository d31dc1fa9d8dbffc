import { kmhToMps, MOVING_MPS } from '../model/driver.ts';
import type { Estimate } from '../tracking/estimate.ts';

export type SessionState = 'idle' | 'locating' | 'driving' | 'paused';

export interface Session {
  state: SessionState;
  since: number;
  movingSince: number | null;
  stillSince: number | null;
  lastStillAt: number;
  /** When the distraction lock lifts if no fix says otherwise. */
  lockedUntil: number;
}

export const IDLE: Session = {
  state: 'idle',
  since: 0,
  movingSince: null,
  stillSince: null,
  lastStillAt: -Infinity,
  lockedUntil: -Infinity,
};

const LOCK_ON_MS = 3_000;
const PAUSE_MS = 60_000;
const PARKED_MS = 5 * 60_000;
const STILL_MPS = kmhToMps(2);
/** One noisy fix does not restart the wait. */
const BLIP_MS = 1_500;
const LOCK_SPEED_MPS = kmhToMps(10);
const LOCK_HOLD_MS = 60_000;
/** A speed that hovers round the lock's must not make the tabs flicker. */
const UNLOCK_MS = 1_500;

/** Driving on within this long of the last movement continues a trip. */
export const TRIP_BREAK_MS = PAUSE_MS + PARKED_MS;

function lockEnd({ lockedUntil }: Session, estimate: Estimate | null, at: number) {
  if (!estimate || estimate.lost) return lockedUntil;
  const { speedMps, measuredMps, sensorInUse } = estimate;
  // On GPS alone the estimate overshoots a start, and that must not close a walker's list.
  const confirmed = at < lockedUntil || sensorInUse || measuredMps > LOCK_SPEED_MPS;
  if (speedMps > LOCK_SPEED_MPS && confirmed) return at + LOCK_HOLD_MS;
  return Math.min(lockedUntil, speedMps < STILL_MPS ? at : at + UNLOCK_MS);
}

function nextState({ state, movingSince, stillSince }: Session, at: number): SessionState {
  if (state === 'driving') return at - (stillSince ?? at) >= PAUSE_MS ? 'paused' : 'driving';
  if (state === 'paused') return movingSince === null ? 'paused' : 'driving';
  return at - (movingSince ?? at) >= LOCK_ON_MS ? 'driving' : 'locating';
}

export function updateSession(session: Session, estimate: Estimate | null, at: number): Session {
  const speedMps = estimate && !estimate.lost ? estimate.speedMps : null;
  // With no fix the vehicle may be in an underground car park, so its trip must be able to end.
  const still = (speedMps ?? 0) < STILL_MPS;
  const moving = (speedMps ?? 0) > MOVING_MPS;
  const blip = !moving && at - session.lastStillAt <= BLIP_MS;
  const timed = {
    ...session,
    movingSince: moving ? (session.movingSince ?? at) : null,
    stillSince: still || blip ? (session.stillSince ?? at) : null,
    lastStillAt: still ? at : session.lastStillAt,
    lockedUntil: lockEnd(session, estimate, at),
  };
  const state = nextState(timed, at);
  return state === session.state ? timed : { ...timed, state, since: at };
}

export const isParked = ({ state, since, movingSince }: Session, at: number) =>
  state !== 'driving' && movingSince === null && at - since >= PARKED_MS;

export const isLocked = ({ lockedUntil }: Session, at: number) => at < lockedUntil;

/** A vehicle that cannot be placed counts as standing, once the lock has lifted. */
export const isStanding = (session: Session, at: number) =>
  session.stillSince !== null && !isLocked(session, at);
