import { copyFile, readFile, rename, writeFile } from 'node:fs/promises';
import { inTurns } from '../inTurns.ts';
import type { Log } from '../log.ts';

const HEADER = JSON.stringify({ formatVersion: 1 });

/** A header line, then one JSON value a line, so that damage costs only the lines it touches. */
export function linesFile(file: string, lines: () => Iterable<string>, log: Log) {
  function* text() {
    yield `${HEADER}\n`;
    for (const line of lines()) yield `${line}\n`;
  }

  async function readInto(take: (value: unknown) => void) {
    const content = new TextDecoder().decode(await readFile(file));
    const [header, ...values] = content.split('\n').flatMap((line) => line.trim() || []);
    if (header !== HEADER) throw new Error('it is damaged, or in the format of another version');
    let damaged = 0;
    for (const line of values) {
      try {
        take(JSON.parse(line));
      } catch {
        damaged += 1;
      }
    }
    if (damaged > 0) throw new Error(`${damaged} of its ${values.length} lines are damaged`);
  }

  return {
    /** `take` throws to refuse a value. What cannot be read is kept aside from the next save. */
    async load(take: (value: unknown) => void) {
      try {
        await readInto(take);
      } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        if (code === 'ENOENT') return;
        const aside = `${file}.unreadable`;
        const kept = await copyFile(file, aside).then(
          () => `A copy is in ${aside}.`,
          () => 'No copy could be made.',
        );
        log.warn(`${file} was not read in full: ${message}. ${kept}`);
      }
    },

    /** Written line by line, so requests go on; renamed at the end, so a crash leaves the old one. */
    save: inTurns(async () => {
      try {
        await writeFile(`${file}.new`, text(), { flush: true });
        await rename(`${file}.new`, file);
      } catch (error) {
        log.error(`${file} was not saved: ${(error as Error).message}`);
      }
    }),
  };
}
