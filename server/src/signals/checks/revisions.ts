import { turnDeg } from '@tla/core';
import type { SpatMessage } from '../decode/message.ts';
import type { GroupApproach, Layout } from '../layout/layout.ts';
import type { CrossingState, Held } from '../state/crossingState.ts';

/** No layout goes through this many revisions in quick succession with no MAP for any of them. */
const COUNTER_FROM = 3;
/** Longer than a cycle: even a counter that moves only when the lights do has moved by then. */
const AT_REST_AFTER_MS = 180_000;
const SAME_HEADING_DEG = 25;

const sameApproach = ({ approach: a }: GroupApproach, { approach: b }: GroupApproach) =>
  a.id === b.id &&
  String(a.movements) === String(b.movements) &&
  Math.abs(turnDeg(a.bearingDeg, b.bearingDeg)) <= SAME_HEADING_DEG;

const sameStates = ({ readings }: SpatMessage, other: SpatMessage) =>
  readings.length === other.readings.length &&
  readings.every(({ signalGroup, phase, minEnd, maxEnd }, index) => {
    const was = other.readings[index]!;
    return (
      signalGroup === was.signalGroup &&
      phase === was.phase &&
      minEnd === was.minEnd &&
      maxEnd === was.maxEnd
    );
  });

/** Tells whether a state was meant for the layout in force. */
export class Revisions {
  /** The revisions that the SPaT has lately run through, less those that a MAP had too. */
  private readonly unmatched = new Set<number | undefined>();
  private latest: SpatMessage | undefined;
  private changedAt = -Infinity;
  /** The revision last changed although the states did not. */
  private countsRepeats = false;
  private beforeRegrouping = new WeakSet<Held>();

  /** Some controllers count their messages in `revision`, which then says nothing about the MAP. */
  get countMessages() {
    return this.unmatched.size >= COUNTER_FROM;
  }

  takeSpat(spat: SpatMessage, layout: Layout | undefined) {
    const { revision, at } = spat;
    const { latest } = this;
    this.latest = spat;
    const repeat = latest !== undefined && sameStates(spat, latest);
    if (revision === latest?.revision) {
      // A counter counts every message or every change of states. One that skips is no counter.
      const mayRest = repeat && !this.countsRepeats && at - this.changedAt < AT_REST_AFTER_MS;
      if (!mayRest) this.unmatched.clear();
      return;
    }
    this.countsRepeats = repeat;
    this.changedAt = at;
    if (revision !== layout?.revision && !this.countMessages) this.unmatched.add(revision);
  }

  takeLayout(before: Layout | undefined, after: Layout, state: CrossingState) {
    if (!this.countMessages) this.unmatched.delete(after.revision);
    const isNew = (group: GroupApproach) =>
      before?.groups.every((old) => !sameApproach(old, group));
    if (!after.groups.some(isNew)) return;
    const cameAheadOfItsMap = ({ revision }: Held) =>
      revision === after.revision && revision !== before?.revision;
    this.beforeRegrouping = new WeakSet(
      [...state.groups.values()].filter((held) => !cameAheadOfItsMap(held)),
    );
  }

  disagree(held: Held, { revision }: Layout) {
    if (this.beforeRegrouping.has(held)) return true;
    const comparable = held.revision !== undefined && revision !== undefined && !this.countMessages;
    return comparable && held.revision !== revision;
  }
}
