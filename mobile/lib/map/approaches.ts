import {
  bearingDeg,
  goesStraight,
  movePlace,
  roadTo,
  stopLineOf,
  turnDeg,
  type Approach,
  type Crossing,
  type Place,
  type VehiclePosition,
} from '@tla/core';

const AHEAD_DEG = 60;
const FACING_DEG = 45;

export const mainApproach = (approaches: Approach[]) =>
  approaches.find(goesStraight) ?? approaches[0];

/** The approaches that a vehicle would meet. Another road's green, or one just passed, would mislead. */
export function approachesMet(crossing: Crossing, vehicle: VehiclePosition | null) {
  const headingDeg = vehicle?.headingDeg ?? null;
  if (!vehicle || headingDeg === null) return [];
  const offDeg = (bearing: number) => Math.abs(turnDeg(headingDeg, bearing));
  const met = (approach: Approach) =>
    offDeg(approach.bearingDeg) <= FACING_DEG &&
    offDeg(bearingDeg(vehicle, stopLineOf(approach))) <= AHEAD_DEG;
  return crossing.approaches.filter(met);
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
