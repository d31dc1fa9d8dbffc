import { distanceM, movePlace, planeAt, toRadians, type Place } from '../geo/plane.ts';
import type { Crossing } from '../model/city.ts';
import { CORRIDOR_HALF_WIDTH_M, projectOnto, REACH_M, type Projection } from './corridor.ts';
import { goesStraight, LANES_APART_M, type Lights, type StopLine } from './stopLines.ts';

export interface Candidate extends Projection {
  line: StopLine;
}

export const HEADING_TOLERANCE_DEG = 30;
export const ANY_HEADING = 180;
/** A stop line this close to another's path stands on the same road. */
const SAME_ROAD_M = 9;
const SAME_GUESSED_ROAD_M = 15;
/** How far past a stop line the road is taken to run straight, to find a light beyond its reach. */
const STRAIGHT_ON_M = 200;

export function candidateFor(
  line: StopLine,
  place: Place,
  headingDeg: number,
  toleranceDeg: number,
  halfWidthM?: number,
) {
  let best: Candidate | null = null;
  for (const corridor of line.corridors) {
    const projection = projectOnto(corridor, place, headingDeg, toleranceDeg, halfWidthM);
    if (projection && (!best || projection.offsetM < best.offsetM)) best = { line, ...projection };
  }
  return best;
}

/** The stop lines whose corridors hold a place, nearest first. */
export function linesAhead(
  lights: Lights,
  place: Place,
  headingDeg: number,
  { behindM = 0, halfWidthM = CORRIDOR_HALF_WIDTH_M, toleranceDeg = HEADING_TOLERANCE_DEG } = {},
): Candidate[] {
  const candidates: Candidate[] = [];
  for (const line of lights.linesNear(place, halfWidthM)) {
    const candidate = candidateFor(line, place, headingDeg, toleranceDeg, halfWidthM);
    if (candidate && candidate.distanceM >= -behindM && candidate.distanceM <= REACH_M)
      candidates.push(candidate);
  }
  return candidates.sort((a, b) => a.distanceM - b.distanceM);
}

/** Where `nearer` lies on the way to `farther`. Lines side by side are on different roads. */
function placeOnRoad(farther: StopLine, nearer: StopLine) {
  const candidate = candidateFor(farther, nearer, nearer.bearingDeg, 2 * HEADING_TOLERANCE_DEG);
  return candidate && candidate.distanceM > candidate.offsetM + 1 ? candidate : null;
}

/** Whether the road to `farther` runs over `nearer`: on the map, by its straight extension, or not. */
export function leadsOver(farther: StopLine, nearer: StopLine) {
  const candidate = placeOnRoad(farther, nearer);
  if (!candidate) return null;
  const mapped = farther.corridors.some((corridor) => candidate.distanceM <= corridor.mappedM);
  if (mapped) return candidate.offsetM <= SAME_ROAD_M ? 'mapped' : null;
  return candidate.offsetM <= SAME_GUESSED_ROAD_M ? 'guessed' : null;
}

/** Only its turns are signalled, and the map shows that the road goes on past it. */
export function isTurnBay(line: StopLine, farther: StopLine) {
  if (line.approaches.some(goesStraight)) return false;
  if (farther.crossing !== line.crossing) return leadsOver(farther, line) === 'mapped';
  return (placeOnRoad(farther, line)?.offsetM ?? Infinity) <= LANES_APART_M.turn;
}

/** A turn bay comes into reach before its road's own line, and must not stand in for it. */
export const isBayOfFarLine = (lights: Lights, { line, distanceM }: Candidate) =>
  !line.approaches.some(goesStraight) &&
  linesAhead(lights, line, line.bearingDeg).some(
    (farther) =>
      farther.line.crossing === line.crossing &&
      distanceM + farther.distanceM > REACH_M &&
      isTurnBay(line, farther.line),
  );

/** The lines whose roads run over a stop line, or else pass straight on from it, nearest first. */
function linesAfter(lights: Lights, line: StopLine): Candidate[] {
  const near = linesAhead(lights, line, line.bearingDeg).filter((candidate) =>
    leadsOver(candidate.line, line),
  );
  if (near.length > 0) return near;
  return linesAhead(lights, movePlace(line, line.bearingDeg, STRAIGHT_ON_M), line.bearingDeg)
    .map((candidate) => ({ ...candidate, distanceM: candidate.distanceM + STRAIGHT_ON_M }))
    .filter(
      (candidate) => candidate.offsetM <= SAME_GUESSED_ROAD_M && candidate.distanceM > REACH_M,
    );
}

/** The next stop line straight on, unless the road forks or a light known only as a point comes first. */
export function lineAfter(lights: Lights, line: StopLine): Candidate | null {
  if (!line.approaches.some(goesStraight)) return null;
  const [next, ...others] = linesAfter(lights, line);
  if (!next || !others.every((other) => leadsOver(other.line, next.line))) return null;
  const point = pointAhead(lights, line, line.bearingDeg, null);
  return point && distanceM(line, point) < next.distanceM ? null : next;
}

/** A point marks the middle of its crossing, which is not yet passed a few metres on. */
const POINT_PASSED_M = -5;

/** The nearest light known only as a point: before `next` on its road, or else straight ahead. */
export function pointAhead(
  lights: Lights,
  place: Place,
  headingDeg: number,
  next: Candidate | null,
): Crossing | null {
  const plane = planeAt(place);
  const sin = Math.sin(toRadians(headingDeg));
  const cos = Math.cos(toRadians(headingDeg));
  const aheadM = (point: Crossing) => {
    if (next) {
      const candidate = candidateFor(next.line, point, headingDeg, ANY_HEADING);
      return candidate && candidate.distanceM > 0 ? next.distanceM - candidate.distanceM : Infinity;
    }
    const { x, y } = plane.toPoint(point);
    return Math.abs(x * cos - y * sin) <= CORRIDOR_HALF_WIDTH_M ? x * sin + y * cos : Infinity;
  };

  let nearest: Crossing | null = null;
  let nearestM = REACH_M;
  for (const point of lights.pointsNear(place, REACH_M)) {
    const metres = aheadM(point);
    if (metres >= POINT_PASSED_M && metres <= nearestM) [nearest, nearestM] = [point, metres];
  }
  return nearest;
}
