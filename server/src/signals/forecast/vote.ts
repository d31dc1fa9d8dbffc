import { RIGHT_WITHIN_MS, type Estimate } from './accuracy.ts';

/** Precedents this close to one another agree. Short of the full span, to leave room for jitter. */
const AGREE_MS = 2 * RIGHT_WITHIN_MS - 400;
/** Makes two or three precedents worth less than their share, and four enough. */
const SMALL_SAMPLE_WEIGHT = 1.5;
/** The odds, before any evidence, that a fixed plan was replaced at a given phase. */
const NEW_PLAN_ODDS = 0.004;
/** The weight that an outcome is given in older phases which never had it. */
const NOVEL_WEIGHT = 0.2;

/** What one past phase suggests. Newer ones weigh more. */
export interface Precedent {
  time: number;
  weight: number;
}

interface Caution {
  /** The weight kept for an outcome that has never been seen. */
  unseen: number;
  /** How many times over an outcome earlier than the answer counts against it. */
  earlyCost: number;
}

function weightOf(precedents: readonly Precedent[], from = -Infinity, to = Infinity) {
  let sum = 0;
  for (const { time, weight } of precedents) if (time >= from && time <= to) sum += weight;
  return sum;
}

const weightNear = (precedents: readonly Precedent[], time: number) =>
  weightOf(precedents, time - RIGHT_WITHIN_MS, time + RIGHT_WITHIN_MS);

/** The weighted mean, moved as little as will leave every member right. */
function centre(members: readonly Precedent[]) {
  const origin = members[0]!.time;
  let sum = 0;
  let earliest = origin;
  let latest = origin;
  for (const { time, weight } of members) {
    sum += (time - origin) * weight;
    earliest = Math.min(earliest, time);
    latest = Math.max(latest, time);
  }
  const mean = origin + sum / weightOf(members);
  return Math.min(Math.max(mean, latest - AGREE_MS / 2), earliest + AGREE_MS / 2);
}

function heaviestCluster(precedents: readonly Precedent[]) {
  const sorted = precedents.toSorted((a, b) => a.time - b.time);
  let best = { from: 0, to: 0, weight: 0 };
  for (let from = 0, to = 0, weight = 0; to < sorted.length; to += 1) {
    weight += sorted[to]!.weight;
    while (sorted[to]!.time - sorted[from]!.time > AGREE_MS) weight -= sorted[from++]!.weight;
    if (weight > best.weight) best = { from, to, weight };
  }
  return sorted.slice(best.from, best.to + 1);
}

/** The newest precedents, as far back as they all agree. */
function latestStreak(precedents: readonly Precedent[]) {
  let earliest = Infinity;
  let latest = -Infinity;
  const length = precedents.findIndex(({ time }) => {
    earliest = Math.min(earliest, time);
    latest = Math.max(latest, time);
    return latest - earliest > AGREE_MS;
  });
  return length < 0 ? precedents : precedents.slice(0, length);
}

function support(precedents: readonly Precedent[], time: number, { unseen, earlyCost }: Caution) {
  const early = weightOf(precedents, -Infinity, time - RIGHT_WITHIN_MS - 1);
  const against = unseen + SMALL_SAMPLE_WEIGHT / precedents.length + early * (earlyCost - 1);
  return weightNear(precedents, time) / (weightOf(precedents) + against);
}

/** The chance that a streak of `length` phases at `time` comes from a new plan and not from luck. */
function newPlanChance(older: readonly Precedent[], time: number, length: number, usual: number) {
  const total = weightOf(older) + 2 * NOVEL_WEIGHT;
  const byLuck = ((weightNear(older, time) + NOVEL_WEIGHT) / total) ** length;
  // A light that follows the traffic has streaks all day, and seldom takes up a fixed plan.
  const regularity = Math.max(0.2, weightNear(older, usual) / total);
  const odds = NEW_PLAN_ODDS * regularity ** 8;
  return odds / (odds + byLuck);
}

/**
 * The time that most precedents, given newest first, agree on. A streak that the older ones cannot
 * explain may be a new plan, so it first unsettles the old answer and then replaces it.
 */
export function vote(precedents: readonly Precedent[], caution: Caution): Estimate | null {
  if (precedents.length === 0) return null;
  const streak = latestStreak(precedents);
  const recent = centre(streak);
  if (streak === precedents) return { time: recent, chance: support(streak, recent, caution) };

  const older = precedents.slice(streak.length);
  const usual = centre(heaviestCluster(streak.length > 2 ? older : precedents));
  const newPlan = newPlanChance(older, recent, streak.length, usual);
  const estimate = (time: number) => ({
    time,
    chance:
      newPlan * support(streak, time, caution) + (1 - newPlan) * support(precedents, time, caution),
  });
  const [asUsual, asOfLate] = [estimate(usual), estimate(recent)];
  return asOfLate.chance > asUsual.chance ? asOfLate : asUsual;
}
