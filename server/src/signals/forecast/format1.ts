import { z } from 'zod';
import { History, savedPhasesSchema, tableSchema } from './history.ts';
import type { PastInterval } from './intervals.ts';

/** Its stage and tightness, its length, and the time to its phase's end from three marks. */
type Row = [setting: number, lasted: number, start: number, minEnd: number, maxEnd: number];
const COLUMNS = 5;
const ROWS_PER_PHASE = 16;
/** These are format 1's own, whatever later formats use. */
const TICK_MS = 100;
const ABSENT = -32_768;

/** The rows do not name their phase, but they run newest first, so each phase's start ever earlier. */
function rowsByPhase(table: Int16Array) {
  const phases: Row[][] = [];
  let previousStart = Infinity;
  for (let cell = 0; cell < table.length; cell += COLUMNS) {
    const row = [...table.subarray(cell, cell + COLUMNS)] as Row;
    const [, lasted, start] = row;
    if (start === lasted || start < previousStart) phases.push([]);
    phases.at(-1)!.push(row);
    previousStart = start;
  }
  return phases;
}

function toInterval([setting, lasted, start, minEnd, maxEnd]: Row, phaseEnd: number): PastInterval {
  const time = (ticks: number) => (ticks === ABSENT ? null : phaseEnd - ticks * TICK_MS);
  return {
    stage: Math.floor(setting / 2),
    tight: setting % 2 === 1,
    start: time(start),
    end: phaseEnd - (start - lasted) * TICK_MS,
    minEnd: time(minEnd),
    maxEnd: time(maxEnd),
    likelyEnd: null,
  };
}

/** Reads one colour's history as format 1 saved it. */
export const format1HistorySchema = z
  .object({ phases: savedPhasesSchema, moments: tableSchema(COLUMNS) })
  .transform(({ phases, moments }) => {
    const history = new History();
    const rows = rowsByPhase(moments);
    for (const [age, [start, length]] of [...phases.entries()].reverse()) {
      const end = start + length;
      const own = rows[age]?.slice(0, ROWS_PER_PHASE) ?? [];
      history.add(
        start,
        end,
        own.map((row) => toInterval(row, end)),
      );
    }
    return history;
  });
