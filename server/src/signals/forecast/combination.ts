import { RIGHT_WITHIN_MS } from './contract.ts';
import { Distribution, unseenWeight } from './distribution.ts';
import type { FeedWindow } from './feedWindow.ts';
import { BREAKS, type Breaches, type Precedent } from './precedents.ts';
import { PREDICTORS, type Present } from './predictors.ts';

/** A sample keeps at least this share of its weight for each predictor that puts it elsewhere. */
const UNLIKE_SHARE = 0.4;
/** It loses half of the rest where the two are this far apart. */
const UNLIKE_MS = 3_000;
/** A predictor's say is its samples' agreement to this power. */
const SHARPNESS = 4;
/** Occam's window: one with less than this share of the best one's say has none. */
const LEAST_SAY = 0.1;

export interface Evidence {
  present: Present;
  precedents: readonly Precedent[];
  /** The feed's window as it now stands, and the feed's record. */
  window: FeedWindow;
  breaches: Breaches;
  /** The chance that no precedent holds any longer. */
  outdatedChance: number;
  /** The chance that the feed has just begun to err, so that nothing it says holds either. */
  feedTurnedChance: number;
}

export interface RemainingTime {
  distribution: Distribution;
  /** The effective number of precedents behind it. */
  sampleSize: number;
}

interface Sample {
  ms: number;
  weight: number;
}

const predictors = Object.values(PREDICTORS);
// A city needs thousands of distributions a second, so these two are used over and over.
const [ofPredictor, combined] = [new Distribution(), new Distribution()];

/** A precedent is most like the present when every predictor draws the same end from it. */
function likeness(ms: number, predictions: readonly (number | null)[]) {
  let product = 1;
  for (const other of predictions) {
    if (other === null) continue;
    const apart = (other - ms) / UNLIKE_MS;
    product *= UNLIKE_SHARE + (1 - UNLIKE_SHARE) / (1 + apart * apart);
  }
  return product;
}

/** The feed's window, counted from now. A latest end that has been overrun bounds nothing. */
function boundsOf({ window: { minEnd, maxEnd }, present: { now } }: Evidence) {
  const minMs = Math.max((minEnd ?? now) - now, 0);
  const maxMs = maxEnd === null || maxEnd < now - RIGHT_WITHIN_MS ? Infinity : maxEnd - now;
  return { minMs, maxMs, tooEarlyMs: minMs - RIGHT_WITHIN_MS, tooLateMs: maxMs + RIGHT_WITHIN_MS };
}

/** Each predictor's samples: one from each precedent that the present interval has not outlasted. */
function drawSamples(evidence: Evidence) {
  const { present, precedents, breaches } = evidence;
  const { tooEarlyMs, tooLateMs } = boundsOf(evidence);
  const samples = predictors.map((): Sample[] => []);
  for (const precedent of precedents) {
    const predictions = predictors.map((predict) => predict(present, precedent));
    // An end outside the window is as unlikely as a breach, unless its precedent was one.
    const ifEarly = BREAKS.minEnd(precedent.minEnd ?? 0) ? 1 : breaches.minEnd;
    const ifLate = BREAKS.maxEnd(precedent.maxEnd ?? 0) ? 1 : breaches.maxEnd;
    predictions.forEach((ms, index) => {
      if (ms === null || ms + precedent.intervalEnd <= 0) return;
      let weight = precedent.weight * likeness(ms, predictions);
      if (ms < tooEarlyMs) weight *= ifEarly;
      if (ms > tooLateMs) weight *= ifLate;
      if (weight > Number.EPSILON) samples[index]!.push({ ms, weight });
    });
  }
  return samples.filter(({ length }) => length > 0);
}

/** Judges a predictor by leave-one-out agreement: how often one of its samples foretells another. */
function judge(samples: readonly Sample[]) {
  ofPredictor.clear();
  for (const { ms, weight } of samples) ofPredictor.add(ms, weight);
  let [alike, squares] = [0, 0];
  for (const { ms, weight } of samples) {
    const share = weight / ofPredictor.total;
    alike += share * Math.max(0, ofPredictor.weightNear(ms) / ofPredictor.total - share);
    squares += share * share;
  }
  // One more pair, which half agrees, gives a lone sample a say.
  const pair = squares * squares;
  const agreement = (alike + pair / 2) / (1 - squares + pair);
  return { samples, say: agreement ** SHARPNESS, effectiveSize: 1 / squares };
}

/** Where the end falls if no precedent holds: where the feed says, as far as it keeps its word. */
function addUnseen(evidence: Evidence, weight: number) {
  const { window, breaches, present } = evidence;
  const { minMs, maxMs, tooEarlyMs, tooLateMs } = boundsOf(evidence);
  let rest = weight;
  const put = (fromMs: number, toMs: number, share: number) => {
    combined.spread(fromMs, toMs, rest * share);
    rest *= 1 - share;
  };
  const likelyMs = (window.likelyEnd ?? -Infinity) - present.now;
  if (likelyMs >= tooEarlyMs && likelyMs <= tooLateMs) {
    put(likelyMs, likelyMs, (window.likelyConfidence ?? 0) * (1 - breaches.likelyEnd));
  }
  if (tooEarlyMs > 0) put(0, tooEarlyMs, breaches.minEnd);
  if (tooLateMs < Infinity) put(tooLateMs, Infinity, breaches.maxEnd);
  put(minMs, maxMs, 1);
}

/**
 * The distribution of the phase's remaining time: a mixture of the predictors, in which the most
 * consistent has the most say. It is good only until the next call.
 */
export function remainingTime(evidence: Evidence): RemainingTime {
  const all = drawSamples(evidence).map(judge);
  const mostSay = Math.max(...all.map(({ say }) => say));
  const judged = all.filter(({ say }) => say >= mostSay * LEAST_SAY);
  const allSay = judged.reduce((sum, { say }) => sum + say, 0);
  let sampleSize = 0;
  combined.clear();
  for (const { samples, say, effectiveSize } of judged) {
    for (const { ms, weight } of samples) combined.add(ms, (weight * say) / allSay);
    sampleSize += (effectiveSize * say) / allSay;
  }
  const weightFor = (chance: number) => (combined.total * chance) / (1 - chance);
  addUnseen(evidence, Math.max(unseenWeight(sampleSize), weightFor(evidence.outdatedChance)));
  if (evidence.feedTurnedChance > 0)
    combined.spread(0, Infinity, weightFor(evidence.feedTurnedChance));
  return { distribution: combined, sampleSize };
}
