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

/** Tells whether a state was meant for the layout in force. */
export class Revisions {
  /** The revisions that the SPaT has lately run through, less those that a MAP had too. */
  private readonly unmatched = new Set<number | undefined>();
  private latest: number | undefined;
  private changedAt = -Infinity;
  private beforeRegrouping = new WeakSet<Held>();

  /** Some controllers count their messages in `revision`, which then says nothing about the MAP. */
  get countMessages() {
    return this.unmatched.size >= COUNTER_FROM;
  }

  takeSpat({ revision, at }: SpatMessage, layout: Layout | undefined) {
    if (revision === this.latest) {
      if (at - this.changedAt >= AT_REST_AFTER_MS) this.unmatched.clear();
      return;
    }
    this.latest = revision;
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
