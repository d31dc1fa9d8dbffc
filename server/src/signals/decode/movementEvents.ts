import { ASPECTS, sameColour, type Aspect } from './aspects.ts';
import { unknownReading, type GroupReading } from './message.ts';

type Ends = Pick<GroupReading, 'minEnd' | 'maxEnd' | 'likelyEnd' | 'likelyConfidence'>;

/** One entry of a group's `state-time-speed`. */
export interface MovementEvent extends Ends {
  aspect: Aspect;
  start: number | null;
}

type DatedEvent = MovementEvent & { start: number };

/** Time marks are in tenths of a second, and controllers round them either way. */
const MARK_MS = 100;

/** Some controllers fill `startTime` with 0, which then reads as a start after the end. */
const isDated = (event: MovementEvent): event is DatedEvent =>
  event.start !== null && event.start <= (event.minEnd ?? Infinity);

const hasEnded = ({ minEnd, maxEnd }: Ends, at: number) =>
  minEnd !== null && Math.max(minEnd, maxEnd ?? minEnd) < at - MARK_MS;

const redUntil = (end: number): MovementEvent => ({
  aspect: ASPECTS.red,
  start: null,
  minEnd: end,
  maxEnd: null,
  likelyEnd: null,
});

/** The event in force at `at`, then those that follow it. Empty if the present is not known. */
function fromNowOn(events: MovementEvent[], at: number): MovementEvent[] {
  if (!events.some(isDated)) return events;
  const dated = events.filter(isDated).sort((a, b) => a.start - b.start);
  const begun = dated.filter(({ start }) => start < at + MARK_MS);
  const coming = dated.slice(begun.length);
  const present = begun.pop();

  // A lone event stands even past its end: an overdue green is for the checks to judge.
  if (present && (events.length === 1 || !hasEnded(present, at))) {
    const overlaps = ({ aspect, minEnd }: MovementEvent) =>
      !sameColour(aspect, present.aspect) && minEnd !== null && minEnd > at + MARK_MS;
    if (begun.some(overlaps)) return [];
    return dated.length === events.length
      ? [present, ...coming]
      : events.slice(events.indexOf(present));
  }
  if (!isDated(events[0]!)) return events;
  const [next] = coming;
  const followsRed = next && (next.aspect.preGreen || next.aspect.phase === 'green');
  return followsRed ? [redUntil(next.start), ...coming] : [];
}

/** A gap between two events hides another colour, except before red with amber. */
const continues = (before: MovementEvent, event: MovementEvent) =>
  sameColour(before.aspect, event.aspect) &&
  (event.aspect.preGreen || !isDated(event) || !hasEnded(before, event.start));

/** The ends of a colour that goes on from one event into the next. */
function carriedOn(first: Ends, next: Ends): Ends {
  const chances = [first.likelyConfidence, next.likelyConfidence].filter(
    (chance) => chance !== undefined,
  );
  const likely = {
    likelyEnd: next.likelyEnd,
    likelyConfidence: chances.length > 0 ? Math.min(...chances) : undefined,
  };
  const { minEnd, maxEnd } = next;
  // Hamburg times a later event as if the one before it will end at its likely time.
  if (minEnd !== null && maxEnd !== null && first.maxEnd !== null && maxEnd < first.maxEnd) {
    return { minEnd: first.minEnd, maxEnd: first.maxEnd + maxEnd - minEnd, ...likely };
  }
  return { minEnd: minEnd ?? first.minEnd, maxEnd, ...likely };
}

/** What a group shows at `at`, timed to the next change of colour. */
export function presentReading(
  signalGroup: number,
  events: MovementEvent[],
  at: number,
): GroupReading {
  const ahead = fromNowOn(events, at);
  const [present] = ahead;
  if (!present) return { ...unknownReading({ signalGroup }), oddity: 'noEventInForce' };

  const { aspect } = present;
  const change = ahead.findIndex(
    (event, index) => index > 0 && !continues(ahead[index - 1]!, event),
  );
  const run = change < 0 ? ahead : ahead.slice(0, change);
  const ends = run.slice(1).reduce<Ends>(carriedOn, present);
  const following = ahead[run.length];
  const reachesGreen = run.at(-1)!.aspect.preGreen || following?.aspect.phase === 'green';
  const nextStartsAtMinEnd = following?.start === ends.minEnd;
  return {
    signalGroup,
    phase: aspect.phase,
    protectedGreen: aspect.protectedGreen,
    giveWay: aspect.giveWay,
    dark: aspect.dark,
    preGreen: aspect.preGreen,
    timedToGreen: aspect === ASPECTS.red && reachesGreen,
    minEnd: ends.minEnd,
    maxEnd: ends.maxEnd ?? (nextStartsAtMinEnd ? ends.minEnd : null),
    likelyEnd: ends.likelyEnd,
    likelyConfidence: ends.likelyConfidence,
    oddity: aspect.oddity ?? (present === events[0] ? undefined : 'eventsOutOfOrder'),
  };
}
