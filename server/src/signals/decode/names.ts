import { crc32 } from 'node:zlib';
import { z } from 'zod';
import type { GroupId } from './message.ts';

/** How messages and the crossings file name things. The two must agree. */

const DIGITS = /^\d{1,9}$/;
/** Above any group that is named in digits. */
const FIRST_WORDED_GROUP = 2 ** 31;

/** A comma would split the list of crossings in a request. */
const nameSchema = z
  .union([z.string(), z.int().nonnegative().transform(String)], 'expected text or a whole number')
  .pipe(
    z
      .string()
      .trim()
      .regex(/^[^,\p{C}]{1,64}$/u, 'expected 1 to 64 characters, with no comma'),
  );

/** `12`, `012` and `c12` are all crossing c12. */
export const crossingIdSchema = nameSchema.transform((name) => {
  const bare = name.replace(/^c(?=\d)/, '');
  return `c${DIGITS.test(bare) ? Number(bare) : bare.normalize()}`;
});

/** A name in words gets a number from its letters, so that every server and run gives the same. */
export function groupNamed(name: string): GroupId {
  if (DIGITS.test(name)) return { signalGroup: Number(name) };
  const groupName = name.normalize();
  return { signalGroup: FIRST_WORDED_GROUP + (crc32(groupName) >>> 1), groupName };
}

export const groupIdSchema = nameSchema.transform(groupNamed);

/** What drivers read, on one line. Fixed-width fields come padded with NULs. */
export const crossingNameSchema = z
  .string()
  .transform((name) => name.replace(/[\s\p{Cc}]+/gu, ' ').trim());
