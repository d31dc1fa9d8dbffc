import {
  bearingOf,
  gapM,
  movePoint,
  planeAt,
  turnDeg,
  type Place,
  type Plane,
  type Point,
} from '../geo/plane.ts';
import { stopLineOf, type Approach } from '../model/city.ts';

/** How far ahead a light is matched. */
export const REACH_M = 300;
export const CORRIDOR_HALF_WIDTH_M = 25;
/** A corridor runs on past the line, so that a vehicle can be seen to cross it. */
const RUN_OUT_M = 40;
/** Lanes often start with a short kink, so their direction is read over this length. */
const CHORD_M = 30;

interface Leg {
  start: Point;
  /** The unit vector in the driving direction. */
  east: number;
  north: number;
  lengthM: number;
  bearingDeg: number;
  /** From `start` to the stop line, along the corridor. */
  remainingM: number;
}

/** The road that leads to one stop line. */
export interface Corridor {
  plane: Plane;
  legs: Leg[];
  outline: Place[];
  /** Beyond this distance from the line, the road is a straight guess. */
  mappedM: number;
}

export interface Projection {
  /** To the stop line along the road; negative past it. */
  distanceM: number;
  /** From the road's line, to either side. */
  offsetM: number;
}

/** From the stop line backwards, without repeated points, and no further than is needed. */
function mappedPoints(approach: Approach, plane: Plane, neededM: number) {
  const points: Point[] = [{ x: 0, y: 0 }];
  let lengthM = 0;
  for (const [lat, lon] of [...(approach.path ?? [])].reverse()) {
    const point = plane.toPoint({ lat, lon });
    const stepM = gapM(points.at(-1)!, point);
    if (stepM < 1) continue;
    points.push(point);
    lengthM += stepM;
    if (lengthM > neededM) break;
  }
  return { points, lengthM };
}

/** Distances count to a place `setBackM` before the approach's own line. */
export function corridorOf(approach: Approach, setBackM = 0): Corridor {
  const plane = planeAt(stopLineOf(approach));
  const neededM = REACH_M + setBackM;
  const { points, lengthM } = mappedPoints(approach, plane, neededM);
  const line = points[0]!;
  const far = points.at(-1)!;
  const route = [...points].reverse();
  if (lengthM <= neededM) {
    const inner = route.find((point) => gapM(point, far) >= CHORD_M) ?? line;
    const backDeg = gapM(inner, far) >= 5 ? bearingOf(inner, far) : approach.bearingDeg + 180;
    route.unshift(movePoint(far, backDeg, neededM + 1 - lengthM));
  }
  route.push(movePoint(line, approach.bearingDeg, RUN_OUT_M));

  const legs: Leg[] = [];
  let remainingM = -RUN_OUT_M - setBackM;
  for (let index = route.length - 1; index > 0; index -= 1) {
    const start = route[index - 1]!;
    const end = route[index]!;
    const legM = gapM(start, end);
    remainingM += legM;
    legs.push({
      start,
      east: (end.x - start.x) / legM,
      north: (end.y - start.y) / legM,
      lengthM: legM,
      bearingDeg: bearingOf(start, end),
      remainingM,
    });
  }
  return { plane, legs, outline: route.map(plane.toPlace), mappedM: lengthM - setBackM };
}

export function placeBefore({ legs, plane }: Corridor, distanceM: number): Place {
  const leg = legs.find(({ remainingM }) => remainingM >= distanceM) ?? legs.at(-1)!;
  return plane.toPlace(movePoint(leg.start, leg.bearingDeg, leg.remainingM - distanceM));
}

/** The last `lengthM` of the road that is matched to an approach, in driving order. */
export function roadTo(approach: Approach, lengthM: number): Place[] {
  const corridor = corridorOf(approach);
  const bends = corridor.legs.filter(({ remainingM }) => remainingM < lengthM).reverse();
  return [
    placeBefore(corridor, lengthM),
    ...bends.map(({ start }) => corridor.plane.toPlace(start)),
  ];
}

/** Where a place lies in a corridor, counting only legs that run within `toleranceDeg` of a heading. */
export function projectOnto(
  corridor: Corridor,
  place: Place,
  headingDeg: number,
  toleranceDeg: number,
  halfWidthM = CORRIDOR_HALF_WIDTH_M,
): Projection | null {
  const { x, y } = corridor.plane.toPoint(place);
  const farthest = corridor.legs.at(-1);
  let best: Projection | null = null;
  for (const leg of corridor.legs) {
    const dx = x - leg.start.x;
    const dy = y - leg.start.y;
    const acrossM = dx * leg.north - dy * leg.east;
    if (acrossM > halfWidthM || acrossM < -halfWidthM) continue;
    const alongM = dx * leg.east + dy * leg.north;
    const withinM = Math.min(leg.lengthM, leg === farthest ? alongM : Math.max(0, alongM));
    const offsetM = Math.hypot(acrossM, alongM - withinM);
    if (!(offsetM <= (best?.offsetM ?? halfWidthM))) continue;
    if (Math.abs(turnDeg(leg.bearingDeg, headingDeg)) > toleranceDeg) continue;
    best = { distanceM: leg.remainingM - withinM, offsetM };
  }
  return best;
}
