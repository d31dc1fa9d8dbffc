import type { Guidance } from '@tla/core';
import { ARROW_LINES, arrowShape } from '@/constants/arrows';
import { colors, roadColors, signalColor } from '@/constants/theme';
import { locationProblem, type DriveSnapshot } from '@/lib/drive/driveStore';
import { i18n } from '@/lib/i18n';
import type { CarCard } from '@/modules/car';
import { cardWords } from '@/lib/wording/card';
import { disc, line } from './strokes';

const LAMPS = ['red', 'amber', 'green'] as const;

/** Moves an arrow from its own square to the right of the lamps. */
const besideLamps = (points: number[]) =>
  points.map((value, index) => value * 1.4 + (index % 2 === 0 ? 38 : 16));

function lamps(lit: Guidance['phase'], color: string) {
  const discs = LAMPS.map((lamp, row) =>
    disc(lamp === lit ? color : roadColors.lampOff, 26, 20, 20 + row * 30),
  );
  return [line(roadColors.housing, 38, [20, 20, 20, 80]), ...discs];
}

function signalImage(guidance: Guidance) {
  const { phase, arrow, countdownStale } = guidance;
  const signal = lamps(phase, signalColor(phase ?? 'unknown', countdownStale));
  if (!arrow) return signal;
  const shape = ARROW_LINES[arrowShape(guidance)].map(besideLamps);
  return [...signal, line(signalColor(arrow, countdownStale), 9, ...shape)];
}

/** Words beside a signal with no lamp lit. */
export const unlitCard = (title: string, text: string): CarCard => ({
  title,
  text,
  image: lamps(null, roadColors.lampOff),
  color: colors.card,
});

const joined = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(' · ');

/** It leaves out the distance: cars limit how often a card may change. */
export function carCard(drive: DriveSnapshot): CarCard {
  const { guidance, demoRunning } = drive;
  const problem = locationProblem(drive);
  if (problem) return unlitCard(i18n.t(`drive.location.${problem}.title`), i18n.t('car.seePhone'));
  if (!demoRunning && guidance.session === 'locating' && !guidance.crossing) {
    return unlitCard(i18n.t('drive.waiting'), i18n.t('drive.silence.noCrossing.why'));
  }
  const { countdownS, countdownStale, notice, demo, silence } = guidance;
  const words = cardWords(guidance);
  const warning = notice?.kind === 'warning';
  // A template's text cannot be greyed, so a late countdown is left out, and words say why.
  const seconds = countdownS !== null && !countdownStale && `${countdownS} s`;
  // In the title, which is all that a small screen may show.
  const label = (demoRunning || (demo && silence !== 'demoData')) && i18n.t('drive.demo');
  return {
    title: warning
      ? joined(label, i18n.t('drive.warning'))
      : joined(label, seconds, words.headline),
    text: joined(words.hint, words.crossing),
    image: signalImage(guidance),
    color: warning ? roadColors.warning : colors.card,
  };
}
