import { isCurrent, isInFuture } from '@tla/core';
import type { Feed, FeedHealth } from '../backend.ts';
import type { Log } from '../log.ts';
import { download, type Body, type Limits } from './download.ts';
import { feedOf } from '../feedHealth.ts';
import { toInstant, type Reading } from '../input/reading.ts';

export interface Source<Content> extends Limits {
  name: string;
  url: string;
  everyMs: number;
  /** `last` is the copy that is being served. */
  read(body: Body, now: number, last: Content | undefined): Promise<Reading<Content>>;
}

interface Poller<Content> {
  /** A feed of what `select` makes of each copy. One with no time is given the time that it came. */
  feed<Item>(select: (content: Content, updatedAt: number) => Item[]): Feed<Item>;
  content(): Content | undefined;
  close(): Promise<void>;
}

const RETRY_MS = 15_000;
const MAX_ERROR_CHARACTERS = 300;

/** For /status, which is public: a URL may hold a key, and a parser may quote at length. */
function describe(error: unknown, url: string) {
  // `fetch` keeps the reason, such as ECONNREFUSED, in the cause.
  const { message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  const text = cause ? `${message}: ${cause.code ?? cause.message}` : message;
  return text.replaceAll(url, '(hidden)').slice(0, MAX_ERROR_CHARACTERS);
}

function clockFault(time: number | null, now: number) {
  if (time === null) return 'the source gives no time';
  return isInFuture(time, now) ? `it is dated ${toInstant(time)}, in the future` : null;
}

/**
 * Fetches a source now and then on a timer, and judges it: `ok` needs an answer that is whole, and
 * recent by its own clock. Anything less keeps the last good copy, or serves until there is one.
 */
export function poll<Content>(source: Source<Content>, log: Log): Poller<Content> {
  const listeners: ((content: Content, updatedAt: number) => void)[] = [];
  let content: Content | undefined;
  let hasWholeCopy = false;
  /** The time of the last copy that was whole and dated. */
  let updatedAt: number | null = null;
  let failure: string | null = null;
  let rejected = 0;
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let request: AbortController;

  function count({ length, 0: first }: string[]) {
    rejected += length;
    if (length > 0) log.warn({ feed: source.name, count: length, first }, 'skipped bad rows');
  }

  function serve(copy: Content, time: number) {
    for (const listener of listeners) listener(copy, time);
    content = copy;
  }

  /** Gives what is wrong with the reading, or null. */
  function accept(reading: Reading<Content>, lastModified: number | null) {
    const now = Date.now();
    count(reading.skipped);
    if (reading.fault) {
      if (reading.patched || !hasWholeCopy) serve(reading.content, now);
      return reading.fault;
    }
    const time = reading.updatedAt ?? lastModified;
    const fault = clockFault(time, now);
    if (!fault) updatedAt = Math.min(now, time!);
    if (!fault || updatedAt === null) serve(reading.content, updatedAt ?? now);
    hasWholeCopy = true;
    return fault;
  }

  async function refresh() {
    request = new AbortController();
    const outcome = await download(source.url, source, request, async (body, lastModified) =>
      accept(await source.read(body, Date.now(), content), lastModified),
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
    const frozen = updatedAt !== null && !isCurrent(updatedAt, Date.now());
    const lastError = failure ?? (frozen ? 'the source has stopped renewing its data' : null);
    return {
      origin: 'live',
      state: !hasWholeCopy ? 'waiting' : lastError === null ? 'ok' : 'stale',
      updatedAt: updatedAt === null ? null : toInstant(updatedAt),
      rejected,
      lastError,
    };
  }

  return {
    feed<Item>(select: (content: Content, updatedAt: number) => Item[]) {
      let items: Item[] = [];
      listeners.push((copy, time) => (items = select(copy, time)));
      return feedOf(() => items, health);
    },
    content: () => content,
    async close() {
      closed = true;
      clearTimeout(timer);
      request.abort();
      await running;
    },
  };
}
