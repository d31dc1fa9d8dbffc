import { MAX_MESSAGE_BYTES } from '../../limits.ts';
import { Rejection } from './rejection.ts';
import { decodeUper, isUper } from './uper/index.ts';

const utf8 = new TextDecoder();

/** The JSON value that a broker's bytes stand for, or a rejection. */
export function readPayload(payload: Uint8Array): unknown {
  if (payload.length > MAX_MESSAGE_BYTES) {
    return new Rejection('tooLarge', `a message of over ${MAX_MESSAGE_BYTES / 2 ** 20} MB`);
  }
  const binary = isUper(payload);
  try {
    return binary ? decodeUper(payload) : JSON.parse(utf8.decode(payload));
  } catch (error) {
    return binary
      ? new Rejection('malformed', (error as Error).message)
      : new Rejection('notJson', 'a message that is neither JSON nor UPER');
  }
}
