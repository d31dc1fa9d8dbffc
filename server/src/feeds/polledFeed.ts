import type { Feed, FeedHealth } from '../backend.ts';
import type { Log } from '../log.ts';
import { download, type Body, type Limits } from './download.ts';
import { feedOf } from '../feedHealth.ts';
import { toInstant, type Reading } from '../input/reading.ts';

export interface Source<Content> extends Limits {
  name: string;
  url: string;
  everyMs: number;
  read(body: Body, now: number): Promise<Reading<Content>>;
}

interface Poller<Content> {
  /** A feed of what `select` makes of each good copy. */
  feed<Item>(select: (content: Content, updatedAt: number) => Item[]): Feed<Item>;
  close(): Promise<void>;
}

/** A source that still answers, but with a copy this old, has frozen. */
const FROZEN_AFTER_MS = 15 * 60_000;
const RETRY_MS = 15_000;
const MAX_ERROR_CHARACTERS = 300;

/** For /status, which is public: a URL may hold a key, and a parser may quote at length. */
function describe(error: unknown, url: string) {
  // `fetch` keeps the reason, such as ECONNREFUSED, in the cause.
  const { message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  const text = cause ? `${message}: ${cause.code ?? cause.message}` : message;
  return text.replaceAll(url, '(hidden)').slice(0, MAX_ERROR_CHARACTERS);
}

/** Fetches a source now and then on a timer. A failure keeps the last good copy, marked stale. */
export function poll<Content>(source: Source<Content>, log: Log): Poller<Content> {
  const listeners: ((content: Content, updatedAt: number) => void)[] = [];
  let updatedAt: number | null = null;
  let failure: string | null = null;
  let rejected = 0;
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let request: AbortController;

  function accept(reading: Reading<Content>, lastModified: number | null) {
    const time = Math.min(Date.now(), reading.updatedAt ?? lastModified ?? Infinity);
    for (const listener of listeners) listener(reading.content, time);
    updatedAt = time;
    rejected += reading.skipped.length;
    if (reading.skipped.length > 0) {
      const { length: count, 0: first } = reading.skipped;
      log.warn({ feed: source.name, count, first }, 'skipped bad rows');
    }
    return reading.outage ?? null;
  }

  async function refresh() {
    request = new AbortController();
    const outcome = await download(source.url, source, request, async (body, lastModified) =>
      accept(await source.read(body, Date.now()), lastModified),
    ).catch((error: unknown) => describe(error, source.url));
    if (closed) return;
    if (outcome === null && failure !== null) log.info({ feed: source.name }, 'feed is back');
    if (outcome !== null && outcome !== failure) {
      log.warn({ feed: source.name, cause: outcome }, 'feed failed');
    }
    failure = outcome;
    const waitMs = failure === null ? source.everyMs : Math.min(source.everyMs, RETRY_MS);
    timer = setTimeout(() => (running = refresh()), waitMs);
  }
  let running = refresh();

  function health(): FeedHealth {
    const frozen = updatedAt !== null && Date.now() - updatedAt > FROZEN_AFTER_MS;
    const lastError = failure ?? (frozen ? 'the source has stopped renewing its data' : null);
    return {
      origin: 'live',
      state: updatedAt === null ? 'waiting' : lastError === null ? 'ok' : 'stale',
      updatedAt: updatedAt === null ? null : toInstant(updatedAt),
      rejected,
      lastError,
    };
  }

  return {
    feed<Item>(select: (content: Content, updatedAt: number) => Item[]) {
      let items: Item[] = [];
      listeners.push((content, time) => (items = select(content, time)));
      return feedOf(() => items, health);
    },
    async close() {
      closed = true;
      clearTimeout(timer);
      request.abort();
      await running;
    },
  };
}
