import { createReadStream } from 'node:fs';
import { once } from 'node:events';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { z } from 'zod';

/** Well above the largest real line, which is a whole city's crossings. */
const MAX_LINE_CHARACTERS = 32 * 1024 * 1024;

function openText(file: string | undefined): Readable {
  if (file === undefined) return process.stdin.setEncoding('utf8');
  const bytes = createReadStream(file);
  // A failure reaches the reader as the stream's own error.
  const plain = file.endsWith('.gz') ? pipeline(bytes, createGunzip(), () => {}) : bytes;
  return plain.setEncoding('utf8');
}

function parseLine<Value>(text: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
  throw new Error(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

/**
 * Reads JSON Lines from a file, gzipped if it ends in .gz, or from standard input.
 * Each batch holds the lines that have arrived; those before a bad line are still given.
 */
export async function* readJsonLines<Value>(file: string | undefined, schema: z.ZodType<Value>) {
  let lineNumber = 0;
  let pending = '';
  let batch: Value[] = [];
  const take = (line: string) => {
    lineNumber += 1;
    // Trimming also drops a byte-order mark and a carriage return.
    const text = line.trim();
    if (text !== '') batch.push(parseLine(text, schema));
  };

  try {
    for await (const chunk of openText(file)) {
      const lines = (chunk as string).split('\n');
      lines[0] = pending + lines[0];
      pending = lines.pop() ?? '';
      lines.forEach(take);
      if (pending.length > MAX_LINE_CHARACTERS) {
        lineNumber += 1;
        throw new Error('the line is longer than 32 MB');
      }
      yield batch;
      batch = [];
    }
    take(pending);
    yield batch;
  } catch (error) {
    yield batch;
    const where = [file ?? 'standard input', lineNumber > 0 && `line ${lineNumber}`];
    throw new Error(`${where.filter(Boolean).join(', ')}: ${(error as Error).message}`);
  }
}

export async function writeJsonLines(values: readonly unknown[]) {
  if (values.length === 0) return;
  const text = values.map((value) => `${JSON.stringify(value)}\n`).join('');
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
}
