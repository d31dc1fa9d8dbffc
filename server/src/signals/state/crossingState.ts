import { UNKNOWN_AFTER_MS } from '@tla/core';
import { MAX_GROUPS } from '../../limits.ts';
import {
  unknownReading,
  type Arrival,
  type GroupReading,
  type SpatMessage,
} from '../decode/message.ts';
import { Rejection, type RejectionReason } from '../decode/rejection.ts';
import { ControllerClock, refuseLag } from './controllerClock.ts';

export interface Held {
  reading: GroupReading;
  /** The last moment at which the reading was known to hold. */
  at: number;
  /** That of the message which gave the reading. */
  revision?: number;
  /** No message has listed the group. */
  implied?: boolean;
}

/** What a message proved, on the server's clock. Even one that is rejected may prove something. */
export interface Update {
  readings?: GroupReading[];
  rejection?: Rejection;
}

function shifted(reading: GroupReading, byMs: number): GroupReading {
  if (byMs === 0) return reading;
  const shift = (time: number | null) => (time === null ? null : time + byMs);
  const { minEnd, maxEnd, likelyEnd } = reading;
  return { ...reading, minEnd: shift(minEnd), maxEnd: shift(maxEnd), likelyEnd: shift(likelyEnd) };
}

const cannotHaveEnded = ({ minEnd, maxEnd }: GroupReading, at: number) =>
  minEnd !== null && Math.min(minEnd, maxEnd ?? minEnd) > at;

const rejected = (reason: RejectionReason, detail: string): Update => ({
  rejection: new Rejection(reason, detail),
});

const sameContent = (a: SpatMessage, b: SpatMessage) =>
  a.revision === b.revision &&
  a.condition === b.condition &&
  String(a.enabledLanes) === String(b.enabledLanes) &&
  JSON.stringify(a.readings) === JSON.stringify(b.readings);

/** What one crossing's SPaT messages prove about its lights, and until when. */
export class CrossingState {
  readonly groups = new Map<number, Held>();
  readonly clock = new ControllerClock();
  /** The latest message that was accepted. */
  last: SpatMessage | null = null;
  /** The newest evidence, on the server's clock. */
  observedAt = -Infinity;

  /** The colours may hold while the timing does not. */
  get timingHolds() {
    return this.last?.condition === 'normal' && !this.clock.doubtful;
  }

  get enabledLanes() {
    return this.last?.enabledLanes ?? [];
  }

  take(spat: SpatMessage, { receivedAt, retained }: Arrival): Update {
    const lagMs = receivedAt - spat.at;
    const refusal =
      retained && !spat.dated
        ? new Rejection('retained', 'a retained SPaT message with no time of its own')
        : refuseLag(lagMs);
    if (refusal) {
      this.noteGroups(spat, receivedAt - Math.max(lagMs, UNKNOWN_AFTER_MS));
      return { rejection: refusal };
    }

    const { last } = this;
    const stamped = spat.millisecond !== null;
    // Left to itself, a stamp with no minute would look new again each minute.
    const stuck = stamped && !spat.dated && spat.millisecond === last?.millisecond;
    if (last && stuck && spat.at !== last.at) return rejected('repeated', 'the same time');
    if (last && stamped && spat.at < last.at) {
      return rejected('outOfOrder', 'older than the message before it');
    }
    if (last && (!stamped || spat.at === last.at) && sameContent(spat, last)) {
      if (stamped) return rejected('repeated', 'the same time and states');
      // With no time it may be a copy, so it proves only what the controller had promised.
      const promised = this.refreshUnchanged(receivedAt);
      const rejection = new Rejection('repeated', 'the same states, and no time');
      return promised.length > 0 ? { readings: promised, rejection } : { rejection };
    }

    this.clock.note(lagMs, receivedAt);
    const toOurClock = stamped ? -this.clock.leadMs : 0;
    const sentAt = spat.at + toOurClock;
    // A stuck clock stays as old as it was, whatever the states do.
    const unmoved = stamped && spat.at === last?.at;
    const at = unmoved ? this.observedAt : Math.max(sentAt, this.observedAt);
    return { readings: this.accept(spat, at, toOurClock) };
  }

  private accept(spat: SpatMessage, at: number, toOurClock: number) {
    const down = spat.condition === 'down';
    const readings = new Map<number, GroupReading>();
    if (down || spat.listsAllGroups) {
      for (const [group, { reading, implied }] of this.groups) {
        if (!implied) readings.set(group, unknownReading(reading));
      }
    }
    const usable = (reading: GroupReading) =>
      down
        ? { ...unknownReading(reading), giveWay: reading.giveWay }
        : shifted(reading, toOurClock);
    for (const reading of spat.readings) {
      if (this.hasRoomFor(reading)) readings.set(reading.signalGroup, usable(reading));
    }

    this.refreshUnchanged(at);
    const { revision } = spat;
    for (const reading of spat.impliedReadings) {
      const held = this.groups.get(reading.signalGroup);
      if (held && !held.implied) continue;
      this.groups.set(reading.signalGroup, {
        reading: usable(reading),
        at,
        revision,
        implied: true,
      });
    }
    for (const [group, reading] of readings) this.groups.set(group, { reading, at, revision });
    this.last = spat;
    this.observedAt = at;
    return [...readings.values()];
  }

  /** Some feeds list only the groups that changed. One that has lapsed may have changed unseen. */
  private refreshUnchanged(at: number) {
    const refreshed: GroupReading[] = [];
    for (const held of this.groups.values()) {
      if (at > held.at && isFresh(held.at, at) && cannotHaveEnded(held.reading, at)) {
        held.at = at;
        this.observedAt = Math.max(this.observedAt, at);
        refreshed.push(held.reading);
      }
    }
    return refreshed;
  }

  /** A refused message still shows that its groups exist, so they can be called unknown. */
  private noteGroups({ readings }: SpatMessage, at: number) {
    for (const reading of readings) {
      if (!this.groups.has(reading.signalGroup) && this.hasRoomFor(reading)) {
        this.groups.set(reading.signalGroup, { reading: unknownReading(reading), at });
      }
    }
  }

  /** Groups that are named in words could otherwise pile up without end. */
  private hasRoomFor({ signalGroup }: GroupReading) {
    return this.groups.size < MAX_GROUPS || this.groups.has(signalGroup);
  }
}

/** Evidence from the far future means that the server's own clock was set back. */
export const isFresh = (observedAt: number, now: number) =>
  Math.abs(now - observedAt) < UNKNOWN_AFTER_MS;
