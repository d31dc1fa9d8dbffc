import { z } from 'zod';
import { bitString } from './bitString.ts';
import type { Entry } from './envelope.ts';
import type { Arrival, Condition, GroupReading, SpatMessage } from './message.ts';
import { markTime, messageTime } from './messageTime.ts';
import { parseIntersection } from './parseIntersection.ts';
import { malformed, type Rejection } from './rejection.ts';

type Aspect = Pick<GroupReading, 'phase' | 'giveWay' | 'dark' | 'preGreen'>;

const aspect = (phase: Aspect['phase'], more?: Partial<Aspect>): Aspect => ({
  phase,
  giveWay: false,
  preGreen: false,
  ...more,
});

const UNKNOWN = aspect('unknown');

/** In the order of their numbers. */
const EVENT_STATES = Object.entries({
  unavailable: UNKNOWN,
  dark: aspect('unknown', { dark: true }),
  'stop-Then-Proceed': aspect('red'),
  'stop-And-Remain': aspect('red'),
  'pre-Movement': aspect('red', { preGreen: true }),
  'permissive-Movement-Allowed': aspect('green'),
  'protected-Movement-Allowed': aspect('green'),
  'permissive-clearance': aspect('amber'),
  'protected-clearance': aspect('amber'),
  'caution-Conflicting-Traffic': aspect('unknown', { giveWay: true }),
});

const ASPECTS = new Map<unknown, Aspect>([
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
  timing: z.object({ minEndTime: lenient, maxEndTime: lenient, likelyTime: lenient }).nullish(),
});

export const signalGroupSchema = z.int().min(0).max(255);

const intersectionSchema = z.object({
  revision: lenient,
  status: conditionSchema.default('normal'),
  moy: z.int().optional(),
  timeStamp: z.int().optional(),
  states: z
    .array(
      z.object({
        signalGroup: signalGroupSchema,
        'state-time-speed': z.array(eventSchema).optional(),
      }),
    )
    .max(256),
});

export function readSpat(
  entry: Entry,
  { receivedAt, recordedAt = receivedAt }: Arrival,
): SpatMessage | Rejection {
  const { data, error } = parseIntersection(intersectionSchema, entry.intersection);
  if (error) return malformed(error);
  const time = messageTime([data.moy, entry.minuteOfYear], data.timeStamp, recordedAt);
  const playedLaterMs = receivedAt - recordedAt;
  const endOf = (mark: unknown) => {
    const end = markTime(mark, time.at);
    return end === null ? null : end + playedLaterMs;
  };

  const readings = data.states.map(({ signalGroup, 'state-time-speed': events }) => {
    const { eventState, timing } = events?.[0] ?? {};
    const { phase, giveWay, dark, preGreen } = ASPECTS.get(eventState) ?? UNKNOWN;
    return {
      signalGroup,
      phase,
      giveWay,
      dark,
      preGreen,
      minEnd: endOf(timing?.minEndTime),
      maxEnd: endOf(timing?.maxEndTime),
      likelyEnd: endOf(timing?.likelyTime),
    };
  });
  return {
    kind: 'spat',
    crossingId: entry.crossingId,
    ...time,
    at: time.at + playedLaterMs,
    revision: data.revision,
    condition: data.status,
    readings,
  };
}
