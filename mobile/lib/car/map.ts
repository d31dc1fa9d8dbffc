import { planeAt, toRadians, type Guidance, type LatLon, type Place } from '@tla/core';
import { snapshot } from '@tla/city/snapshot';
import { mapColors, signalColors } from '@/constants/theme';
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
  return ([lat, lon]: LatLon): [number, number] => {
    const { x, y } = plane.toPoint({ lat, lon });
    return [tenths(CAR.x + x * cos - y * sin), tenths(CAR.y - x * sin - y * cos)];
  };
}

function boxed(path: LatLon[]) {
  const lats = path.map(([lat]) => lat);
  const lons = path.map(([, lon]) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  return { path, south, north, west: Math.min(...lons), east: Math.max(...lons) };
}

/** Built on first use: most launches never meet a car. */
let streets: ReturnType<typeof boxed>[] | undefined;

function streetsNear(origin: Place) {
  streets ??= snapshot.streets.map(({ path }) => boxed(path));
  const plane = planeAt(origin);
  const low = plane.toPlace({ x: -REACH_M, y: -REACH_M });
  const high = plane.toPlace({ x: REACH_M, y: REACH_M });
  return streets.filter(
    ({ south, north, west, east }) =>
      north >= low.lat && south <= high.lat && east >= low.lon && west <= high.lon,
  );
}

/** The streets, the next light with the road to it, and the car. */
export function mapStrokes({ position, approach, phase, arrow }: Guidance): Stroke[] {
  const origin = position ?? snapshot.centre;
  const project = projection(origin, position?.headingDeg ?? 0);
  const lines = streetsNear(origin).map(({ path }) => path.flatMap(project));
  const strokes: Stroke[] = [{ color: mapColors.mainRoad, width: 2.5, lines }];
  if (!position) return strokes;

  if (approach) {
    const stopLine = project([approach.stopLineLat, approach.stopLineLon]);
    const road = approach.path?.flatMap(project) ?? [CAR.x, CAR.y, ...stopLine];
    if (arrow) strokes.push(line(signalColors[arrow], 2.5, road));
    strokes.push(
      disc(mapColors.casing, 10, ...stopLine),
      disc(signalColors[phase ?? 'unknown'], 7, ...stopLine),
    );
  }
  return [
    ...strokes,
    line(mapColors.casing, 4.5, CAR_MARK),
    line(mapColors.vehicle, 2.5, CAR_MARK),
  ];
}
