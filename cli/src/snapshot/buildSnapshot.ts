import { COUNCIL, OPEN_STREET_MAP } from '@tla/city';
import { distanceM, type Crossing, type Place } from '@tla/core';
import type { Scenario } from '@tla/sim/vigo';
import { toInstant } from '@tla/server/input/reading';
import type { Snapshot } from '@tla/city/snapshot';
import { sumChains } from '@tla/server/feeds/vigo/travelTimes';
import { approachesTo } from './approaches.ts';
import { readInputs, type NamedPlace } from './inputs.ts';
import { chainLine, compact, roadNamed, roundPlace, toRoads, type Road } from './roads.ts';
import { chooseSites } from './sites.ts';
import { planSignals } from './timings.ts';
import {
  CENTRE_JUNCTION,
  COVERED_CROSSINGS,
  DEMO_CHAIN,
  DEMO_LENGTH_M,
  DEMO_UNCOVERED_ON,
  INCIDENTS,
} from './vigoFacts.ts';
import { demoZones } from './zones.ts';

function middleOf(roads: readonly Road[], name: string) {
  const { line } = roadNamed(roads, name);
  return roundPlace(line.at(line.lengthM / 2));
}

/** Those nearest the centre are covered, but for one that the demo drive meets. */
function inferCrossings(roads: readonly Road[], junctions: readonly NamedPlace[], centre: Place) {
  const uncoveredAt = middleOf(roads, DEMO_UNCOVERED_ON);
  const sites = chooseSites(roads, junctions, centre).filter(
    (site) => approachesTo(roads, site, '').length > 0,
  );
  const covered = sites
    .toSorted((a, b) => distanceM(uncoveredAt, a) - distanceM(uncoveredAt, b))
    .slice(1)
    .sort((a, b) => distanceM(centre, a) - distanceM(centre, b))
    .slice(0, COVERED_CROSSINGS);
  return sites.map((site, index): Crossing => {
    // The prefix keeps these apart from any crossing of a live feed.
    const id = `demo-${index + 1}`;
    const { name, lat, lon } = site;
    const centralized = covered.includes(site);
    return { id, name, lat, lon, centralized, approaches: approachesTo(roads, site, id) };
  });
}

/** Works out the demo's Vigo from the files in `recordingsDir`/vigo. */
export async function buildSnapshot(recordingsDir: string): Promise<Snapshot & Scenario> {
  const { stretches, junctions, schools, carParks } = await readInputs(recordingsDir);
  const centreJunction = junctions.find(({ name }) => name === CENTRE_JUNCTION);
  if (!centreJunction) throw new Error(`the junctions file has no "${CENTRE_JUNCTION}"`);
  const centre = roundPlace(centreJunction);
  const roads = toRoads(stretches);
  const crossings = inferCrossings(roads, junctions, centre);

  return {
    centre,
    credits: [
      {
        ...COUNCIL,
        updatedAt: carParks.updatedAt === null ? null : toInstant(carParks.updatedAt),
      },
      { ...OPEN_STREET_MAP, updatedAt: null },
    ],
    streets: roads.map(({ street, line }) => ({ name: street, path: compact(line.path) })),
    crossings,
    plans: planSignals(roads, crossings),
    zones: demoZones(roads, schools),
    carParks: carParks.content.map((park) => ({ ...park, freeSpaces: null, updatedAt: null })),
    incidents: INCIDENTS.map(({ on, ...incident }) => ({
      id: `demo-${incident.kind}`,
      ...incident,
      ...middleOf(roads, on),
      street: roadNamed(roads, on).street,
      description: on,
    })),
    journeys: sumChains(stretches, 0).map(({ updatedAt, ...journey }) => ({
      ...journey,
      minutes: Math.round(journey.minutes),
    })),
    demoRoute: compact(chainLine(roads, DEMO_CHAIN).slice(0, DEMO_LENGTH_M)),
  };
}
