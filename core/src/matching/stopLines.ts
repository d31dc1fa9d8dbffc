import { planeAt, toRadians, turnDeg, type Place } from '../geo/plane.ts';
import { spatialIndex, type SpatialIndex } from '../geo/spatialIndex.ts';
import { stopLineOf, type Approach, type Crossing, type ReservedApproach } from '../model/city.ts';
import type { Vehicle } from '../model/driver.ts';
import { corridorOf, type Corridor } from './corridor.ts';

/** One road into a crossing, placed at the nearest line of its leading movement. */
export interface StopLine extends Place {
  id: string;
  crossing: Crossing;
  bearingDeg: number;
  approaches: Approach[];
  /** One for each approach. Each measures distance to this place. */
  corridors: Corridor[];
  /** How far beyond this place the last of the road's staggered lines lies. */
  staggerM: number;
}

/** A city's lights, as one kind of vehicle meets them. */
export interface Lights {
  crossings: readonly Crossing[];
  linesNear: SpatialIndex<StopLine>;
  /** Lights known only as a point. None of them is covered. */
  pointsNear: SpatialIndex<Crossing>;
}

export const goesStraight = (approach: Approach) =>
  !approach.movements?.length || approach.movements.includes('straight');

/** Those for all traffic, and the reserved ones that this vehicle may use. */
export const approachesFor = (
  { approaches, reservedApproaches = [] }: Crossing,
  vehicle: Vehicle,
): Approach[] => [
  ...approaches,
  ...reservedApproaches.filter(({ vehicles }) => vehicles.some((allowed) => allowed === vehicle)),
];

export const isReserved = (approach: Approach): approach is ReservedApproach =>
  'vehicles' in approach;

/** How far to the side one road's lanes can lie: those that go straight on, and its turn lanes. */
export const LANES_APART_M = { straight: 8, turn: 15 };
const SAME_LINE = { bearingDeg: 30, alongM: 20 };

/** Where an approach's line lies from another's, in that one's driving direction. */
function offsetFrom(origin: Approach, approach: Approach) {
  const { x, y } = planeAt(stopLineOf(origin)).toPoint(stopLineOf(approach));
  const sin = Math.sin(toRadians(origin.bearingDeg));
  const cos = Math.cos(toRadians(origin.bearingDeg));
  return { alongM: x * sin + y * cos, acrossM: x * cos - y * sin };
}

const isThroughRoad = (approach: Approach) => goesStraight(approach) && !isReserved(approach);

/** Turn lanes and bus lanes share a road. A service road alongside, which also goes straight, does not. */
function sharesRoad(road: Approach[], approach: Approach) {
  const first = road[0]!;
  const { alongM, acrossM } = offsetFrom(first, approach);
  const bothStraight = isThroughRoad(approach) && road.some(isThroughRoad);
  return (
    Math.abs(turnDeg(first.bearingDeg, approach.bearingDeg)) <= SAME_LINE.bearingDeg &&
    Math.abs(alongM) <= SAME_LINE.alongM &&
    Math.abs(acrossM) <= (bothStraight ? LANES_APART_M.straight : LANES_APART_M.turn)
  );
}

function stopLineOn(road: Approach[], crossing: Crossing): StopLine {
  const leading = road.some(goesStraight) ? road.filter(goesStraight) : road;
  const nearest = leading.reduce((a, b) => (offsetFrom(a, b).alongM < 0 ? b : a));
  const beyondM = road.map((approach) => offsetFrom(nearest, approach).alongM);
  return {
    id: road[0]!.id,
    crossing,
    bearingDeg: nearest.bearingDeg,
    lat: nearest.stopLineLat,
    lon: nearest.stopLineLon,
    approaches: road,
    corridors: road.map((approach, index) => corridorOf(approach, beyondM[index])),
    staggerM: Math.max(...beyondM),
  };
}

function stopLinesOf(crossing: Crossing, vehicle: Vehicle): StopLine[] {
  const roads: Approach[][] = [];
  const straightFirst = approachesFor(crossing, vehicle).sort(
    (a, b) => Number(goesStraight(b)) - Number(goesStraight(a)),
  );
  for (const approach of straightFirst) {
    const road = roads.find((candidate) => sharesRoad(candidate, approach));
    if (road) road.push(approach);
    else roads.push([approach]);
  }
  return roads.map((road) => stopLineOn(road, crossing));
}

/** A city is sent again whenever its zones change, and many replayed drives share one. */
const indexed = new WeakMap<readonly Crossing[], Partial<Record<Vehicle, Lights>>>();

export function indexLights(crossings: readonly Crossing[], vehicle: Vehicle): Lights {
  const byVehicle = indexed.get(crossings) ?? {};
  indexed.set(crossings, byVehicle);
  return (byVehicle[vehicle] ??= {
    crossings,
    linesNear: spatialIndex(
      crossings.flatMap((crossing) => stopLinesOf(crossing, vehicle)),
      (line) => line.corridors.flatMap((corridor) => corridor.outline),
    ),
    pointsNear: spatialIndex(
      crossings.filter((crossing) => approachesFor(crossing, vehicle).length === 0),
      (crossing) => [crossing],
    ),
  });
}
