import { UNKNOWN_AFTER_MS } from '@tla/core';
import { RIGHT_WITHIN_MS, type Colour } from './accuracy.ts';
import type { GroupReading } from './contract.ts';

/** A change is timed only if the light was seen this shortly before it. */
export const TIMED_WITHIN_MS = 2_500;
/** Some feeds send amber as unknown. No amber is longer than this. */
export const LONGEST_AMBER_MS = 6_500;

/** One unbroken showing of a colour. */
export interface Run {
  colour: Colour;
  firstSeen: number;
  /** Whether `firstSeen` is its real start. */
  timed: boolean;
}

/** A run ended after `after`, and by `by`. */
export interface Ending {
  after: number;
  by: number;
  timed: boolean;
}

/** Turns a group's readings into runs, and tells real changes from gaps, flickers and outages. */
export class PhaseWatch {
  run: Run | null = null;
  private heldUntil = -Infinity;
  private seenAt = -Infinity;
  private hasAmber = false;
  /** Set while the phase is unknown. It is `planned` if it came on time and is itself timed. */
  private lapse: (Ending & { planned: boolean }) | null = null;

  get showing() {
    return this.lapse ? null : this.run;
  }

  /** Whether the latest reading still says anything about `at`. */
  covers(at: number) {
    return at - Math.max(this.seenAt, this.heldUntil) <= TIMED_WITHIN_MS;
  }

  /**
   * `heardAt` is the crossing's previous message. If this reading starts a new run, the answer is
   * how the one before it ended, when that is known.
   */
  see({ phase, giveWay, minEnd }: GroupReading, at: number, heardAt: number): Ending | null {
    // A group may go unmentioned while its crossing is alive and its earliest end is ahead.
    const after = Math.max(this.seenAt, Math.min(this.heldUntil, heardAt));
    const change = { after, by: at, timed: at - after <= TIMED_WITHIN_MS };
    const planned = minEnd !== null && this.heldUntil <= at + RIGHT_WITHIN_MS;
    this.seenAt = at;
    this.hasAmber ||= phase === 'amber';
    this.heldUntil = minEnd ?? at;
    if (at - after >= UNKNOWN_AFTER_MS || giveWay) this.run = null;

    if (phase === 'unknown') {
      this.lapse ??= { ...change, planned };
      return null;
    }

    const { run, lapse } = this;
    this.lapse = null;
    const lapsedFor = lapse ? at - lapse.by : 0;
    if (run?.colour === phase && lapsedFor <= TIMED_WITHIN_MS) return null;

    const asAmber = run?.colour === 'green' && phase === 'red' && !this.hasAmber;
    const brief = lapsedFor <= (asAmber ? LONGEST_AMBER_MS : TIMED_WITHIN_MS);
    const inSequence = run !== null && (brief || lapse?.planned === true);
    this.run = { colour: phase, firstSeen: at, timed: inSequence && change.timed };
    return inSequence ? (lapse ?? change) : null;
  }
}
