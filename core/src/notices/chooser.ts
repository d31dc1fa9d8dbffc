import type { Zone } from '../model/city.ts';
import type { AlertAhead } from './alerts.ts';

/** The one thing that claims the driver's attention. */
export type Notice =
  { kind: 'warning' } | { kind: 'zone'; zone: Zone } | ({ kind: 'alert' } & AlertAhead);

export interface Voice {
  spokenIds: readonly string[];
  busyUntil: number;
}

export const SILENT_VOICE: Voice = { spokenIds: [], busyUntil: -Infinity };

const WARNING_MS = 2_500;
const SENTENCE_MS = 6_000;
const REMEMBERED_ALERTS = 200;

interface Claims {
  warnedAt: number;
  zone: Zone | null;
  alertsAhead: readonly AlertAhead[];
}

/** The one place that decides what shows and what is said: the warning, then a zone, then alerts. */
export function chooseNotice({ warnedAt, zone, alertsAhead }: Claims, voice: Voice, at: number) {
  const warning = at - warnedAt < WARNING_MS;
  const unspoken = ({ alert }: AlertAhead) =>
    alert.severity === 'high' && !voice.spokenIds.includes(alert.id);
  const speak = warning || at < voice.busyUntil ? undefined : alertsAhead.find(unspoken);
  const nextVoice = speak && {
    spokenIds: [speak.alert.id, ...voice.spokenIds].slice(0, REMEMBERED_ALERTS),
    busyUntil: at + SENTENCE_MS,
  };

  const spokenNow = ({ alert }: AlertAhead) =>
    at < voice.busyUntil && alert.id === voice.spokenIds[0];
  const alert = speak ?? alertsAhead.find(spokenNow) ?? alertsAhead[0];
  let notice: Notice | null = null;
  if (warning) notice = { kind: 'warning' };
  else if (zone) notice = { kind: 'zone', zone };
  else if (alert) notice = { kind: 'alert', ...alert };
  return { notice, speak, voice: nextVoice ?? voice };
}
