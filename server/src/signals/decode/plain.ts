import { z } from 'zod';
import { MAX_GROUPS } from '../../limits.ts';
import { ASPECTS, type Aspect } from './aspects.ts';
import type { Entry } from './envelope.ts';
import { unknownReading, type Arrival, type SpatMessage } from './message.ts';
import { epochSchema, fullTime } from './messageTime.ts';
import { groupNamed } from './names.ts';
import { oncePerGroup } from './oncePerGroup.ts';
import { malformed, type Rejection } from './rejection.ts';

const ASPECT_OF_COLOUR = new Map<string, Aspect>(
  Object.entries({
    // Going straight on, a green never has to give way to a crossing road.
    green: ASPECTS.protectedGreen,
    amber: ASPECTS.amber,
    red: ASPECTS.red,
    redAmber: ASPECTS.redAmber,
    flashingAmber: ASPECTS.flashingAmber,
    dark: ASPECTS.dark,
    unknown: ASPECTS.unknown,
  }).map(([colour, aspect]) => [colour.toLowerCase(), aspect]),
);

/** Control centres write `GREEN`, and fixed-width fields come padded. */
const aspectOf = (colour: unknown) =>
  (typeof colour === 'string' && ASPECT_OF_COLOUR.get(colour.trim().toLowerCase())) ||
  ASPECTS.unreadable;

const plainSchema = z.object({
  at: epochSchema,
  groups: z
    .record(z.string().max(64), z.unknown())
    .transform((groups) => Object.entries(groups))
    .refine(({ length }) => length <= MAX_GROUPS, `more than ${MAX_GROUPS} groups`),
});

/** Reads a control centre's colours as a SPaT with no timing. */
export function readPlain(
  { crossingId, intersection }: Entry,
  { receivedAt, recordedAt = receivedAt }: Arrival,
): SpatMessage | Rejection {
  const { data, error } = plainSchema.safeParse(intersection);
  if (error) return malformed(error);
  const readings = data.groups.map(([name, colour]) =>
    Object.assign(unknownReading(groupNamed(name.trim())), aspectOf(colour)),
  );
  return {
    kind: 'spat',
    crossingId,
    ...fullTime(data.at + receivedAt - recordedAt),
    condition: 'normal',
    readings: oncePerGroup(readings),
    impliedReadings: [],
    listsAllGroups: true,
    enabledLanes: [],
  };
}
