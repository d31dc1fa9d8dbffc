import CheapRuler from 'cheap-ruler';
import { bearingDeg, type Place } from './plane.ts';

type LatLon = [lat: number, lon: number];

/** Measures along a line of at least two places, in metres from its start. */
export interface Line {
  path: LatLon[];
  lengthM: number;
  at(metres: number): Place;
  /** The direction of travel over the last few metres up to there. */
  bearingAt(metres: number): number;
  nearest(place: Place): { alongM: number; asideM: number };
  slice(fromM: number, toM: number): LatLon[];
}

const BEARING_SPAN_M = 20;

const swap = ([first, second]: [number, number]): [number, number] => [second, first];

export const placeOf = ([lat, lon]: LatLon): Place => ({ lat, lon });

export function lineOf(path: LatLon[]): Line {
  const ruler = new CheapRuler(path[0]![0], 'meters');
  const points = path.map(swap);
  const at = (metres: number) => placeOf(swap(ruler.along(points, metres)));
  return {
    path,
    lengthM: ruler.lineDistance(points),
    at,
    bearingAt(metres) {
      const endM = Math.max(metres, BEARING_SPAN_M);
      return bearingDeg(at(endM - BEARING_SPAN_M), at(endM));
    },
    nearest({ lat, lon }) {
      const { point, index } = ruler.pointOnLine(points, [lon, lat]);
      return {
        alongM: ruler.lineDistance([...points.slice(0, index + 1), point]),
        asideM: ruler.distance(point, [lon, lat]),
      };
    },
    slice: (fromM, toM) => ruler.lineSliceAlong(Math.max(0, fromM), toM, points).map(swap),
  };
}
