export { RIGHT_WITHIN_MS } from './contract.ts';
/** The least chance that earns a countdown. Most have far more, so 95% of them are right. */
export const SHOWN_CHANCE = 0.77;

export const COLOURS = ['green', 'amber', 'red'] as const;
export type Colour = (typeof COLOURS)[number];

/** When something will happen, and the chance that this is right. */
export interface Estimate {
  time: number;
  chance: number;
}

/**
 * Confidence must not exceed the true chance, and the best of several estimates flatters itself,
 * the more so the weaker it is. `SHOWN_CHANCE` comes out as the 0.7 from which the app counts down.
 */
export function confidenceOf(chance: number) {
  return Math.floor(100 * chance ** (chance >= SHOWN_CHANCE ? 1.36 : 3)) / 100;
}
