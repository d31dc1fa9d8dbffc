import { RIGHT_WITHIN_MS } from './contract.ts';

/** The last bin holds everything from here on. */
const HORIZON_S = 240;
const REACH_S = RIGHT_WITHIN_MS / 1000;
/** The share of the outermost bins in reach that falls beyond it. */
const EDGE_LOSS = 0.1;
/** What has no precedent is taken to come after an exponential wait with this mean. */
const UNSEEN_MEAN_S = 40;
/** The weight kept for what has no precedent: a floor, and a part that shrinks as they mount up. */
const UNSEEN_WEIGHT = 0.1;
const SMALL_SAMPLE_WEIGHT = 1.5;

/** A time, and the chance that it is right within 2 s. */
export interface Estimate {
  ms: number;
  chance: number;
}

export const unseenWeight = (sampleSize: number) =>
  UNSEEN_WEIGHT + SMALL_SAMPLE_WEIGHT / Math.max(1, sampleSize) ** 2;

const binOf = (ms: number) => Math.min(HORIZON_S, Math.max(0, Math.round(ms / 1000))) | 0;

/** The distribution of a time, as a weighted histogram by the second. */
export class Distribution {
  private readonly weights = new Float64Array(HORIZON_S + 1);
  /** How far each bin's samples lie from its middle, times their weight. */
  private readonly offsets = new Float64Array(HORIZON_S + 1);
  total = 0;

  clear() {
    this.weights.fill(0);
    this.offsets.fill(0);
    this.total = 0;
    return this;
  }

  add(ms: number, weight: number) {
    const bin = binOf(ms);
    this.weights[bin]! += weight;
    this.offsets[bin]! += weight * (ms - bin * 1000);
    this.total += weight;
  }

  /** Adds weight for a time of which only these bounds are known. */
  spread(fromMs: number, toMs: number, weight: number) {
    const [from, to] = [binOf(fromMs), binOf(toMs)];
    if (to <= from) return this.add(fromMs, weight);
    const decay = 1 - 1 / UNSEEN_MEAN_S;
    let share = (weight * (1 - decay)) / (1 - decay ** (to - from + 1));
    for (let bin = from; bin <= to; bin += 1, share *= decay) this.weights[bin]! += share;
    this.total += weight;
  }

  /** The weight within 2 s of a time. */
  weightNear(ms: number) {
    const middle = binOf(ms);
    const last = Math.min(middle + REACH_S, HORIZON_S - 1);
    let weight = 0;
    for (let bin = Math.max(middle - REACH_S, 0); bin <= last; bin += 1) {
      const outward = (bin - middle) / REACH_S;
      weight += this.weights[bin]! * (1 - EDGE_LOSS * outward * outward);
    }
    return weight;
  }

  likeliest(): Estimate {
    let [best, bestWeight] = [0, 0];
    // The search stops once all the weight still in reach could not do better.
    for (let bin = 0, ahead = this.total; bin < HORIZON_S && ahead > bestWeight; bin += 1) {
      const weight = this.weightNear(bin * 1000);
      if (weight > bestWeight) [best, bestWeight] = [bin, weight];
      if (bin >= REACH_S) ahead -= this.weights[bin - REACH_S]!;
    }
    const offsetMs = this.offsets[best]! / this.weights[best]! || 0;
    return { ms: best * 1000 + offsetMs, chance: bestWeight / this.total };
  }

  /** The time comes before this with a chance of at most `risk`. */
  earliest(risk: number) {
    let bin = 0;
    for (let tail = this.weights[0]!; tail <= risk * this.total; tail += this.weights[++bin]!);
    return bin * 1000;
  }

  /** The time comes after this with a chance of at most `risk`. Infinity if that is too far off. */
  latest(risk: number) {
    const ms = this.earliest(1 - risk);
    return ms < HORIZON_S * 1000 ? ms : Infinity;
  }
}
