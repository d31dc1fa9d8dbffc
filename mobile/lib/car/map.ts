import {
  placeOf,
  planeAt,
  roadTo,
  spatialIndex,
  stopLineOf,
  toRadians,
  type Guidance,
  type Place,
  type SpatialIndex,
} from '@tla/core';
import { snapshot } from '@tla/city/snapshot';
import { mapColors, signalColor } from '@/constants/theme';
import type { Stroke } from '@/modules/car';
import { disc, line } from './strokes';

/** The car sits low, so that a light 300 m ahead is in view. */
const CAR = { x: 50, y: 85 };
const METRES_PER_UNIT = 4;
/** Fills a screen three times as wide as it is tall. */
const REACH_M = 700;

const CAR_MARK = [CAR.x - 3, CAR.y + 4, CAR.x, CAR.y - 3, CAR.x + 3, CAR.y + 4];

const tenths = (value: number) => Math.round(value * 10) / 10;

/** Puts `origin` at the car's mark, heading up. */
function projection(origin: Place, headingDeg: number) {
  const plane = planeAt(origin);
  const sin = Math.sin(toRadians(headingDeg)) / METRES_PER_UNIT;
  const cos = Math.cos(toRadians(headingDeg)) / METRES_PER_UNIT;
  return (place: Place): [number, number] => {
    const { x, y } = plane.toPoint(place);
    return [tenths(CAR.x + x * cos - y * sin), tenths(CAR.y - x * sin - y * cos)];
  };
}

/** Built on first use: most launches never meet a car. */
let streets: SpatialIndex<Place[]> | undefined;

function streetsNear(origin: Place) {
  streets ??= spatialIndex(
    snapshot.streets.map(({ path }) => path.map(placeOf)),
    (street) => street,
  );
  return streets(origin, REACH_M);
}

/** The light and the road still to drive to it. */
function nextLight(guidance: Guidance, project: ReturnType<typeof projection>) {
  const { approach, distanceM, phase, arrow, countdownStale } = guidance;
  if (!approach) return [];
  const color = (signal: typeof phase) => signalColor(signal ?? 'unknown', countdownStale);
  const stopLine = project(stopLineOf(approach));
  const lamp = [disc(mapColors.casing, 10, ...stopLine), disc(color(phase), 7, ...stopLine)];
  if (!arrow || !distanceM) return lamp;
  return [line(color(arrow), 2.5, roadTo(approach, distanceM).flatMap(project)), ...lamp];
}

/** The streets, the next light with the road to it, and the car. */
export function mapStrokes(guidance: Guidance): Stroke[] {
  const { position } = guidance;
  const origin = position ?? snapshot.centre;
  const project = projection(origin, position?.headingDeg ?? 0);
  const lines = streetsNear(origin).map((street) => street.flatMap(project));
  const strokes: Stroke[] = [{ color: mapColors.mainRoad, width: 2.5, lines }];
  if (!position) return strokes;
  return [
    ...strokes,
    ...nextLight(guidance, project),
    line(mapColors.casing, 4.5, CAR_MARK),
    line(mapColors.vehicle, 2.5, CAR_MARK),
  ];
}
