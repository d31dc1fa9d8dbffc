import { isInside, type Bounds } from '@tla/city';
import { bearingDeg, distanceM, turnDeg, type Alert } from '@tla/core';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../input/geoJson.ts';
import { figure } from '../../input/reading.ts';
import { clipSegment } from './clip.ts';
import type { SituationRecord } from './publication.ts';

/** Clockwise from north. */
const COMPASS = [
  'northBound',
  'northEastBound',
  'eastBound',
  'southEastBound',
  'southBound',
  'southWestBound',
  'westBound',
  'northWestBound',
];
const BOTH_WAYS = ['both', 'bothWays', 'allDirections'];
const ONE_WAY = ['positive', 'negative'];
/** Over less than this, a bearing says more of the drawing than of the road. */
const BEARING_SPAN_M = 50;

export const label = z
  .string()
  .transform((text) => text.slice(0, 200))
  .optional();

const coordinates = { latitude: figure(latitudeSchema), longitude: figure(longitudeSchema) };

const pointSchema = z
  .object({
    ...coordinates,
    part: z.number(),
    role: label,
    kilometerPoint: label,
    municipality: label,
  })
  .transform(({ latitude, longitude, ...point }) => ({ ...point, lat: latitude, lon: longitude }));

export const locationSchema = z.object({
  points: z.array(pointSchema).min(1, 'no coordinates'),
  bearing: figure(z.number().min(0).max(360)).optional().catch(undefined),
  tpegDirection: label,
  tpegDirectionRoad: label,
  directionAtPoint: label,
  directionOnLinearSection: label,
});

type Location = z.infer<typeof locationSchema>;
type Point = Location['points'][number];

/** `from` is given after `to`, and a point for display is no part of the stretch. */
function inDrivingOrder(points: Point[]) {
  const stretch = points.filter(({ role }) => role !== 'display');
  return (stretch.length > 0 ? stretch : points).toSorted(
    (a, b) => Number(b.role === 'from') - Number(a.role === 'from'),
  );
}

/** Undefined unless the record is for one direction, and its words and its line agree on which. */
function affectedBearing(location: Location, [start, ...rest]: Point[]) {
  const { tpegDirection, tpegDirectionRoad, directionAtPoint, directionOnLinearSection } = location;
  const words = [tpegDirection, tpegDirectionRoad, directionAtPoint, directionOnLinearSection];
  const said = (word: string) => words.includes(word);
  if (BOTH_WAYS.some(said)) return undefined;

  const named = location.bearing ?? (COMPASS.some(said) ? COMPASS.findIndex(said) * 45 : undefined);
  const further = rest.find((point) => distanceM(start!, point) >= BEARING_SPAN_M);
  if (!further) return named;
  const drawn = Math.round(bearingDeg(start!, further));
  if (named === undefined) return ONE_WAY.some(said) ? drawn : undefined;
  return Math.abs(turnDeg(named, drawn)) <= 90 ? drawn : undefined;
}

/** Where a line with no point inside enters and leaves. A record's separate parts are not joined. */
function passageThrough(points: Point[], bounds: Bounds): Point[] {
  const lastOfPart = new Map<number, Point>();
  return points.flatMap((point) => {
    const { part } = point;
    const previous = lastOfPart.get(part);
    lastOfPart.set(part, point);
    return previous ? clipSegment(previous, point, bounds).map((end) => ({ ...end, part })) : [];
  });
}

function pointsInside(points: Point[], bounds: Bounds) {
  const inside = points.filter((point) => isInside(point, bounds));
  return inside.length > 0 ? inside : passageThrough(points, bounds);
}

type Placing = Pick<Alert, 'lat' | 'lon' | 'bearingDeg' | 'otherEnd' | 'description'>;

/** Where traffic meets the record inside `bounds`, if it does. */
export function placeInside(location: Location, bounds: Bounds): Placing | undefined {
  const points = inDrivingOrder(location.points);
  const [start, ...rest] = pointsInside(points, bounds);
  if (!start) return undefined;
  const { lat, lon, kilometerPoint, municipality } = start;
  const bearing = affectedBearing(location, rest.length > 0 ? [start, ...rest] : points);
  const end = bearing === undefined ? rest.at(-1) : undefined;
  return {
    lat,
    lon,
    bearingDeg: bearing,
    otherEnd: end && { lat: end.lat, lon: end.lon },
    description: [kilometerPoint && `km ${kilometerPoint}`, municipality]
      .filter(Boolean)
      .join(', '),
  };
}

/** For an unreadable record: its line crosses `bounds`, or nothing readable puts a point elsewhere. */
export function mayBeInside(points: SituationRecord['points'], bounds: Bounds) {
  const readable = points.flatMap((point) => pointSchema.safeParse(point).data ?? []);
  return (
    passageThrough(inDrivingOrder(readable), bounds).length > 0 ||
    points.some((point) => {
      const lat = coordinates.latitude.safeParse(point.latitude).data ?? bounds.south;
      const lon = coordinates.longitude.safeParse(point.longitude).data ?? bounds.west;
      return isInside({ lat, lon }, bounds);
    })
  );
}
