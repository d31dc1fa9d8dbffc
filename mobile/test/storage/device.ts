import { readFileSync } from 'node:fs';
import path from 'node:path';

const { disk } = require('../support/doubles/sqlite');

const PATH = '/databases/traffic-light-assistant.db';

export const emptyDisk = () => disk.files.clear();

export const storedFile = () => disk.files.get(PATH);

export async function putFile(bytes?: Uint8Array) {
  const { Database } = await disk.engine;
  disk.files.set(PATH, new Database(bytes));
}

export async function putSample(name = 'format-1.sql') {
  await putFile();
  storedFile().exec(readFileSync(path.join(__dirname, name), 'utf8'));
}

export const storedRows = (where = 'TRUE'): string[][] =>
  storedFile().exec(`SELECT kind, id, body FROM records WHERE ${where} ORDER BY 1, 2`)[0]?.values ??
  [];

/** Loads the stores afresh from the disk, as after the app was killed. */
export function loadModules() {
  jest.resetModules();
  return {
    ...require('@/lib/stores'),
    ...require('@/lib/stores/clearData'),
    ...require('@/lib/stores/savedPlaces'),
    ...require('@/lib/stores/trips'),
    ...require('@/lib/storage/database'),
    ...require('@/lib/storage/records'),
    ...require('@/lib/queries'),
  };
}

export async function launch() {
  const app = loadModules();
  await app.storesReady();
  await app.saveChanges();
  return app;
}

export async function relaunch(app) {
  await app.saveChanges();
  return launch();
}

export async function allTrips(app) {
  while (app.useTrips.getState().cursor !== null) await app.loadMoreTrips();
  return app.useTrips.getState().trips;
}
