import type { GroupReading } from './message.ts';

/** What a signal head shows. */
export type Aspect = Pick<
  GroupReading,
  'phase' | 'protectedGreen' | 'giveWay' | 'dark' | 'preGreen' | 'oddity'
>;

const aspect = (phase: Aspect['phase'], more?: Partial<Aspect>): Aspect => ({
  phase,
  giveWay: false,
  preGreen: false,
  ...more,
});

export const ASPECTS = {
  unknown: aspect('unknown'),
  unreadable: aspect('unknown', { oddity: 'unreadableState' }),
  dark: aspect('unknown', { dark: true }),
  flashingAmber: aspect('unknown', { giveWay: true }),
  red: aspect('red'),
  redAmber: aspect('red', { preGreen: true }),
  permissiveGreen: aspect('green'),
  protectedGreen: aspect('green', { protectedGreen: true }),
  amber: aspect('amber'),
};

export const sameColour = (a: Aspect, b: Aspect) => a.phase === b.phase && a.giveWay === b.giveWay;
