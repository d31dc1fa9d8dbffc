import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildSnapshot } from './buildSnapshot.ts';

const SNAPSHOT_FILE = 'city/src/snapshot.json';
const SCENARIO_FILE = 'sim/src/vigo/scenario.json';

/** One list entry a line, so that a change reads well in a diff. */
function format(content: object) {
  const fields = Object.entries(content).map(([key, value]) => {
    const text = Array.isArray(value)
      ? `[\n${value.map((entry) => JSON.stringify(entry)).join(',\n')}\n]`
      : JSON.stringify(value);
    return `"${key}":${text}`;
  });
  return `{\n${fields.join(',\n')}\n}\n`;
}

async function save(file: string, content: object) {
  await writeFile(`${file}.new`, format(content));
  await rename(`${file}.new`, file);
}

export async function snapshot() {
  const recordingsDir = process.env.RECORDINGS_DIR;
  if (!recordingsDir) {
    throw new Error('set RECORDINGS_DIR to the folder that holds vigo/ (see docs/city-feeds.md)');
  }
  if (!existsSync(path.dirname(SNAPSHOT_FILE))) {
    throw new Error(`run this at the root of a checkout: it rewrites ${SNAPSHOT_FILE}`);
  }
  const { plans, incidents, journeys, demoRoute, ...city } = await buildSnapshot(recordingsDir);
  await save(SNAPSHOT_FILE, city);
  await save(SCENARIO_FILE, { plans, incidents, journeys, demoRoute });

  const covered = city.crossings.filter(({ centralized }) => centralized).length;
  console.log(
    `${SNAPSHOT_FILE}: ${covered} covered and ${city.crossings.length - covered} uncovered ` +
      `crossings, ${city.zones.length} zones, ${city.carParks.length} car parks`,
  );
}
