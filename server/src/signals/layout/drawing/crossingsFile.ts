import { unwatchFile, watchFile } from 'node:fs';
import { readFeatureFile } from '../../../input/featureFile.ts';
import { inTurns } from '../../../inTurns.ts';
import type { Log } from '../../../log.ts';
import { readDrawing, type Drawing } from './drawing.ts';

/** Polling also sees a file that is replaced by a rename, or that lies on a network share. */
const POLL_MS = 500;

export const readCrossingsFile = (file: string) =>
  readFeatureFile('CROSSINGS_FILE', file, readDrawing);

interface Follower {
  draw(drawing: Drawing): void;
  /** Why the latest edit was refused. */
  drawingError: string | null;
}

/** Reads the file now, which throws if it is bad, and on each change until the result is called. */
export async function followCrossingsFile(file: string, follower: Follower, log: Log) {
  const read = inTurns(async () => {
    follower.draw(await readCrossingsFile(file));
    follower.drawingError = null;
  });
  const readAgain = () =>
    read().then(
      () => log.info(`Read ${file} again.`),
      ({ message }: Error) => {
        follower.drawingError = message;
        log.error(`${message}. The last good file stays in force.`);
      },
    );
  const stop = () => unwatchFile(file, readAgain);

  watchFile(file, { interval: POLL_MS, persistent: false }, readAgain);
  await read().catch((error) => {
    stop();
    throw error;
  });
  return stop;
}
