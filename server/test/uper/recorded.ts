import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { recordingsDir } from '../../../e2e/support/needs.ts';

export const recordings = recordingsDir();

export const AUSTIN = {
  uper: 'wire/austin-uper.jsonl.gz',
  json: 'signals/austin-2025-09-11.jsonl.gz',
};

export const recordedLines = (file: string) =>
  String(gunzipSync(readFileSync(path.join(recordings!, file))))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

export const austinFrames = () =>
  recordedLines(AUSTIN.uper).map(({ uper }) => Buffer.from(uper, 'hex'));
