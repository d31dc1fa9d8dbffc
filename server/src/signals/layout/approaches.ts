import {
  gapM,
  movementSchema,
  normalBearing,
  planeAt,
  turnDeg,
  type Movement,
  type Point,
} from '@tla/core';
import type { Connection, MapPart } from '../decode/message.ts';
import { drawLanes, type DrawnLane } from './laneShapes.ts';
import { approachAlong, layoutOf, type GroupApproach, type Layout } from './layout.ts';

const SAME_ROAD_DEG = 25;
const SAME_ROAD_M = 20;
const STRAIGHT_DEG = 45;
const U_TURN_DEG = 150;
/** A short lane's path goes on along its road from this far past its end, to avoid a kink. */
const JOIN_M = 10;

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
  return roads;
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

const groupsOf = (lanes: DrawnLane[]) => [
  ...new Set(
    lanes.flatMap((lane) => lane.connections.flatMap(({ signalGroup }) => signalGroup ?? [])),
  ),
];

/** A road's connections under one group: those for everyone, or failing that the reserved ones. */
function waysUnder(road: DrawnLane[], signalGroup: number) {
  const ways = road.flatMap((lane) =>
    lane.connections
      .filter((connection) => connection.signalGroup === signalGroup)
      .map((connection) => ({
        lane,
        connection,
        reservedFor: connection.reservedFor ?? lane.reservedFor,
      })),
  );
  const forEveryone = ways.filter(({ reservedFor }) => !reservedFor);
  return forEveryone.length > 0
    ? forEveryone
    : ways.filter(({ reservedFor }) => reservedFor?.length);
}

/** Makes one approach of each road and signal group of a MAP. */
export function layOut(crossingId: string, parts: readonly [MapPart, ...MapPart[]]): Layout {
  const { centre, revision } = parts[0];
  const plane = planeAt(centre);
  const lanes = drawLanes(parts);

  function approachOf(road: DrawnLane[], signalGroup: number): GroupApproach | [] {
    const ways = waysUnder(road, signalGroup);
    if (ways.length === 0) return [];
    const own = [...new Set(ways.map(({ lane }) => lane))];
    const laneIds = own.map(({ id }) => id);
    const allowed = ways.flatMap(({ lane, connection }) =>
      movementsOf(lane, connection, lanes.get(connection.toLaneId ?? -1)),
    );
    const limits = own.flatMap(({ limitKmh }) => limitKmh ?? []);
    const vehicles = [...new Set(ways.flatMap(({ reservedFor }) => reservedFor ?? []))].sort();
    const lane = longest(own);
    const course = {
      shape: pathOutwards(lane, road),
      outwardDeg: lane.outwardDeg,
      limitKmh: limits.length > 0 ? Math.min(...limits) : undefined,
      movements: movementSchema.options.filter((movement) => allowed.includes(movement)),
    };
    // Made of lane and group, so a phone that holds an older MAP never takes another's colour.
    const id = `${crossingId}-a${Math.min(...laneIds) * 1000 + signalGroup}`;
    return {
      signalGroup,
      approach: { id, crossingId, ...approachAlong(course, plane) },
      reservedFor: vehicles.length > 0 ? vehicles : undefined,
      revocableLanes: own.every(({ revocable }) => revocable) ? laneIds : undefined,
    };
  }

  const signalled = [...lanes.values()].filter((lane) => groupsOf([lane]).length > 0);
  const groups = intoRoads(signalled.filter(({ forVehicles }) => forVehicles)).flatMap((road) =>
    groupsOf(road).flatMap((signalGroup) => approachOf(road, signalGroup)),
  );
  const guided = new Set(groups.map(({ signalGroup }) => signalGroup));
  return {
    ...layoutOf(crossingId, parts.find(({ name }) => name)?.name, centre, groups),
    revision,
    unguidedGroups: groupsOf(signalled).filter((signalGroup) => !guided.has(signalGroup)),
  };
}
