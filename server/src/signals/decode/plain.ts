import { z } from 'zod';
import { MAX_GROUPS } from '../../limits.ts';
import { ASPECTS, type Aspect } from './aspects.ts';
import type { Entry } from './envelope.ts';
import { unknownReading, type Arrival, type SpatMessage } from './message.ts';
import { epochSchema, fullTime } from './messageTime.ts';
import { groupNamed } from './names.ts';
import { oncePerGroup } from './oncePerGroup.ts';
import { malformed, type Rejection } from './rejection.ts';

const ASPECT_OF_COLOUR = new Map<unknown, Aspect>(
  Object.entries({
    // Going straight on, a green never has to give way to a crossing road.
    green: ASPECTS.protectedGreen,
    amber: ASPECTS.amber,
    red: ASPECTS.red,
    redAmber: ASPECTS.redAmber,
    flashingAmber: ASPECTS.flashingAmber,
    dark: ASPECTS.dark,
    unknown: ASPECTS.unknown,
  }),
);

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
    Object.assign(
      unknownReading(groupNamed(name.trim())),
      ASPECT_OF_COLOUR.get(colour) ?? ASPECTS.unreadable,
    ),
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
