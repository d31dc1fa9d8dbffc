import { setImmediate } from 'node:timers/promises';
import { SaxesParser } from 'saxes';
import type { Body } from '../download.ts';

/** Each element's text by its name. Where a name repeats, the first is kept. */
type Fields = Map<string, string>;

export interface SituationRecord {
  id: string | undefined;
  fields: Fields;
  situationId: string | undefined;
  situation: Fields;
  /** In the order of the file, with the role that each plays: `from`, `to` or another. */
  points: { role: string | undefined; fields: Fields }[];
}

/** Small enough to parse in about a millisecond, so that requests are served in between. */
const SLICE_CHARACTERS = 16_384;
const MAX_DEPTH = 64;
const POINT_FIELDS = new Set(['latitude', 'longitude', 'kilometerPoint', 'municipality']);

/** Prefixes differ between publishers and versions, and so do the namespaces behind them. */
const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Streams a DATEX II version 3 situation publication, and gives its publication time. */
export async function scanPublication(body: Body, onRecord: (record: SituationRecord) => void) {
  const parser = new SaxesParser();
  const open: string[] = [];
  let text = '';
  let publicationTime: string | undefined;
  let situation: Pick<SituationRecord, 'situationId' | 'situation'> | null = null;
  let record: SituationRecord | null = null;

  parser.on('opentag', ({ name: qualified, attributes }) => {
    const name = localName(qualified);
    if (open.length >= MAX_DEPTH) throw new Error('the XML is nested too deeply');
    if (name === 'payload') {
      const type = Object.entries(attributes).find(([key]) => localName(key) === 'type')?.[1];
      if (type && localName(type) !== 'SituationPublication') {
        throw new Error('it is another kind of DATEX II publication than situations');
      }
    } else if (name === 'situation') {
      situation = { situationId: attributes.id, situation: new Map() };
    } else if (name === 'situationRecord' && situation) {
      record = { ...situation, id: attributes.id, fields: new Map(), points: [] };
    } else if (name === 'pointCoordinates' || name === 'coordinatesForDisplay') {
      record?.points.push({ role: open.at(-1), fields: new Map() });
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
    if (name === 'situationRecord' && record) {
      onRecord(record);
      record = null;
    } else if (name === 'publicationTime' && open.at(-1) === 'payload') {
      publicationTime = value;
    } else if (value !== '') {
      const fields = POINT_FIELDS.has(name)
        ? record?.points.at(-1)?.fields
        : (record?.fields ?? situation?.situation);
      if (!fields?.has(name)) fields?.set(name, value);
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
  return publicationTime;
}
