import { z } from 'zod';
import type { PastInterval } from './intervals.ts';
import { planWeights } from './planChange.ts';

const PHASES_KEPT = 60;
const INTERVALS_KEPT = 512;
const TICK_MS = 100;
const ABSENT = -32_768;
/** An interval's row: its phase's age, its stage, whether it was tight, then its times in ticks. */
const [AGE, STAGE, TIGHT, START, END, MIN_END, MAX_END, LIKELY_END] = [0, 1, 2, 3, 4, 5, 6, 7];
const COLUMNS = 8;

/** Rows of 16-bit numbers, saved in base64. */
export const tableSchema = (columns: number) =>
  z
    .base64()
    .transform((text) => Uint8Array.from(Buffer.from(text, 'base64')))
    .refine(({ length }) => length % (2 * columns) === 0, { error: 'not a whole number of rows' })
    .transform(({ buffer }) => new Int16Array(buffer));

/** Each is a start and a length. */
export const savedPhasesSchema = z.array(z.tuple([z.number(), z.number().positive()]));

export const savedHistorySchema = z.object({
  phases: savedPhasesSchema,
  intervals: tableSchema(COLUMNS),
});

/** Its times count from the end of its phase. */
export type RecalledInterval = PastInterval & { age: number };

/** The latest whole phases of one colour of one group, by age: the newest is 0. */
export class History {
  readonly starts: number[];
  readonly lengths: number[];
  /** Packed, since a city holds millions of rows. */
  private table: Int16Array;
  private weighed: number[] | null = null;

  constructor(saved?: z.output<typeof savedHistorySchema>) {
    const phases = saved?.phases.slice(0, PHASES_KEPT) ?? [];
    this.starts = phases.map(([start]) => start);
    this.lengths = phases.map(([, length]) => length);
    this.table = saved?.intervals ?? new Int16Array();
  }

  endOf(age: number) {
    return this.starts[age]! + this.lengths[age]!;
  }

  /** How much each phase's length says of the plan in force. */
  weights() {
    return (this.weighed ??= planWeights(this.lengths, this.starts));
  }

  add(start: number, end: number, intervals: readonly PastInterval[]) {
    this.weighed = null;
    this.starts.unshift(start);
    this.lengths.unshift(end - start);
    this.starts.splice(PHASES_KEPT);
    this.lengths.splice(PHASES_KEPT);

    const ticks = (time: number | null) => {
      const count = time === null ? ABSENT : Math.round((time - end) / TICK_MS);
      return Math.abs(count) < -ABSENT ? count : ABSENT;
    };
    const rows = intervals.flatMap((interval) => {
      const { stage, tight, start, end, minEnd, maxEnd, likelyEnd } = interval;
      return [0, stage, Number(tight), ...[start, end, minEnd, maxEnd, likelyEnd].map(ticks)];
    });
    let kept = Math.min(this.table.length, INTERVALS_KEPT * COLUMNS - rows.length);
    while (kept > 0 && this.table[kept - COLUMNS + AGE]! >= PHASES_KEPT - 1) kept -= COLUMNS;
    const table = new Int16Array(rows.length + kept);
    table.set(rows);
    table.set(this.table.subarray(0, kept), rows.length);
    for (let row = rows.length; row < table.length; row += COLUMNS) table[row + AGE]! += 1;
    this.table = table;
  }

  intervalsIn(stage: number) {
    return this.intervals((row) => this.table[row + STAGE] === stage);
  }

  intervalsTimedByFeed() {
    const { table } = this;
    return this.intervals(
      (row) =>
        table[row + MIN_END] !== ABSENT ||
        table[row + MAX_END] !== ABSENT ||
        table[row + LIKELY_END] !== ABSENT,
    );
  }

  /** Newest first. */
  private intervals(isWanted: (row: number) => boolean) {
    const { table } = this;
    const ms = (cell: number) => (table[cell] === ABSENT ? null : table[cell]! * TICK_MS);
    const found: RecalledInterval[] = [];
    for (let row = 0; row < table.length; row += COLUMNS) {
      if (!isWanted(row)) continue;
      const age = table[row + AGE]!;
      if (this.starts[age] === undefined) continue;
      found.push({
        age,
        stage: table[row + STAGE]!,
        tight: table[row + TIGHT] === 1,
        start: ms(row + START),
        end: table[row + END]! * TICK_MS,
        minEnd: ms(row + MIN_END),
        maxEnd: ms(row + MAX_END),
        likelyEnd: ms(row + LIKELY_END),
      });
    }
    return found;
  }

  save(): z.input<typeof savedHistorySchema> {
    return {
      phases: this.starts.map((start, age) => [start, this.lengths[age]!]),
      intervals: Buffer.from(this.table.buffer).toString('base64'),
    };
  }
}
