import { z } from 'zod';
import type { Colour } from './contract.ts';
import { format1HistorySchema } from './format1.ts';
import { History, savedHistorySchema } from './history.ts';

const FORMAT = 2;

/** All that is kept of a signal group from one run to the next. The rest is worked out from it. */
export interface LearnedGroup {
  signalGroup: number;
  /** The length of its red with amber. */
  preGreenMs: number;
  histories: Record<Colour, History>;
}

export const unlearnedGroup = (signalGroup: number): LearnedGroup => ({
  signalGroup,
  preGreenMs: 0,
  histories: { green: new History(), amber: new History(), red: new History() },
});

function formatSchema<Format extends number>(format: Format, history: z.ZodType<History>) {
  const group = z
    .object({
      signalGroup: z.int(),
      preGreenMs: z.number().nonnegative(),
      green: history,
      amber: history,
      red: history,
    })
    .transform(({ signalGroup, preGreenMs, ...histories }) => ({
      signalGroup,
      preGreenMs,
      histories,
    }));
  return z.object({ format: z.literal(format), groups: z.array(group) });
}

const savedSchema = z.discriminatedUnion('format', [
  formatSchema(1, format1HistorySchema),
  formatSchema(
    FORMAT,
    savedHistorySchema.transform((saved) => new History(saved)),
  ),
]);

export function loadGroups(saved: unknown): LearnedGroup[] {
  const result = savedSchema.safeParse(saved);
  if (result.success) return result.data.groups;
  const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
  const where = path.length > 0 ? ` at ${path.join('.')}` : '';
  throw new Error(`The saved forecast is damaged${where}: ${message}`);
}

export const saveGroups = (groups: readonly LearnedGroup[]) => ({
  format: FORMAT,
  groups: groups.map(({ histories: { green, amber, red }, ...group }) => ({
    ...group,
    green: green.save(),
    amber: amber.save(),
    red: red.save(),
  })),
});
