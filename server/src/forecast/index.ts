import type { Phase } from '@tla/core';
import type { CrossingForecast, GroupReading } from './contract.ts';

export type * from './contract.ts';

const TIGHT_WINDOW_MS = 3_000;
const NEXT_PHASE: Record<Phase, Phase> = {
  green: 'amber',
  amber: 'red',
  red: 'green',
  unknown: 'unknown',
};

export function createForecast(_saved?: unknown): CrossingForecast {
  const latest = new Map<number, GroupReading>();
  return {
    observe(_at, readings) {
      for (const reading of readings) latest.set(reading.signalGroup, reading);
    },
    timing(signalGroup, at) {
      const { phase = 'unknown', minEnd = null, maxEnd = null } = latest.get(signalGroup) ?? {};
      const none = { secondsToChange: 0, confidence: 0, nextPhase: NEXT_PHASE[phase] };
      if (phase === 'unknown' || minEnd === null || maxEnd === null) return none;
      if (maxEnd < at || Math.abs(maxEnd - minEnd) > TIGHT_WINDOW_MS) return none;
      const secondsToChange = Math.max(0, ((minEnd + maxEnd) / 2 - at) / 1000);
      return { ...none, secondsToChange, confidence: 0.9, marginSeconds: 2 };
    },
    score: () => ({ readings: 0, shown: 0, right: 0 }),
    save: () => ({}),
  };
}
