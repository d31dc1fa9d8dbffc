import { z } from 'zod';
import { bitString } from './bitString.ts';
import type { ReservedFor } from './message.ts';

/** Who may use a MAP's lanes and connections. */

export const laneAttributesSchema = z.object({
  sharedWith: bitString([
    'overlappingLaneDescriptionProvided',
    'multipleLanesTreatedAsOneLane',
    'otherNonMotorizedTrafficTypes',
    'individualMotorizedVehicleTraffic',
    'busVehicleTraffic',
    'taxiVehicleTraffic',
  ]).catch([]),
  laneType: z.object({
    vehicle: bitString([
      'isVehicleRevocableLane',
      'isVehicleFlyOverLane',
      'hovLaneUseOnly',
      'restrictedToBusUse',
      'restrictedToTaxiUse',
      'restrictedFromPublicUse',
    ]).optional(),
  }),
});

type LaneAttributes = z.infer<typeof laneAttributesSchema>;

const only = (allowed: { bus: boolean; taxi: boolean }) =>
  (['bus', 'taxi'] as const).filter((vehicle) => allowed[vehicle]);

export const namesCars = ({ sharedWith }: LaneAttributes) =>
  sharedWith.includes('individualMotorizedVehicleTraffic');

/** A MAP that names cars among its lanes' users, as Hamburg's does, reserves a lane by not naming them. */
export function laneReservedFor(attributes: LaneAttributes, mapNamesCars: boolean): ReservedFor {
  const { sharedWith, laneType } = attributes;
  const { vehicle = [] } = laneType;
  const vehicles = only({
    bus: vehicle.includes('restrictedToBusUse') || sharedWith.includes('busVehicleTraffic'),
    taxi: vehicle.includes('restrictedToTaxiUse') || sharedWith.includes('taxiVehicleTraffic'),
  });
  const restricted = vehicle.some((bit) => bit.startsWith('restricted'));
  const leavesOutCars = mapNamesCars && !namesCars(attributes) && vehicles.length > 0;
  return restricted || leavesOutCars ? vehicles : undefined;
}

const TRANSIT = new Set<unknown>(['equippedTransit', 1]);
const TAXIS = new Set<unknown>(['equippedTaxis', 2]);

export const restrictionListSchema = z
  .array(z.object({ id: z.int(), users: z.array(z.object({ basicType: z.unknown().optional() })) }))
  .catch([]);

/** A class that the MAP does not define is taken for the usual one, which is public transport. */
export function classReservedFor(
  userClass: number,
  restrictionList: z.infer<typeof restrictionListSchema>,
): ReservedFor {
  const users = restrictionList.find(({ id }) => id === userClass)?.users;
  if (!users) return ['bus'];
  return only({
    bus: users.some(({ basicType }) => TRANSIT.has(basicType)),
    taxi: users.some(({ basicType }) => TAXIS.has(basicType)),
  });
}
