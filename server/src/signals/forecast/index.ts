import { z } from 'zod';
import { LEARNED_CLUES } from './clues.ts';
import { NO_TIMING, type CrossingForecast, type ForecastScore } from './contract.ts';
import { GroupForecast, savedGroupSchema } from './groupForecast.ts';
import { sumScores } from './scorer.ts';
import { savedTrustSchema, Trust } from './trust.ts';

export type * from './contract.ts';
export { GroupScorer, sumScores } from './scorer.ts';

/** After this long unheard, a crossing may well be on another plan. */
const LONG_SILENCE_MS = 15 * 60_000;
/** The largest prime of 14 bits. */
const STAGES = 16_381;
const FORMAT = 1;

const savedSchema = z.object({
  format: z.literal(FORMAT),
  heardAt: z.number(),
  trust: savedTrustSchema,
  groups: z.array(savedGroupSchema),
});

function load(saved: unknown) {
  const result = savedSchema.safeParse(saved);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
  const where = path.length > 0 ? ` at ${path.join('.')}` : '';
  throw new Error(`The saved forecast is damaged${where}: ${message}`);
}

/** A digest of which groups show green. */
function stageOf(groups: Iterable<GroupForecast>) {
  let digest = 0;
  for (const { stageCode } of groups) {
    if (stageCode !== 0) digest = (digest * 521 + stageCode) % STAGES;
  }
  return digest;
}

/** Throws if `saved` is not what `save` gave. */
export function createForecast(saved?: unknown): CrossingForecast {
  const learned = saved === undefined ? undefined : load(saved);
  const groups = new Map<number, GroupForecast>();
  const trust = new Trust(() => groups.keys(), learned?.trust);
  let heardAt = learned?.heardAt ?? 0;

  function noteScore(at: number, { shown, right }: Pick<ForecastScore, 'shown' | 'right'>) {
    trust.noteCountdowns(at, shown, right);
  }

  function addGroup(signalGroup: number, savedGroup?: z.output<typeof savedGroupSchema>) {
    const group = new GroupForecast(signalGroup, trust, noteScore, savedGroup);
    groups.set(signalGroup, group);
    return group;
  }

  for (const group of learned?.groups ?? []) addGroup(group.signalGroup, group);

  return {
    observe(at, readings) {
      if (Math.abs(at - heardAt) > LONG_SILENCE_MS) {
        for (const clue of LEARNED_CLUES) trust.doubt(clue);
      }
      for (const reading of readings) {
        const group = groups.get(reading.signalGroup) ?? addGroup(reading.signalGroup);
        group.read(reading, at, heardAt);
      }
      const stage = stageOf(groups.values());
      for (const group of groups.values()) group.advance(at, heardAt, stage);
      heardAt = at;
    },
    timing: (signalGroup, at) => groups.get(signalGroup)?.timing(at) ?? NO_TIMING,
    score: () => sumScores([...groups.values()].map(({ scorer }) => scorer.score())),
    save: (): z.input<typeof savedSchema> => ({
      format: FORMAT,
      heardAt,
      trust: trust.save(),
      groups: [...groups.values()].map((group) => group.save()),
    }),
  };
}
