import {
  bearingDeg,
  distanceM,
  goesStraight,
  lineOf,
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

function legAlong(path: LatLon[], approaches: Approach[]): Leg {
  const line = lineOf(path);
  const placeAt = (metres: number) => ({
    ...line.at(metres),
    headingDeg: bearingDeg(line.at(metres - 2), line.at(metres + 2)),
  });

  const lights = approaches.flatMap((approach) => {
    const { alongM: atM, asideM } = line.nearest(stopLineOf(approach));
    if (asideM > ON_ROAD_M) return [];
    const turn = turnDeg(placeAt(atM).headingDeg, approach.bearingDeg);
    return Math.abs(turn) <= SAME_WAY_DEG ? [{ approach, atM }] : [];
  });
  lights.sort((a, b) => a.atM - b.atM);
  return { lengthM: line.lengthM, placeAt, lights };
}

/** The road to an approach, and a short way past its line. */
function legThrough(approach: Approach) {
  const end = movePlace(stopLineOf(approach), approach.bearingDeg, RUN_OUT_M);
  const path = [...roadTo(approach, RUN_UP_M), end].map(({ lat, lon }): LatLon => [lat, lon]);
  return legAlong(path, [approach]);
}

/** The route, if the crossings stand on it. Otherwise, as for a recording, each of their approaches. */
export function demoLegs(crossings: readonly Crossing[], route: readonly LatLon[]): Leg[] {
  const approaches = crossings.flatMap(leadingApproaches);
  const routeLeg = legAlong([...route], approaches);
  return routeLeg.lights.length > 0 ? [routeLeg] : approaches.map(legThrough);
}
