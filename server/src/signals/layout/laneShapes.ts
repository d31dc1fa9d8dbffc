import { bearingOf, gapM, movePoint, planeAt, type Point } from '@tla/core';
import type { ComputedShape, Lane, MapPart, Shape } from '../decode/message.ts';

/** A lane with a shape that has a direction. */
export interface DrawnLane extends Omit<Lane, 'shape'> {
  shape: Shape;
  start: Point;
  /** From the junction along the lane: the opposite of how an ingress lane is driven. */
  outwardDeg: number;
  reachM: number;
}

/** Nearer nodes than this say more about drawing error than about direction. */
const DIRECTION_BASE_M = 3;
const SHORTEST_LANE_M = 0.5;

/** The bearing on which a shape leaves its first node, or null if it is too short to tell. */
export function outwardBearing(shape: Shape) {
  const [start] = shape;
  const end = shape.at(-1);
  if (!start || !end || gapM(start, end) < SHORTEST_LANE_M) return null;
  return bearingOf(start, shape.find((node) => gapM(start, node) >= DIRECTION_BASE_M) ?? end);
}

function compute({ offset, turnDeg, scale }: ComputedShape, reference: Shape): Shape {
  const [first] = reference;
  if (!first) return [];
  const start = { x: first.x + offset.x, y: first.y + offset.y };
  return reference.map(({ x, y }) => {
    const node = { x: start.x + (x - first.x) * scale.x, y: start.y + (y - first.y) * scale.y };
    return movePoint(start, bearingOf(start, node) + turnDeg, gapM(start, node));
  });
}

/** A layer may have a centre of its own, so its lanes are moved onto the first layer's. */
function lanesRound({ centre }: MapPart, part: MapPart): Lane[] {
  const by = planeAt(centre).toPoint(part.centre);
  return part.lanes.map((lane) => ({
    ...lane,
    limitKmh: lane.limitKmh ?? part.limitKmh,
    shape: Array.isArray(lane.shape)
      ? lane.shape.map(({ x, y }) => ({ x: x + by.x, y: y + by.y }))
      : lane.shape,
  }));
}

/** Every lane of a crossing's layers by id, less those whose direction cannot be told. */
export function drawLanes(parts: readonly [MapPart, ...MapPart[]]) {
  const given = new Map(
    parts.flatMap((part) => lanesRound(parts[0], part)).map((lane) => [lane.id, lane]),
  );
  const drawn = new Map<number, DrawnLane>();
  const tried = new Set<number>();

  function draw(id: number): DrawnLane | undefined {
    const lane = given.get(id);
    // Trying each lane once also ends a circle of computed lanes.
    if (!lane || tried.has(id)) return drawn.get(id);
    tried.add(id);
    const shape = Array.isArray(lane.shape)
      ? lane.shape
      : compute(lane.shape, draw(lane.shape.referenceLaneId)?.shape ?? []);
    const outwardDeg = outwardBearing(shape);
    if (outwardDeg === null) return undefined;
    const start = shape[0]!;
    drawn.set(id, { ...lane, shape, start, outwardDeg, reachM: gapM(start, shape.at(-1)!) });
    return drawn.get(id);
  }

  for (const id of given.keys()) draw(id);
  return drawn;
}
