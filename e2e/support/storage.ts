/// <reference lib="dom" />
import type { Page } from '@playwright/test';

/** One message to expo-sqlite's worker. Times are the page's `performance.now()`. */
interface StorageCall {
  type: string;
  sql?: string;
  sentAt: number;
  answeredAt?: number;
}

interface StorageTap {
  calls: Map<number, StorageCall>;
  worker: Worker;
  databaseId: number;
}

declare const storageTap: StorageTap;

/** Runs in the page before the app. */
function tap() {
  const state: Partial<StorageTap> & Pick<StorageTap, 'calls'> = { calls: new Map() };
  Object.assign(window, { storageTap: state });
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (this: Worker, ...args: Parameters<typeof postMessage>) {
    const { type, id, data } = args[0] ?? {};
    if (type === 'open' && !state.worker) {
      state.worker = this;
      this.addEventListener('message', ({ data: answer }) => {
        const call = state.calls.get(answer.id);
        if (call) call.answeredAt = performance.now();
      });
    }
    if (type === 'open') state.databaseId = data.nativeDatabaseId;
    if (this === state.worker) {
      state.calls.set(id, { type, sql: data.source, sentAt: performance.now() });
    }
    postMessage.apply(this, args);
  } as typeof postMessage;
}

/** Watches the app's database from outside. Call it before the page is opened. */
export async function tapStorage(page: Page) {
  await page.addInitScript(tap);
  const calls = () => page.evaluate(() => [...storageTap.calls.values()]);
  const settled = async () => {
    while ((await calls()).some((call) => call.answeredAt === undefined));
  };
  return {
    calls,
    settled,
    /** A reload does not wait for a write that is under way, so a test must. */
    async reload() {
      await settled();
      await page.reload();
    },
    async execute(source: string) {
      await settled();
      await page.evaluate((source) => {
        const data = { nativeDatabaseId: storageTap.databaseId, source };
        storageTap.worker.postMessage({ type: 'exec', id: -1, data });
      }, source);
      await settled();
    },
  };
}
