import {
  gapM,
  movementSchema,
  normalBearing,
  planeAt,
  turnDeg,
  type Approach,
  type Crossing,
  type LatLon,
  type Movement,
  type Point,
} from '@tla/core';
import { drawLanes, type DrawnLane } from './laneShapes.ts';
import type { Connection, MapPart } from '../decode/message.ts';

export interface GroupApproach {
  approachId: string;
  signalGroup: number;
}

export interface Layout {
  crossing: Crossing;
  groups: GroupApproach[];
}

/** Spain's limit for a street with one lane each way. */
const DEFAULT_LIMIT_KMH = 30;
const SAME_ROAD_DEG = 25;
const SAME_ROAD_M = 20;
const STRAIGHT_DEG = 45;
const U_TURN_DEG = 150;
/** A short lane's path goes on along its road from this far past its end, to avoid a kink. */
const JOIN_M = 10;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));
const headingOf = (lane: DrawnLane) => normalBearing(lane.outwardDeg + 180);
const longest = (lanes: DrawnLane[]) =>
  lanes.reduce((best, lane) => (lane.reachM > best.reachM ? lane : best));

const sideBySide = (a: DrawnLane, b: DrawnLane) =>
  Math.abs(turnDeg(a.outwardDeg, b.outwardDeg)) <= SAME_ROAD_DEG &&
  gapM(a.start, b.start) <= SAME_ROAD_M;

/** Roads come from geometry, because feeds swap or omit their ingress flags and numbers. */
function intoRoads(lanes: DrawnLane[]) {
  let roads: DrawnLane[][] = [];
  for (const lane of lanes) {
    const joined = roads.filter((road) => road.some((other) => sideBySide(lane, other)));
    roads = [...roads.filter((road) => !joined.includes(road)), [...joined.flat(), lane]];
  }
  // A bus lane's green must not pass for the green of the cars beside it.
  return roads.map((road) =>
    road.every((lane) => lane.reserved) ? road : road.filter((lane) => !lane.reserved),
  );
}

function movementsOf(lane: DrawnLane, { movements }: Connection, exit?: DrawnLane): Movement[] {
  if (movements.length > 0) return movements;
  if (!exit) return lane.movements;
  const turn = turnDeg(headingOf(lane), exit.outwardDeg);
  if (Math.abs(turn) <= STRAIGHT_DEG) return ['straight'];
  if (Math.abs(turn) >= U_TURN_DEG) return ['uTurn'];
  return [turn < 0 ? 'left' : 'right'];
}

/** A turning bay is short, but its drivers come along the same road as the others. */
function pathOutwards(lane: DrawnLane, road: DrawnLane[]) {
  const isBeyond = (node: Point) => gapM(lane.start, node) > lane.reachM + JOIN_M;
  const { shape } = longest(road);
  const joinAt = shape.findIndex((node, index) => index > 0 && isBeyond(node));
  return joinAt < 0 ? lane.shape : [...lane.shape, ...shape.slice(joinAt)];
}

/** Makes one approach of each road and signal group. */
export function layOut(crossingId: string, parts: readonly [MapPart, ...MapPart[]]): Layout {
  const { centre } = parts[0];
  const plane = planeAt(centre);
  const lanes = drawLanes(parts);
  const toLatLon = (point: Point): LatLon => {
    const { lat, lon } = plane.toPlace(point);
    return [rounded(lat, 7), rounded(turnDeg(0, lon), 7)];
  };

  function approachOf(road: DrawnLane[], signalGroup: number): Approach {
    const under = (lane: DrawnLane) =>
      lane.connections.filter((connection) => connection.signalGroup === signalGroup);
    const own = road.filter((lane) => under(lane).length > 0);
    const allowed = own.flatMap((lane) =>
      under(lane).flatMap((connection) =>
        movementsOf(lane, connection, lanes.get(connection.toLaneId ?? -1)),
      ),
    );
    const movements = movementSchema.options.filter((movement) => allowed.includes(movement));
    const limits = own.flatMap(({ limitKmh }) => limitKmh ?? []);
    const lane = longest(own);
    const [stopLineLat, stopLineLon] = toLatLon(lane.start);
    return {
      // Made of lane and group, so a phone that holds an older MAP never takes another's colour.
      id: `${crossingId}-a${Math.min(...own.map(({ id }) => id)) * 1000 + signalGroup}`,
      crossingId,
      bearingDeg: rounded(headingOf(lane), 1) % 360,
      stopLineLat,
      stopLineLon,
      speedLimitKmh: limits.length > 0 ? Math.min(...limits) : DEFAULT_LIMIT_KMH,
      path: pathOutwards(lane, road).map(toLatLon).reverse(),
      ...(movements.length > 0 && { movements }),
    };
  }

  const groupsOf = (lane: DrawnLane) =>
    lane.connections.flatMap(({ signalGroup }) => signalGroup ?? []);
  const signalled = [...lanes.values()].filter(
    (lane) => lane.forVehicles && groupsOf(lane).length > 0,
  );
  const found = intoRoads(signalled)
    .flatMap((road) =>
      [...new Set(road.flatMap(groupsOf))].map((signalGroup) => ({
        signalGroup,
        approach: approachOf(road, signalGroup),
      })),
    )
    .sort((a, b) => a.signalGroup - b.signalGroup);

  return {
    crossing: {
      id: crossingId,
      name: parts.find(({ name }) => name)?.name ?? crossingId,
      ...centre,
      // With no usable lane there is nothing to show, and the app should say so.
      centralized: found.length > 0,
      approaches: found.map(({ approach }) => approach),
    },
    groups: found.map(({ approach, signalGroup }) => ({ approachId: approach.id, signalGroup })),
  };
}
