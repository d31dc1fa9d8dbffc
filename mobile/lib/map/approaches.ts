import {
  bearingDeg,
  distanceM,
  goesStraight,
  movePlace,
  turnDeg,
  type Approach,
  type Crossing,
  type Place,
} from '@tla/core';

const FACING_DEG = 45;

/**
 * The approach whose lamp a crossing's marker shows. To a driver it is the one met on this heading,
 * or none, since another road's green would mislead. On a browsed map it is the first.
 */
export function approachShown({ approaches }: Crossing, headingDeg: number | null) {
  const facing = approaches.filter(
    (approach) =>
      headingDeg === null || Math.abs(turnDeg(headingDeg, approach.bearingDeg)) <= FACING_DEG,
  );
  return facing.find(goesStraight) ?? facing[0];
}

/** The road's last `lengthM` in driving order. A short or missing path runs on straight back. */
export function roadTo(approach: Approach, lengthM: number): Place[] {
  let last: Place = { lat: approach.stopLineLat, lon: approach.stopLineLon };
  let backDeg = approach.bearingDeg + 180;
  let leftM = lengthM;
  const road = [last];
  for (const [lat, lon] of [...(approach.path ?? [])].reverse()) {
    const stepM = distanceM(last, { lat, lon });
    if (stepM < 1) continue;
    backDeg = bearingDeg(last, { lat, lon });
    if (stepM >= leftM) break;
    leftM -= stepM;
    last = { lat, lon };
    road.unshift(last);
  }
  return [movePlace(last, backDeg, leftM), ...road];
}

const ARROW = { lengthM: 110, barbM: 15, barbDeg: 35 };

/** A shaft along the road and a head at the stop line, as two lines. */
export function arrowOnRoad(approach: Approach): Place[][] {
  const tip = { lat: approach.stopLineLat, lon: approach.stopLineLon };
  const barb = (side: number) =>
    movePlace(tip, approach.bearingDeg + 180 + side * ARROW.barbDeg, ARROW.barbM);
  return [roadTo(approach, ARROW.lengthM), [barb(-1), tip, barb(1)]];
}
