import type { EventOf } from '../drive/events.ts';
import { bearingDeg, distanceM, movePlace, turnDeg, type Place } from '../geo/plane.ts';
import { MOVING_MS } from '../model/driver.ts';
import { canTurn, deriveCourse, trailMs, type Footprint } from './course.ts';
import { feltMs2, type Inertia, type SpeedChange } from './inertia.ts';
import { updatePace, type Pace } from './pace.ts';

/** What the fixes so far say of the vehicle, as of the last one. */
export interface Track extends Footprint {
  receivedAt: number;
  accuracyM: number;
  simulated: boolean;
  pace: Pace | null;
  /** The last heading seen in motion. */
  headingDeg: number | null;
  /** False until the vehicle has moved: a standing phone's heading means little. */
  headingSure: boolean;
  doubtedDeg: number | null;
  trail: readonly Footprint[];
  odometerM: number;
}

export const WORST_ACCURACY_M = 30;
const USUAL_ACCURACY_M = 5;
const FASTEST_MS = 100;
const STANDING_MS = 0.6;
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
  speedMs: number,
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
  if (speedMs <= MOVING_MS) return first ? { ...kept, headingDeg } : kept;

  const followsFrom = (earlierDeg: number | null) =>
    earlierDeg !== null && canTurn(earlierDeg, headingDeg, speedMs, seconds);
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

export function addFix(track: Track | null, fix: EventOf<'fix'>, inertia: Inertia): Track | null {
  const takenAt = Math.min(fix.takenAt ?? fix.at, fix.at);
  if (!Number.isFinite(fix.lat + fix.lon + takenAt)) return track;
  if (track && takenAt < track.takenAt) return track;

  const footprint = { lat: fix.lat, lon: fix.lon, takenAt };
  const accuracyM = known(fix.accuracyM, Infinity) ?? USUAL_ACCURACY_M;
  const accurate = accuracyM <= WORST_ACCURACY_M;
  const trail = (track?.trail ?? []).filter(
    (earlier) => earlier.takenAt < takenAt && takenAt - earlier.takenAt <= trailMs(accuracyM),
  );
  const standingAt = track?.pace && track.pace.speedMs < STANDING_MS ? track : null;
  const derived = deriveCourse(trail, footprint, accuracyM, standingAt);
  const measuredMs = known(fix.speedMs, FASTEST_MS) ?? known(derived.speedMs, FASTEST_MS);
  const heading = known(fix.headingDeg, 360) ?? derived.headingDeg;
  const seconds = track ? (takenAt - track.takenAt) / 1000 : 0;
  const felt = track && feltMs2(inertia, track.takenAt, takenAt);
  const pace =
    measuredMs === null ? null : updatePace(track?.pace ?? null, measuredMs, seconds, felt);

  const moving = measuredMs !== null && measuredMs > MOVING_MS;
  const stillStanding = standingAt && pace && pace.speedMs < STANDING_MS;
  const place = stillStanding ? settle(standingAt, footprint) : footprint;
  const from = track?.trail[0];
  const stepM = from && moving && accurate ? distanceM(from, place) : 0;
  // A jump that no vehicle could make is a glitch, not distance driven.
  const drivenM = from && stepM <= (FASTEST_MS * (takenAt - from.takenAt)) / 1000 ? stepM : 0;

  return {
    lat: place.lat,
    lon: place.lon,
    takenAt,
    receivedAt: fix.at,
    accuracyM,
    simulated: fix.simulated ?? false,
    pace,
    ...headingsAfter(track, heading, measuredMs ?? 0, seconds),
    trail: accurate ? [footprint, ...trail.slice(0, 40)] : (track?.trail ?? []),
    odometerM: (track?.odometerM ?? 0) + drivenM,
  };
}

export function speedChange(before: Track, after: Track): SpeedChange | null {
  const seconds = (after.takenAt - before.takenAt) / 1000;
  if (!before.pace || !after.pace || seconds <= 0) return null;
  return {
    from: before.takenAt,
    to: after.takenAt,
    ms2: (after.pace.measuredMs - before.pace.measuredMs) / seconds,
    turning: Math.abs(turnDeg(before.headingDeg ?? 0, after.headingDeg ?? 0)) > TURNING_DEG,
  };
}
