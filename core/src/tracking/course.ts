import { bearingDeg, distanceM, movePlace, turnDeg, type Place } from '../geo/plane.ts';
import { kmhToMps, MOVING_MPS } from '../model/driver.ts';
import { FASTEST_MPS, type Fix } from './fix.ts';

type Course = Pick<Fix, 'speedMps' | 'headingDeg'>;

/** A fix's speed and heading, with what the phone did not know derived from the positions. */
export interface FullCourse extends Course {
  speedDerived: boolean;
  /** The step from the last position is nearer to this speed than to the one expected. */
  borneOut: boolean;
}

const UNKNOWN: Course = { speedMps: null, headingDeg: null };
const STANDING: Course = { speedMps: 0, headingDeg: null };
const LEAST_ERROR_M = 2;
/** Two fixes this far apart in time and this close on the ground show a vehicle at rest. */
const AT_REST = { seconds: 2, metres: 2.5 };
const NORTHWARD_DEG = 20;
/**
 * What neither wander nor a jump looks like: this many steps at this speed, with no fix farther from
 * where an even speed would put it than this share of the whole way.
 */
const STEADY_RUN = { steps: 4, mps: kmhToMps(10), strayShare: 0.15 };

/** The vaguer the fixes, the longer it takes to tell a crawl from their error. */
const trailMs = (accuracyM: number) => (Math.max(5, accuracyM) + 1.5) * 1000;

const speedBetween = (from: Fix, to: Fix) =>
  (1000 * distanceM(from, to)) / (to.takenAt - from.takenAt);

const trailTo = (fix: Fix, earlier: readonly Fix[]) =>
  earlier.filter(
    ({ takenAt }) => takenAt < fix.takenAt && fix.takenAt - takenAt <= trailMs(fix.accuracyM),
  );

const outweighsError = (metres: number, { accuracyM }: Fix) =>
  metres > 2 * Math.max(accuracyM, LEAST_ERROR_M);

/** Whether the `earlier` fixes, newest first, lead to this one as only a moving vehicle's do. */
export function endsSteadyRun(fix: Fix, earlier: readonly Fix[]) {
  return trailTo(fix, earlier).some((from, index, trail) => {
    const [runM, mps] = [distanceM(from, fix), speedBetween(from, fix)];
    if (index + 1 < STEADY_RUN.steps || !outweighsError(runM, fix)) return false;
    if (mps < STEADY_RUN.mps || mps > FASTEST_MPS) return false;
    const deg = bearingDeg(from, fix);
    return trail.slice(0, index).every((between) => {
      const due = movePlace(from, deg, (mps * (between.takenAt - from.takenAt)) / 1000);
      return distanceM(due, between) <= STEADY_RUN.strayShare * runM;
    });
  });
}

/** Goes back far enough along the trail to outweigh the fixes' error. */
function deriveCourse(trail: readonly Fix[], now: Fix, standingAt: Place | null): Course {
  const [last, oldest] = [trail[0], trail.at(-1)];
  if (!last || !oldest) return UNKNOWN;
  const errorM = Math.max(now.accuracyM, LEAST_ERROR_M);
  const apart = (a: Place, b: Place) => outweighsError(distanceM(a, b), now);
  const secondsFrom = ({ takenAt }: Fix) => (now.takenAt - takenAt) / 1000;
  // One stray fix is wander. Setting off takes two.
  if (standingAt && !(apart(standingAt, now) && apart(standingAt, last))) return STANDING;

  const earlier = trail.find((past) => secondsFrom(past) >= AT_REST.seconds);
  if (earlier && distanceM(earlier, now) < AT_REST.metres) return STANDING;

  const justStarted = !earlier && distanceM(oldest, now) > errorM;
  const from = trail.find((past) => apart(past, now)) ?? (justStarted ? oldest : null);
  if (!from) return secondsFrom(oldest) >= errorM ? STANDING : UNKNOWN;
  const speedMps = speedBetween(from, now);
  return speedMps > FASTEST_MPS ? UNKNOWN : { speedMps, headingDeg: bearingDeg(from, now) };
}

/**
 * Phones also give 0 for a speed or heading that they do not know, so a 0 is checked against the
 * `earlier` fixes, newest first. `standingAt` is where the vehicle has been standing, if it has.
 * With no filter to give `filteredMps`, the positions alone say what to expect.
 */
export function completeCourse(
  fix: Fix,
  earlier: readonly Fix[],
  standingAt: Place | null,
  filteredMps?: number,
): FullCourse {
  const trail = trailTo(fix, earlier);
  const [last, oldest] = [trail[0], trail.at(-1)];
  const derived = deriveCourse(trail, fix, standingAt);
  const stepMps = last ? speedBetween(last, fix) : (filteredMps ?? 0);
  const expectedMps = filteredMps ?? stepMps;
  const isBorneOut = (mps: number) => Math.abs(stepMps - mps) < Math.abs(stepMps - expectedMps);

  const stops = !standingAt && (expectedMps <= MOVING_MPS || isBorneOut(0));
  const falseZero = fix.speedMps === 0 && (derived.speedMps ?? 0) > MOVING_MPS && !stops;
  const speedDerived = falseZero || fix.speedMps === null;
  const speedMps = speedDerived ? derived.speedMps : fix.speedMps;

  const bearingsDeg = [derived.headingDeg ?? 0, oldest ? bearingDeg(oldest, fix) : 0];
  const falseNorth =
    fix.headingDeg === 0 && bearingsDeg.every((deg) => Math.abs(turnDeg(0, deg)) > NORTHWARD_DEG);
  const headingDeg = falseNorth ? derived.headingDeg : (fix.headingDeg ?? derived.headingDeg);
  return {
    speedMps,
    headingDeg,
    speedDerived,
    borneOut: speedMps !== null && isBorneOut(speedMps),
  };
}
