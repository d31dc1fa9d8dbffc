import { CORRIDOR_HALF_WIDTH_M } from './corridor.ts';
import { mayWaitAt, OVERSHOOT_M, type Oriented } from './hold.ts';
import { ANY_HEADING, candidateFor, isTurnBay, leadsOver, type Candidate } from './roadAhead.ts';
import { LANES_APART_M, type StopLine } from './stopLines.ts';

/** Hysteresis: a road keeps its place until another fits this much better, or it this much worse. */
export const STICKINESS_M = 3;
/** Phones understate their error, so no road this close is ever ruled out. */
const LEAST_DOUBT_M = 10;
/** Lines of one crossing this close along a road may be for different lanes. */
const ABREAST_M = 25;

/** The roads that were in question at the last step. */
type Earlier = { line: StopLine; otherRoads: Candidate[] } | null;

const doubtM = ({ accuracyM }: Oriented) => Math.max(LEAST_DOUBT_M, 2 * accuracyM);

/** Phones send 0 for a heading that they do not know, and only movement can check it. */
const facesAnyWay = ({ headingDeg, headingSure }: Oriented) => headingDeg === 0 && !headingSure;

/** How widely to look for the roads that the vehicle may be on. Null when corridors hold them all. */
export function doubtOf(estimate: Oriented) {
  const halfWidthM = doubtM(estimate) + STICKINESS_M;
  if (facesAnyWay(estimate)) return { halfWidthM, toleranceDeg: ANY_HEADING };
  return halfWidthM > CORRIDOR_HALF_WIDTH_M ? { halfWidthM } : null;
}

function isOtherRoad({ line, distanceM, offsetM }: Candidate, next: Candidate) {
  if (isTurnBay(line, next.line)) return false;
  const abreast =
    line.crossing === next.line.crossing && Math.abs(distanceM - next.distanceM) < ABREAST_M;
  const fitsFarBetter = next.offsetM - offsetM > LANES_APART_M.straight;
  return abreast || fitsFarBetter || !(leadsOver(line, next.line) || leadsOver(next.line, line));
}

function fittingRoads(next: Candidate, others: Candidate[], estimate: Oriented, earlier: Earlier) {
  const wasInDoubt = (line: StopLine) =>
    earlier?.line === line || earlier?.otherRoads.some((other) => other.line === line);
  const fitting = others.filter(
    (other) =>
      other.offsetM <= doubtM(estimate) + (wasInDoubt(other.line) ? STICKINESS_M : 0) &&
      isOtherRoad(other, next),
  );
  const comesLater = ({ line }: Candidate) =>
    fitting.some((first) => leadsOver(line, first.line) && !isTurnBay(first.line, line));
  return fitting.filter((other) => !comesLater(other));
}

/** Those whose line has just slipped behind. The vehicle may be waiting there, or crossing both. */
function lapsedRoads(next: Candidate, others: Candidate[], estimate: Oriented, earlier: Earlier) {
  if (earlier?.line !== next.line) return [];
  return earlier.otherRoads.flatMap(({ line }) => {
    if (others.some((other) => other.line === line)) return [];
    const halfWidthM = doubtOf(estimate)?.halfWidthM;
    const here = candidateFor(line, estimate, estimate.headingDeg, ANY_HEADING, halfWidthM);
    if (!here || here.distanceM > 0) return [];
    return next.distanceM < OVERSHOOT_M || mayWaitAt(here, estimate) ? [here] : [];
  });
}

/** The next line of each road, besides that of `next`, that the position cannot rule out. */
export const otherRoads = (
  next: Candidate,
  others: Candidate[],
  estimate: Oriented,
  earlier: Earlier,
) => [
  ...fittingRoads(next, others, estimate, earlier),
  ...lapsedRoads(next, others, estimate, earlier),
];
