import {
  kmhToUnits,
  type Advice,
  type Crossing,
  type Guidance,
  type Movement,
  type Notice,
  type SignalView,
  type Units,
} from '@tla/core';
import { i18n } from '@/lib/i18n';

/** The words for a Guidance. The card, the car display and the voice all take them from here. */

const METRES_PER_YARD = 0.9144;
const METRES_PER_MILE = 1609.344;

/** `speed` is already in the driver's units. */
export const speedWords = (speed: number, units: Units) =>
  `${speed} ${i18n.t(`drive.units.${units}`)}`;

/** Rounded down, so that a limit in mph is never above the real one. */
export const limitIn = (units: Units, limitKmh: number) => Math.floor(kmhToUnits(limitKmh, units));

/** In coarse steps: a figure that changes ten times a second pulls the eye from the road. */
export function distanceWords(metres: number, units: Units) {
  const [short, long] = units === 'mph' ? ['yd', 'mi'] : ['m', 'km'];
  const near = units === 'mph' ? metres / METRES_PER_YARD : metres;
  const step = near < 300 ? 10 : 50;
  const rounded = Math.round(near / step) * step;
  if (rounded < 1000) return `${rounded} ${short}`;
  const far = metres / (units === 'mph' ? METRES_PER_MILE : 1000);
  return `${far.toLocaleString(i18n.language, { maximumFractionDigits: 1 })} ${long}`;
}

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

export interface NoticeWords {
  title: string;
  /** The feed's own text. */
  detail: string | null;
}

export function noticeWords(notice: Notice, units: Units): NoticeWords {
  switch (notice.kind) {
    case 'warning':
      return { title: i18n.t('drive.warning'), detail: null };
    case 'zone': {
      const speed = speedWords(limitIn(units, notice.zone.limitKmh), units);
      return { title: i18n.t(`drive.zone.${notice.zone.kind}`, { speed }), detail: null };
    }
    case 'alert': {
      const kind = i18n.t(`drive.alert.${notice.alert.kind}`);
      const distance = distanceWords(notice.distanceM, units);
      return {
        title: i18n.t('drive.alertAhead', { kind, distance }),
        detail: notice.alert.street || null,
      };
    }
  }
}
