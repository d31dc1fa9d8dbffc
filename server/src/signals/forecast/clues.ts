import { RIGHT_WITHIN_MS, type Estimate } from './accuracy.ts';
import { PHASES_KEPT, type History, type Mark, type Moment } from './history.ts';
import type { Run } from './phaseWatch.ts';
import { vote, type Precedent } from './vote.ts';

/** A clue is one way to tell when a phase will end. These two are the feed's own word. */
const FEED_CLUES = ['tight', 'likely'] as const;
const PHASE_CLUES = ['length', 'cycle'] as const;
export const MOMENT_CLUES = ['from', 'minEnd', 'maxEnd'] as const satisfies Mark[];
export const LEARNED_CLUES = [...PHASE_CLUES, ...MOMENT_CLUES];
export const CLUES = [...FEED_CLUES, ...LEARNED_CLUES];

export type Clue = (typeof CLUES)[number];
export type LearnedClue = (typeof LEARNED_CLUES)[number];

/** A green that ends early is the dangerous error. */
const EARLY_GREEN_COST = 5;
/** Messages arrive a little early or late. */
const JITTER_MS = 300;

const STANDS_MS = 1_500;
/** A weak vote seldom turns sure, so it stands for longer. */
const WEAK_CHANCE = 0.5;
const WEAK_STANDS_MS = 8_000;

function poll(fade: number, unseen: number) {
  const plain = { unseen, earlyCost: 1 };
  return {
    weights: Array.from({ length: PHASES_KEPT }, (_, age) => fade ** age),
    caution: { green: { unseen, earlyCost: EARLY_GREEN_COST }, amber: plain, red: plain },
  };
}

export const WHOLE_PHASES = poll(0.96, 0.4);
/** A cycle has many moments, so some agree by luck: they need a longer and a better record. */
const MOMENTS = poll(0.99, 1.5);
/** Here the past has only to confirm what the feed says. */
const TIGHT_MOMENTS = poll(0.95, 0);

/** The length of the controller's cycle, and how many greens the group has in it. */
export interface Period {
  ms: number;
  turns: number;
}

export interface Situation {
  run: Run;
  moment: Moment | null;
  tight: boolean;
  history: History;
  period: Period | null;
}

/** A clue's vote. It stands until the clock passes `until`, or the earliest end passes `soonest`. */
export interface Opinion {
  estimate: Estimate | null;
  precedents: number;
  until: number;
  soonest: number;
}

/** Offers an end that a past phase suggests. The present phase rules it out by outlasting `until`. */
type Suggest = (end: number, until: number, age: number) => void;

function suggestEnds(clue: LearnedClue, situation: Situation, suggest: Suggest) {
  const { run, moment, tight, history, period } = situation;
  if (clue === 'length') {
    if (!run.timed) return;
    history.lengths.forEach((length, age) => {
      suggest(run.firstSeen + length, run.firstSeen + length, age);
    });
  } else if (clue === 'cycle') {
    if (period === null) return;
    const wholeCycles = run.timed ? Math.round : Math.floor;
    history.starts.forEach((start, age) => {
      const shift = wholeCycles((run.firstSeen - start) / period.ms) * period.ms;
      if (period.turns > 1 && Math.abs(start + shift - run.firstSeen) > RIGHT_WITHIN_MS) return;
      const end = start + history.lengths[age]! + shift;
      suggest(end, end, Math.floor(age / period.turns));
    });
  } else {
    const mark = moment?.[clue] ?? null;
    // A tight window has one mark, not two.
    if (moment === null || mark === null || (clue === 'maxEnd' && tight)) return;
    history.recall(moment.setting, clue, (toEnd, lasted, age) => {
      suggest(mark + toEnd, moment.from + lasted, age);
    });
  }
}

function pollFor(clue: LearnedClue, { tight }: Situation) {
  if (clue === 'length' || clue === 'cycle') return WHOLE_PHASES;
  return clue === 'minEnd' && tight ? TIGHT_MOMENTS : MOMENTS;
}

/** Polls the precedents that the present phase has not ruled out, and that end from `notBefore`. */
export function consult(
  clue: LearnedClue,
  situation: Situation,
  at: number,
  notBefore: number,
): Opinion {
  const { weights, caution } = pollFor(clue, situation);
  const precedents: Precedent[] = [];
  let until = Infinity;
  let soonest = Infinity;
  suggestEnds(clue, situation, (time, ruledOutAt, age) => {
    if (at > ruledOutAt + JITTER_MS || time < notBefore) return;
    precedents.push({ time, weight: weights[age]! });
    until = Math.min(until, ruledOutAt + JITTER_MS);
    soonest = Math.min(soonest, time);
  });
  const estimate = vote(precedents, caution[situation.run.colour]);
  if (estimate) {
    // Voting is most of the work, so a vote is not taken again for each precedent ruled out.
    const standsMs = estimate.chance < WEAK_CHANCE ? WEAK_STANDS_MS : STANDS_MS;
    const nearlyDue = estimate.time - RIGHT_WITHIN_MS;
    until = Math.max(until, Math.min(at + standsMs, nearlyDue));
    soonest = Math.max(soonest, Math.min(soonest + standsMs, nearlyDue));
  }
  return { estimate, precedents: precedents.length, until, soonest };
}
