/** The unaligned packed encoding rules, ITU-T X.691. Values come out as JER writes them. */

import type { Range, Type, TypeOf } from './asn1.ts';
import { BitReader } from './bitReader.ts';

/** Gives undefined for an extension that we do not know, and for a value that needs one. */
type Reader<Value = unknown> = (bits: BitReader) => Value;

export const FRAGMENT_OCTETS = 16_384;

/** The bits that a constrained whole number takes. */
export const widthOf = ({ min, max }: Range) => Math.ceil(Math.log2(max - min + 1));

/** Real units send time marks past their range, so a value is judged later, as it is in JSON. */
function integerReader(range: Range): Reader<number> {
  const { min } = range;
  const width = widthOf(range);
  return (bits) => min + bits.unsigned(width);
}

/** For a size or an index. Past its range, nothing after it can be trusted. */
function boundedReader(range: Range, what: string): Reader<number> {
  const read = integerReader(range);
  return (bits) => {
    const value = read(bits);
    if (value > range.max)
      throw new Error(`${what} is ${value}, and at most ${range.max} is valid`);
    return value;
  };
}

const indexReader = (options: readonly unknown[], what: string) =>
  boundedReader({ min: 0, max: options.length - 1 }, what);

/** A length determinant. From `FRAGMENT_OCTETS` up it is a fragment's, and another follows. */
function readLength(bits: BitReader) {
  if (!bits.flag()) return bits.unsigned(7);
  return bits.flag() ? bits.unsigned(6) * FRAGMENT_OCTETS : bits.unsigned(14);
}

function readOpenType(bits: BitReader): Buffer {
  const octets = bits.units(readLength(bits), 8);
  return octets.length < FRAGMENT_OCTETS ? octets : Buffer.concat([octets, readOpenType(bits)]);
}

/** The index of an added alternative or name: a "normally small" whole number. */
function skipExtensionIndex(bits: BitReader) {
  if (bits.flag()) readOpenType(bits);
  else bits.unsigned(6);
}

/** The fields added to a sequence: a bit for each, then those present as open types. */
function skipExtensionFields(bits: BitReader) {
  const count = bits.flag() ? readLength(bits) : bits.unsigned(6) + 1;
  for (const present of bits.units(count, 1)) if (present) readOpenType(bits);
}

function readHex(bits: BitReader, length: number) {
  let hex = '';
  for (let left = length; left > 0; left -= 8) {
    const width = Math.min(left, 8);
    hex += (bits.unsigned(width) << (8 - width)).toString(16).padStart(2, '0');
  }
  return hex.toUpperCase();
}

function bitStringReader({ size, extensible }: TypeOf<'bitString'>): Reader {
  if (!extensible) return (bits) => readHex(bits, size);
  return (bits) => {
    const length = bits.flag() ? readLength(bits) : size;
    return { value: readHex(bits, length), length };
  };
}

function ia5StringReader({ size }: TypeOf<'ia5String'>): Reader {
  const readSize = boundedReader(size, "a text's length");
  return (bits) => bits.units(readSize(bits), 7).toString('ascii');
}

function enumeratedReader({ names, extensible }: TypeOf<'enumerated'>): Reader {
  const readIndex = indexReader(names, 'an enumerated value');
  return (bits) => (extensible && bits.flag() ? skipExtensionIndex(bits) : names[readIndex(bits)]);
}

function sequenceOfReader({ size, item }: TypeOf<'sequenceOf'>): Reader {
  const readSize = boundedReader(size, "a list's length");
  const readItem = readerFor(item);
  return (bits) => {
    const items = [];
    for (let left = readSize(bits); left > 0; left--) {
      const value = readItem(bits);
      if (value !== undefined) items.push(value);
    }
    return items;
  };
}

function sequenceReader({ fields, extensible }: TypeOf<'sequence'>): Reader {
  const optionals = fields.filter(({ optional }) => optional).reverse();
  const readers = fields.map((field) => ({
    name: field.name,
    read: readerFor(field.type),
    presenceBit: field.optional ? 1 << optionals.indexOf(field) : 0,
  }));
  return (bits) => {
    const extended = extensible && bits.flag();
    const presence = bits.unsigned(optionals.length);
    const values: Record<string, unknown> = {};
    let complete = true;
    for (const { name, read, presenceBit } of readers) {
      if ((presence & presenceBit) !== presenceBit) continue;
      const value = read(bits);
      if (value !== undefined) values[name] = value;
      else if (presenceBit === 0) complete = false;
    }
    if (extended) skipExtensionFields(bits);
    return complete ? values : undefined;
  };
}

function choiceReader({ fields, extensible }: TypeOf<'choice'>): Reader {
  const readIndex = indexReader(fields, "a choice's index");
  const readers = fields.map(({ name, type }) => ({ name, read: readerFor(type) }));
  return (bits) => {
    if (extensible && bits.flag()) {
      skipExtensionIndex(bits);
      readOpenType(bits);
      return undefined;
    }
    const { name, read } = readers[readIndex(bits)]!;
    const value = read(bits);
    return value === undefined ? undefined : { [name]: value };
  };
}

function readerFor(type: Type): Reader {
  switch (type.kind) {
    case 'boolean':
      return (bits) => bits.flag();
    case 'integer':
      return integerReader(type);
    case 'enumerated':
      return enumeratedReader(type);
    case 'bitString':
      return bitStringReader(type);
    case 'ia5String':
      return ia5StringReader(type);
    case 'openType':
      return readOpenType;
    case 'sequenceOf':
      return sequenceOfReader(type);
    case 'sequence':
      return sequenceReader(type);
    case 'choice':
      return choiceReader(type);
  }
}

/** The decoder throws unless the bytes are one whole value of `type`, which `Value` describes. */
export function decoderFor<Value>(type: Type) {
  const read = readerFor(type);
  return (bytes: Uint8Array) => {
    const bits = new BitReader(bytes);
    const value = read(bits);
    // UPER has no checksum, so bytes left over may be the only sign of a damaged length.
    if (!bits.onlyPaddingLeft()) throw new Error('it goes on past its end');
    return value as Value;
  };
}
