import { createReadStream } from 'node:fs';
import { copyFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { inTurns } from '../inTurns.ts';
import type { Log } from '../log.ts';

const HEADER = { formatVersion: 1 };
const headerSchema = z.object({ formatVersion: z.literal(HEADER.formatVersion) });

function taken(line: string, take: (value: unknown) => void) {
  try {
    take(JSON.parse(line));
    return true;
  } catch {
    return false;
  }
}

/** A header line, then one JSON value a line, so that damage costs only the lines it touches. */
export function linesFile(file: string, lines: () => Iterable<string>, log: Log) {
  let fault: string | null = null;

  function* text() {
    yield `${JSON.stringify(HEADER)}\n`;
    for (const line of lines()) yield `${line}\n`;
  }

  async function readInto(take: (value: unknown) => void) {
    const input = createReadStream(file);
    let versionSeen = false;
    let damaged = 0;
    try {
      for await (const raw of createInterface({ input })) {
        const line = raw.trim();
        if (line === '') continue;
        if (versionSeen) damaged += taken(line, take) ? 0 : 1;
        else if (taken(line, (header) => headerSchema.parse(header))) versionSeen = true;
        else break;
      }
    } finally {
      input.destroy();
    }
    if (!versionSeen) throw new Error('it is damaged, or in the format of another version');
    if (damaged > 0) throw new Error(`${damaged} of its lines cannot be read`);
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
        fault = null;
      } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        fault = `${path.basename(file)} was not saved: ${code ?? message}`;
        log.error(`${file} was not saved: ${message}`);
      }
    }),

    /** Why the latest save failed, or null. It is served to anyone, so it names no folder. */
    fault: () => fault,
  };
}
