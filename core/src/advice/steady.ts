import { kmhToMps } from '../model/driver.ts';
import { decide } from './decide.ts';
import { givesLowerEnd, type Decision, type Situation, type SpeedBand } from './decision.ts';
import { plan } from './plan.ts';

/** The decision on show, with when its arrow or words last became bolder, and more careful. */
export interface Shown {
  decision: Decision;
  bolderAt: number;
  warierAt: number;
  /** When the vehicle was first expected at the line. */
  firstArrivalAt: number;
  /** The expected arrival has moved since. Until it does, there is no noise to allow for. */
  wavers: boolean;
}

/** No change is undone sooner than this. */
const DWELL_MS = 3_000;
/** The hysteresis: bolder advice must still hold with this much less green at each end. */
const SPARE_SECONDS = 1;
const WAVER_MS = 100;
/** What two GPS speeds in a row can differ by while the vehicle's own is steady. */
const SPEED_NOISE_MPS = kmhToMps(4);

/** No arrow claims as little as an amber one. */
const arrowRank = ({ arrow }: Decision) => ['red', 'amber', 'green'].indexOf(arrow ?? 'amber');

/** What the words ask for, from the most careful to the boldest. */
const COURSES = ['stop', 'prepareToStop', 'noSureGreen', 'none', 'nextGreen', 'thisGreen'];

function courseRank({ advice, band, reason }: Decision) {
  const course = band || reason === 'noSureGreen' ? reason : advice?.kind;
  return COURSES.indexOf(course ?? 'none');
}

const upperEnd = ({ advice }: Decision) => (advice?.kind === 'atMost' ? advice.speed : Infinity);
const lowerEnd = (decision: Decision) => (givesLowerEnd(decision) && decision.band?.from) || 0;

/** In any one respect. Two decisions can each be bolder than the other. */
function isBolder(a: Decision, b: Decision) {
  if (arrowRank(a) > arrowRank(b)) return true;
  if (courseRank(a) !== courseRank(b)) return courseRank(a) > courseRank(b);
  return upperEnd(a) > upperEnd(b) || lowerEnd(a) < lowerEnd(b);
}

function withBand(decision: Decision, band: SpeedBand): Decision {
  const kind = decision.advice?.kind === 'atLeast' ? 'atLeast' : 'atMost';
  return { ...decision, band, advice: { kind, speed: kind === 'atLeast' ? band.from : band.to } };
}

/** As bold as either, in each respect. */
function boldestOf(a: Decision, b: Decision): Decision {
  if (courseRank(a) > courseRank(b)) return boldestOf(b, a);
  const arrow = (arrowRank(a) > arrowRank(b) && a.arrow) || b.arrow;
  if (courseRank(a) < courseRank(b)) return { ...b, arrow };
  if (!a.band || !b.band) return arrow === b.arrow ? b : a;
  const band = { from: Math.min(a.band.from, b.band.from), to: Math.max(a.band.to, b.band.to) };
  return withBand({ ...(upperEnd(a) >= upperEnd(b) ? a : b), arrow }, band);
}

/** `fresh`, but in no respect bolder than `limit`. */
function noBolderThan(limit: Decision, fresh: Decision): Decision {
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

/** The last decision, if the next light alone allows it at some speed that GPS cannot rule out. */
function withinNoise(last: Decision, situation: Situation) {
  return [situation.speedMps - SPEED_NOISE_MPS, situation.speedMps + SPEED_NOISE_MPS]
    .map((speedMps) => decide({ ...situation, speedMps }))
    .filter((allowed) => !last.band || allowed.reason === last.reason)
    .map((allowed) => noBolderThan(last, allowed))
    .find((kept) => !isBolder(last, kept));
}

function settle(shown: Shown, situation: Situation, at: number) {
  const { decision: last, bolderAt, warierAt, wavers } = shown;
  const fresh = plan(situation);
  const spare = wavers ? plan({ ...situation, spareSeconds: SPARE_SECONDS }) : fresh;
  const limit = at - warierAt < DWELL_MS ? last : boldestOf(last, spare);

  // Figures for the next green cannot be checked against a decision about this one.
  const otherGreen = limit.band && courseRank(limit) < courseRank(fresh);
  if (otherGreen && courseRank(limit) < courseRank(spare)) return spare;
  const next = noBolderThan(limit, otherGreen ? spare : fresh);
  const undoes = at - bolderAt < DWELL_MS && isBolder(last, next);
  return (undoes && withinNoise(last, situation)) || next;
}

/**
 * Keeps GPS noise off the card. Advice turns more careful at once, and bolder only with time to
 * spare. Noise undoes neither change within the dwell time.
 */
export function holdSteady(shown: Shown | null, situation: Situation, at: number): Shown {
  const arrivalAt = at + (situation.light.distanceM / situation.speedMps) * 1000;
  if (!shown) {
    const unchanged = { bolderAt: -Infinity, warierAt: -Infinity };
    return { decision: plan(situation), firstArrivalAt: arrivalAt, wavers: false, ...unchanged };
  }
  const { firstArrivalAt, wavers } = shown;
  const decision = settle(shown, situation, at);
  return {
    decision,
    firstArrivalAt,
    wavers: wavers || Math.abs(arrivalAt - firstArrivalAt) > WAVER_MS,
    bolderAt: isBolder(decision, shown.decision) ? at : shown.bolderAt,
    warierAt: isBolder(shown.decision, decision) ? at : shown.warierAt,
  };
}
