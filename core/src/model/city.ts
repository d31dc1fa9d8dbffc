import { z } from 'zod';

const id = z.string().min(1);
const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);
const bearingDeg = z.number().min(-360).max(360);
const limitKmh = z.number().min(1).max(600);
const latLon = z.tuple([lat, lon]);

export const instantSchema = z.iso.datetime({ offset: true });

export const movementSchema = z.enum(['straight', 'left', 'right', 'uTurn']);

export const approachSchema = z.object({
  id,
  crossingId: id,
  bearingDeg,
  stopLineLat: lat,
  stopLineLon: lon,
  speedLimitKmh: limitKmh,
  /** In driving order, ending at the stop line. */
  path: z.array(latLon).optional(),
  movements: z.array(movementSchema).optional(),
});

export const reservedApproachSchema = approachSchema.extend({
  vehicles: z.array(z.enum(['bus', 'taxi'])),
});

export const crossingSchema = z.object({
  id,
  name: z.string(),
  lat,
  lon,
  centralized: z.boolean(),
  approaches: z.array(approachSchema),
  /** For some vehicles only, and so kept out of `approaches`. */
  reservedApproaches: z.array(reservedApproachSchema).optional(),
});

export const alertKindSchema = z.enum(['jam', 'works', 'accident', 'closure']);

export const alertSourceSchema = z.enum(['incidents', 'traffic']);

export const alertSchema = z.object({
  id,
  kind: alertKindSchema,
  source: alertSourceSchema.optional(),
  /** Where it starts. */
  lat,
  lon,
  /** The direction of the traffic that it affects. Absent when that is both, or is not known. */
  bearingDeg: bearingDeg.optional(),
  /** For a stretch that affects both directions: where it starts for the other one. */
  otherEnd: z.object({ lat, lon }).optional(),
  street: z.string(),
  description: z.string(),
  severity: z.enum(['low', 'med', 'high']),
  startsAt: instantSchema,
  endsAt: instantSchema.nullable(),
});

export const zoneSchema = z.object({
  id,
  kind: z.enum(['school', 'limit30']),
  polygon: z.array(latLon).min(3),
  limitKmh,
  /** OpenStreetMap's opening_hours syntax, in the city's time zone. */
  activeHours: z.string().nullable(),
});

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** What a zone's hours are read by. */
export const calendarSchema = z.object({
  timeZone: z.string().refine(isTimeZone, 'not a time zone, such as Europe/Madrid'),
  /** Whose public holidays `PH` stands for: an ISO country code, and a region's name. */
  holidays: z.object({ country: z.string(), region: z.string().optional() }).optional(),
});

export const travelTimeSchema = z.object({
  id,
  destinationName: z.string(),
  originName: z.string().optional(),
  minutes: z.number().nonnegative(),
  trend: z.enum(['up', 'down', 'flat']),
  updatedAt: instantSchema,
  lat: lat.optional(),
  lon: lon.optional(),
});

export const carParkSchema = z.object({
  id,
  name: z.string(),
  lat,
  lon,
  capacity: z.number().nonnegative().nullable(),
  freeSpaces: z.number().nonnegative().nullable(),
  updatedAt: instantSchema.nullable(),
});

export type LatLon = z.infer<typeof latLon>;
export type Movement = z.infer<typeof movementSchema>;
export type Approach = z.infer<typeof approachSchema>;
export type ReservedApproach = z.infer<typeof reservedApproachSchema>;
export type Crossing = z.infer<typeof crossingSchema>;
export type AlertKind = z.infer<typeof alertKindSchema>;
export type AlertSource = z.infer<typeof alertSourceSchema>;
export type Alert = z.infer<typeof alertSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type Calendar = z.infer<typeof calendarSchema>;
export type TravelTime = z.infer<typeof travelTimeSchema>;
export type CarPark = z.infer<typeof carParkSchema>;

export const stopLineOf = (approach: Approach) => ({
  lat: approach.stopLineLat,
  lon: approach.stopLineLon,
});
