import type {
  Advice,
  Crossing,
  Guidance,
  Movement,
  Remark,
  SignalView,
  TurnSignal,
  Units,
} from '@tla/core';
import { i18n } from '@/lib/i18n';
import { distanceWords, speedWords } from './measures';

/** The words for a Guidance. The card, the car display and the voice all take them from here. */

/** `spoken` has no symbols, which voices read badly. */
type Form = 'advice' | 'spoken';

function adviceWords(advice: Advice, units: Units, form: Form, from?: number) {
  if (!('speed' in advice)) return i18n.t(`drive.advice.${advice.kind}`);
  const speed = speedWords(advice.speed, units);
  if (from === undefined) return i18n.t(`drive.${form}.${advice.kind}`, { speed });
  return from === advice.speed ? speed : i18n.t(`drive.${form}.between`, { from, speed });
}

/** With an arrow and no advice, the headline says how things stand. It never says to go. */
function unadvised({ reason, phase, arrow }: Guidance) {
  if (reason === 'signalsDiffer') return ['signalsDiffer', 'checkLane'] as const;
  if (reason === 'tooCloseToStop') return ['changing', 'watch'] as const;
  if (phase !== 'green') return [arrow === 'green' ? 'pass' : 'wait', null] as const;
  return ['isGreen', arrow === 'green' ? 'checkCrossing' : 'mayChange'] as const;
}

function adviceHint({ reason, arrow, advice, phase, bothEnds, forFollowingLight }: Guidance) {
  if (reason === 'greenEnds' || reason === 'redOnArrival' || reason === 'noSureGreen')
    return reason;
  if (reason === 'signalsDiffer') return 'checkLane';
  if (forFollowingLight) return 'followingLight';
  if (arrow === 'green') return 'pass';
  if (reason === 'nextGreen' && phase === 'green') return 'nextGreen';
  return advice?.kind === 'atMost' && !bothEnds ? 'slowDown' : 'toMeetGreen';
}

function message(guidance: Guidance, form: Form): [headline: string, hint: string | null] {
  const { advice, silence, units, band, bothEnds, phase, standing } = guidance;
  if (silence === 'unsure' && phase === 'green' && standing) {
    return [i18n.t('drive.hint.isGreen'), i18n.t('drive.silence.unsure.words')];
  }
  if (silence) {
    return [i18n.t(`drive.silence.${silence}.words`), i18n.t(`drive.silence.${silence}.why`)];
  }
  if (advice) {
    const from = bothEnds ? band?.from : undefined;
    return [adviceWords(advice, units, form, from), i18n.t(`drive.hint.${adviceHint(guidance)}`)];
  }
  const [headline, hint] = unadvised(guidance);
  return [i18n.t(`drive.hint.${headline}`), hint && i18n.t(`drive.hint.${hint}`)];
}

/** A feed may give a crossing only its number, and a light known as a point has not even that. */
export function crossingName({ id, name, centralized }: Crossing) {
  if (name && name !== id) return name;
  const number = id.replace(/^c/, '');
  return centralized ? i18n.t('drive.numbered', { number }) : i18n.t('drive.unnamed');
}

interface CardWords {
  /** The advice, or the few words that say why there is none. */
  headline: string;
  hint: string | null;
  crossing: string | null;
  distance: string | null;
}

export function cardWords(guidance: Guidance): CardWords {
  const { units, crossing, distanceM, countdownStale } = guidance;
  const [headline, hint] = message(guidance, 'advice');
  return {
    headline,
    hint: countdownStale ? i18n.t('drive.hint.late') : hint,
    crossing: crossing && crossingName(crossing),
    distance: distanceM === null ? null : distanceWords(distanceM, units),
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

const reservedWords = (vehicles: TurnSignal['vehicles']) =>
  sentence(vehicles.map((vehicle) => i18n.t(`drive.reserved.${vehicle}`)));

/** Another signal at the stop line, for a screen reader: "Bus, Straight on: Red, 12 seconds". */
export function turnSpoken(turn: TurnSignal) {
  const lane = sentence([reservedWords(turn.vehicles), movementWords(turn.movements)]);
  return lane ? `${lane}: ${signalSpoken(turn)}` : signalSpoken(turn);
}

export const headlineSpoken = (guidance: Guidance) => message(guidance, 'spoken')[0];

function withdrawalWords(why: Extract<Remark, { kind: 'withdrawn' }>['why']) {
  if (why === 'changed') return i18n.t('drive.spoken.changed');
  return i18n.t(why === 'delayed' ? 'drive.hint.late' : `drive.silence.${why}.words`);
}

export function remarkSpoken(remark: Remark, units: Units) {
  if (remark.kind === 'withdrawn') {
    return `${withdrawalWords(remark.why)}. ${i18n.t('drive.hint.watch')}`;
  }
  const advice = adviceWords(remark, units, 'spoken');
  const forFollowingLight = remark.kind === 'atMost' && remark.forFollowingLight;
  return forFollowingLight ? `${advice}. ${i18n.t('drive.hint.followingLight')}` : advice;
}
