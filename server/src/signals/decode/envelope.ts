import { z } from 'zod';
import { MAX_INTERSECTIONS_PER_MESSAGE } from '../../limits.ts';
import { crossingIdSchema } from './names.ts';
import { malformed, Rejection } from './rejection.ts';

/** One intersection of a message, with what it needs from the message round it. */
export interface Entry {
  kind: 'spat' | 'map' | 'plain';
  crossingId: string;
  /** Positions are in degrees, not in tenths of a microdegree. */
  inDegrees?: boolean;
  layer?: number;
  minuteOfYear?: number;
  restrictionList?: unknown;
  intersection: unknown;
}

const J2735_MAP = 18;
const J2735_SPAT = 19;

const bodySchema = z.object({
  timeStamp: z.int().nullish(),
  layerID: z.int().nullish(),
  restrictionList: z.unknown().optional(),
  intersections: z.array(z.unknown()).min(1).max(MAX_INTERSECTIONS_PER_MESSAGE),
});

const idNumber = z.int().nonnegative();
const namedSchema = z.object({ id: z.object({ region: idNumber.nullish(), id: idNumber }) });
const plainNamedSchema = z.object({ crossing: crossingIdSchema });

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;
const fieldsOf = (value: unknown) => (isRecord(value) ? value : {});

/** The only place that tells the JSON wrappings of SPaT and MAP apart. */
function findBody(message: Record<string, unknown>) {
  // Vanetza-NAP puts the frame in `fields`, and the Operational Data Environment in `payload.data`.
  const inDegrees = isRecord(message.fields);
  const frame = [message.fields, fieldsOf(message.payload).data].find(isRecord) ?? message;
  const { messageId, value } = frame;
  const spat = frame.spat ?? fieldsOf(value).SPAT;
  const map = frame.map ?? fieldsOf(value).MapData;
  if (spat || messageId === J2735_SPAT)
    return { kind: 'spat', body: spat ?? value, inDegrees } as const;
  if (map || messageId === J2735_MAP)
    return { kind: 'map', body: map ?? value, inDegrees } as const;
  return null;
}

function openPlain(message: Record<string, unknown>): Entry | Rejection {
  if (!('crossing' in message && 'groups' in message)) {
    return new Rejection('notSignalMessage', 'not a SPaT, MAP or plain signal message');
  }
  const { data, error } = plainNamedSchema.safeParse(message);
  return error
    ? malformed(error)
    : { kind: 'plain', crossingId: data.crossing, intersection: message };
}

/** Splits a message by intersection, so that a bad one does not cost the others. */
export function openMessage(message: unknown): (Entry | Rejection)[] {
  const found = findBody(fieldsOf(message));
  if (!found) return [openPlain(fieldsOf(message))];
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
      restrictionList: body.restrictionList ?? undefined,
      intersection,
    };
  });
}

/** A MAP entry as a message of its own. */
export function entryAsJson({ inDegrees, layer, restrictionList, intersection }: Entry) {
  const body = { map: { layerID: layer, intersections: [intersection], restrictionList } };
  return JSON.stringify(inDegrees ? { fields: body } : body);
}
