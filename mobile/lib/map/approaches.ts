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

export const mainApproach = (approaches: Approach[]) =>
  approaches.find(goesStraight) ?? approaches[0];

/** The approach met on this heading, or none: another road's green would mislead a driver. */
export const approachMet = ({ approaches }: Crossing, headingDeg: number | null) =>
  mainApproach(
    approaches.filter(
      (approach) =>
        headingDeg !== null && Math.abs(turnDeg(headingDeg, approach.bearingDeg)) <= FACING_DEG,
    ),
  );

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

/** The tip stops short of the line, where the crossing's marker would hide it. */
const ARROW = { lengthM: 120, shortM: 10, barbM: 16, barbDeg: 32 };

/** A shaft along the road and a head near the stop line, as two lines. */
export function arrowOnRoad(approach: Approach): Place[][] {
  const [tip, ...beyond] = roadTo(approach, ARROW.shortM) as [Place, ...Place[]];
  const shaft = roadTo(approach, ARROW.lengthM).slice(0, -beyond.length);
  const barb = (side: number) =>
    movePlace(tip, approach.bearingDeg + 180 + side * ARROW.barbDeg, ARROW.barbM);
  return [
    [...shaft, tip],
    [barb(-1), tip, barb(1)],
  ];
}
