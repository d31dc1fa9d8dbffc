import { distanceM, type Place } from '@tla/core';
import { isTunnel } from '@tla/server/feeds/vigo/stretchNames';
import type { NamedPlace } from './inputs.ts';
import { endOf, roundPlace, streetAt, type Road } from './roads.ts';
import { OVER_UNDERPASSES } from './vigoFacts.ts';

/** Where a crossing goes. Those between junctions take their street's name and a number. */
export interface Site extends NamedPlace {
  junction: boolean;
  overUnderpass: boolean;
}

/** A road this close to a site passes through it. */
export const REACH_M = 50;
const CLOSEST_M = 151;
const USUAL_GAP_M = 155;
const STEP_M = 10;
const UNDERPASS_REACH_M = 200;
const CLEAR_OF_MOTORWAY_M = 40;

/** The cameras' names also tell where each one points. */
const junctionName = (camera: string) => camera.replace(/ \d$| hacia .*/, '');

function evenlyBetween(road: Road, sites: readonly Site[]) {
  const taken = sites
    .map((site) => road.line.nearest(site))
    .filter(({ asideM }) => asideM < REACH_M)
    .map(({ alongM }) => alongM);
  const marks = [0, ...taken, road.line.lengthM].sort((a, b) => a - b);
  return marks.slice(1).flatMap((endM, index) => {
    const startM = marks[index]!;
    const gapM = endM - startM;
    const parts = Math.max(1, Math.floor(gapM / USUAL_GAP_M));
    return Array.from({ length: parts - 1 }, (_, part) => startM + (gapM * (part + 1)) / parts);
  });
}

/** Camera junctions first, then the junctions where stretches end, then the gaps between. */
export function chooseSites(roads: readonly Road[], cameras: readonly NamedPlace[], centre: Place) {
  const streets = roads.filter(({ signalled }) => signalled);
  const motorways = roads.filter(({ signalled }) => !signalled);
  const within = (lines: readonly Road[], place: Place, metres: number) =>
    lines.some(({ line }) => line.nearest(place).asideM < metres);

  const underpasses = cameras.filter(({ name }) => OVER_UNDERPASSES.includes(junctionName(name)));

  const sites: Site[] = [];
  const add = (name: string, place: Place, junction: boolean) => {
    const spot = roundPlace(place);
    if (sites.some((other) => distanceM(other, spot) < CLOSEST_M)) return;
    if (within(motorways, spot, CLEAR_OF_MOTORWAY_M)) return;
    const overUnderpass = underpasses.some((over) => distanceM(over, spot) < UNDERPASS_REACH_M);
    sites.push({ name, ...spot, junction, overUnderpass });
  };

  for (const camera of cameras) {
    if (isTunnel(camera.name) || !within(streets, camera, REACH_M)) continue;
    add(junctionName(camera.name), camera, true);
  }
  for (const road of streets) {
    const street = streetAt(road, road.line.lengthM);
    if (road.to) add(`${street} - ${road.to}`, endOf(road), true);
  }
  for (const road of streets) {
    for (const alongM of evenlyBetween(road, sites)) {
      add(streetAt(road, alongM), road.line.at(alongM), false);
    }
  }

  // On bends, even steps fall too close as the crow flies, and leave holes.
  for (const road of streets) {
    for (let alongM = REACH_M + STEP_M; alongM < road.line.lengthM; alongM += STEP_M) {
      add(streetAt(road, alongM), road.line.at(alongM), false);
    }
  }

  const counts = new Map<string, number>();
  return sites
    .sort((a, b) => distanceM(centre, a) - distanceM(centre, b))
    .map((site) => {
      if (site.junction) return site;
      counts.set(site.name, (counts.get(site.name) ?? 0) + 1);
      return { ...site, name: `${site.name}, cruce ${counts.get(site.name)}` };
    });
}
