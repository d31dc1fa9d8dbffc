/** The ASN.1 types that SPaT and MAP messages are built from, as data. */

export type Type =
  | { kind: 'boolean' }
  | ({ kind: 'integer' } & Range)
  | { kind: 'enumerated'; names: readonly string[]; extensible: boolean }
  | { kind: 'bitString'; size: number; extensible: boolean }
  | { kind: 'ia5String'; size: Range }
  | { kind: 'openType' }
  | { kind: 'sequenceOf'; size: Range; item: Type }
  | { kind: 'sequence'; fields: Field[]; extensible: boolean }
  | { kind: 'choice'; fields: Field[]; extensible: boolean };

export type TypeOf<Kind extends Type['kind']> = Extract<Type, { kind: Kind }>;

export interface Range {
  min: number;
  max: number;
}

interface Field {
  name: string;
  type: Type;
  optional: boolean;
}

/** Stands for the extension marker, `...`. */
export const EXTENSIBLE = true;

/** In the order given. A name that ends in `?` is OPTIONAL. */
const fieldsOf = (types: Record<string, Type>) =>
  Object.entries(types).map(([name, type]) => ({
    name: name.replace(/\?$/, ''),
    type,
    optional: name.endsWith('?'),
  }));

export const boolean: Type = { kind: 'boolean' };

/** Octets that hold the encoding of some other type. */
export const openType: Type = { kind: 'openType' };

export const integer = (min: number, max: number): Type => ({ kind: 'integer', min, max });

/** `names` are in the order of their numbers, with white space between them. */
export const enumerated = (names: string, extensible = false): Type => ({
  kind: 'enumerated',
  names: names.split(/\s+/),
  extensible,
});

export const bitString = (size: number, extensible = false): Type => ({
  kind: 'bitString',
  size,
  extensible,
});

export const ia5String = (min: number, max: number): Type => ({
  kind: 'ia5String',
  size: { min, max },
});

export const sequenceOf = (min: number, max: number, item: Type): Type => ({
  kind: 'sequenceOf',
  size: { min, max },
  item,
});

export const sequence = (types: Record<string, Type>, extensible = false): Type => ({
  kind: 'sequence',
  fields: fieldsOf(types),
  extensible,
});

export const choice = (types: Record<string, Type>, extensible = false): Type => ({
  kind: 'choice',
  fields: fieldsOf(types),
  extensible,
});
