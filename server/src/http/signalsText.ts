import type { SignalState } from '@tla/core';
import type { SignalSource } from '../backend.ts';
import { answerTail, answerText, oncePer } from './answerText.ts';

const stateJson = oncePer((state: SignalState) => JSON.stringify(state));

/** The body of `/signals`. A state is serialised once, however many drivers ask for it. */
export function signalsText(source: SignalSource, ids: readonly string[] | null, now: number) {
  const copy = source.signals(ids, now);
  return answerText(now, answerTail(copy, `[${copy.items.map(stateJson).join()}]`));
}
