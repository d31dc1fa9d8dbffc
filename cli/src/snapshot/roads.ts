import {
  distanceM,
  lineOf,
  placeOf,
  planeAt,
  turnDeg,
  type LatLon,
  type Line,
  type Place,
} from '@tla/core';
import simplify from 'simplify-js';
import {
  hasUnderpass,
  isMotorway,
  isTunnel,
  parseStretchName,
  type StretchName,
} from '@tla/server/feeds/vigo/stretchNames';
import type { Stretch } from '@tla/server/feeds/vigo/traffic';

export interface Road extends StretchName {
  name: string;
  line: Line;
  /** False in a tunnel and on a motorway. */
  signalled: boolean;
  underpass: boolean;
}

/** Stretches stop short of each other at junctions. */
const JOIN_M = 40;
const STRAIGHT_ON_DEG = 40;
const SIMPLIFY_M = 1.5;

/** The plainest come first, so that they name what lies on several. */
export function toRoads(stretches: readonly Stretch[]): Road[] {
  const oddness = (road: Road) => Number(road.nextStreet !== null || road.from === null);
  return stretches
    .map(({ name, line }) => ({
      name,
      line,
      ...parseStretchName(name),
      signalled: !isTunnel(name) && !isMotorway(name),
      underpass: hasUnderpass(name),
    }))
    .sort((a, b) => oddness(a) - oddness(b) || (a.name < b.name ? -1 : 1));
}

export const streetAt = (road: Road, alongM: number) =>
  alongM > road.line.lengthM / 2 ? (road.nextStreet ?? road.street) : road.street;

export const endOf = ({ line }: Road) => line.at(line.lengthM);

export function roadNamed(roads: readonly Road[], name: string) {
  const road = roads.find((candidate) => candidate.name === name);
  if (!road) throw new Error(`the traffic file has no stretch called "${name}"`);
  return road;
}

export const chainLine = (roads: readonly Road[], chain: readonly string[]) =>
  lineOf(chain.flatMap((name) => roadNamed(roads, name).line.path));

/** The road that runs straight into this one. */
function roadBefore(roads: readonly Road[], { line }: Road) {
  const turnFrom = (other: Road) =>
    Math.abs(turnDeg(other.line.bearingAt(other.line.lengthM), line.bearingAt(0)));
  return roads
    .filter((other) => distanceM(endOf(other), line.at(0)) < JOIN_M)
    .filter((other) => turnFrom(other) < STRAIGHT_ON_DEG)
    .sort((a, b) => Number(a.underpass) - Number(b.underpass) || turnFrom(a) - turnFrom(b))[0];
}

/** Up to `lengthM` of driving that ends `alongM` into a road, reaching back into those before. */
export function pathTo(roads: readonly Road[], road: Road, alongM: number, lengthM: number) {
  let path = road.line.slice(0, alongM);
  let before = roadBefore(roads, road);
  while (before && lineOf(path).lengthM < lengthM) {
    // Some run a little past the start of the next.
    const { alongM: joinM } = before.line.nearest(placeOf(path[0]!));
    path = [...before.line.slice(0, joinM), ...path];
    before = roadBefore(roads, before);
  }
  const whole = lineOf(path);
  return whole.slice(whole.lengthM - lengthM, whole.lengthM);
}

/** To about a metre, like the council's own figures. */
export const roundPlace = ({ lat, lon }: Place): Place => ({
  lat: Number(lat.toFixed(5)),
  lon: Number(lon.toFixed(5)),
});

export function toLatLon(place: Place): LatLon {
  const { lat, lon } = roundPlace(place);
  return [lat, lon];
}

/** Drops the points that add nothing to a line's shape. */
export function compact(path: readonly LatLon[]): LatLon[] {
  const plane = planeAt(placeOf(path[0]!));
  const points = path.map((point) => plane.toPoint(placeOf(point)));
  return simplify(points, SIMPLIFY_M).map((point) => toLatLon(plane.toPlace(point)));
}
