import { planeAt, type Movement, type Place, type Point } from '@tla/core';
import { z } from 'zod';
import { bitString } from './bitString.ts';
import type { Entry } from './envelope.ts';
import {
  classReservedFor,
  laneAttributesSchema,
  laneReservedFor,
  namesCars,
  restrictionListSchema,
} from './laneUsers.ts';
import type { ComputedShape, Lane, MapPart, Shape } from './message.ts';
import { crossingNameSchema } from './names.ts';
import { parseIntersection } from './parseIntersection.ts';
import { malformed, Rejection } from './rejection.ts';
import { signalGroupSchema } from './spat.ts';

const UNITS_PER_DEGREE = 1e7;
const KMH_PER_SPEED_UNIT = 0.02 * 3.6;
const DEGREES_PER_ANGLE_UNIT = 0.0125;
const SCALE_STEP = 0.0005;
const VEHICLE_MAX_SPEED = new Set<unknown>(['vehicleMaxSpeed', 5]);
const STOP_LINE = new Set<unknown>(['stopLine', 1]);
/** Nothing in a MAP lies this far from its centre unless a position is wrong. */
const FARTHEST_NODE_M = 5_000;

const MOVEMENTS = {
  maneuverStraightAllowed: 'straight',
  maneuverLeftAllowed: 'left',
  maneuverRightAllowed: 'right',
  maneuverUTurnAllowed: 'uTurn',
} satisfies Record<string, Movement>;

const movementsSchema = bitString(Object.keys(MOVEMENTS) as (keyof typeof MOVEMENTS)[])
  .transform((bits) => bits.map((bit) => MOVEMENTS[bit]))
  .default([]);

/** "Unknown" (8191) and a limit written in the wrong unit both fall outside what a street has. */
const limitSchema = z
  .array(z.object({ type: z.unknown().optional(), speed: z.number() }))
  .transform((limits) =>
    limits
      .filter(({ type }) => VEHICLE_MAX_SPEED.has(type))
      .map(({ speed }) => Math.round(speed * KMH_PER_SPEED_UNIT))
      .find((kmh) => kmh >= 10 && kmh <= 140),
  )
  .optional();

const metres = z.number().transform((centimetres) => centimetres / 100);
const offsetSchema = z.object({ x: metres, y: metres });

const nodeSchema = z.object({
  // A choice: its one key, node-XY1 to node-XY6 or node-LatLon, only names the size.
  delta: z
    .record(z.string(), z.unknown())
    .transform((choice) => Object.values(choice)[0])
    .pipe(z.union([offsetSchema, z.object({ lat: z.number(), lon: z.number() })])),
  attributes: z
    .object({
      localNode: z.array(z.unknown()).optional(),
      data: z.array(z.object({ speedLimits: limitSchema })).optional(),
    })
    .optional(),
});

const axisOffset = z.union([
  z.object({ small: metres }).transform(({ small }) => small),
  z.object({ large: metres }).transform(({ large }) => large),
]);

const computedSchema = z
  .object({
    referenceLaneId: z.int(),
    offsetXaxis: axisOffset,
    offsetYaxis: axisOffset,
    rotateXY: z.number().default(0),
    scaleXaxis: z.int().min(-2048).max(2047).default(0),
    scaleYaxis: z.int().min(-2048).max(2047).default(0),
  })
  .transform((lane): ComputedShape => ({
    referenceLaneId: lane.referenceLaneId,
    offset: { x: lane.offsetXaxis, y: lane.offsetYaxis },
    turnDeg: lane.rotateXY * DEGREES_PER_ANGLE_UNIT,
    scale: { x: 1 + lane.scaleXaxis * SCALE_STEP, y: 1 + lane.scaleYaxis * SCALE_STEP },
  }));

const connectionSchema = z.object({
  connectingLane: z.object({ lane: z.int(), maneuver: movementsSchema }),
  remoteIntersection: z.unknown().optional(),
  signalGroup: signalGroupSchema.optional(),
  userClass: z.int().optional(),
});

