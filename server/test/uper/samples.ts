/** Seeded UPER messages, whole and damaged, for tests and benchmarks. */

import type { Random } from '@tla/sim';
import type { Range, Type } from '../../src/signals/decode/uper/asn1.ts';
import { EtsiMapData } from '../../src/signals/decode/uper/mapType.ts';
import { SPAT } from '../../src/signals/decode/uper/spatType.ts';
import { ADDED } from './encode.ts';

const between = (random: Random, { min, max }: Range) => Math.floor(random.between(min, max + 1));
const below = (random: Random, count: number) => Math.floor(random.between(0, count));
const oneIn = (random: Random, count: number) => below(random, count) === 0;
const noise = (random: Random, length: number) =>
  Buffer.from(Array.from({ length }, () => below(random, 256)));

function anyValue(type: Type, random: Random, withAdded: boolean): unknown {
  const inner = (innerType: Type) => anyValue(innerType, random, withAdded);
  switch (type.kind) {
    case 'boolean':
      return oneIn(random, 2);
    case 'integer':
      return between(random, type);
    case 'enumerated':
      return random.pick(type.names);
    case 'bitString': {
      const padded = below(random, 2 ** type.size) << (-type.size & 7);
      const value = padded
        .toString(16)
        .toUpperCase()
        .padStart(2 * Math.ceil(type.size / 8), '0');
      return type.extensible ? { value, length: type.size } : value;
    }
    case 'ia5String':
      return Array.from({ length: between(random, type.size) }, () =>
        random.pick([...'az-09AZ']),
      ).join('');
    case 'openType':
      return noise(random, random.pick([1, 2, 3, 5, 8, 130]));
    case 'sequenceOf':
      return Array.from({ length: type.size.min + below(random, 2) }, () => inner(type.item));
    case 'sequence': {
      const present = type.fields.filter(({ optional }) => !optional || oneIn(random, 2));
      const values = Object.fromEntries(present.map((field) => [field.name, inner(field.type)]));
      // The lower ids have contents that a reference decoder would try to read.
      if ('regionId' in values) values.regionId = between(random, { min: 128, max: 255 });
      return withAdded && type.extensible && oneIn(random, 5)
        ? { ...values, [ADDED]: true }
        : values;
    }
    case 'choice': {
      const chosen = random.pick(type.fields);
      return { [chosen.name]: inner(chosen.type) };
    }
  }
}

/** A SPaT or a MAP with any of the standard's fields, and `withAdded` some from a later one. */
export const anyMessage = (random: Random, withAdded = false) =>
  oneIn(random, 2)
    ? { spat: anyValue(SPAT, random, withAdded) as object }
    : { map: anyValue(EtsiMapData, random, withAdded) as object };

/** Each spares the two bytes that tell the kind of message, so that the body is reached. */
export const DAMAGES = {
  cut: (bytes, random) => bytes.subarray(0, 2 + below(random, bytes.length - 2)),
  flipped(bytes, random) {
    const damaged = Buffer.from(bytes);
    for (let flips = 1 + below(random, 4); flips > 0; flips--) {
      damaged[2 + below(random, bytes.length - 2)]! ^= 1 << below(random, 8);
    }
    return damaged;
  },
  random: (bytes, random) =>
    Buffer.concat([bytes.subarray(0, 2), noise(random, below(random, 300))]),
  // All ones is the largest that any length or count can claim to be.
  'absurd lengths'(bytes, random) {
    const start = 2 + below(random, bytes.length - 2);
    return Buffer.from(bytes).fill(
      0xff,
      start,
      Math.min(bytes.length, start + 1 + below(random, 8)),
    );
  },
} satisfies Record<string, (bytes: Buffer, random: Random) => Buffer>;

export type Damage = keyof typeof DAMAGES;
