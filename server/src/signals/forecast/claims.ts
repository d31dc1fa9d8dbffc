import { RIGHT_WITHIN_MS, type Colour, type Estimate } from './accuracy.ts';
import type { Clue } from './clues.ts';
import type { Ending } from './phaseWatch.ts';
import { kindOf, type Trust } from './trust.ts';

/** From this chance, an estimate is a claim that its clue is judged on, whether shown or not. */
const CLAIM_CHANCE = 0.7;
/** A claim has its full weight once it has stood this long, and a third of it at once. */
const FULL_WEIGHT_MS = 2_000;

interface Claim {
  time: number;
  since: number;
  until: number;
}

/** What each clue has said about the end of one run. Each claim is reported to `trust`. */
export class Claims {
  private readonly open = new Map<number, Claim>();

  constructor(
    private readonly trust: Trust,
    private readonly colour: Colour,
    private readonly group: number,
  ) {}

  /** Notes a clue's estimate, and gives it back with the chance that the clue's record allows. */
  weigh(clue: Clue, { time, chance }: Estimate, at: number): Estimate {
    const kind = kindOf(clue, time - at, chance);
    if (chance >= CLAIM_CHANCE) {
      const claim = this.open.get(kind);
      if (claim && Math.abs(claim.time - time) <= RIGHT_WITHIN_MS) claim.until = at;
      else {
        if (claim) this.judge(kind, claim, false);
        this.open.set(kind, { time, since: at, until: at });
      }
    }
    return { time, chance: this.trust.temper(chance, kind, this.colour, this.group) };
  }

  /** The chance that a tight window from this feed would be given. */
  get feedTrust() {
    return this.trust.temper(1, kindOf('tight', Infinity), this.colour, this.group);
  }

  failOverdue(at: number) {
    this.open.forEach((claim, kind) => {
      if (at > claim.time + RIGHT_WITHIN_MS) this.judge(kind, claim, false);
    });
  }

  settle({ after, by, timed }: Ending) {
    const earliest = (timed ? by : after) - RIGHT_WITHIN_MS;
    const isRight = ({ time }: Claim) => time >= earliest && time <= by + RIGHT_WITHIN_MS;
    // Failures go last, so that a claim made at the last second cannot lift the doubt they raise.
    for (const [kind, claim] of this.open) if (isRight(claim)) this.judge(kind, claim, true);
    for (const [kind, claim] of this.open) this.judge(kind, claim, false);
  }

  private judge(kind: number, { since, until }: Claim, wasRight: boolean) {
    this.open.delete(kind);
    const weight = Math.min(1, (1 + (2 * (until - since)) / FULL_WEIGHT_MS) / 3);
    this.trust.judge(kind, this.colour, this.group, wasRight, weight);
  }
}