const laneSchema = z.object({
  laneID: z.int().nonnegative(),
  laneAttributes: laneAttributesSchema,
  maneuvers: movementsSchema,
  nodeList: z.union([
    z.object({ nodes: z.array(nodeSchema).max(255) }),
    z.object({ computed: computedSchema }),
  ]),
  connectsTo: z.array(connectionSchema).max(64).default([]),
});

const intersectionSchema = z.object({
  name: crossingNameSchema.optional(),
  revision: z.int().optional(),
  refPoint: z.object({ lat: z.number(), long: z.number() }),
  speedLimits: limitSchema,
  laneSet: z.array(laneSchema).max(256),
});

type Node = z.infer<typeof nodeSchema>;

function drawNodes(nodes: Node[], toPoint: (place: Place) => Point): Shape {
  let here: Point = { x: 0, y: 0 };
  const points = nodes.map(({ delta }) => {
    here = 'lat' in delta ? toPoint(delta) : { x: here.x + delta.x, y: here.y + delta.y };
    return here;
  });
  const stopLine = nodes.findIndex(({ attributes }) =>
    attributes?.localNode?.some((attribute) => STOP_LINE.has(attribute)),
  );
  return stopLine > 0 && stopLine < points.length - 1 ? points.slice(stopLine) : points;
}

const limitAlong = (nodes: Node[]) =>
  nodes.flatMap(({ attributes }) => attributes?.data ?? []).find((data) => data.speedLimits)
    ?.speedLimits;

const isFar = ({ x, y }: Point) => !(Math.hypot(x, y) < FARTHEST_NODE_M);

export function readMap({ intersection, inDegrees, restrictionList }: Entry): MapPart | Rejection {
  const { data, error } = parseIntersection(intersectionSchema, intersection);
  if (error) return malformed(error);

  const unit = inDegrees ? 1 : UNITS_PER_DEGREE;
  const inOurUnits = ({ lat, lon }: Place) => ({ lat: lat / unit, lon: lon / unit });
  const centre = inOurUnits({ lat: data.refPoint.lat, lon: data.refPoint.long });
  if (Math.abs(centre.lat) > 85 || Math.abs(centre.lon) > 180) {
    return new Rejection('malformed', 'refPoint: not a place on the map');
  }
  const plane = planeAt(centre);
  const toPoint = (place: Place) => plane.toPoint(inOurUnits(place));

  const userClasses = restrictionListSchema.parse(restrictionList);
  const mapNamesCars = data.laneSet.some(({ laneAttributes }) => namesCars(laneAttributes));
  const lanes = data.laneSet.map(({ nodeList, laneAttributes, ...lane }): Lane => ({
    id: lane.laneID,
    forVehicles: laneAttributes.laneType.vehicle !== undefined,
    reservedFor: laneReservedFor(laneAttributes, mapNamesCars),
    revocable: laneAttributes.laneType.vehicle?.includes('isVehicleRevocableLane') ?? false,
    shape: 'nodes' in nodeList ? drawNodes(nodeList.nodes, toPoint) : nodeList.computed,
    limitKmh: 'nodes' in nodeList ? limitAlong(nodeList.nodes) : undefined,
    movements: lane.maneuvers,
    connections: lane.connectsTo.map(
      ({ connectingLane, remoteIntersection, signalGroup, userClass }) => ({
        toLaneId: remoteIntersection ? null : connectingLane.lane,
        signalGroup,
        reservedFor: userClass === undefined ? undefined : classReservedFor(userClass, userClasses),
        movements: connectingLane.maneuver,
      }),
    ),
  }));
  const astray = lanes.find(({ shape }) =>
    (Array.isArray(shape) ? shape : [shape.offset]).some(isFar),
  );
  if (astray) return new Rejection('malformed', `lane ${astray.id}: too far from refPoint`);

  return { name: data.name, revision: data.revision, centre, limitKmh: data.speedLimits, lanes };
}
