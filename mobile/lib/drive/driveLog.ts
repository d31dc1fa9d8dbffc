import { distanceM, type Crossing, type DriveEvent, type EventOf, type Guidance } from '@tla/core';

const KEPT_MS = 3 * 60_000;
/** A longer wait is not recorded, so the drive is still there whenever the driver comes to it. */
const LONGEST_WAIT_MS = 3 * 60_000;
const CHUNK_MS = 5_000;
/** A larger answer is the browsed map's, for the whole city. */
const MOST_SIGNALS = 100;
const NEARBY_M = 400;

interface Chunk {
  from: number;
  /** What a log that starts with this chunk must say first. */
  context: DriveEvent[];
  events: DriveEvent[];
}

export const isDriving = ({ locked, session, standing, silence }: Guidance) =>
  (locked || session === 'driving') && !standing && silence !== 'weakPosition';

/** Leaves out the lights that the card cannot come to before this answer is stale. */
function nearbySignals(event: EventOf<'signals'>, crossings: Crossing[], guidance: Guidance) {
  const { position, wantedCrossingIds } = guidance;
  const isNearby = (crossing: Crossing) =>
    wantedCrossingIds.includes(crossing.id) ||
    (position !== null && distanceM(position, crossing) <= NEARBY_M);
  const ids = new Set(
    crossings
      .filter(isNearby)
      .flatMap(({ approaches, reservedApproaches = [] }) => [...approaches, ...reservedApproaches])
      .map(({ id }) => id),
  );
  const items = event.answer.items.filter(({ approachId }) => ids.has(approachId));
  return { ...event, answer: { ...event.answer, items } };
}

/**
 * Holds, in memory, what the core was fed in the last minutes of driving and the wait since.
 * `context` gives the events that are in force: the city, the settings and the like.
 */
export function driveLog(context: () => DriveEvent[]) {
  let chunks: Chunk[] = [];
  let drivenAt: number | null = null;

  function chunkAt(at: number, keptFrom: number) {
    const last = chunks.at(-1);
    if (last && at - last.from < CHUNK_MS) return last;
    const chunk: Chunk = { from: at, context: context(), events: [] };
    chunks = [...chunks.filter(({ from }) => from + CHUNK_MS > keptFrom), chunk];
    return chunk;
  }

  return {
    /** `guidance` is the core's after the event. */
    add(event: DriveEvent, guidance: Guidance) {
      const at = 'at' in event ? event.at : guidance.at;
      if (event.type === 'fix') drivenAt ??= at;
      if (event.type === 'tick' && isDriving(guidance)) drivenAt = at;
      if (drivenAt === null || at - drivenAt > LONGEST_WAIT_MS) return;

      const chunk = chunkAt(at, drivenAt - KEPT_MS);
      if (event.type === 'signals' && event.answer.items.length > MOST_SIGNALS) {
        const city = chunk.context.find((each) => each.type === 'city');
        chunk.events.push(nearbySignals(event, city?.crossings ?? [], guidance));
      } else chunk.events.push(event);
    },

    isEmpty: () => chunks.length === 0,

    clear() {
      chunks = [];
      drivenAt = null;
    },

    /** As the `replay` command reads it. */
    text: () =>
      [...(chunks[0]?.context ?? []), ...chunks.flatMap(({ events }) => events)]
        .map((event) => `${JSON.stringify(event)}\n`)
        .join(''),
  };
}

export type DriveLog = ReturnType<typeof driveLog>;
