import { kmhToMps, MOVING_MPS } from '../model/driver.ts';
import type { Fix } from '../tracking/fix.ts';
import { arrowOnly, givesLowerEnd, type Decision } from './decision.ts';
import { DUST, SLOWEST_ADVICE_MPS } from './figures.ts';

/** What the vehicle's own speed says of the traffic round it. */
export interface Traffic {
  standing: boolean;
  crawling: boolean;
  /** Slow for so long that the road ahead must be full. */
  congested: boolean;
  slowSince: number | null;
}

export const FREE_FLOW: Traffic = {
  standing: false,
  crawling: false,
  congested: false,
  slowSince: null,
};

const CRAWLING_MPS = kmhToMps(10);
const CONGESTED_AFTER_MS = 5_000;
const HYSTERESIS_MPS = kmhToMps(2);

/** Fixes go on coming while ticks do not, so they date the start of a crawl. */
function firstSlowFix(trail: readonly Fix[]) {
  const fast = trail.findIndex(({ speedMps }) => (speedMps ?? Infinity) >= SLOWEST_ADVICE_MPS);
  return trail[(fast < 0 ? trail.length : fast) - 1];
}

export function updateTraffic(
  last: Traffic,
  speedMps: number,
  trail: readonly Fix[],
  at: number,
): Traffic {
  const isUnder = (thresholdMps: number, wasUnder: boolean) =>
    speedMps < thresholdMps + (wasUnder ? HYSTERESIS_MPS : 0) - DUST;
  const slowSince = isUnder(SLOWEST_ADVICE_MPS, last.congested)
    ? (last.slowSince ?? firstSlowFix(trail)?.takenAt ?? at)
    : null;
  return {
    standing: isUnder(MOVING_MPS, last.standing),
    crawling: isUnder(CRAWLING_MPS, last.crawling),
    congested: slowSince !== null && at - slowSince >= CONGESTED_AFTER_MS,
    slowSince,
  };
}

/** A crawl gets no advice, and a full road no speed-up. */
export function allowForTraffic(decision: Decision, { crawling, congested }: Traffic): Decision {
  const withheld = crawling || (congested && givesLowerEnd(decision));
  return withheld && decision.advice ? arrowOnly(decision.arrow, 'queue') : decision;
}
