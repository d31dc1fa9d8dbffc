import type { Match } from '../matching/match.ts';
import type { StopLine } from '../matching/stopLines.ts';
import { MOVING_MPS } from '../model/driver.ts';
import type { Phase } from '../model/signal.ts';
import type { Estimate } from '../tracking/estimate.ts';

/** What a trip and the usage counts note of one light. */
export interface LightOutcome {
  kind: 'redWarning' | 'greenPass' | 'stopped';
  crossingId: string;
}

/** How the drive up to one stop line has gone. */
export interface Passage {
  lineId: string;
  stopped: boolean;
  /** As last seen before the line. */
  green: boolean;
  /** Since when the card has been telling the driver to stop. */
  toldToStopAt: number | null;
}

interface Nearing {
  at: number;
  estimate: Estimate | null;
  match: Match | null;
  /** Null unless the light is covered. */
  phase: Phase | null;
  toldToStop: boolean;
  /** Standing before a trip began is not a stop at a light. */
  onTrip: boolean;
}

export function updatePassage(
  passage: Passage | null,
  { at, match, estimate, phase, toldToStop, onTrip }: Nearing,
) {
  if (!match || !estimate) return passage;
  const earlier = passage?.lineId === match.line.id ? passage : null;
  const waiting = phase !== null && estimate.speedMps < MOVING_MPS;
  return {
    lineId: match.line.id,
    stopped: onTrip && (waiting || (earlier?.stopped ?? false)),
    green: match.distanceM > 0 || !earlier ? phase === 'green' : earlier.green,
    toldToStopAt: toldToStop ? (earlier?.toldToStopAt ?? at) : null,
  };
}

/** A green pass is one made without stopping. */
export function outcomeOf(passage: Passage | null, passed: StopLine | null): LightOutcome[] {
  if (!passed?.crossing.centralized || passage?.lineId !== passed.id) return [];
  const crossingId = passed.crossing.id;
  if (passage.stopped) return [{ kind: 'stopped', crossingId }];
  return passage.green ? [{ kind: 'greenPass', crossingId }] : [];
}
