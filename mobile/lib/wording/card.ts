import {
  kmhToUnits,
  type Advice,
  type Crossing,
  type Guidance,
  type Movement,
  type SignalView,
  type Units,
} from '@tla/core';
import { i18n } from '@/lib/i18n';
import { distanceWords, speedWords } from './measures';

/** The words for a Guidance. The card, the car display and the voice all take them from here. */

function adviceWords(advice: Advice, units: Units, form: 'advice' | 'spoken' = 'advice') {
  return 'speed' in advice
    ? i18n.t(`drive.${form}.${advice.kind}`, { speed: speedWords(advice.speed, units) })
    : i18n.t(`drive.advice.${advice.kind}`);
}

function hintFor({ arrow, advice, phase, countdownStale, position, units }: Guidance) {
  if (countdownStale) return 'late';
  if (!advice) return null;
  if (!('speed' in advice)) return phase === 'green' ? 'missGreen' : 'redOnArrival';
  if (arrow === 'green') return 'pass';
  const tooFast = kmhToUnits(position?.speedKmh ?? 0, units) > advice.speed;
  if (advice.kind === 'atLeast' || !tooFast) return 'toMeetGreen';
  // On green, a lower speed aims at this light's next green, or at the light after it.
  return phase === 'green' ? 'slowForNext' : 'slowDown';
}

/** A light known only as a point has no name. */
export const crossingName = ({ name }: Crossing) => name || i18n.t('drive.unnamed');

interface CardWords {
  /** The advice, or the few words that say why there is none. */
  headline: string;
  hint: string | null;
  crossing: string | null;
  distance: string | null;
  phase: string | null;
}

export function cardWords(guidance: Guidance): CardWords {
  const { advice, silence, units, phase, arrow, crossing, distanceM } = guidance;
  const place = {
    crossing: crossing && crossingName(crossing),
    distance: distanceM === null ? null : distanceWords(distanceM, units),
    phase: phase && i18n.t(`drive.phase.${phase}`),
  };
  if (silence) {
    const headline = i18n.t(`drive.silence.${silence}.words`);
    return { ...place, headline, hint: i18n.t(`drive.silence.${silence}.why`) };
  }
  const hint = hintFor(guidance);
  const unadvised = phase === 'red' && arrow === 'red' ? 'wait' : 'watch';
  return {
    ...place,
    headline: advice ? adviceWords(advice, units) : i18n.t(`drive.hint.${unadvised}`),
    hint: hint && i18n.t(`drive.hint.${hint}`),
  };
}

const sentence = (parts: (string | null | false)[]) => parts.filter(Boolean).join(', ');

export const movementWords = (movements: Movement[]) =>
  sentence(movements.map((movement) => i18n.t(`drive.movement.${movement}`)));

/** A lamp, for a screen reader: "Green, 12 seconds". */
export function signalSpoken({ phase, countdownS, countdownStale, giveWay }: SignalView) {
  if (giveWay) return i18n.t('drive.silence.giveWay.why');
  return sentence([
    i18n.t(`drive.phase.${phase}`),
    countdownS !== null && i18n.t('drive.spoken.seconds', { count: countdownS }),
    countdownStale && i18n.t('drive.spoken.late'),
  ]);
}

/** The headline without its symbols, which voices read badly. */
export const headlineSpoken = (guidance: Guidance) =>
  guidance.advice
    ? adviceWords(guidance.advice, guidance.units, 'spoken')
    : cardWords(guidance).headline;
