import { UNKNOWN_AFTER_MS } from '@tla/core';
import type { GroupReading } from '../decode/message.ts';
import { RIGHT_WITHIN_MS, type Colour } from './contract.ts';

/** A change is timed only if the light was seen this shortly before it. */
export const TIMED_WITHIN_MS = 2_500;
/** Some feeds send amber as unknown. No amber is longer than this. */
export const LONGEST_AMBER_MS = 6_500;

/** One unbroken showing of a colour. */
export interface TrackedPhase {
  colour: Colour;
  firstSeen: number;
  /** Whether `firstSeen` is its real start. */
  timed: boolean;
  /** Set once the next phase has begun, if this one was seen to end. */
  end?: number;
}

/** Turns a group's readings into phases, and tells real changes from gaps, flickers and outages. */
export class PhaseTracker {
  private phase: TrackedPhase | null = null;
  private heldUntil = -Infinity;
  private seenAt = -Infinity;
  private hasAmber = false;
  /** Set while the colour is unknown. It is `planned` if it came on time and has its own timing. */
  private lapse: { at: number; timed: boolean; planned: boolean } | null = null;

  get showing() {
    return this.lapse ? null : this.phase;
  }

  /** Whether the latest reading still says anything about `at`. */
  covers(at: number) {
    return at - Math.max(this.seenAt, this.heldUntil) <= TIMED_WITHIN_MS;
  }

  /** `heardAt` is the crossing's previous message. */
  see({ phase: colour, giveWay, minEnd }: GroupReading, at: number, heardAt: number) {
    // A group may go unmentioned while its crossing is alive and its earliest end is ahead.
    const unseenMs = at - Math.max(this.seenAt, Math.min(this.heldUntil, heardAt));
    const change = { at, timed: unseenMs <= TIMED_WITHIN_MS };
    const planned = minEnd !== null && this.heldUntil <= at + RIGHT_WITHIN_MS;
    this.seenAt = at;
    this.hasAmber ||= colour === 'amber';
    this.heldUntil = minEnd ?? at;
    if (unseenMs >= UNKNOWN_AFTER_MS || giveWay) this.phase = null;

    if (colour === 'unknown') {
      this.lapse ??= { ...change, planned };
      return;
    }

    const { phase, lapse } = this;
    this.lapse = null;
    const lapsedMs = lapse ? at - lapse.at : 0;
    if (phase?.colour === colour && lapsedMs <= TIMED_WITHIN_MS) return;

    const asAmber = phase?.colour === 'green' && colour === 'red' && !this.hasAmber;
    const brief = lapsedMs <= (asAmber ? LONGEST_AMBER_MS : TIMED_WITHIN_MS);
    const inSequence = phase !== null && (brief || lapse?.planned === true);
    const ending = lapse ?? change;
    if (inSequence && ending.timed) phase.end = ending.at;
    this.phase = { colour, firstSeen: at, timed: inSequence && change.timed };
  }
}
