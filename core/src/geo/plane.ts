import CheapRuler from 'cheap-ruler';

export interface Place {
  lat: number;
  lon: number;
}

/** Metres east and north of a plane's origin. */
export interface Point {
  x: number;
  y: number;
}

/** A flat map of the ground round one place, exact enough across a city. */
export interface Plane {
  toPoint(place: Place): Point;
  toPlace(point: Point): Place;
}

export function planeAt(origin: Place): Plane {
  const { kx, ky } = new CheapRuler(origin.lat, 'meters');
  return {
    toPoint: ({ lat, lon }) => ({ x: (lon - origin.lon) * kx, y: (lat - origin.lat) * ky }),
    toPlace: ({ x, y }) => ({ lat: origin.lat + y / ky, lon: origin.lon + x / kx }),
  };
}

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

export const normalBearing = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The signed turn from one bearing to another, from -180 (left) to 180 (right). */
export const turnDeg = (from: number, to: number) => normalBearing(to - from + 180) - 180;

export const gapM = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);

export const bearingOf = (from: Point, to: Point) =>
  normalBearing(toDegrees(Math.atan2(to.x - from.x, to.y - from.y)));

export const movePoint = (from: Point, bearingDeg: number, metres: number): Point => ({
  x: from.x + Math.sin(toRadians(bearingDeg)) * metres,
  y: from.y + Math.cos(toRadians(bearingDeg)) * metres,
});

const ORIGIN: Point = { x: 0, y: 0 };

export const distanceM = (from: Place, to: Place) => gapM(ORIGIN, planeAt(from).toPoint(to));

export const bearingDeg = (from: Place, to: Place) => bearingOf(ORIGIN, planeAt(from).toPoint(to));

export const movePlace = (from: Place, bearing: number, metres: number) =>
  planeAt(from).toPlace(movePoint(ORIGIN, bearing, metres));
