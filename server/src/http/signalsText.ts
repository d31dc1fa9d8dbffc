import type { SignalState } from '@tla/core';
import type { SignalSource } from '../backend.ts';
import { oncePer } from '../oncePer.ts';
import { answerTail, answerText } from './answerText.ts';

const escaped = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

const asciiJson = (states: SignalState[]) =>
  JSON.stringify(states).replace(/[\u0080-\uffff]/g, escaped);

const listed = oncePer((states: SignalState[]) => asciiJson(states).slice(1, -1));

/**
 * The body of `/signals`. A crossing is serialised once, however many drivers ask for it, and in
 * ASCII, so that the text can be measured and sent without being encoded.
 */
export function signalsText(source: SignalSource, ids: readonly string[] | null, now: number) {
  let copy;
  let items = '';
  for (const id of new Set(ids)) {
    copy = source.signals([id], now);
    if (copy.items.length > 0) items += (items && ',') + listed(copy.items);
  }
  if (copy) return answerText(now, answerTail(copy, `[${items}]`));
  const whole = source.signals(ids, now);
  return answerText(now, answerTail(whole, asciiJson(whole.items)));
}
