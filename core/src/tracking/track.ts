import { bearingDeg, distanceM, movePlace, turnDeg, type Place } from '../geo/plane.ts';
import { MOVING_MPS } from '../model/driver.ts';
import { completeCourse, endsSteadyRun, type FullCourse } from './course.ts';
import {
  applyFix,
  laggedSpeedMps,
  motionAt,
  predict,
  startFilter,
  type Filter,
  type FixMeasurement,
} from './filter.ts';
import { FASTEST_MPS, isAccurate, type Fix } from './fix.ts';
import { NO_HEADING, updateHeading, type Heading } from './heading.ts';
import { jitterM, measurePosition, measureSpeed, speedFits } from './screening.ts';

/** What the fixes alone say of the vehicle, as of the last one. */
export interface Track {
  fix: Fix;
  /** That fix's speed, given or derived. */
  measuredMps: number | null;
  speedFitted: boolean;
  /** How many times running the phone has sent that very speed again. */
  repeats: number;
  /** What the filter took from that fix. Null when it started afresh from it. */
  measurement: FixMeasurement | null;
  filter: Filter;
  speedMps: number;
  /** The filtered place at the last fix whose position was accepted. */
  accepted: Place & { takenAt: number; alongM: number };
  heading: Heading;
  /** Accurate fixes that were accepted, newest first. */
  trail: readonly Fix[];
  odometerM: number;
  /** Accurate fixes since the last with a speed above 0, rejected ones too, newest first. */
  speedless: readonly Fix[];
}

const STANDING_MPS = 0.6;
const LONGEST_GAP_MS = 5_000;
const TRAIL_FIXES = 40;
/** A standing vehicle's fixes wander to every side, so each moves it only a little. */
const WANDER_SHARE = 0.2;

export const isAtRest = ({ measuredMps, speedMps }: Track) =>
  measuredMps !== null && speedMps < STANDING_MPS;

/** The way that the vehicle has come, once a fix's position is accepted. */
function extendPath(track: Track | null, fix: Fix, { headingDeg, speedMps }: FullCourse) {
  const { heading: before = NO_HEADING, trail = [], odometerM = 0 } = track ?? {};
  const seconds = (fix.takenAt - (track?.accepted ?? fix).takenAt) / 1000;
  const heading = updateHeading(before, headingDeg, speedMps ?? 0, seconds);
  if (!isAccurate(fix)) return { heading, trail, odometerM };

  const [last = fix] = trail;
  const stepM = (speedMps ?? 0) > MOVING_MPS ? distanceM(last, fix) : 0;
  const drivable = stepM <= (FASTEST_MPS * (fix.takenAt - last.takenAt)) / 1000;
  return {
    heading,
    trail: [fix, ...trail.slice(0, TRAIL_FIXES)],
    odometerM: odometerM + (drivable ? stepM : 0),
  };
}

function speedlessAfter(track: Track | null, fix: Fix) {
  if (fix.speedMps) return [];
  const speedless = track?.speedless ?? [];
  return isAccurate(fix) ? [fix, ...speedless.slice(0, TRAIL_FIXES)] : speedless;
}

function restart(track: Track | null, fix: Fix, course: FullCourse): Track {
  const { lat, lon, takenAt } = fix;
  const alongM = { value: 0, sd: jitterM(fix) };
  return {
    fix,
    measuredMps: course.speedMps,
    speedFitted: true,
    repeats: 0,
    measurement: null,
    filter: startFilter({ takenAt, alongM, speedMps: measureSpeed(course) }, track?.filter),
    speedMps: course.speedMps ?? 0,
    accepted: { lat, lon, takenAt, alongM: alongM.value },
    speedless: speedlessAfter(track, fix),
    ...extendPath(track, fix, course),
  };
}

/** Whether the track is recent and good enough to judge a fix by. */
function leadsTo({ fix: last, measuredMps }: Track, fix: Fix) {
  const gapMs = fix.takenAt - last.takenAt;
  const recovered = isAccurate(fix) && !isAccurate(last);
  return gapMs > 0 && gapMs <= LONGEST_GAP_MS && measuredMps !== null && !recovered;
}

/** The direction of the step to a fix: on a bend, half way between the headings at its ends. */
function roadDegTo(fix: Fix, track: Track, heading: Heading) {
  const toDeg = heading.deg ?? bearingDeg(track.accepted, fix);
  return toDeg - (track.heading.sure ? turnDeg(track.heading.deg ?? toDeg, toDeg) / 2 : 0);
}

const settle = (from: Place, to: Place) =>
  movePlace(from, bearingDeg(from, to), distanceM(from, to) * WANDER_SHARE);

/** One speed or position that does not fit is rejected. Two in a row mean the filter is wrong. */
export function addFix(track: Track | null, fix: Fix): Track {
  if (!track) return restart(null, fix, completeCourse(fix, [], null));
  const { takenAt } = fix;
  const predicted = predict(track.filter, takenAt);
  const standingAt = isAtRest(track) ? track.accepted : null;
  const underWay = !fix.speedMps && endsSteadyRun(fix, track.speedless);
  const told = underWay ? { ...fix, speedMps: null } : fix;
  if (underWay && standingAt) {
    // A filter held at rest has taken the drive for wander and jumps.
    return restart(
      { ...track, trail: track.speedless },
      fix,
      completeCourse(told, track.speedless, null),
    );
  }
  const course = completeCourse(told, track.trail, standingAt, laggedSpeedMps(predicted));
  const speed = measureSpeed(course);
  if (!speed || !leadsTo(track, fix)) return restart(track, fix, course);

  const path = extendPath(track, fix, course);
  const roadDeg = roadDegTo(fix, track, path.heading);
  const alongM = measurePosition(predicted, track.accepted, roadDeg, fix);
  if (!alongM && track.measurement?.alongM === null) {
    // The jump itself was not driven, so no speed, heading or distance is taken across it.
    const trail = [track.fix];
    return restart({ ...track, trail }, fix, completeCourse(fix, trail, null));
  }
  const speedFitted = (alongM !== null || !course.speedDerived) && speedFits(predicted, speed);
  const confirmed = course.speedDerived ? alongM !== null : course.borneOut || !track.speedFitted;
  if (!speedFitted && confirmed) return restart(track, fix, course);

  // A phone with no new speed sends the last one again. Only a second repeat says that it holds.
  const repeats = fix.speedMps && fix.speedMps === track.fix.speedMps ? track.repeats + 1 : 0;
  const measurement = { takenAt, alongM, speedMps: speedFitted && repeats !== 1 ? speed : null };
  const filter = applyFix(predicted, measurement);
  const motion = motionAt(filter, takenAt);
  const next = {
    ...track,
    fix,
    measuredMps: speed.value,
    speedFitted,
    repeats,
    speedless: speedlessAfter(track, fix),
    measurement,
    filter,
    speedMps: motion.speedMps,
  };
  if (!alongM) return next;

  const place =
    standingAt && isAtRest(next)
      ? settle(standingAt, fix)
      : movePlace(fix, roadDeg, motion.alongM.value - alongM.value);
  return { ...next, ...path, accepted: { ...place, takenAt, alongM: motion.alongM.value } };
}
