import { SURE_CONFIDENCE, UNKNOWN_AFTER_MS, type SignalState } from '@tla/core';
import {
  NO_TIMING,
  type CrossingForecast,
  type GroupReading,
  type Timing,
} from './forecast/contract.ts';
import { toInstant } from '../input/reading.ts';
import type { GroupApproach } from './approaches.ts';
import { ControllerClock, refuseLag } from './controllerClock.ts';
import { Rejection } from './rejection.ts';
import type { Arrival, Spat } from './spat.ts';

/** `at` is the last moment at which the reading was known to hold. */
interface Held {
  reading: GroupReading;
  at: number;
}

const UNKNOWN_GROUP = 0;
const ALWAYS_GREEN_GROUP = 255;
const DOUBTED_CONFIDENCE = SURE_CONFIDENCE / 2;

const blank = (signalGroup: number, giveWay = false): GroupReading => ({
  signalGroup,
  phase: 'unknown',
  giveWay,
  preGreen: false,
  minEnd: null,
  maxEnd: null,
  likelyEnd: null,
});

function shifted(reading: GroupReading, byMs: number): GroupReading {
  const shift = (time: number | null) => (time === null ? null : time + byMs);
  const { minEnd, maxEnd, likelyEnd } = reading;
  return { ...reading, minEnd: shift(minEnd), maxEnd: shift(maxEnd), likelyEnd: shift(likelyEnd) };
}

const cannotHaveEnded = ({ minEnd, maxEnd }: GroupReading, at: number) =>
  minEnd !== null && Math.min(minEnd, maxEnd ?? minEnd) > at;

const sameContent = (a: Spat, b: Spat) =>
  a.revision === b.revision &&
  a.condition === b.condition &&
  JSON.stringify(a.readings) === JSON.stringify(b.readings);

/** What one crossing's SPaT messages prove about its lights, and until when. */
export class CrossingWatch {
  private readonly groups = new Map<number, Held>();
  private readonly clock = new ControllerClock();
  private last: Spat | null = null;
  /** The newest evidence, on the server's clock. */
  observedAt = -Infinity;

  constructor(readonly forecast: CrossingForecast) {}

  take(spat: Spat, { receivedAt, retained }: Arrival) {
    const lagMs = receivedAt - spat.at;
    const refusal =
      retained && !spat.dated
        ? new Rejection('retained', 'a retained SPaT message with no time of its own')
        : refuseLag(lagMs);
    if (refusal) {
      this.noteGroups(spat, receivedAt - Math.max(lagMs, UNKNOWN_AFTER_MS));
      return refusal;
    }

    const { last } = this;
    const stamped = spat.millisecond !== null;
    // Left to itself, a stamp with no minute would look new again each minute.
    const stuck = stamped && !spat.dated && spat.millisecond === last?.millisecond;
    if (last && stuck && spat.at !== last.at) return new Rejection('repeated', 'the same time');
    if (last && stamped && spat.at < last.at) {
      return new Rejection('outOfOrder', 'older than the message before it');
    }
    if (last && (!stamped || spat.at === last.at) && sameContent(spat, last)) {
      if (stamped) return new Rejection('repeated', 'the same time and states');
      // With no time it may be a copy, so it proves only what the controller had promised.
      const promised = this.refreshUnchanged(receivedAt);
      if (promised.length > 0) this.forecast.observe(this.observedAt, promised);
      return new Rejection('repeated', 'the same states, and no time');
    }

    this.clock.note(lagMs, receivedAt);
    const toOurClock = stamped ? -this.clock.leadMs : 0;
    const sentAt = spat.at + toOurClock;
    // A stuck clock stays as old as it was, whatever the states do.
    const unmoved = stamped && spat.at === last?.at;
    this.accept(spat, unmoved ? this.observedAt : Math.max(sentAt, this.observedAt), toOurClock);
    return null;
  }

  /** The approach's state at `now`, or null if its group has never been heard of. */
  state({ approachId, signalGroup }: GroupApproach, now: number): SignalState | null {
    const held = this.groups.get(signalGroup);
    if (!held) return null;
    const fresh = isFresh(held.at, now);
    const phase = fresh ? held.reading.phase : 'unknown';
    const timed = phase !== 'unknown' && signalGroup !== ALWAYS_GREEN_GROUP;
    return {
      approachId,
      phase,
      ...(timed ? this.timing(signalGroup, held.at) : NO_TIMING),
      observedAt: toInstant(held.at),
      ...(fresh && held.reading.giveWay && { giveWay: true }),
      ...(fresh && held.reading.dark && { dark: true }),
      signalGroup,
    };
  }

  /** The first moment after `now` at which a group turns unknown for want of news. */
  nextExpiry(now: number) {
    let expiry = Infinity;
    for (const { at } of this.groups.values()) {
      if (isFresh(at, now)) expiry = Math.min(expiry, at + UNKNOWN_AFTER_MS);
    }
    return expiry;
  }

  private timing(signalGroup: number, at: number): Timing {
    const timing = this.forecast.timing(signalGroup, at);
    if (this.last?.condition === 'normal' && !this.clock.doubtful) return timing;
    const { secondsToChange, nextPhase, confidence, marginSeconds } = timing;
    return {
      secondsToChange,
      nextPhase,
      confidence: Math.min(confidence, DOUBTED_CONFIDENCE),
      marginSeconds,
    };
  }

  private accept(spat: Spat, at: number, toOurClock: number) {
    const down = spat.condition === 'down';
    const readings = new Map<number, GroupReading>();
    if (down) for (const group of this.groups.keys()) readings.set(group, blank(group));
    for (const reading of spat.readings) {
      const { signalGroup, giveWay } = reading;
      readings.set(signalGroup, down ? blank(signalGroup, giveWay) : shifted(reading, toOurClock));
    }
    readings.delete(UNKNOWN_GROUP);
    readings.delete(ALWAYS_GREEN_GROUP);

    this.refreshUnchanged(at);
    for (const [group, reading] of readings) this.groups.set(group, { reading, at });
    this.groups.set(UNKNOWN_GROUP, { reading: blank(UNKNOWN_GROUP), at });
    const alwaysGreen = { ...blank(ALWAYS_GREEN_GROUP), ...(!down && { phase: 'green' as const }) };
    this.groups.set(ALWAYS_GREEN_GROUP, { reading: alwaysGreen, at });
    this.last = spat;
    this.observedAt = at;
    this.forecast.observe(at, [...readings.values()]);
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
  private noteGroups({ readings }: Spat, at: number) {
    for (const { signalGroup } of readings) {
      if (!this.groups.has(signalGroup)) {
        this.groups.set(signalGroup, { reading: blank(signalGroup), at });
      }
    }
  }
}

/** Evidence from the far future means that the server's own clock was set back. */
export const isFresh = (observedAt: number, now: number) =>
  Math.abs(now - observedAt) < UNKNOWN_AFTER_MS;
