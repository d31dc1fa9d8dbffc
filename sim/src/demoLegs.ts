import CheapRuler from 'cheap-ruler';
import {
  bearingDeg,
  distanceM,
  goesStraight,
  movePlace,
  roadTo,
  stopLineOf,
  turnDeg,
  type Approach,
  type Crossing,
  type LatLon,
  type Place,
} from '@tla/core';

const ON_ROAD_M = 10;
const SAME_WAY_DEG = 30;
const RUN_UP_M = 250;
const RUN_OUT_M = 50;

export interface LightOnLeg {
  approach: Approach;
  atM: number;
}

/** A stretch of road that the demo's car drives without a break. */
export interface Leg {
  lengthM: number;
  placeAt(metres: number): Place & { headingDeg: number };
  /** In driving order, one for each stop line. */
  lights: LightOnLeg[];
}

const toPlace = ([lat, lon]: LatLon): Place => ({ lat, lon });

function sameStopLine(a: Approach, b: Approach) {
  const sameWay = Math.abs(turnDeg(a.bearingDeg, b.bearingDeg)) <= SAME_WAY_DEG;
  return sameWay && distanceM(stopLineOf(a), stopLineOf(b)) <= ON_ROAD_M;
}

/** Of the signals at one stop line, the car takes the one that goes straight on. */
function leadingApproaches({ centralized, approaches }: Crossing) {
  const turns = (approach: Approach) => Number(!goesStraight(approach));
  const straightFirst = centralized ? [...approaches].sort((a, b) => turns(a) - turns(b)) : [];
  return straightFirst.filter(
    (approach) => straightFirst.find((other) => sameStopLine(approach, other)) === approach,
  );
}

function legAlong(places: Place[], approaches: Approach[]): Leg {
  const line = places.map(({ lat, lon }): [number, number] => [lon, lat]);
  const ruler = new CheapRuler(places[0]!.lat, 'meters');
  const along = (metres: number) => {
    const [lon, lat] = ruler.along(line, metres);
    return { lat, lon };
  };
  const placeAt = (metres: number) => ({
    ...along(metres),
    headingDeg: bearingDeg(along(metres - 2), along(metres + 2)),
  });

  const lights = approaches.flatMap((approach) => {
    const stopLine: [number, number] = [approach.stopLineLon, approach.stopLineLat];
    const { point, index } = ruler.pointOnLine(line, stopLine);
    if (ruler.distance(point, stopLine) > ON_ROAD_M) return [];
    const atM = ruler.lineDistance([...line.slice(0, index + 1), point]);
    const turn = turnDeg(placeAt(atM).headingDeg, approach.bearingDeg);
    return Math.abs(turn) <= SAME_WAY_DEG ? [{ approach, atM }] : [];
  });
  lights.sort((a, b) => a.atM - b.atM);
  return { lengthM: ruler.lineDistance(line), placeAt, lights };
}

/** The road to an approach, and a short way past its line. */
function legThrough(approach: Approach) {
  const end = movePlace(stopLineOf(approach), approach.bearingDeg, RUN_OUT_M);
  return legAlong([...roadTo(approach, RUN_UP_M), end], [approach]);
}

/** The route, if the crossings stand on it. Otherwise, as for a recording, each of their approaches. */
export function demoLegs(crossings: readonly Crossing[], route: readonly LatLon[]): Leg[] {
  const approaches = crossings.flatMap(leadingApproaches);
  const routeLeg = legAlong(route.map(toPlace), approaches);
  return routeLeg.lights.length > 0 ? [routeLeg] : approaches.map(legThrough);
}
