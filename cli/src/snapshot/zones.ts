import { distanceM, movePlace, type Place, type Zone } from '@tla/core';
import type { NamedPlace } from './inputs.ts';
import { roadNamed, toLatLon, type Road } from './roads.ts';
import { DEMO_30_ZONE_ON, SCHOOL_HOURS, SCHOOL_NAME, STREET_LIMIT_KMH } from './vigoFacts.ts';

const SCHOOL_RADIUS_M = 70;
const CORNERS = 8;

const polygonRound = (centre: Place, radiusM: number) =>
  Array.from({ length: CORNERS }, (_, corner) =>
    toLatLon(movePlace(centre, (corner * 360) / CORNERS, radiusM)),
  );

/** The list of schools also holds academies, and some schools twice. */
function realSchools(places: readonly NamedPlace[]) {
  const schools: NamedPlace[] = [];
  for (const place of places.filter(({ name }) => SCHOOL_NAME.test(name))) {
    if (schools.every((other) => distanceM(other, place) > SCHOOL_RADIUS_M)) schools.push(place);
  }
  return schools;
}

export function demoZones(roads: readonly Road[], schools: readonly NamedPlace[]): Zone[] {
  const { line } = roadNamed(roads, DEMO_30_ZONE_ON);
  const halfM = line.lengthM / 2;
  return [
    {
      id: 'demo-limit30',
      kind: 'limit30',
      polygon: polygonRound(line.at(halfM), halfM),
      limitKmh: STREET_LIMIT_KMH,
      activeHours: null,
    },
    ...realSchools(schools).map((school, index): Zone => ({
      id: `demo-school-${index + 1}`,
      kind: 'school',
      polygon: polygonRound(school, SCHOOL_RADIUS_M),
      limitKmh: STREET_LIMIT_KMH,
      activeHours: SCHOOL_HOURS,
    })),
  ];
}
