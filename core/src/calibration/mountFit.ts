import type { Mount } from '../model/sensing.ts';
import {
  across,
  addScaled,
  dot,
  magnitude,
  minus,
  scaled,
  toward,
  unit,
  ZERO,
  type Vector,
} from './vector.ts';

/** The vehicle's mean acceleration over a span, by GPS. */
export interface Manoeuvre {
  from: number;
  to: number;
  forwardMps2: number;
  /** To either side. */
  sidewaysMps2: number;
}

interface Means {
  reading: Vector;
  forwardMps2: number;
}

interface Sums {
  /** Of reading swing × GPS swing. */
  products: Vector;
  /** Of GPS swing squared. A second of clear braking on a straight road adds 1. */
  evidence: number;
}

/**
 * A weighted least-squares fit of the readings to GPS acceleration: forward is the way that they
 * swing when the speed changes. A swing is band-passed, as one moving mean less a slower one, which
 * takes out GPS noise on one side, and gravity and hills on the other.
 */
export interface MountFit {
  spans: number;
  fast: Means;
  slow: Means;
  /** So long that hills even out, which leaves gravity. */
  long: Means;
  lasting: Sums;
  recent: Sums;
}

const AVERAGED_SPANS = { fast: 2, slow: 20, long: 120 };
/** Older evidence fades as this much comes in. */
const MEMORY = { lasting: 100, recent: 6 };
/** About one start or stop. */
const ENOUGH_EVIDENCE = 2.5;
/** Smaller swings are mostly GPS noise. */
const CLEAR_SWING_MPS2 = 0.5;
/** A turn pushes sideways just when drivers brake, so a span with this much counts half. */
const TURN_MPS2 = 0.6;
/** Reading per unit of GPS acceleration: 1 but for noise and hills. */
const GAIN = { learned: 0.5, refuted: 0.15 };

const NO_SUMS: Sums = { products: ZERO, evidence: 0 };

function addSums(sums: Sums, added: Sums, memory: number): Sums {
  const kept = memory / (memory + added.evidence);
  return {
    products: addScaled(added.products, sums.products, kept),
    evidence: added.evidence + sums.evidence * kept,
  };
}

/** From 1 on a straight road towards 0 in a turn. */
function straightnessOf(reading: Vector, { forwardMps2, sidewaysMps2 }: Manoeuvre, usual: Means) {
  // Some phones hold their heading through a turn. It still shows as more force than GPS explains.
  const feltMps2 = magnitude(minus(reading, usual.reading));
  const unexplainedMps2 = feltMps2 - Math.abs(forwardMps2 - usual.forwardMps2);
  return 1 / (1 + (Math.max(sidewaysMps2, unexplainedMps2) / TURN_MPS2) ** 2);
}

export function updateFit(fit: MountFit | null, reading: Vector, manoeuvre: Manoeuvre): MountFit {
  const { forwardMps2 } = manoeuvre;
  if (!fit) {
    const means = { reading, forwardMps2 };
    return { spans: 1, fast: means, slow: means, long: means, lasting: NO_SUMS, recent: NO_SUMS };
  }
  const straightness = straightnessOf(reading, manoeuvre, fit.slow);
  const spans = fit.spans + straightness;
  function averaged(means: Means, overSpans: number): Means {
    const share = straightness / Math.min(spans, overSpans);
    return {
      reading: toward(means.reading, reading, share),
      forwardMps2: means.forwardMps2 + (forwardMps2 - means.forwardMps2) * share,
    };
  }
  const fast = averaged(fit.fast, AVERAGED_SPANS.fast);
  const slow = averaged(fit.slow, AVERAGED_SPANS.slow);

  const swingMps2 = fast.forwardMps2 - fit.slow.forwardMps2;
  // No span counts for more than 1, so that one wild speed cannot turn the axis.
  const weight =
    Math.abs(swingMps2) > CLEAR_SWING_MPS2 ? straightness / Math.max(1, swingMps2 ** 2) : 0;
  const added = {
    products: scaled(minus(fast.reading, fit.slow.reading), weight * swingMps2),
    evidence: weight * swingMps2 ** 2,
  };
  return {
    spans,
    fast,
    slow,
    long: averaged(fit.long, AVERAGED_SPANS.long),
    lasting: addSums(fit.lasting, added, MEMORY.lasting),
    recent: addSums(fit.recent, added, MEMORY.recent),
  };
}

const gainAlong = (forward: Vector, { products, evidence }: Sums) =>
  dot(products, forward) / evidence;

/** Null until the readings have followed GPS through a start or a stop. */
export function fittedMount({ lasting, long }: MountFit): Mount | null {
  if (lasting.evidence < ENOUGH_EVIDENCE) return null;
  const gravity = unit(addScaled(long.reading, unit(lasting.products), -long.forwardMps2));
  const forward = unit(across(lasting.products, gravity));
  return gainAlong(forward, lasting) > GAIN.learned ? { gravity, forward } : null;
}

/** Catches a phone turned about the vertical, which gravity cannot show. */
export const refutes = ({ recent }: MountFit, { forward }: Mount) =>
  recent.evidence >= ENOUGH_EVIDENCE && gainAlong(forward, recent) < GAIN.refuted;
