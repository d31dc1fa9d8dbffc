import { MAX_MESSAGE_BYTES } from '../../limits.ts';
import { Rejection } from './rejection.ts';

const utf8 = new TextDecoder();

/** The JSON value that a broker's bytes stand for, or a rejection. */
export function readPayload(payload: Uint8Array): unknown {
  if (payload.length > MAX_MESSAGE_BYTES) {
    return new Rejection('tooLarge', `a message of over ${MAX_MESSAGE_BYTES / 2 ** 20} MB`);
  }
  try {
    return JSON.parse(utf8.decode(payload));
  } catch {
    return new Rejection('notJson', 'a message that is not JSON');
  }
}
