import { firstOfEach } from '../../input/reading.ts';
import type { Arrival, MapMessage, SpatMessage } from '../decode/message.ts';
import type { Rejection } from '../decode/rejection.ts';
import type { Layout } from '../layout/layout.ts';
import { isFresh, type CrossingState, type Held } from '../state/crossingState.ts';
import { conflictingGreens } from './conflictingGreens.ts';
import { coverageEvidence } from './coverage.ts';
import { EvidenceLog } from './evidenceLog.ts';
import { inWords, type FindingKind } from './findings.ts';
import { FrozenGreens, lateGreenLapsesAt } from './overdueGreens.ts';
import { Revisions } from './revisions.ts';
import { SharedId } from './sharedId.ts';
import { Timeliness } from './timeliness.ts';

type Withheld = Map<number, FindingKind>;

function noteWithheld(log: EvidenceLog, withheld: Withheld, state: CrossingState, at: number) {
  for (const [signalGroup, kind] of withheld) {
    const { reading, implied } = state.groups.get(signalGroup)!;
    if (!implied) log.note(kind, at, { group: reading });
  }
}

/** Runs every check on one crossing. It withholds the colours that fail, and keeps the evidence. */
export class CrossingChecks {
  private readonly log = new EvidenceLog();
  private readonly timeliness = new Timeliness(this.log);
  private readonly frozenGreens = new FrozenGreens();
  private readonly sharedId = new SharedId();
  private readonly revisions = new Revisions();

  takeMap(map: MapMessage, { receivedAt, restored }: Arrival) {
    if (!restored) this.sharedId.take(map, receivedAt);
    if (this.sharedId.suspected) this.log.note('sharedId', receivedAt);
  }

  takeLayout(before: Layout | undefined, after: Layout, state: CrossingState) {
    this.revisions.takeLayout(before, after, state);
  }

  takeRejection({ reason, detail }: Rejection, { receivedAt, retained }: Arrival) {
    if (reason === 'malformed') this.log.note('unreadableMessage', receivedAt, { detail });
    if (reason === 'wrongTime' && !retained) this.log.note('clockError', receivedAt, { detail });
  }

  /** Takes a SPaT that `state` has just used, and gives the groups that it leaves withheld. */
  takeSpat(spat: SpatMessage, arrival: Arrival, state: CrossingState, layout: Layout | undefined) {
    const { receivedAt, retained } = arrival;
    this.takeRevision(spat, layout, receivedAt);
    this.frozenGreens.take(spat);
    if (!retained) this.timeliness.take(state, receivedAt);
    this.noteOddities(spat, receivedAt);
    const withheld = this.withheld(state, layout, receivedAt);
    noteWithheld(this.log, withheld, state, receivedAt);
    return withheld;
  }

  /** The groups whose colour must not be shown at `now`, each with the reason. */
  withheld(state: CrossingState, layout: Layout | undefined, now: number) {
    const conflicting = layout && conflictingGreens(state, layout, now);
    const faultOf = (held: Held): FindingKind | null => {
      if (this.sharedId.suspected) return 'sharedId';
      if (layout && this.revisions.disagree(held, layout)) return 'revisionMismatch';
      if (this.frozenGreens.has(held.reading)) return 'frozenGreen';
      if (conflicting?.includes(held.reading.signalGroup)) return 'conflictingGreens';
      return now >= lateGreenLapsesAt(held.reading, state) ? 'lateGreen' : null;
    };
    const withheld: Withheld = new Map();
    for (const held of state.groups.values()) {
      const fault = isFresh(held.at, now) && faultOf(held);
      if (fault) withheld.set(held.reading.signalGroup, fault);
    }
    return withheld;
  }

  /** What stands at `now` and what messages have done from `since` on, worst first. */
  findings(state: CrossingState, layout: Layout | undefined, since: number, now: number) {
    // A new layout, or time passing, can withhold a colour between one message and the next.
    const present = new EvidenceLog();
    noteWithheld(present, this.withheld(state, layout, now), state, now);
    const evidence = [
      ...coverageEvidence(state, layout, now),
      ...this.log.evidence(since),
      ...present.evidence(now),
    ];
    return inWords(firstOfEach(evidence, ({ kind }) => kind));
  }

  private takeRevision(spat: SpatMessage, layout: Layout | undefined, at: number) {
    const knownToCount = this.revisions.countMessages;
    this.revisions.takeSpat(spat, layout);
    if (!this.revisions.countMessages) return;
    // A counter's first values cannot be told from a mismatch.
    if (!knownToCount) this.log.retract('revisionMismatch');
    this.log.note('revisionCounts', at);
  }

  private noteOddities({ readings, condition, millisecond }: SpatMessage, at: number) {
    const { log } = this;
    if (condition === 'down') log.note('controllerDown', at);
    if (condition === 'disturbed') log.note('controllerDisturbed', at);
    if (millisecond === null) log.note('noTime', at);
    for (const group of readings) {
      const { oddity, minEnd, maxEnd } = group;
      if (oddity) log.note(oddity, at, { group });
      if ((minEnd ?? -Infinity) > (maxEnd ?? Infinity)) log.note('endsCrossed', at, { group });
    }
  }
}
