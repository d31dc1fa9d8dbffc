import {
  bearingDeg,
  goesStraight,
  movePlace,
  roadTo,
  stopLineOf,
  turnDeg,
  type Approach,
  type Place,
  type VehiclePosition,
} from '@tla/core';

const AHEAD_DEG = 60;
const FACING_DEG = 45;

const isWithin = (limitDeg: number, from: number, to: number) =>
  Math.abs(turnDeg(from, to)) <= limitDeg;

const facing = (approaches: Approach[], headingDeg: number) =>
  approaches.filter((approach) => isWithin(FACING_DEG, headingDeg, approach.bearingDeg));

/** The approaches of the one road that stands for a crossing on a browsed map. */
export function mainRoad(approaches: Approach[]) {
  const main = approaches.find(goesStraight) ?? approaches[0];
  return main ? facing(approaches, main.bearingDeg) : [];
}

/** The approaches that a vehicle would meet. Another road's green, or one just passed, would mislead. */
export function approachesMet(approaches: Approach[], vehicle: VehiclePosition | null) {
  const headingDeg = vehicle?.headingDeg ?? null;
  if (!vehicle || headingDeg === null) return [];
  return facing(approaches, headingDeg).filter((approach) =>
    isWithin(AHEAD_DEG, headingDeg, bearingDeg(vehicle, stopLineOf(approach))),
  );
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
