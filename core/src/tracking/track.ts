import type { EventOf } from '../model/events.ts';
import { bearingDeg, distanceM, movePlace, turnDeg, type Place } from '../geo/plane.ts';
import { MOVING_MPS } from '../model/driver.ts';
import { canTurn, deriveCourse, trailMs, type PastFix } from './course.ts';
import { feltMps2, type Accelerometer, type SpeedChange } from './accelerometer.ts';
import { updateSpeedFilter, type SpeedFilter } from './speedFilter.ts';

/** What the fixes so far say of the vehicle, as of the last one. */
export interface Track extends PastFix {
  receivedAt: number;
  accuracyM: number;
  simulated: boolean;
  speed: SpeedFilter | null;
  /** The last heading seen in motion. */
  headingDeg: number | null;
  /** False until the vehicle has moved: a standing phone's heading means little. */
  headingSure: boolean;
  doubtedDeg: number | null;
  trail: readonly PastFix[];
  odometerM: number;
}

export const WORST_ACCURACY_M = 30;
const USUAL_ACCURACY_M = 5;
const FASTEST_MPS = 100;
const STANDING_MPS = 0.6;
/** A standing vehicle's fixes wander this far, so each moves it only a little. */
const WANDER_M = 30;
const WANDER_SHARE = 0.2;
const TURNING_DEG = 6;

const known = (value: number | null | undefined, most: number) =>
  value != null && value >= 0 && value <= most ? value : null;

/** An impossible turn is believed only when the next fix repeats it. */
function headingsAfter(
  track: Track | null,
  headingDeg: number | null,
  speedMps: number,
  seconds: number,
) {
  const kept = {
    headingDeg: track?.headingDeg ?? null,
    headingSure: track?.headingSure ?? false,
    doubtedDeg: null,
  };
  if (headingDeg === null) return kept;
  // Phones give 0 for no heading, so it does not replace one that they did give.
  const first = kept.headingDeg === null || (!kept.headingSure && headingDeg !== 0);
  if (speedMps <= MOVING_MPS) return first ? { ...kept, headingDeg } : kept;

  const followsFrom = (earlierDeg: number | null) =>
    earlierDeg !== null && canTurn(earlierDeg, headingDeg, speedMps, seconds);
  const believed =
    !track?.headingSure || followsFrom(track.headingDeg) || followsFrom(track.doubtedDeg);
  return believed
    ? { headingDeg, headingSure: true, doubtedDeg: null }
    : { ...kept, doubtedDeg: headingDeg };
}

function settle(previous: Place, place: Place): Place {
  const metres = distanceM(previous, place);
  if (metres > WANDER_M) return place;
  return movePlace(previous, bearingDeg(previous, place), metres * WANDER_SHARE);
}

export function addFix(
  track: Track | null,
  fix: EventOf<'fix'>,
  accelerometer: Accelerometer,
): Track | null {
  const takenAt = Math.min(fix.takenAt ?? fix.at, fix.at);
  if (!Number.isFinite(fix.lat + fix.lon + takenAt)) return track;
  if (track && takenAt < track.takenAt) return track;

  const past = { lat: fix.lat, lon: fix.lon, takenAt };
  const accuracyM = known(fix.accuracyM, Infinity) ?? USUAL_ACCURACY_M;
  const accurate = accuracyM <= WORST_ACCURACY_M;
  const trail = (track?.trail ?? []).filter(
    (earlier) => earlier.takenAt < takenAt && takenAt - earlier.takenAt <= trailMs(accuracyM),
  );
  const standingAt = track?.speed && track.speed.speedMps < STANDING_MPS ? track : null;
  const derived = deriveCourse(trail, past, accuracyM, standingAt);
  const measuredMps = known(fix.speedMs, FASTEST_MPS) ?? known(derived.speedMps, FASTEST_MPS);
  const heading = known(fix.headingDeg, 360) ?? derived.headingDeg;
  const seconds = track ? (takenAt - track.takenAt) / 1000 : 0;
  const felt = track && feltMps2(accelerometer, track.takenAt, takenAt);
  const speed =
    measuredMps === null
      ? null
      : updateSpeedFilter(track?.speed ?? null, measuredMps, seconds, felt);

  const moving = measuredMps !== null && measuredMps > MOVING_MPS;
  const stillStanding = standingAt && speed && speed.speedMps < STANDING_MPS;
  const place = stillStanding ? settle(standingAt, past) : past;
  const from = track?.trail[0];
  const stepM = from && moving && accurate ? distanceM(from, place) : 0;
  // A jump that no vehicle could make is a glitch, not distance driven.
  const drivenM = from && stepM <= (FASTEST_MPS * (takenAt - from.takenAt)) / 1000 ? stepM : 0;

  return {
    lat: place.lat,
    lon: place.lon,
    takenAt,
    receivedAt: fix.at,
    accuracyM,
    simulated: fix.simulated ?? false,
    speed,
    ...headingsAfter(track, heading, measuredMps ?? 0, seconds),
    trail: accurate ? [past, ...trail.slice(0, 40)] : (track?.trail ?? []),
    odometerM: (track?.odometerM ?? 0) + drivenM,
  };
}

export function speedChange(before: Track, after: Track): SpeedChange | null {
  const seconds = (after.takenAt - before.takenAt) / 1000;
  if (!before.speed || !after.speed || seconds <= 0) return null;
  return {
    from: before.takenAt,
    to: after.takenAt,
    mps2: (after.speed.measuredMps - before.speed.measuredMps) / seconds,
    turning: Math.abs(turnDeg(before.headingDeg ?? 0, after.headingDeg ?? 0)) > TURNING_DEG,
  };
}
