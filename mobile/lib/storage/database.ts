import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { create } from 'zustand';

const FILE = 'traffic-light-assistant.db';
const FORMAT = 1;
/** Guidance does not wait longer for storage. What loads later still takes effect. */
export const PATIENCE_MS = 5_000;

const CREATE_FORMAT = `
  BEGIN;
  CREATE TABLE records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  );
  PRAGMA user_version = ${FORMAT};
  COMMIT;`;

interface StorageHealth {
  /** Why nothing is being read or written. The stores then work from memory. */
  closed: 'unavailable' | 'newerFormat' | null;
  writeFailed: boolean;
  /** An unreadable record has been found, and the user has not yet dismissed the notice. */
  setAside: boolean;
}

const HEALTHY: StorageHealth = { closed: null, writeFailed: false, setAside: false };

export const useStorageHealth = create(() => HEALTHY);

let database: SQLiteDatabase | null = null;
let lastJob: Promise<unknown> | null = null;

export const markUnavailable = () => useStorageHealth.setState({ closed: 'unavailable' });

async function open() {
  // A browser's worker that fails to load never answers. A late answer lifts the mark.
  const timer = setTimeout(markUnavailable, PATIENCE_MS);
  try {
    database = await openDatabaseAsync(FILE);
    const stored = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
    const format = stored?.user_version ?? 0;
    if (format === 0) await database.execAsync(CREATE_FORMAT);
    useStorageHealth.setState({ ...HEALTHY, closed: format > FORMAT ? 'newerFormat' : null });
  } catch {
    markUnavailable();
  }
  clearTimeout(timer);
}

function inTurn<Result>(job: () => Promise<Result>) {
  const result = (lastJob ?? open()).then(job);
  lastJob = result.catch(() => {});
  return result;
}

/** Runs after every earlier job. Gives null, with no run, while storage is closed. */
export const withDatabase = <Result>(job: (database: SQLiteDatabase) => Promise<Result>) =>
  inTurn(async () => (database && !useStorageHealth.getState().closed ? job(database) : null));

/** Deleting the file leaves nothing in SQLite's free pages, and also ends a damaged one. */
export const replaceDatabase = () =>
  inTurn(async () => {
    try {
      await database?.closeAsync();
      database = null;
      await deleteDatabaseAsync(FILE);
    } finally {
      await open();
    }
  });

/** The worst thing wrong with storage, if anything is. */
export const useStorageTrouble = () =>
  useStorageHealth(({ closed, writeFailed, setAside }) => {
    if (closed) return closed;
    if (writeFailed) return 'writeFailed';
    return setAside ? 'setAside' : null;
  });
