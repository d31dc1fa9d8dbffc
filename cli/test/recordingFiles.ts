import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { T0 } from '../../server/test/support/feed.ts';
import { testFolder } from '../../server/test/support/live.ts';

export const line = (second: number, message: unknown) =>
  JSON.stringify({ receivedAt: new Date(T0 + second * 1000), message });

export function recording(lines: string[], name = 'signals.jsonl') {
  const file = path.join(testFolder(), name);
  const text = `${lines.join('\n')}\n`;
  writeFileSync(file, name.endsWith('.gz') ? gzipSync(text) : text);
  return file;
}
