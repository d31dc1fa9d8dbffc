import { existsSync } from 'node:fs';
import path from 'node:path';

/** A test may skip for want of something on a developer's machine, but never in CI. */
function needed(what: string, candidates: (string | undefined)[]) {
  const found = candidates.find((candidate) => candidate && existsSync(candidate));
  if (found) return path.resolve(found);
  if (process.env.TESTS_MAY_SKIP === 'no') throw new Error(`The tests need ${what}.`);
  console.warn(`Skipping what needs ${what}.`);
  return null;
}

const onPath = (...names: string[]) =>
  [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'].flatMap((folder) =>
    names.map((name) => path.join(folder, name)),
  );

export const recordingsDir = () =>
  needed('the recordings (set RECORDINGS_DIR)', [process.env.RECORDINGS_DIR]);

export const chromiumPath = () =>
  needed('Chromium (on PATH, or set CHROMIUM_PATH)', [
    process.env.CHROMIUM_PATH,
    ...onPath('chromium', 'chromium-browser', 'google-chrome'),
  ]);

export const mosquittoPath = () => needed('Mosquitto (on PATH)', onPath('mosquitto'));

export const nginxPath = () => needed('nginx (on PATH)', onPath('nginx'));

export const tsharkPath = () => needed('tshark (on PATH)', onPath('tshark'));
