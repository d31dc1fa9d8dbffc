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
}

interface Nearing {
  estimate: Estimate | null;
  match: Match | null;
  /** Null unless the light is covered. */
  phase: Phase | null;
  /** Standing before a trip began is not a stop at a light. */
  onTrip: boolean;
}

export function updatePassage(
  passage: Passage | null,
  { match, estimate, phase, onTrip }: Nearing,
) {
  if (!match || !estimate) return passage;
  const earlier = passage?.lineId === match.line.id ? passage : null;
  const waiting = phase !== null && estimate.speedMps < MOVING_MPS;
  return {
    lineId: match.line.id,
    stopped: onTrip && (waiting || (earlier?.stopped ?? false)),
    green: match.distanceM > 0 || !earlier ? phase === 'green' : earlier.green,
  };
}

/** A green pass is one made without stopping. */
export function outcomeOf(passage: Passage | null, passed: StopLine | null): LightOutcome[] {
  if (!passed?.crossing.centralized || passage?.lineId !== passed.id) return [];
  const crossingId = passed.crossing.id;
  if (passage.stopped) return [{ kind: 'stopped', crossingId }];
  return passage.green ? [{ kind: 'greenPass', crossingId }] : [];
}
