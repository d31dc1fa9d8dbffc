/** Writes JER-shaped messages as UPER, for tests and benchmarks. */

import type { Range, Type, TypeOf } from '../../src/signals/decode/uper/asn1.ts';
import { FRAGMENT_OCTETS, widthOf } from '../../src/signals/decode/uper/decoder.ts';
import {
  ETSI_MESSAGES,
  J2735_VALUES,
  MessageFrame,
} from '../../src/signals/decode/uper/frameTypes.ts';

/** As an enumerated value, an alternative or a field's name: one that a later standard added. */
export const ADDED = '...';

/** Bits are kept as a text of ones and zeros. */
const binary = (value: number, width: number) => (2 ** width + value).toString(2).slice(1);
const bitsOf = (octets: Uint8Array, width = 8) =>
  Array.from(octets, (octet) => binary(octet, width)).join('');

function constrained(value: number, range: Range) {
  const [offset, width] = [value - range.min, widthOf(range)];
  if (!Number.isInteger(offset) || offset < 0 || offset >= 2 ** width) {
    throw new Error(`${value} does not fit ${range.min}..${range.max}`);
  }
  return binary(offset, width);
}

function openType(octets: Uint8Array): string {
  const { length } = octets;
  if (length < 128) return binary(length, 8) + bitsOf(octets);
  if (length < FRAGMENT_OCTETS) return `10${binary(length, 14)}${bitsOf(octets)}`;
  const fragments = Math.min(4, Math.floor(length / FRAGMENT_OCTETS));
  const end = fragments * FRAGMENT_OCTETS;
  return `11${binary(fragments, 6)}${bitsOf(octets.subarray(0, end))}${openType(octets.subarray(end))}`;
}

const ADDED_INDEX = binary(3, 7);
const ADDED_VALUE = openType(Buffer.from('from a later standard'));
/** Three added fields, of which the first and the last are present. */
const ADDED_FIELDS = `${binary(3 - 1, 7)}101${ADDED_VALUE}${ADDED_VALUE}`;

const rootIndex = (index: number, count: number, extensible: boolean) =>
  (extensible ? '0' : '') + constrained(index, { min: 0, max: count - 1 });

function sequence({ fields, extensible }: TypeOf<'sequence'>, values: Record<string, unknown>) {
  const present = fields.filter(({ name }) => values[name] !== undefined);
  const missing = fields.find((field) => !field.optional && !present.includes(field));
  if (missing) throw new Error(`${missing.name} is missing`);
  return [
    extensible ? Number(ADDED in values) : '',
    ...fields.filter(({ optional }) => optional).map((field) => Number(present.includes(field))),
    ...present.map(({ name, type }) => write(type, values[name])),
    ADDED in values ? ADDED_FIELDS : '',
  ].join('');
}

function write(type: Type, value: unknown): string {
  switch (type.kind) {
    case 'boolean':
      return value ? '1' : '0';
    case 'integer':
      return constrained(value as number, type);
    case 'enumerated':
      if (value === ADDED) return `1${ADDED_INDEX}`;
      return rootIndex(type.names.indexOf(value as string), type.names.length, type.extensible);
    case 'bitString': {
      const sized = (type.extensible ? value : { value, length: type.size }) as {
        value: string;
        length: number;
      };
      const bits = bitsOf(Buffer.from(sized.value, 'hex'))
        .padEnd(sized.length, '0')
        .slice(0, sized.length);
      if (!type.extensible) return bits;
      return (sized.length === type.size ? '0' : `1${binary(sized.length, 8)}`) + bits;
    }
    case 'ia5String':
      return (
        constrained((value as string).length, type.size) + bitsOf(Buffer.from(value as string), 7)
      );
    case 'openType':
      return openType(value as Buffer);
    case 'sequenceOf': {
      const items = value as unknown[];
      return (
        constrained(items.length, type.size) + items.map((item) => write(type.item, item)).join('')
      );
    }
    case 'sequence':
      return sequence(type, value as Record<string, unknown>);
    case 'choice': {
      if (value === ADDED) return `1${ADDED_INDEX}${ADDED_VALUE}`;
      const [name, chosen] = Object.entries(value as object)[0]!;
      const index = type.fields.findIndex((field) => field.name === name);
      return (
        rootIndex(index, type.fields.length, type.extensible) +
        write(type.fields[index]!.type, chosen)
      );
    }
  }
}

const encode = (type: Type, value: unknown) =>
  Buffer.from(
    write(type, value)
      .match(/.{1,8}/g)!
      .map((bits) => Number.parseInt(bits.padEnd(8, '0'), 2)),
  );

/** A message of ../support/messages.ts, which leaves out what only the wire needs. */
interface Built {
  spat?: object;
  map?: object;
}

const bodyOf = ({ spat, map }: Built) => spat ?? { msgIssueRevision: 0, ...map };

export function etsiUper(message: Built) {
  const [messageId, name] = message.spat ? [4, 'spat'] : [5, 'map'];
  const header = { protocolVersion: 2, messageId, stationId: 1 };
  return encode(ETSI_MESSAGES.get(messageId)!, { header, [name]: bodyOf(message) });
}

export function j2735Uper(message: Built) {
  const messageId = message.spat ? 19 : 18;
  return encode(MessageFrame, {
    messageId,
    value: encode(J2735_VALUES.get(messageId)!, bodyOf(message)),
  });
}
