import { z } from 'zod';
import { COLOURS, type Colour } from './accuracy.ts';
import { CLUES, MOMENT_CLUES, type Clue } from './clues.ts';

/** A clue may be good in a phase's last seconds and poor before them. */
const NEAR_MS = 5_000;
/** A claim from this chance up is bold: its failure is a surprise, and not just bad luck. */
const BOLD_CHANCE = 0.93;
/** Each clue has a tally for each colour and each kind of claim: near or far, bold or fair. */
const [FAR, FAIR, KINDS] = [1, 2, 4];
const TALLIES = COLOURS.length * CLUES.length * KINDS;
const TALLY_FADE = 0.99;

/** Claims credited before any is judged. The feed's likely time must earn its trust. */
const HEAD_START = {
  bold: { right: 2, wrong: 0.1 },
  fair: { right: 4, wrong: 0.5 },
  likely: { right: 0, wrong: 1 },
};
/** What is left of a clue's chance while it is in doubt. */
const DOUBT = 0.5;
/** A claim that was taken back at once weighs less than this, and raises no doubt. */
const DOUBTING_WEIGHT = 0.6;

/** Below this share of right countdowns, the crossing gives up its longer shots. */
const GOAL = 0.95;
const RECORD_MEMORY_MS = 2 * 60 * 60_000;

/** Numbers a clue's kind of claim. */
export const kindOf = (clue: Clue, leadMs: number, chance = 1) =>
  KINDS * CLUES.indexOf(clue) + (leadMs < NEAR_MS ? 0 : FAR) + (chance < BOLD_CHANCE ? FAIR : 0);

const clueOf = (kind: number) => CLUES[Math.floor(kind / KINDS)]!;
const tallyOf = (kind: number, colour: Colour) => COLOURS.length * kind + COLOURS.indexOf(colour);
/** Doubt covers a clue's bold and fair claims alike. */
const boldKind = (kind: number) => kind & ~FAIR;

const count = z.number().nonnegative();
export const savedTrustSchema = z.object({
  right: z.array(count).length(TALLIES),
  wrong: z.array(count).length(TALLIES),
  doubted: z.array(z.tuple([z.int(), z.array(z.int())])),
  record: z.object({ at: z.number(), surplus: z.number() }),
});

/** How each clue's claims, and the countdowns shown, have turned out at one crossing. */
export class Trust {
  private readonly right: number[];
  private readonly wrong: number[];
  /** By bold kind: the groups at which it has not been right since its clue last failed. */
  private readonly doubted: Map<number, Set<number>>;
  /** Recent right countdowns, less those that `GOAL` asks for. */
  private record: { at: number; surplus: number };

  constructor(
    private readonly groups: () => Iterable<number>,
    saved?: z.output<typeof savedTrustSchema>,
  ) {
    this.right = saved?.right ?? new Array<number>(TALLIES).fill(0);
    this.wrong = saved?.wrong ?? new Array<number>(TALLIES).fill(0);
    this.doubted = new Map(saved?.doubted.map(([kind, groups]) => [kind, new Set(groups)]));
    this.record = saved?.record ?? { at: 0, surplus: 0 };
  }

  /** What a claim's own `chance` is worth, given how its kind has done. */
  temper(chance: number, kind: number, colour: Colour, group: number) {
    const clue = clueOf(kind);
    const start = HEAD_START[clue === 'likely' ? clue : kind & FAIR ? 'fair' : 'bold'];
    const tally = tallyOf(kind, colour);
    const right = this.right[tally]! + start.right;
    const rate = right / (right + this.wrong[tally]! + start.wrong);
    const doubted = colour !== 'amber' && this.doubted.get(boldKind(kind))?.has(group);
    // An actuated crossing offers so many long shots that they could sink the whole record.
    const rationed = this.record.surplus < 0 && (MOMENT_CLUES as readonly Clue[]).includes(clue);
    return Math.min(rationed ? chance * chance : chance, doubted ? rate * DOUBT : rate);
  }

  /** `weight`, up to 1, is for how long the claim stood. */
  judge(kind: number, colour: Colour, group: number, wasRight: boolean, weight: number) {
    const tally = tallyOf(kind, colour);
    const kept = TALLY_FADE ** weight;
    this.right[tally] = this.right[tally]! * kept + (wasRight ? weight : 0);
    this.wrong[tally] = this.wrong[tally]! * kept + (wasRight ? 0 : weight);
    // Amber is the same under any plan, so it proves nothing.
    if (colour === 'amber') return;
    if (wasRight) this.doubted.get(boldKind(kind))?.delete(group);
    else if (kind === boldKind(kind) && weight >= DOUBTING_WEIGHT) this.doubt(clueOf(kind));
  }

  /** A new plan or a bus upsets the whole crossing, so every group must see the clue work again. */
  doubt(clue: Clue) {
    // Under a fixed plan, the time since a stage began only repeats what the length said.
    if (clue === 'length') this.doubt('from');
    for (const leadMs of [0, NEAR_MS])
      this.doubted.set(kindOf(clue, leadMs), new Set(this.groups()));
  }

  noteCountdowns(at: number, shown: number, right: number) {
    const kept = Math.exp(-Math.abs(at - this.record.at) / RECORD_MEMORY_MS);
    this.record = { at, surplus: this.record.surplus * kept + right - GOAL * shown };
  }

  save(): z.input<typeof savedTrustSchema> {
    return {
      right: [...this.right],
      wrong: [...this.wrong],
      doubted: [...this.doubted].map(([kind, groups]) => [kind, [...groups]]),
      record: this.record,
    };
  }
}
