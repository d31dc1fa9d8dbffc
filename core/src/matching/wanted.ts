import { movePlace } from '../geo/plane.ts';
import type { Estimate } from '../tracking/estimate.ts';
import type { Matching } from './match.ts';
import { linesAhead } from './roadAhead.ts';
import type { Lights } from './stopLines.ts';

/** Far enough that a light's signals have arrived when it comes into reach. */
const PREFETCH_M = 80;

/** The matched line and the one after it are kept through a weak spell, such as a tunnel. */
export function wantedCrossingIds({ match }: Matching, lights: Lights, estimate: Estimate | null) {
  let coming = match?.beyond ?? match?.after;
  if (!coming && estimate && !estimate.weak && estimate.headingDeg !== null) {
    const probe = movePlace(estimate, estimate.headingDeg, PREFETCH_M);
    coming = linesAhead(lights, probe, estimate.headingDeg).find(
      ({ line }) => line.id !== match?.line.id,
    );
  }
  const lines = match
    ? [match.line, ...match.otherRoads.map(({ line }) => line), ...match.bays]
    : [];
  const crossings = [...lines, coming?.line].map((line) => line?.crossing);
  return [
    ...new Set(crossings.flatMap((crossing) => (crossing?.centralized ? [crossing.id] : []))),
  ];
}
