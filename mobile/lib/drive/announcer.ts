import type { AlertAhead, Guidance } from '@tla/core';
import { dismissNotice, showNotice } from '@/lib/device/notices';
import { inSight, usePresence } from '@/lib/device/presence';
import { endHungSound, hush, playTone, say } from '@/lib/device/sound';
import { useSettings } from '@/lib/stores';
import { remarkSpoken } from '@/lib/wording/card';
import { noticeWords } from '@/lib/wording/notice';

/** A feed's street name can be any length, and the voice must not run on. */
const LONGEST_SPEECH = 100;

let warningNoticeUp = false;

function speak(ahead: AlertAhead, { units }: Guidance) {
  const { voice, muted } = useSettings.getState();
  if (!voice || muted) return;
  const { title, detail } = noticeWords({ ...ahead, kind: 'alert' }, units);
  say((detail ? `${title}. ${detail}` : title).slice(0, LONGEST_SPEECH));
}

function warn({ crossing, units }: Guidance) {
  const { tone, muted } = useSettings.getState();
  if (tone && !muted) playTone();
  else hush();
  if (usePresence.getState().onScreen) return;
  showNotice('warning', noticeWords({ kind: 'warning' }, units).title, crossing?.name ?? null);
  warningNoticeUp = true;
}

/** Left in the tray, a warning would be read at the wrong light. */
function withdrawWarning() {
  if (warningNoticeUp) dismissNotice('warning');
  warningNoticeUp = false;
}

/** The core is told this, so that it takes back only advice that was heard. */
export function listensToAdvice() {
  const { spokenAdvice, muted } = useSettings.getState();
  return !muted && (spokenAdvice === 'always' || (spokenAdvice === 'offScreen' && !inSight()));
}

/** Sounds what the core has chosen, as the driver's settings allow. Call it on every tick. */
export function announce(guidance: Guidance) {
  endHungSound();
  if (useSettings.getState().muted) hush();
  if (guidance.notice?.kind !== 'warning') withdrawWarning();
  for (const effect of guidance.effects) {
    if (effect.kind === 'redWarning') warn(guidance);
    if (effect.kind === 'speakAlert') speak(effect, guidance);
    if (effect.kind === 'speakAdvice') say(remarkSpoken(effect.remark, guidance.units));
  }
}

export function stopAnnouncing() {
  hush();
  withdrawWarning();
}
