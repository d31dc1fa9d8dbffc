import { endBounds, type SignalTiming } from '../signals/timing.ts';
import type { LightAhead, Reason } from './decision.ts';

/** The last second of a green is not counted on. */
export const CLOSING_SECONDS = 1;

/** The part of a green that can be counted on, in seconds from now. It may be empty. */
export interface Green {
  opensIn: number;
  closesIn: number;
}

function currentGreenOf(timing: SignalTiming): Green | null {
  const end = timing.phase === 'green' && endBounds(timing);
  return end ? { opensIn: -Infinity, closesIn: end.earliestSeconds - CLOSING_SECONDS } : null;
}

/** From its latest start, for as long as it would last from its earliest. */
function nextGreenOf(timing: SignalTiming): Green | null {
  const { phase, secondsLeft, secondsToGreen, greenSeconds, marginSeconds } = timing;
  const window = phase === 'red' ? timing.window : null;
  const fromWindow = secondsLeft === null;
  const latestStart = (fromWindow ? window?.latestSeconds : secondsToGreen) ?? Infinity;
  if (latestStart === Infinity) return null;
  const earliestStart = Math.min(latestStart, window?.earliestSeconds ?? Infinity);
  return {
    opensIn: latestStart + marginSeconds,
    closesIn: earliestStart + (greenSeconds ?? (fromWindow ? 0 : Infinity)) - CLOSING_SECONDS,
  };
}

/** Of signals that show one colour, only the green that they have in common is counted on. */
const shared =
  (greenOf: (timing: SignalTiming) => Green | null) =>
  ({ timing, alternatives }: LightAhead, spareSeconds = 0): Green | null => {
    const alike = alternatives.filter(({ phase }) => phase === timing.phase);
    const greens = [timing, ...alike].map(greenOf);
    if (!greens.every((green) => green !== null)) return null;
    return {
      opensIn: Math.max(...greens.map(({ opensIn }) => opensIn)) + spareSeconds,
      closesIn: Math.min(...greens.map(({ closesIn }) => closesIn)) - spareSeconds,
    };
  };

export const currentGreen = shared(currentGreenOf);
export const nextGreen = shared(nextGreenOf);

export const greenAimedAt = (reason: Reason | null, light: LightAhead, spareSeconds = 0) =>
  (reason === 'nextGreen' ? nextGreen : currentGreen)(light, spareSeconds);

/** Until when a red, present or coming, is sure to last, with its margin. */
export function sureRedSeconds(timing: SignalTiming) {
  const earliestEnd = timing.phase === 'red' ? endBounds(timing)?.earliestSeconds : null;
  return (timing.secondsToGreen ?? earliestEnd ?? -Infinity) + timing.marginSeconds;
}
