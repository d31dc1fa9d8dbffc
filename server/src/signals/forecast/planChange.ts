import { agree } from './contract.ts';

/** How long a signal plan runs, on average. */
const PLAN_LIFE_MS = 18_000_000;
/** The chance that an outcome unlike any before it falls within 2 s of a given time. */
const BY_LUCK = 0.067;
/** Before any evidence, the chance that a plan's next outcome is unlike its earlier ones. */
const NOVELTY = 0.3;
/** A green this much shorter than all of several before it was cut, as for an ambulance. */
const CUT_BY_MS = 4_000;
const SEVERAL = 3;
/** The controller then takes about this long to recover, and meanwhile strays with this chance. */
const UPSET_MS = 120_000;
const UPSET_CHANCE = 0.3;

export const wasCutShort = (lengthMs: number, pastLengthsMs: readonly number[]) =>
  pastLengthsMs.length >= SEVERAL && lengthMs < Math.min(...pastLengthsMs) - CUT_BY_MS;

/** The chance that a crossing's past does not hold, this long after one of its greens was cut. */
export const upsetChance = (sinceCutMs: number) => (sinceCutMs < UPSET_MS ? UPSET_CHANCE : 0);

/** The chance of a new plan in this time. Plans come round again, so it never passes a half. */
export const changeChance = (overMs: number) => Math.min(0.5, Math.abs(overMs) / PLAN_LIFE_MS);

/** From `planWeights`: the chance that the newest phase began a new plan. Never over a half. */
export function justChangedChance(weights: readonly number[]) {
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.length > 1 ? Math.min(0.5, (weights[0]! - weights[1]!) / total) : 0;
}

/**
 * How much each past phase says of the plan in force, by Bayesian online change-point detection.
 * One outcome unlike all before it unsettles a steady light's past until the next ones confirm or
 * replace it. A light that varies all day keeps its past. All three lists are newest first, and the
 * newest phase weighs 1.
 */
export function planWeights(outcomesMs: readonly number[], starts: readonly number[]) {
  const oldest = outcomesMs.length - 1;
  // One hypothesis for each phase: that the plan in force began with it.
  const chances = outcomesMs.map((_, age) => Number(age === oldest));
  const novelties = outcomesMs.map(() => NOVELTY);
  let total = 1;
  for (let age = oldest - 1; age >= 0; age -= 1) {
    const change = changeChance(starts[age]! - starts[age + 1]!);
    const goesOn = (1 - change) / total;
    total = chances[age] = change * BY_LUCK;
    for (let first = age + 1, alike = 0; first <= oldest; first += 1) {
      if (agree(outcomesMs[first]!, outcomesMs[age]!)) alike += 1;
      const seen = first - age;
      const novel = novelties[first]! / (seen + 1);
      total += chances[first]! *= goesOn * (((1 - novel) * alike) / seen + novel * BY_LUCK);
      if (alike === 0) novelties[first]! += 1;
    }
  }

  // Each hypothesis shares its chance among the phases of its plan.
  const weights = chances.map((chance, first) => chance / (first + 1));
  for (let age = oldest - 1; age >= 0; age -= 1) weights[age]! += weights[age + 1]!;
  return weights.map((weight) => weight / weights[0]!);
}
