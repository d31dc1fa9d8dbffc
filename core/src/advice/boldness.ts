import { givesLowerEnd, type Decision, type SpeedBand } from './decision.ts';

/** A partial order on decisions: by arrow, by course of action, and by the ends that are worded. */

/** No arrow claims as little as an amber one. */
export const arrowRank = ({ arrow }: Decision) =>
  ['red', 'amber', 'green'].indexOf(arrow ?? 'amber');

/** What the words ask for, from the most careful to the boldest. */
const COURSES = ['stop', 'prepareToStop', 'noSureGreen', 'none', 'nextGreen', 'thisGreen'];

export function courseRank({ advice, band, reason }: Decision) {
  const course = band || reason === 'noSureGreen' ? reason : advice?.kind;
  return COURSES.indexOf(course ?? 'none');
}

const upperEnd = ({ advice }: Decision) => (advice?.kind === 'atMost' ? advice.speed : Infinity);
const lowerEnd = (decision: Decision) => (givesLowerEnd(decision) && decision.band?.from) || 0;

/** In any one respect. Two decisions can each be bolder than the other. */
export function isBolder(a: Decision, b: Decision) {
  if (arrowRank(a) > arrowRank(b)) return true;
  if (courseRank(a) !== courseRank(b)) return courseRank(a) > courseRank(b);
  return upperEnd(a) > upperEnd(b) || lowerEnd(a) < lowerEnd(b);
}

function withBand(decision: Decision, band: SpeedBand): Decision {
  const kind = decision.advice?.kind === 'atLeast' ? 'atLeast' : 'atMost';
  return { ...decision, band, advice: { kind, speed: kind === 'atLeast' ? band.from : band.to } };
}

/** As bold as either, in each respect. */
export function boldestOf(a: Decision, b: Decision): Decision {
  if (courseRank(a) > courseRank(b)) return boldestOf(b, a);
  const arrow = (arrowRank(a) > arrowRank(b) && a.arrow) || b.arrow;
  if (courseRank(a) < courseRank(b)) return { ...b, arrow };
  if (!a.band || !b.band) return arrow === b.arrow ? b : a;
  const band = { from: Math.min(a.band.from, b.band.from), to: Math.max(a.band.to, b.band.to) };
  return withBand({ ...(upperEnd(a) >= upperEnd(b) ? a : b), arrow }, band);
}

/** `fresh`, but in no respect bolder than `limit`. */
export function noBolderThan(limit: Decision, fresh: Decision): Decision {
  if (courseRank(limit) > courseRank(fresh)) return fresh;
  const warier = arrowRank(limit) < arrowRank(fresh) ? limit : fresh;
  const arrow = warier.arrow ?? limit.arrow;
  if (courseRank(limit) < courseRank(fresh)) {
    if (limit.advice) return { ...limit, arrow };
    return arrowRank(fresh) < arrowRank(limit) ? fresh : limit;
  }
  if (!limit.band || !fresh.band) return warier;

  const from = Math.max(limit.band.from, fresh.band.from);
  const to = Math.min(limit.band.to, fresh.band.to);
  if (from > to) return { ...fresh, arrow };
  const mustSpeedUp = givesLowerEnd(fresh) && fresh.arrow !== 'green';
  const words = upperEnd(limit) === to && !mustSpeedUp ? limit : fresh;
  return withBand({ ...words, arrow }, { from, to });
}
