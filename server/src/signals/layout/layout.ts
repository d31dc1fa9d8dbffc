import {
  normalBearing,
  placeOf,
  turnDeg,
  type Approach,
  type Crossing,
  type LatLon,
  type Movement,
  type Place,
  type Plane,
  type Point,
} from '@tla/core';
import type { GroupId, ReservedFor, Shape } from '../decode/message.ts';
import { junctionOf } from './junction.ts';

export interface GroupApproach extends GroupId {
  approach: Approach & { path: LatLon[] };
  reservedFor: ReservedFor;
  /** Where it has no permanent lane. It is open while the SPaT enables one of these. */
  revocableLanes: number[] | undefined;
}

/** A crossing, and the signal group that each of its approaches obeys. */
export interface Layout {
  crossing: Crossing;
  /** In the order of their signal groups. */
  groups: GroupApproach[];
  /** Where its approaches meet. A MAP's reference point can lie 80 m from there. */
  junction: Place;
  /** That of its MAP. A drawn crossing has none. */
  revision?: number;
  /** The groups that its MAP gives to pedestrians, cyclists and others who are not guided. */
  unguidedGroups?: number[];
  switchedOff?: boolean;
}

/** Spain's limit for a street with one lane each way. */
const DEFAULT_LIMIT_KMH = 30;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

interface Course {
  /** From the stop line outwards. */
  shape: Shape;
  outwardDeg: number;
  limitKmh: number | undefined;
  movements: Movement[];
}

export function approachAlong(
  { shape, outwardDeg, limitKmh, movements }: Course,
  plane: Plane,
): Omit<GroupApproach['approach'], 'id' | 'crossingId'> {
  const toLatLon = (point: Point): LatLon => {
    const { lat, lon } = plane.toPlace(point);
    return [rounded(lat, 7), rounded(turnDeg(0, lon), 7)];
  };
  const path = shape.map(toLatLon).reverse();
  const [stopLineLat, stopLineLon] = path.at(-1)!;
  return {
    bearingDeg: rounded(normalBearing(outwardDeg + 180), 1) % 360,
    stopLineLat,
    stopLineLon,
    speedLimitKmh: limitKmh ?? DEFAULT_LIMIT_KMH,
    path,
    ...(movements.length > 0 && { movements }),
  };
}

export function layoutOf(
  id: string,
  name: string | undefined,
  centre: Place,
  given: readonly GroupApproach[],
): Layout {
  const groups = given.toSorted((a, b) => a.signalGroup - b.signalGroup);
  const reservedApproaches = groups.flatMap(({ approach, reservedFor }) =>
    reservedFor ? { ...approach, vehicles: reservedFor } : [],
  );
  const crossing = {
    id,
    name: name ?? '',
    ...centre,
    // With no usable lane there is nothing to show, and the app should say so.
    centralized: groups.length > 0,
    approaches: groups.flatMap(({ approach, reservedFor }) => (reservedFor ? [] : approach)),
    ...(reservedApproaches.length > 0 && { reservedApproaches }),
  };
  const paths = groups.map(({ approach }) => approach.path.map(placeOf));
  return { crossing, groups, junction: junctionOf(paths, centre) };
}

export const isOpen = ({ revocableLanes }: GroupApproach, enabledLanes: readonly number[]) =>
  revocableLanes?.some((lane) => enabledLanes.includes(lane)) ?? true;
