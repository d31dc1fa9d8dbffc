import { z } from 'zod';

/** What a reader makes of one answer from a source. */
export interface Reading<Content> {
  content: Content;
  /** The source's own time in epoch milliseconds, or null where it gives none. */
  updatedAt: number | null;
  /** Why each bad row was left out. */
  skipped: string[];
  /** Why it is not a whole copy. It then replaces none that is. */
  fault?: string;
  /** What the fault cost has been filled in from the last copy, so this one can replace it. */
  patched?: boolean;
}

const toNumber = (value: unknown) =>
  typeof value === 'string' && value.trim() !== '' ? Number(value) : value;

/** A number, also where it comes in quotes. */
export const figure = (schema: z.ZodNumber = z.number()) => z.preprocess(toNumber, schema);

export function describeIssue({ issues: [issue] }: z.ZodError) {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

export function parseJson<Value>(text: string, schema: z.ZodType<Value>, expected: string) {
  if (text.trim() === '') throw new Error('it is empty');
  const result = schema.safeParse(JSON.parse(text));
  if (!result.success) throw new Error(`it is not ${expected} (${describeIssue(result.error)})`);
  return result.data;
}

/** Skips bad rows. When all are bad the format has changed, which must not pass for no rows. */
export function rowReader<Row>(schema: z.ZodType<Row>, noun: string) {
  const skipped: string[] = [];
  let count = 0;
  return {
    read(row: unknown) {
      count += 1;
      const { data, error } = schema.safeParse(row);
      if (error) skipped.push(`${noun} ${count}: ${describeIssue(error)}`);
      return data;
    },
    finish() {
      if (count > 0 && skipped.length === count) {
        throw new Error(`no ${noun} can be read (${skipped[0]})`);
      }
      return skipped;
    },
  };
}

export function readRows<Row>(given: readonly unknown[], schema: z.ZodType<Row>, noun = 'row') {
  const reader = rowReader(schema, noun);
  const rows = given.map(reader.read).filter((row) => row !== undefined);
  return { rows, skipped: reader.finish() };
}

/** A few bad rows are skipped. When most are bad, the rest must not pass for the whole list. */
export const faultIfMost = (bad: readonly string[], rowCount: number) =>
  bad.length > rowCount / 2
    ? `${bad.length} of ${rowCount} rows cannot be used (${bad[0]})`
    : undefined;

export function newestTime(times: readonly (number | null)[]) {
  const known = times.filter((time) => time !== null);
  return known.length > 0 ? known.reduce((a, b) => Math.max(a, b)) : null;
}

export const toInstant = (epochMs: number) => new Date(epochMs).toISOString();

export function firstOfEach<Item>(items: readonly Item[], keyOf: (item: Item) => string) {
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}
