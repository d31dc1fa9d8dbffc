import { LATE_AFTER_MS, UNKNOWN_AFTER_MS } from '@tla/core';
import type { CrossingState } from '../state/crossingState.ts';
import type { EvidenceLog } from './evidenceLog.ts';

const NOTICEABLE_LEAD_MS = 1_000;

export const inSeconds = (ms: number) => `${Number((ms / 1000).toFixed(1))} s`;

/** Notes a crossing's gaps, delay and clock error. */
export class Timeliness {
  private heardAt: number | undefined;

  constructor(private readonly log: EvidenceLog) {}

  /** For each message that brought news. */
  take({ clock }: CrossingState, receivedAt: number) {
    const note = (kind: 'gaps' | 'pauses' | 'delay' | 'clockAhead', ms: number) =>
      this.log.note(kind, receivedAt, { size: ms, detail: `up to ${inSeconds(ms)}` });

    const quietMs = receivedAt - (this.heardAt ?? receivedAt);
    this.heardAt = receivedAt;
    if (quietMs > LATE_AFTER_MS) note(quietMs < UNKNOWN_AFTER_MS ? 'pauses' : 'gaps', quietMs);
    if (clock.doubtful) note('delay', clock.lagMs);
    if (clock.leadMs >= NOTICEABLE_LEAD_MS) note('clockAhead', clock.leadMs);
  }
}
