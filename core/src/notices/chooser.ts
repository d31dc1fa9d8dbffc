import type { Zone } from '../model/city.ts';
import type { AlertAhead } from './alerts.ts';

/** The one thing that claims the driver's attention. */
export type Notice =
  { kind: 'warning' } | { kind: 'zone'; zone: Zone } | ({ kind: 'alert' } & AlertAhead);

export interface Voice {
  spokenIds: readonly string[];
  alertUntil: number;
  adviceUntil: number;
}

export const SILENT_VOICE: Voice = { spokenIds: [], alertUntil: -Infinity, adviceUntil: -Infinity };

const WARNING_MS = 2_500;
const ALERT_MS = 6_000;
const ADVICE_MS = 4_000;
const REMEMBERED_ALERTS = 200;

interface Claims {
  warnedAt: number;
  zone: Zone | null;
  alertsAhead: readonly AlertAhead[];
  /** Spoken advice that is waiting for its turn. */
  advice?: { corrects: boolean } | null;
}

/**
 * The one place that decides what shows and what is said. The warning comes first in both. Then a
 * zone shows before an alert; and advice, which cannot wait, is said before an alert.
 */
export function chooseNotice(claims: Claims, voice: Voice, at: number) {
  const { warnedAt, zone, alertsAhead, advice } = claims;
  const warning = at - warnedAt < WARNING_MS;
  const quiet = at >= Math.max(voice.alertUntil, voice.adviceUntil);
  const speakAdvice = !warning && !!advice && (quiet || advice.corrects);
  const unspoken = ({ alert }: AlertAhead) =>
    alert.severity === 'high' && !voice.spokenIds.includes(alert.id);
  const speak = !warning && quiet && !speakAdvice ? alertsAhead.find(unspoken) : undefined;
  let nextVoice = voice;
  if (speakAdvice) nextVoice = { ...voice, adviceUntil: at + ADVICE_MS };
  if (speak) {
    const spokenIds = [speak.alert.id, ...voice.spokenIds].slice(0, REMEMBERED_ALERTS);
    nextVoice = { ...voice, spokenIds, alertUntil: at + ALERT_MS };
  }

  const spokenNow = ({ alert }: AlertAhead) =>
    at < nextVoice.alertUntil && alert.id === nextVoice.spokenIds[0];
  const alert = alertsAhead.find(spokenNow) ?? alertsAhead[0];
  let notice: Notice | null = null;
  if (warning) notice = { kind: 'warning' };
  else if (zone) notice = { kind: 'zone', zone };
  else if (alert) notice = { kind: 'alert', ...alert };
  return { notice, speak, speakAdvice, voice: nextVoice };
}
