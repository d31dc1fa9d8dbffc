import { saysStop } from '../advice/decision.ts';
import type { StopLine } from '../matching/stopLines.ts';
import { MOVING_MS } from '../model/driver.ts';
import type { Card, Happening } from './guidance.ts';
import type { Moment } from './moment.ts';

/** How the drive up to one stop line has gone. */
export interface Visit {
  lineId: string;
  stopped: boolean;
  /** As last seen before the line. */
  green: boolean;
  /** Since when the card has been telling the driver to stop. */
  toldToStopAt: number | null;
}

export function updateVisit(visit: Visit | null, { at, match, pose }: Moment, card: Card) {
  if (!match || !pose) return visit;
  const earlier = visit?.lineId === match.line.id ? visit : null;
  return {
    lineId: match.line.id,
    stopped: (earlier?.stopped ?? false) || (card.approach !== null && pose.speedMs < MOVING_MS),
    green: match.distanceM > 0 || !earlier ? card.phase === 'green' : earlier.green,
    toldToStopAt: saysStop(card.advice) ? (earlier?.toldToStopAt ?? at) : null,
  };
}

/** A green pass is one made without stopping. */
export function outcomeOf(visit: Visit | null, passed: StopLine | null): Happening[] {
  if (!passed?.crossing.centralized || visit?.lineId !== passed.id) return [];
  const crossingId = passed.crossing.id;
  if (visit.stopped) return [{ kind: 'stopped', crossingId }];
  return visit.green ? [{ kind: 'greenPass', crossingId }] : [];
}
