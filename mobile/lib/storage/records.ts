import type { SQLiteDatabase } from 'expo-sqlite';
import { v4 as uuid } from 'uuid';
import type { z } from 'zod';
import { markUnavailable, replaceDatabase, useStorageHealth, withDatabase } from './database';

type Kind = 'setting' | 'device' | 'place' | 'trip' | 'copy';

interface Row {
  id: string;
  body: string;
}

/** Changes not yet on disk, oldest first. One that fails waits here for the next attempt. */
const unsaved = new Map<string, { sql: string; values: string[] }>();

/** Resolves once every change so far has been tried. */
export async function saveChanges() {
  await withDatabase(async (database) => {
    try {
      for (const [key, change] of unsaved) {
        await database.runAsync(change.sql, change.values);
        if (unsaved.get(key) === change) unsaved.delete(key);
      }
      useStorageHealth.setState({ writeFailed: false });
    } catch {
      useStorageHealth.setState({ writeFailed: true });
    }
  });
}

function change(key: string, sql: string, values: string[]) {
  unsaved.delete(key);
  unsaved.set(key, { sql, values });
  void saveChanges();
}

export const putRecord = (kind: Kind, id: string, value: unknown) =>
  change(`${kind}/${id}`, 'INSERT OR REPLACE INTO records (kind, id, body) VALUES (?, ?, ?)', [
    kind,
    id,
    JSON.stringify(value),
  ]);

export const deleteRecord = (kind: Kind, id: string) =>
  change(`${kind}/${id}`, 'DELETE FROM records WHERE kind = ? AND id = ?', [kind, id]);

export const deleteRecords = (kind: Kind) =>
  change(kind, 'DELETE FROM records WHERE kind = ?', [kind]);

export async function eraseRecords() {
  await replaceDatabase();
  unsaved.clear();
}

async function setAside(database: SQLiteDatabase, kind: Kind, id: string) {
  await database.runAsync(
    "UPDATE records SET kind = 'unreadable', id = ? WHERE kind = ? AND id = ?",
    [`${kind}/${id}/${uuid()}`, kind, id],
  );
  useStorageHealth.setState({ setAside: true });
}

function select<Value>(kind: Kind, schema: z.ZodType<Value>, clause: string, bound: string[]) {
  return withDatabase(async (database) => {
    try {
      const rows = await database.getAllAsync<Row>(
        `SELECT id, body FROM records WHERE kind = ? ${clause}`,
        [kind, ...bound],
      );
      const values: Value[] = [];
      for (const { id, body } of rows) {
        try {
          values.push(schema.parse(JSON.parse(body)));
        } catch {
          await setAside(database, kind, id);
        }
      }
      return { values, rows };
    } catch {
      // What could not be read, or set aside, must not be written over.
      markUnavailable();
      return null;
    }
  });
}

/** Undefined when there is none, or when a change made meanwhile is about to replace it. */
export async function readRecord<Value>(kind: Kind, id: string, schema: z.ZodType<Value>) {
  const found = await select(kind, schema, 'AND id = ?', [id]);
  return unsaved.has(`${kind}/${id}`) ? undefined : found?.values[0];
}

export const readRecords = async <Value>(kind: Kind, schema: z.ZodType<Value>) =>
  (await select(kind, schema, 'ORDER BY id', []))?.values ?? [];

/** The one with the highest id. */
export const readLast = async <Value>(kind: Kind, schema: z.ZodType<Value>) =>
  (await select(kind, schema, 'ORDER BY id DESC LIMIT 1', []))?.values[0];

const PAGE_SIZE = 50;

/** Highest id first, from below `cursor`. `next` is null on the last page. */
export async function readPage<Value>(kind: Kind, schema: z.ZodType<Value>, cursor?: string) {
  const order = `ORDER BY id DESC LIMIT ${PAGE_SIZE}`;
  const found = await (cursor === undefined
    ? select(kind, schema, order, [])
    : select(kind, schema, `AND id < ? ${order}`, [cursor]));
  return { values: found?.values ?? [], next: found?.rows[PAGE_SIZE - 1]?.id ?? null };
}
