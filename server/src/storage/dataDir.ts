import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import type { Log } from '../log.ts';
import { lockFolder } from './folderLock.ts';
import { linesFile } from './linesFile.ts';

const SAVE_EVERY_MS = 60_000;

const learnedSchema = z.object({ crossingId: z.string(), learned: z.unknown() });

/** What a signal source has that is worth keeping over a restart. */
interface Keepable {
  /** MAP messages, as JSON. */
  maps(): Iterable<string>;
  restoreMap(message: unknown): void;
  learning(): Iterable<z.infer<typeof learnedSchema>>;
  resume(crossingId: string, learned: unknown): void;
}

/** Makes the folder if need be, locks it, and gives the lock's release. */
async function claim(folder: string, log: Log) {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new Error(`DATA_DIR ${folder} cannot be written: ${(error as Error).message}`);
  }
  const release = await lockFolder(folder).catch(({ message }: Error) => {
    log.warn(`DATA_DIR ${folder} cannot be locked, so let no other server use it: ${message}`);
    return async () => {};
  });
  if (release) return release;
  throw new Error(
    `DATA_DIR ${folder} is in use by another server, whose data this one would overwrite. Give each server its own.`,
  );
}

/** Restores the crossings and the forecast's learning from `folder`, and keeps them saved there. */
export async function keepInDataDir(folder: string, source: Keepable, log: Log) {
  const release = await claim(folder, log);

  function* learning() {
    for (const crossing of source.learning()) yield JSON.stringify(crossing);
  }
  const crossings = linesFile(path.join(folder, 'crossings.jsonl'), () => source.maps(), log);
  const forecasts = linesFile(path.join(folder, 'forecast.jsonl'), learning, log);
  const fault = () => crossings.fault() ?? forecasts.fault();

  await crossings.load((message) => source.restoreMap(message));
  await forecasts.load((line) => {
    const { crossingId, learned } = learnedSchema.parse(line);
    source.resume(crossingId, learned);
  });

  const timer = setInterval(() => {
    void forecasts.save();
    if (crossings.fault()) void crossings.save();
  }, SAVE_EVERY_MS).unref();

  return {
    saveCrossings: crossings.save,
    /** Why the latest save failed, or null. */
    fault,
    /** Saves once more, and throws if that fails. */
    async close() {
      clearInterval(timer);
      await Promise.all([crossings.save(), forecasts.save()]);
      await release();
      if (fault()) throw new Error(`DATA_DIR ${folder}: ${fault()}`);
    },
  };
}
