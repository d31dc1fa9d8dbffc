import type { EventOf } from '@tla/core';
import { readAccelerometer, type Reading } from './accelerometer';
import { now } from './clock';

const PERIOD_MS = 40;
/** Browsers read at 60 Hz, and Android as fast as any app has asked. Such readings are averaged. */
const SHORTEST_PERIOD_MS = 30;

/** To the nearest mm/s², which keeps a drive log short. */
function mean(readings: Reading[], axis: keyof Reading) {
  const sum = readings.reduce((total, reading) => total + reading[axis], 0);
  return Math.round((1000 * sum) / readings.length) / 1000;
}

export function watchAcceleration(emit: (sample: EventOf<'acceleration'>) => void) {
  const waiting: Reading[] = [];
  let emittedAt = -Infinity;
  return readAccelerometer((reading) => {
    waiting.push(reading);
    const at = now();
    if (at - emittedAt < SHORTEST_PERIOD_MS) return;
    emittedAt = at;
    const all = waiting.splice(0);
    emit({ type: 'acceleration', at, x: mean(all, 'x'), y: mean(all, 'y'), z: mean(all, 'z') });
  }, PERIOD_MS);
}
