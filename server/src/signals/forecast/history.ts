import { z } from 'zod';

export const PHASES_KEPT = 60;
const MOMENTS_KEPT = 512;
const TICK_MS = 100;
const ABSENT = -32_768;
/** A moment's row: its setting, how long it lasted, and the ticks from each mark to the phase's end. */
const SETTING = 0;
const LASTED = 1;
const COLUMN = { from: 2, minEnd: 3, maxEnd: 4 };
const ROW = 5;

/** A stretch of a phase over which the crossing's greens and the feed's window stood still. */
export interface Moment {
  /** A 15-bit digest of which groups show green, and of whether the window is tight. */
  setting: number;
  from: number;
  minEnd: number | null;
  maxEnd: number | null;
}

export type PastMoment = Moment & { until: number };

/** The times of a moment that the end of its phase is measured from. */
export type Mark = keyof typeof COLUMN;

const toTicks = (ms: number) =>
  Math.abs(ms) < -ABSENT * TICK_MS - TICK_MS ? ms / TICK_MS : ABSENT;

export const savedHistorySchema = z.object({
  phases: z.array(z.tuple([z.number(), z.number().positive()])).max(PHASES_KEPT),
  moments: z
    .base64()
    .transform((text) => Uint8Array.from(Buffer.from(text, 'base64')))
    .refine(({ length }) => length % (2 * ROW) === 0 && length <= 2 * ROW * MOMENTS_KEPT, {
      error: 'not a table of moments',
    })
    .transform(({ buffer }) => new Int16Array(buffer)),
});

/** The latest whole phases of one colour of one group, newest first. */
export class History {
  readonly starts: number[];
  readonly lengths: number[];
  /** Packed, since a city holds millions of rows. */
  private moments: Int16Array;

  constructor(saved?: z.output<typeof savedHistorySchema>) {
    this.starts = saved?.phases.map(([start]) => start) ?? [];
    this.lengths = saved?.phases.map(([, length]) => length) ?? [];
    this.moments = saved?.moments ?? new Int16Array();
  }

  add(start: number, end: number, moments: readonly PastMoment[]) {
    this.starts.unshift(start);
    this.lengths.unshift(end - start);
    this.starts.splice(PHASES_KEPT);
    this.lengths.splice(PHASES_KEPT);

    const toEnd = (mark: number | null) => (mark === null ? ABSENT : toTicks(end - mark));
    const rows = moments
      .flatMap(({ setting, from, until, minEnd, maxEnd }) => [
        setting,
        toTicks(until - from),
        ...[from, minEnd, maxEnd].map(toEnd),
      ])
      .map(Math.round);
    const table = new Int16Array(Math.min(rows.length + this.moments.length, ROW * MOMENTS_KEPT));
    table.set(rows);
    table.set(this.moments.subarray(0, table.length - rows.length), rows.length);
    this.moments = table;
  }

  /** Visits the latest moments of this setting that had the mark. Times are milliseconds. */
  recall(setting: number, mark: Mark, visit: (toEnd: number, lasted: number, age: number) => void) {
    const { moments } = this;
    const column = COLUMN[mark];
    for (let row = 0, age = 0; row < moments.length && age < PHASES_KEPT; row += ROW) {
      if (moments[row + SETTING] !== setting || moments[row + column] === ABSENT) continue;
      visit(moments[row + column]! * TICK_MS, moments[row + LASTED]! * TICK_MS, age++);
    }
  }

  save(): z.input<typeof savedHistorySchema> {
    return {
      phases: this.starts.map((start, index) => [start, this.lengths[index]!]),
      moments: Buffer.from(this.moments.buffer).toString('base64'),
    };
  }
}
