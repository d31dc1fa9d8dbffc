import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import type { Log } from '../log.ts';
import type { BoardSource } from '../signals/boardSource.ts';
import { linesFile } from './linesFile.ts';

const SAVE_LEARNING_EVERY_MS = 60_000;

const learnedSchema = z.object({ crossingId: z.string(), learned: z.unknown() });

/** Restores the crossings and the forecast's learning from `folder`, and keeps them saved there. */
export async function keepInDataDir(folder: string, source: BoardSource, log: Log) {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new Error(`DATA_DIR ${folder} cannot be written: ${(error as Error).message}`);
  }

  const { board } = source;
  function* learning() {
    for (const [crossingId, { forecast }] of board.watches) {
      // Without a MAP it may be a stray id, which must not pile up from run to run.
      if (!board.layouts.byId.has(crossingId)) continue;
      yield JSON.stringify({ crossingId, learned: forecast.save() });
    }
  }
  const crossings = linesFile(
    path.join(folder, 'crossings.jsonl'),
    () => board.layouts.messages(),
    log,
  );
  const forecasts = linesFile(path.join(folder, 'forecast.jsonl'), learning, log);

  await crossings.load((message) => source.restoreMap(message));
  await forecasts.load((line) => {
    const { crossingId, learned } = learnedSchema.parse(line);
    board.resume(crossingId, learned);
  });

  const timer = setInterval(forecasts.save, SAVE_LEARNING_EVERY_MS);
  return {
    saveCrossings: crossings.save,
    async close() {
      clearInterval(timer);
      await Promise.all([crossings.save(), forecasts.save()]);
    },
  };
}
