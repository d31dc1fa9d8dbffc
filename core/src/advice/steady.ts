import { kmhToMps } from '../model/driver.ts';
import { boldestOf, courseRank, isBolder, noBolderThan } from './boldness.ts';
import { decide } from './decide.ts';
import type { Decision, Situation } from './decision.ts';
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

/** The last decision, if the next light alone allows it at some speed that GPS cannot rule out. */
function withinNoise(last: Decision, situation: Situation) {
  return [situation.speedMps - SPEED_NOISE_MPS, situation.speedMps + SPEED_NOISE_MPS]
    .map((speedMps) => decide({ ...situation, speedMps }))
    .filter((allowed) => !last.band || allowed.reason === last.reason)
    .map((allowed) => noBolderThan(last, allowed))
    .find((kept) => !isBolder(last, kept));
}

/** The last decision, clamped between the one that has time to spare and the plain one. */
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
