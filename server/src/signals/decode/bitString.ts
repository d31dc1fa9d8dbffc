import { z } from 'zod';

const hex = z.string().regex(/^[0-9a-f]*$/i);

const hexHasBit = (digits: string, bit: number) =>
  (Number.parseInt(digits.charAt(bit >> 2), 16) & (8 >> (bit % 4))) !== 0;

/**
 * An ASN.1 bit string, read as the names of its set bits. `names` lists them leftmost first.
 * It comes as hex, as hex with a length, or as an object of booleans.
 */
export const bitString = <const Name extends string>(names: readonly Name[]) =>
  z
    .union([
      hex,
      z.object({ value: hex }).transform(({ value }) => value),
      z.record(z.string(), z.boolean()),
    ])
    .transform((bits) =>
      names.filter((name, bit) => (typeof bits === 'string' ? hexHasBit(bits, bit) : bits[name])),
    );
