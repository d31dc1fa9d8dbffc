import { z } from 'zod';
import { MAX_INTERSECTIONS_PER_MESSAGE } from '../../limits.ts';
import { malformed, Rejection } from './rejection.ts';

/** One intersection of a message, with what it needs from the message round it. */
export interface Entry {
  kind: 'spat' | 'map';
  crossingId: string;
  /** Positions are in degrees, not in tenths of a microdegree. */
  inDegrees: boolean;
  layer: number;
  minuteOfYear: number | undefined;
  intersection: unknown;
}

const J2735_MAP = 18;
const J2735_SPAT = 19;

const bodySchema = z.object({
  timeStamp: z.int().nullish(),
  layerID: z.int().nullish(),
  intersections: z.array(z.unknown()).min(1).max(MAX_INTERSECTIONS_PER_MESSAGE),
});

const idNumber = z.int().nonnegative();
const namedSchema = z.object({ id: z.object({ region: idNumber.nullish(), id: idNumber }) });

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** The only place that tells the three JSON dialects apart. */
function findBody(message: unknown) {
  if (!isRecord(message)) return null;
  const inDegrees = isRecord(message.fields);
  const { spat, map, messageId, value } = isRecord(message.fields) ? message.fields : message;
  if (spat || messageId === J2735_SPAT)
    return { kind: 'spat', body: spat ?? value, inDegrees } as const;
  if (map || messageId === J2735_MAP)
    return { kind: 'map', body: map ?? value, inDegrees } as const;
  return null;
}

/** Splits a message by intersection, so that a bad one does not cost the others. */
export function openMessage(message: unknown): (Entry | Rejection)[] {
  const found = findBody(message);
  if (!found) return [new Rejection('notSignalMessage', 'neither a SPaT nor a MAP message')];
  const { data: body, error } = bodySchema.safeParse(found.body);
  if (error) return [malformed(error)];

  return body.intersections.map((intersection) => {
    const named = namedSchema.safeParse(intersection);
    if (named.error) return malformed(named.error);
    const { region, id } = named.data.id;
    return {
      kind: found.kind,
      crossingId: region == null ? `c${id}` : `c${region}-${id}`,
      inDegrees: found.inDegrees,
      layer: body.layerID ?? 0,
      minuteOfYear: body.timeStamp ?? undefined,
      intersection,
    };
  });
}

/** A MAP entry as a message of its own. */
export function entryAsJson({ inDegrees, layer, intersection }: Entry) {
  const body = { map: { layerID: layer, intersections: [intersection] } };
  return JSON.stringify(inDegrees ? { fields: body } : body);
}
