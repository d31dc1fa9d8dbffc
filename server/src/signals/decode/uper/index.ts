import type { Type } from './asn1.ts';
import { decoderFor } from './decoder.ts';
import { ETSI_MESSAGES, J2735_VALUES, MessageFrame } from './frameTypes.ts';

/** Fifty radio frames. Decoded, it holds more than the largest JSON message that we take. */
export const MAX_UPER_BYTES = 128 * 1024;

const ETSI_PROTOCOL_VERSIONS = new Set<unknown>([1, 2]);
/** The high bits of a `messageId`, after the extension bit. */
const J2735_FIRST_BYTES = new Set<unknown>([0x00, 0x80]);

const decodersFor = (types: Map<number, Type>) =>
  new Map([...types].map(([messageId, type]) => [messageId as unknown, decoderFor(type)]));

const etsiDecoders = decodersFor(ETSI_MESSAGES);
const j2735Decoders = decodersFor(J2735_VALUES);
const decodeFrame = decoderFor<{ messageId: number; value: Buffer }>(MessageFrame);

function decodeEtsi(bytes: Uint8Array) {
  const messageId = bytes[1];
  return etsiDecoders.get(messageId)?.(bytes) ?? { header: { messageId } };
}

function decodeJ2735(bytes: Uint8Array) {
  const { messageId, value } = decodeFrame(bytes);
  return { messageId, value: j2735Decoders.get(messageId)?.(value) };
}

/** No JSON text starts with one of these bytes. */
export const isUper = (bytes: Uint8Array) =>
  ETSI_PROTOCOL_VERSIONS.has(bytes[0]) || J2735_FIRST_BYTES.has(bytes[0]);

/**
 * An ETSI SPATEM or MAPEM, or a J2735 frame, in the shape of its JER. Another kind of message, such
 * as a vehicle's own, comes without its body. Throws if the bytes are not one whole message.
 */
export function decodeUper(bytes: Uint8Array): unknown {
  try {
    if (bytes.length > MAX_UPER_BYTES) throw new Error(`it is over ${MAX_UPER_BYTES / 1024} KB`);
    return ETSI_PROTOCOL_VERSIONS.has(bytes[0]) ? decodeEtsi(bytes) : decodeJ2735(bytes);
  } catch (error) {
    throw new Error(`a UPER message that cannot be read: ${(error as Error).message}`);
  }
}
