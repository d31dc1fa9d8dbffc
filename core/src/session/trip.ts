import { MOVING_MPS } from '../model/driver.ts';
import type { Estimate } from '../tracking/estimate.ts';
import type { LightOutcome } from './passage.ts';
import { isParked, type Session } from './session.ts';

/** Counts for the trip under way. Times are on the events' clock. */
export interface TripProgress {
  startedAt: number;
  /** The last moment in motion. */
  endedAt: number;
  distanceKm: number;
  lightsMet: number;
  greenPasses: number;
  redRiskWarnings: number;
  simulated: boolean;
}

export interface OpenTrip extends TripProgress {
  startOdometerM: number;
}

const openTrip = (at: number, odometerM: number, simulated: boolean): OpenTrip => ({
  startedAt: at,
  endedAt: at,
  distanceKm: 0,
  lightsMet: 0,
  greenPasses: 0,
  redRiskWarnings: 0,
  simulated,
  startOdometerM: odometerM,
});

interface Progress {
  at: number;
  moving: boolean;
  odometerM: number;
  passedLight: boolean;
  outcomes: readonly LightOutcome[];
}

function advanceTrip(trip: OpenTrip, progress: Progress): OpenTrip {
  const { at, moving, odometerM, passedLight, outcomes } = progress;
  if (!moving && !passedLight && outcomes.length === 0) return trip;
  const count = (kind: LightOutcome['kind']) =>
    outcomes.filter((each) => each.kind === kind).length;
  return {
    ...trip,
    endedAt: moving ? at : trip.endedAt,
    distanceKm: (odometerM - trip.startOdometerM) / 1000,
    lightsMet: trip.lightsMet + Number(passedLight),
    greenPasses: trip.greenPasses + count('greenPass'),
    redRiskWarnings: trip.redRiskWarnings + count('redWarning'),
  };
}

interface Driven {
  at: number;
  estimate: Estimate | null;
  session: Session;
  passedLight: boolean;
  outcomes: readonly LightOutcome[];
}

export function updateTrip(
  trip: OpenTrip | null,
  { at, estimate, session, passedLight, outcomes }: Driven,
) {
  if (trip && (trip.simulated !== estimate?.simulated || isParked(session, at))) {
    return { trip: null, closed: trip };
  }
  if (!estimate || (!trip && session.state !== 'driving')) return { trip, closed: null };
  const { odometerM, simulated } = estimate;
  const moving = !estimate.lost && estimate.speedMps > MOVING_MPS;
  const open = trip ?? openTrip(at, odometerM, simulated);
  return {
    trip: advanceTrip(open, { at, moving, odometerM, passedLight, outcomes }),
    closed: null,
  };
}
