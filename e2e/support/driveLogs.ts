import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import type { Sensed } from './driver.ts';

const CLI = fileURLToPath(new URL('../../dist/cli/main.js', import.meta.url));

const linesOf = (text: Buffer) =>
  String(text)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** The fixes and samples of one of the recorded drives. */
export function readDrive(recordings: string, name: string): Sensed[] {
  const file = readFileSync(path.join(recordings, 'drives', `${name}.jsonl.gz`));
  return linesOf(gunzipSync(file)).filter(({ type }) => type !== 'settings');
}

export const replay = (file: string) =>
  linesOf(execFileSync(process.execPath, [CLI, 'replay', file], { maxBuffer: Infinity }));

export async function askToReport(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Report a wrong light' }).click();
}

/** Agrees in the dialog, and gives the saved file's path. */
export async function downloadReport(page: Page) {
  const downloaded = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download the file' }).click();
  return (await downloaded).path();
}
