import { setImmediate } from 'node:timers/promises';
import { SaxesParser } from 'saxes';
import type { Body } from '../download.ts';

/** Each element's text by its name. Where a name repeats, the first is kept. */
type Fields = Map<string, string>;

/** An element's children by name: the text of each, or its own children. */
export interface Elements {
  [name: string]: (Elements | string)[] | undefined;
}

export interface SituationRecord {
  id: string | undefined;
  type: string | undefined;
  fields: Fields;
  situationId: string | undefined;
  situation: Fields;
  /**
   * In the order of the file, each with the `role` that it plays (`from`, `to`, `display` or
   * another) and the `part` that it lies in, where the record has several locations.
   */
  points: Record<string, string | number | undefined>[];
  /** Its `validPeriod` and `exceptionPeriod` elements, whole. */
  periods: Elements;
}

/** Small enough to parse in about a millisecond, so that requests are served in between. */
const SLICE_CHARACTERS = 16_384;
const MAX_DEPTH = 64;
const SITUATIONS = 'SituationPublication';
const POINTS = new Set(['pointCoordinates', 'coordinatesForDisplay', 'openlrCoordinates']);
const PARTS = new Set(['location', 'locationContainedInGroup']);
const PERIODS = new Set(['validPeriod', 'exceptionPeriod']);
const POINT_FIELDS = new Set(['latitude', 'longitude', 'kilometerPoint', 'municipality']);

/** Prefixes differ between publishers and versions, and so do the namespaces behind them. */
const localName = (name: string) => name.slice(name.indexOf(':') + 1);

function typeOf(attributes: Record<string, string>) {
  const type = Object.entries(attributes).find(([key]) => localName(key) === 'type')?.[1];
  return type && localName(type);
}

/** A GML line is one list of numbers: latitude first, unless it names the system that swaps them. */
function linePoints(
  posList: string,
  { srsDimension, srsName }: Record<string, string>,
  part: number,
) {
  const numbers = posList.split(/\s+/);
  const size = srsDimension === '3' ? 3 : 2;
  const [latAt, lonAt] = srsName?.endsWith('CRS84') ? [1, 0] : [0, 1];
  return Array.from({ length: Math.ceil(numbers.length / size) }, (_, index) => ({
    part,
    latitude: numbers[index * size + latAt],
    longitude: numbers[index * size + lonAt],
  }));
}

/** Streams a DATEX II version 3 situation publication, and gives the fields of its header. */
export async function scanPublication(body: Body, onRecord: (record: SituationRecord) => void) {
  const parser = new SaxesParser();
  const open: string[] = [];
  const header: Fields = new Map();
  let text = '';
  let lineAttributes: Record<string, string> = {};
  let situation: Pick<SituationRecord, 'situationId' | 'situation'> | null = null;
  let record: SituationRecord | null = null;
  let part = 0;
  /** The period that is being read, and the elements open inside it. */
  const openInPeriod: Elements[] = [];

  function keep(name: string, value: string) {
    const point = record?.points.at(-1);
    if (record && name === 'posList') {
      record.points = record.points.concat(linePoints(value, lineAttributes, part));
    } else if (point && POINT_FIELDS.has(name)) {
      point[name] ??= value;
    } else if (situation || open.includes('payload')) {
      const fields = record?.fields ?? situation?.situation ?? header;
      if (!fields.has(name)) fields.set(name, value);
    }
  }

  parser.on('opentag', ({ name: qualified, attributes }) => {
    const name = localName(qualified);
    if (open.length >= MAX_DEPTH) throw new Error('the XML is nested too deeply');
    if (openInPeriod.length > 0 || (PERIODS.has(name) && open.at(-2) === 'validity')) {
      // With no prototype, as the names come from outside.
      openInPeriod.push(Object.create(null) as Elements);
    } else if (name === 'payload' && (typeOf(attributes) || SITUATIONS) !== SITUATIONS) {
      throw new Error('it is another kind of DATEX II publication than situations');
    } else if (name === 'situation') {
      situation = { situationId: attributes.id, situation: new Map() };
    } else if (name === 'situationRecord' && situation) {
      const type = typeOf(attributes);
      record = {
        ...situation,
        id: attributes.id,
        type,
        fields: new Map(),
        points: [],
        periods: {},
      };
    } else if (name === 'gmlLineString') {
      lineAttributes = attributes;
    } else if (PARTS.has(name)) {
      part += 1;
    } else if (POINTS.has(name)) {
      record?.points.push({
        part,
        role: name === 'coordinatesForDisplay' ? 'display' : open.at(-1),
      });
    }
    open.push(name);
    text = '';
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('closetag', () => {
    const name = open.pop()!;
    const value = text.trim();
    text = '';
    const children = openInPeriod.pop();
    if (children) {
      const parent = openInPeriod.at(-1) ?? record?.periods;
      if (parent) (parent[name] ??= []).push(Object.keys(children).length > 0 ? children : value);
    } else if (name === 'situationRecord' && record) {
      onRecord(record);
      record = null;
    } else if (value !== '') {
      // Text that may be translated is wrapped: <roadName><values><value>.
      keep(name === 'value' ? (open.at(-2) ?? name) : name, value);
    }
  });

  let started = false;
  for await (const received of body) {
    // XML allows nothing before its declaration, but servers send blank lines there.
    const piece: string = started ? received : received.trimStart();
    started ||= piece !== '';
    for (let start = 0; start < piece.length; start += SLICE_CHARACTERS) {
      parser.write(piece.slice(start, start + SLICE_CHARACTERS));
      await setImmediate();
    }
  }
  parser.close();
  return header;
}
