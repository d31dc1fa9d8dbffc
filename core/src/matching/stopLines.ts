import { planeAt, toRadians, turnDeg, type Place } from '../geo/plane.ts';
import { spatialIndex, type SpatialIndex } from '../geo/spatialIndex.ts';
import { stopLineOf, type Approach, type Crossing } from '../model/city.ts';
import { corridorOf, type Corridor } from './corridor.ts';

/** One road into a crossing, with a signal for each of its movements. */
export interface StopLine extends Place {
  id: string;
  crossing: Crossing;
  bearingDeg: number;
  approaches: Approach[];
  corridors: Corridor[];
}

export interface Lights {
  linesNear: SpatialIndex<StopLine>;
  /** Lights known only as a point. None of them is covered. */
  pointsNear: SpatialIndex<Crossing>;
}

export const goesStraight = (approach: Approach) =>
  !approach.movements?.length || approach.movements.includes('straight');

const SAME_LINE = { bearingDeg: 30, alongM: 20, acrossM: 13, acrossBothStraightM: 8 };

/** Turn lanes share a line. A service road alongside, which also goes straight, does not. */
function sharesLine(line: StopLine, approach: Approach) {
  const { x, y } = planeAt(line).toPoint(stopLineOf(approach));
  const sin = Math.sin(toRadians(line.bearingDeg));
  const cos = Math.cos(toRadians(line.bearingDeg));
  const bothStraight = goesStraight(approach) && line.approaches.some(goesStraight);
  return (
    Math.abs(turnDeg(line.bearingDeg, approach.bearingDeg)) <= SAME_LINE.bearingDeg &&
    Math.abs(x * sin + y * cos) <= SAME_LINE.alongM &&
    Math.abs(x * cos - y * sin) <=
      (bothStraight ? SAME_LINE.acrossBothStraightM : SAME_LINE.acrossM)
  );
}

function stopLinesOf(crossing: Crossing): StopLine[] {
  const lines: StopLine[] = [];
  const straightFirst = [...crossing.approaches].sort(
    (a, b) => Number(goesStraight(b)) - Number(goesStraight(a)),
  );
  for (const approach of straightFirst) {
    let line = lines.find((candidate) => sharesLine(candidate, approach));
    if (!line) {
      const { id, bearingDeg, stopLineLat: lat, stopLineLon: lon } = approach;
      line = { id, crossing, bearingDeg, lat, lon, approaches: [], corridors: [] };
      lines.push(line);
    }
    line.approaches.push(approach);
    line.corridors.push(corridorOf(approach));
  }
  return lines;
}

/** A city is sent again whenever its zones change, and many replayed drives share one. */
const indexed = new WeakMap<readonly Crossing[], Lights>();

export function indexLights(crossings: readonly Crossing[]): Lights {
  const lights = indexed.get(crossings) ?? {
    linesNear: spatialIndex(crossings.flatMap(stopLinesOf), (line) =>
      line.corridors.flatMap((corridor) => corridor.outline),
    ),
    pointsNear: spatialIndex(
      crossings.filter((crossing) => crossing.approaches.length === 0),
      (crossing) => [crossing],
    ),
  };
  indexed.set(crossings, lights);
  return lights;
}
