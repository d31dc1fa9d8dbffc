import { buildSnapshot } from '@tla/server';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SNAPSHOT_FILE = 'sim/src/vigo/snapshot.json';

/** One list entry a line, so that a change reads well in a diff. */
function format(city: object) {
  const fields = Object.entries(city).map(([key, value]) => {
    const text = Array.isArray(value)
      ? `[\n${value.map((entry) => JSON.stringify(entry)).join(',\n')}\n]`
      : JSON.stringify(value);
    return `"${key}":${text}`;
  });
  return `{\n${fields.join(',\n')}\n}\n`;
}

export async function snapshot() {
  const recordingsDir = process.env.RECORDINGS_DIR;
  if (!recordingsDir) {
    throw new Error('set RECORDINGS_DIR to the folder that holds vigo/ (see docs/city-feeds.md)');
  }
  if (!existsSync(path.dirname(SNAPSHOT_FILE))) {
    throw new Error(`run this at the root of a checkout: it rewrites ${SNAPSHOT_FILE}`);
  }
  const city = await buildSnapshot(recordingsDir);
  await writeFile(`${SNAPSHOT_FILE}.new`, format(city));
  await rename(`${SNAPSHOT_FILE}.new`, SNAPSHOT_FILE);

  const covered = city.crossings.filter(({ centralized }) => centralized).length;
  console.log(
    `${SNAPSHOT_FILE}: ${covered} covered and ${city.crossings.length - covered} uncovered ` +
      `crossings, ${city.zones.length} zones, ${city.carParks.length} car parks`,
  );
}
