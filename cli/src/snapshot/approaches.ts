import { lineOf, placeOf, turnDeg, type Approach } from '@tla/core';
import { compact, pathTo, streetAt, type Road } from './roads.ts';
import { REACH_M, type Site } from './sites.ts';
import { AVENUE_LIMIT_KMH, AVENUES, LEFT_TURNS, STREET_LIMIT_KMH } from './vigoFacts.ts';

/** Rounding must not take a path past 300 m. */
const PATH_M = 298;
const SETBACK_M = 15;
/** With less road than this before the stop line, the road is leaving the crossing. */
const SHORTEST_RUN_M = 35;
/** The roads into a square end at its edge. */
const SQUARE_REACH_M = 80;
const SAME_WAY_DEG = 35;

function arrivalBy(roads: readonly Road[], road: Road, site: Site) {
  if (!road.signalled || (road.underpass && site.overUnderpass)) return [];
  const { alongM, asideM } = road.line.nearest(site);
  const endsShort = alongM > road.line.lengthM - 1;
  const stopM = alongM - Math.max(0, SETBACK_M - (endsShort ? asideM : 0));
  const reachM = endsShort && site.junction ? SQUARE_REACH_M : REACH_M;
  if (asideM >= reachM || stopM < SHORTEST_RUN_M) return [];

  const line = lineOf(compact(pathTo(roads, road, stopM, PATH_M)));
  return {
    far: asideM >= REACH_M,
    path: line.path,
    stopLine: placeOf(line.path.at(-1)!),
    bearingDeg: Math.round(line.bearingAt(line.lengthM)) % 360,
    speedLimitKmh: AVENUES.test(streetAt(road, stopM)) ? AVENUE_LIMIT_KMH : STREET_LIMIT_KMH,
    hasLeftSignal: LEFT_TURNS.includes(road.name) && road.line.lengthM - alongM < REACH_M,
  };
}

/** One approach for each way into a site, however many stretches are drawn over it. */
export function approachesTo(roads: readonly Road[], site: Site, crossingId: string): Approach[] {
  const arrivals = roads
    .flatMap((road) => arrivalBy(roads, road, site))
    .sort(
      (a, b) => Number(b.hasLeftSignal) - Number(a.hasLeftSignal) || Number(a.far) - Number(b.far),
    );
  const distinct = arrivals.filter((arrival, index) =>
    arrivals
      .slice(0, index)
      .every((other) => Math.abs(turnDeg(other.bearingDeg, arrival.bearingDeg)) >= SAME_WAY_DEG),
  );
  return distinct
    .sort((a, b) => b.speedLimitKmh - a.speedLimitKmh)
    .flatMap(({ stopLine, hasLeftSignal, far, ...rest }): Omit<Approach, 'id' | 'crossingId'>[] => {
      const approach = { ...rest, stopLineLat: stopLine.lat, stopLineLon: stopLine.lon };
      if (!hasLeftSignal) return [approach];
      return [
        { ...approach, movements: ['straight', 'right'] },
        { ...approach, movements: ['left'] },
      ];
    })
    .map((approach, index) => ({ id: `${crossingId}-a${index + 1}`, crossingId, ...approach }));
}
