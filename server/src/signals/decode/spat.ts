import { z } from 'zod';
import { MAX_GROUPS } from '../../limits.ts';
import { ASPECTS, type Aspect } from './aspects.ts';
import { bitString } from './bitString.ts';
import type { Entry } from './envelope.ts';
import { unknownReading, type Arrival, type Condition, type SpatMessage } from './message.ts';
import { markTime, messageTime } from './messageTime.ts';
import { presentReading, type MovementEvent } from './movementEvents.ts';
import { oncePerGroup } from './oncePerGroup.ts';
import { parseIntersection } from './parseIntersection.ts';
import { malformed, type Rejection } from './rejection.ts';

const UNKNOWN_GROUP = 0;
const ALWAYS_GREEN_GROUP = 255;
const IMPLIED_READINGS = [
  unknownReading({ signalGroup: UNKNOWN_GROUP }),
  { ...unknownReading({ signalGroup: ALWAYS_GREEN_GROUP }), ...ASPECTS.permissiveGreen },
];

/** What each value of `timing.confidence` stands for. */
const LIKELY_CHANCES = new Map<unknown, number>(
  [21, 36, 47, 56, 62, 68, 73, 77, 81, 85, 88, 91, 94, 96, 98, 100]
    .map((percent) => percent / 100)
    .entries(),
);

/** In the order of their numbers. */
const EVENT_STATES = Object.entries({
  unavailable: ASPECTS.unknown,
  dark: ASPECTS.dark,
  'stop-Then-Proceed': ASPECTS.red,
  'stop-And-Remain': ASPECTS.red,
  'pre-Movement': ASPECTS.redAmber,
  'permissive-Movement-Allowed': ASPECTS.permissiveGreen,
  'protected-Movement-Allowed': ASPECTS.protectedGreen,
  'permissive-clearance': ASPECTS.amber,
  'protected-clearance': ASPECTS.amber,
  'caution-Conflicting-Traffic': ASPECTS.flashingAmber,
});

const ASPECT_OF_STATE = new Map<unknown, Aspect>([
  ...EVENT_STATES,
  ...EVENT_STATES.map(([, shown], number) => [number, shown] as const),
]);

/** Leftmost bit first. */
const STATUS_MEANINGS = {
  manualControlIsEnabled: 'disturbed',
  stopTimeIsActivated: 'disturbed',
  // Real controllers set this while their lights cycle; a true flash shows in the states.
  failureFlash: 'normal',
  preemptIsActive: 'disturbed',
  signalPriorityIsActive: 'disturbed',
  fixedTimeOperation: 'normal',
  trafficDependentOperation: 'normal',
  standbyOperation: 'down',
  failureMode: 'down',
  off: 'down',
  recentMAPmessageUpdate: 'normal',
  recentChangeInMAPassignedLanesIDsUsed: 'normal',
  noValidMAPisAvailableAtThisTime: 'down',
  noValidSPATisAvailableAtThisTime: 'down',
} satisfies Record<string, Condition>;

const conditionSchema = bitString(
  Object.keys(STATUS_MEANINGS) as (keyof typeof STATUS_MEANINGS)[],
).transform((bits): Condition => {
  const meanings = bits.map((bit) => STATUS_MEANINGS[bit]);
  return (['down', 'disturbed'] as const).find((worst) => meanings.includes(worst)) ?? 'normal';
});

// A state or a mark that cannot be read makes its own group unknown, and spares the others.
const lenient = z.unknown().optional();
const eventSchema = z.object({
  eventState: lenient,
  timing: z
    .object({
      startTime: lenient,
      minEndTime: lenient,
      maxEndTime: lenient,
      likelyTime: lenient,
      confidence: lenient,
    })
    .nullish(),
});

export const signalGroupSchema = z.int().min(0).max(255);

const intersectionSchema = z.object({
  revision: z.int().optional().catch(undefined),
  status: conditionSchema.default('normal'),
  moy: z.int().optional(),
  timeStamp: z.int().optional(),
  enabledLanes: z.array(z.int()).max(256).default([]),
  states: z
    .array(
      z.object({
        signalGroup: signalGroupSchema,
        'state-time-speed': z.array(eventSchema).default([]),
      }),
    )
    .max(MAX_GROUPS),
});

export function readSpat(
  entry: Entry,
  { receivedAt, recordedAt = receivedAt }: Arrival,
): SpatMessage | Rejection {
  const { data, error } = parseIntersection(intersectionSchema, entry.intersection);
  if (error) return malformed(error);
  const time = messageTime([data.moy, entry.minuteOfYear], data.timeStamp, recordedAt);
  const playedLaterMs = receivedAt - recordedAt;
  const timeOf = (mark: unknown) => {
    const marked = markTime(mark, time.at);
    return marked === null ? null : marked + playedLaterMs;
  };
  const readEvent = ({ eventState, timing }: z.infer<typeof eventSchema>): MovementEvent => ({
    aspect: ASPECT_OF_STATE.get(eventState) ?? ASPECTS.unreadable,
    start: timeOf(timing?.startTime),
    minEnd: timeOf(timing?.minEndTime),
    maxEnd: timeOf(timing?.maxEndTime),
    likelyEnd: timeOf(timing?.likelyTime),
    likelyConfidence: LIKELY_CHANCES.get(timing?.confidence),
  });

  const at = time.at + playedLaterMs;
  const readings = data.states
    .filter(({ signalGroup }) => signalGroup !== UNKNOWN_GROUP)
    .map((state) =>
      presentReading(state.signalGroup, state['state-time-speed'].map(readEvent), at),
    );
  return {
    kind: 'spat',
    crossingId: entry.crossingId,
    ...time,
    at,
    revision: data.revision,
    condition: data.status,
    readings: oncePerGroup(readings),
    impliedReadings: IMPLIED_READINGS,
    listsAllGroups: false,
    enabledLanes: data.enabledLanes,
  };
}
