import { kmhToMps } from '../model/driver.ts';
import { arrowRank, boldestOf, courseRank, isBolder, noBolderThan } from './boldness.ts';
import { decide } from './decide.ts';
import type { Decision, Situation } from './decision.ts';
import { plan } from './plan.ts';

/** The decision on show, and what is needed to keep it there. */
export interface Shown {
  decision: Decision;
  /** When its arrow or words last became bolder. */
  bolderAt: number;
  /** When they last became more careful. */
  warierAt: number;
  /** When no bolder arrow was last called for. */
  arrowRightAt: number;
  /** When the vehicle was first expected at the line. */
  firstArrivalAt: number;
  /** The expected arrival has moved since. Until it does, there is no noise to allow for. */
  wavers: boolean;
}

/** No change is undone sooner than this. */
const DWELL_MS = 3_000;
/** An estimate overshoots as braking ends, so a bolder arrow waits for further fixes to agree. */
const CONFIRMATION_MS = 1_500;
/** The hysteresis: bolder advice must still hold with this much less green at each end. */
const SPARE_SECONDS = 1;
const WAVER_MS = 100;
/** How far out a GPS speed can be while the vehicle's own is steady. */
const SPEED_ERRORS_MPS = [-2, 2, -4, 4].map(kmhToMps);

/** The last decision, if the next light alone allows it at some speed that GPS cannot rule out. */
function withinNoise(last: Decision, situation: Situation) {
  return SPEED_ERRORS_MPS.map((error) =>
    decide({ ...situation, speedMps: situation.speedMps + error }),
  )
    .filter((allowed) => !last.band || allowed.reason === last.reason)
    .map((allowed) => noBolderThan(last, allowed))
    .find((kept) => !isBolder(last, kept));
}

/** A stop may be held after its green has ended, but not the words about that green. */
const outliveGreen = (last: Decision, { light }: Situation): Decision =>
  last.reason === 'greenEnds' && light.timing.phase !== 'green'
    ? { ...last, reason: 'noSureGreen' }
    : last;

function restrain(limit: Decision, fresh: Decision, spare: Decision) {
  // Figures for the next green cannot be checked against a decision about this one.
  const isSameGreen = (other: Decision) => !limit.band || courseRank(limit) >= courseRank(other);
  const basis = [fresh, spare].find(isSameGreen);
  return basis ? noBolderThan(limit, basis) : spare;
}

/**
 * Keeps GPS noise off the card. Advice turns more careful at once, and bolder only with time to
 * spare. Noise undoes neither change within the dwell time.
 */
export function holdSteady(shown: Shown | null, situation: Situation, at: number): Shown {
  const fresh = plan(situation);
  const arrivalAt = at + (situation.light.distanceM / situation.speedMps) * 1000;
  if (!shown) {
    const unchanged = { bolderAt: -Infinity, warierAt: -Infinity, wavers: false };
    return { decision: fresh, arrowRightAt: at, firstArrivalAt: arrivalAt, ...unchanged };
  }
  const last = outliveGreen(shown.decision, situation);
  const { bolderAt, warierAt, firstArrivalAt } = shown;
  const wavers = shown.wavers || Math.abs(arrivalAt - firstArrivalAt) > WAVER_MS;
  const spare = wavers ? plan({ ...situation, spareSeconds: SPARE_SECONDS }) : fresh;
  const bolderArrow = arrowRank(fresh) > arrowRank(last);
  const unconfirmed = wavers && bolderArrow && at - shown.arrowRightAt < CONFIRMATION_MS;
  const waits = unconfirmed || at - warierAt < DWELL_MS;

  const next = restrain(waits ? last : boldestOf(last, spare), fresh, spare);
  const undoes = at - bolderAt < DWELL_MS && isBolder(last, next);
  const decision = (undoes && withinNoise(last, situation)) || next;
  return {
    decision,
    bolderAt: isBolder(decision, last) ? at : bolderAt,
    warierAt: isBolder(last, decision) ? at : warierAt,
    arrowRightAt: bolderArrow ? shown.arrowRightAt : at,
    firstArrivalAt,
    wavers,
  };
}
