import { z } from 'zod';
import { epochSchema } from './messageTime.ts';

/** A line of a signal recording. `message` is a JSON value, or a binary message's bytes. */
export interface RecordedMessage {
  receivedAt: number;
  retained?: boolean;
  message: unknown;
}

/** Node stops at the first pair that is not hex, so a shorter result gives it away. */
const hexSchema = z.string().transform((hex, context) => {
  const bytes = Buffer.from(hex, 'hex');
  if (2 * bytes.length !== hex.length) context.addIssue('expected pairs of hex digits');
  return bytes;
});

export const recordedMessageSchema = z
  .object({
    receivedAt: epochSchema,
    retained: z.boolean().optional(),
    message: z.unknown().optional(),
    uper: hexSchema.nullish(),
  })
  .transform(({ receivedAt, retained, message, uper }): RecordedMessage => ({
    receivedAt,
    retained,
    message: uper ?? message,
  }))
  .refine(({ message }) => message !== undefined, {
    path: ['message'],
    error: 'missing, and so is uper',
  });
