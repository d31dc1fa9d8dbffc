import { alertSchema } from '@tla/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readIncidents } from '../../src/feeds/datex/incidents.ts';
import { BOUNDS } from '@tla/city';
import { NOW, publication, record, situation, tag } from './fixtures.ts';

async function* pieces(text: string, size: number) {
  for (let start = 0; start < text.length; start += size) yield text.slice(start, start + size);
}
const read = (xml: string, size = 1e9) => readIncidents(pieces(xml, size), BOUNDS, NOW);
const alertsOf = async (fields: object, ofSituation = {}) =>
  (await read(publication(situation('s1', record('r1', fields), ofSituation)))).content.alerts;

test('a record becomes an alert at its `from`, though `to` comes first', async () => {
  const fields = { to: [42.22, -8.7, 2], end: '2027-01-07T18:00:00+01:00', road: 'A-55 &amp; N' };
  expect(await read(publication(situation('s1', record('r1', fields))))).toEqual({
    updatedAt: Date.parse('2027-01-06T10:59:00Z'),
    skipped: [],
    content: {
      alerts: [
        {
          id: 'datex-r1',
          kind: 'works',
          source: 'incidents',
          otherEnd: { lat: 42.22, lon: -8.7 },
          lat: 42.21,
          lon: -8.69,
          street: 'A-55 & N',
          description: 'km 3.5, Vigo',
          severity: 'low',
          startsAt: '2027-01-06T07:00:00.000Z',
          endsAt: '2027-01-07T17:00:00.000Z',
        },
      ],
    },
  });
});

test('a stretch that enters the city is placed at its end inside', async () => {
  const alerts = await alertsOf({ from: [42.1, -8.6, 12], to: [42.2, -8.68, 4] });
  expect(alerts).toMatchObject([{ lat: 42.2, description: 'km 4, Vigo' }]);
});

describe('a stretch with no point inside', () => {
  const across = { from: [42.1, -8.7, 12], to: [42.3, -8.7, 40] };
  const line = (list: string) => tag('l:gmlLineString', tag('l:posList', list));

  test('is placed where it enters the city, and ends where it leaves', async () => {
    expect(await alertsOf(across)).toMatchObject([
      { lat: BOUNDS.south, lon: -8.7, otherEnd: { lat: BOUNDS.north, lon: -8.7 }, description: '' },
    ]);
  });

  test('keeps its direction', async () => {
    const location = tag('l:tpegDirection', 'westBound');
    expect(await alertsOf({ from: [42.2, -8.5], to: [42.2, -8.9], location })).toMatchObject([
      { lat: 42.2, lon: BOUNDS.east, bearingDeg: 270 },
    ]);
  });

  test('may cut a corner on a later leg', async () => {
    const location = line('42 -8.5 42.12 -8.65 42.16 -8.61');
    const [alert] = await alertsOf({ from: null, location });
    expect(alert).toMatchObject({
      ...{ lat: expect.closeTo(42.13, 6), lon: expect.closeTo(-8.64, 6) },
      otherEnd: { lat: expect.closeTo(42.15, 6), lon: expect.closeTo(-8.62, 6) },
    });
  });

  test.each([
    ['passes a corner', line('42.1 -8.63 42.14 -8.59')],
    ['runs alongside', line('42.1 -8.9 42.1 -8.5')],
    ['stops short', line('42 -8.7 42.1 -8.7')],
    ['goes round', line('42.1 -8.7 42.1 -8.5 42.3 -8.5 42.3 -8.7')],
    [
      'is two, one on each side',
      ['42 -8.7 42.1 -8.7', '42.3 -8.7 42.4 -8.7']
        .map((list) => tag('l:locationContainedInGroup', line(list)))
        .join(''),
    ],
  ])('gives no alert if it %s', async (_, location) => {
    expect(await alertsOf({ from: null, location })).toEqual([]);
  });
});

test.each([
  [{ cause: 'accident' }, 'accident', 'high'],
  [{ cause: 'abnormalTraffic' }, 'jam', 'med'],
  [{ measure: 'laneClosures' }, 'works', 'low'],
  [{ measure: 'roadClosed' }, 'closure', 'high'],
  [{ cause: 'publicEvent', measure: 'carriagewayClosures' }, 'closure', 'high'],
  [{ cause: 'obstruction', measure: 'laneClosures' }, 'closure', 'med'],
  [{ cause: 'accident', severity: 'low' }, 'accident', 'low'],
  [{ cause: null, type: 'MaintenanceWorks' }, 'works', 'low'],
  [{ cause: null, type: 'ConstructionWorks' }, 'works', 'low'],
  [{ cause: null, type: 'AbnormalTraffic' }, 'jam', 'med'],
  [{ type: 'Accident' }, 'accident', 'high'],
  [{ severity: 'highest' }, 'works', 'high'],
  [{ severity: 'constructor' }, 'works', 'low'],
])('%j is %s, %s', async (fields, kind, severity) => {
  expect(await alertsOf(fields)).toMatchObject([{ kind, severity }]);
});

test.each([
  ['', '42.2 -8.7 42.21 -8.71 42.22 -8.72'],
  ['srsDimension="3"', '42.2 -8.7 80 42.22 -8.72 95'],
  ['srsName="urn:ogc:def:crs:OGC:1.3:CRS84"', '-8.7 42.2\n-8.72 42.22'],
])('a GML line with %j gives its two ends', async (attributes, list) => {
  const location = `<l:gmlLineString ${attributes}>${tag('l:posList', list)}</l:gmlLineString>`;
  expect(await alertsOf({ from: null, location })).toMatchObject([
    { lat: 42.2, lon: -8.7, otherEnd: { lat: 42.22, lon: -8.72 } },
  ]);
});

test('text that may be translated gives the street and the description', async () => {
  const translated = (text: string) => tag('c:values', tag('c:value', text));
  const more = tag('s:generalPublicComment', tag('s:comment', translated('Asfaltado')));
  expect(await alertsOf({ road: translated('Rúa Nova'), more })).toMatchObject([
    { street: 'Rúa Nova', description: 'Asfaltado' },
  ]);
});

const DUE_NORTH = [42.22, -8.69];

test.each([
  ['southBound', 'positive', null, 180],
  ['northEastBound', 'positive', DUE_NORTH, 0],
  ['unknown', 'negative', DUE_NORTH, 0],
  ['southBound', 'positive', DUE_NORTH, undefined],
  ['northBound', 'both', DUE_NORTH, undefined],
  [null, null, DUE_NORTH, undefined],
])('%s, %s, ending at %j has bearing %s', async (compass, road, to, bearing) => {
  const location = tag('l:tpegDirection', compass) + tag('e:tpegDirectionRoad', road);
  expect((await alertsOf({ to, location }))[0].bearingDeg).toBe(bearing);
});

test.each([
  ['DGT', { name: 'Dirección General de Tráfico', licence: 'CC BY' }],
  ['Deputación', { name: 'Deputación' }],
  [null, undefined],
])('a publication by %s is credited to %j', async (identifier, credit) => {
  const creator = tag('c:publicationCreator', tag('c:nationalIdentifier', identifier));
  expect((await read(publication(creator))).content.credit).toEqual(credit);
});

test("a situation's severity serves its own records only", async () => {
  const xml = publication(
    situation('s1', record('r1'), { severity: 'medium' }) + situation('s2', record('r2')),
  );
  expect((await read(xml)).content.alerts.map(({ severity }) => severity)).toEqual(['med', 'low']);
});

test.each([
  ['outside the city', { from: [40.4, -3.7] }, {}],
  ['ended', { end: '2027-01-06T11:00:00+01:00' }, {}],
  ['not yet begun', { start: '2027-01-09T08:00:00+01:00' }, {}],
  ['suspended', { status: 'suspended' }, {}],
  ['an exercise', {}, { status: 'technicalExercise' }],
  ['of no kind that the app shows', { cause: 'poorEnvironment' }, {}],
])('a record that is %s gives no alert', async (_, fields, ofSituation) => {
  expect(await alertsOf(fields, ofSituation)).toEqual([]);
});

test('records of one situation at one place are one alert, the worst', async () => {
  const records = record('r1') + record('r2', { severity: 'high' });
  expect((await read(publication(situation('s1', records)))).content.alerts).toMatchObject([
    { id: 'datex-r2' },
  ]);
});

test('bad records are skipped and counted', async () => {
  const records = [
    record('r1', { from: null }),
    record('r2', { from: ['north', -8.7] }),
    record('r3', { start: '2027-01-06 08:00' }),
    record('r4'),
  ];
  const { content, skipped } = await read(publication(situation('s1', records.join(''))));
  expect(content.alerts).toMatchObject([{ id: 'datex-r4' }]);
  expect(skipped).toHaveLength(3);
  expect(skipped[0]).toBe('record 1: points: no coordinates');
});

describe('beside a sound record elsewhere, an unreadable one', () => {
  const beside = (records: string) =>
    publication(situation('s1', record('far', { from: [40.4, -3.7] }) + records));

  test.each([
    ['in the city', { start: 'hoy' }, true],
    ['with half a position in the city', { from: ['#ERR', -8.7] }, true],
    ['across the city', { start: 'hoy', from: [42.1, -8.7], to: [42.3, -8.7] }, true],
    ['with no position', { from: null }, true],
    ['elsewhere', { start: 'hoy', from: [41.4, 2.2] }, false],
    ['with half a position elsewhere', { from: ['#ERR', 2.2] }, false],
  ])('%s: %j is a fault: %s', async (_, damage, isFault) => {
    expect('fault' in (await read(beside(record('r1', damage))))).toBe(isFault);
  });

  test('keeps its last alert, while the other records are renewed', async () => {
    const closed = record('closed', { measure: 'roadClosed' });
    const last = (await read(beside(closed + record('lifted')))).content.alerts;
    const xml = beside(record('closed', { from: null }) + record('new', { cause: 'accident' }));
    expect(await readIncidents(pieces(xml, 1e9), BOUNDS, NOW, last)).toMatchObject({
      content: { alerts: [{ id: 'datex-new' }, { id: 'datex-closed' }] },
      fault: expect.stringMatching(/record 2: points/),
      patched: true,
    });
  });
});

test('a publication with no situations truly means no incidents', async () => {
  expect((await read(publication())).content.alerts).toEqual([]);
});

const GOOD = publication(
  situation('s1', record('r1', { to: [42.22, -8.7, 2], road: 'Ría' })) +
    situation('s2', record('r2', { cause: 'accident' }), { severity: 'high' }),
);

test.each([
  ['an error page', '<html><body>Mantenimiento</body></html>', /not DATEX II version 3/],
  ['version 2', GOOD.replaceAll('d:payload', 'd:payloadPublication'), /version 3/],
  ['another publication', GOOD.replace('SituationPublication', 'VmsPublication'), /another kind/],
  ['only bad records', publication(situation('s', record('r', { from: null }))), /no record/],
  ['endless nesting', '<a>'.repeat(1000), /nested too deeply/],
  ['an entity of its own', '<!DOCTYPE a [<!ENTITY e "x">]><a>&e;</a>', /undefined entity/],
])('%s is refused', async (_, xml, cause) => {
  await expect(read(xml)).rejects.toThrow(cause);
});

test('other work runs while one large piece is parsed', async () => {
  let turns = 0;
  let next = setImmediate(function count() {
    turns += 1;
    next = setImmediate(count);
  });
  const xml = publication(situation('s1', record('r1')).repeat(500));
  await read(xml);
  clearImmediate(next);
  expect(turns).toBeGreaterThan(xml.length / 20_000);
});

describe('fuzzing', () => {
  const seeded = { seed: 7, numRuns: 300 };
  const position = fc.nat(GOOD.length - 1);

  test('prefixes, line ends and the size of the pieces change nothing', async () => {
    const expected = await read(GOOD);
    const prefix = fc.constantFrom('', 'ns0:', 'sit:');
    await fc.assert(
      fc.asyncProperty(prefix, fc.integer({ min: 20, max: 500 }), async (to, size) => {
        const xml = `\n${GOOD}`.replace(/(<\/?)\w:/g, `$1${to}`).replaceAll('\n', '\r\n');
        expect(await read(xml, size)).toEqual(expected);
      }),
      { ...seeded, numRuns: 40 },
    );
  });

  test('an answer cut short is never taken for a shorter list', () =>
    fc.assert(
      fc.asyncProperty(position, async (end) => {
        await expect(read(GOOD.slice(0, end))).rejects.toThrow();
      }),
      seeded,
    ));

  test('damage gives an error or valid alerts inside the city', async () => {
    const junk = fc.oneof(fc.string(), fc.constantFrom('<', '&', '9e99', '-', '</s:situation>'));
    const edits = fc.array(fc.tuple(position, fc.nat(12), junk), { minLength: 1, maxLength: 2 });
    let readable = 0;
    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const xml = changes.reduce(
          (text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut),
          GOOD,
        );
        const outcome = await read(xml).catch((error) => error);
        // A TypeError or a RangeError would be the reader's own fault.
        if (outcome instanceof Error) return outcome.name === 'Error';
        readable += 1;
        for (const alert of outcome.content.alerts) {
          expect(alertSchema.parse(alert).lat).toBeGreaterThanOrEqual(BOUNDS.south);
          expect(alert.lat).toBeLessThanOrEqual(BOUNDS.north);
        }
      }),
      { ...seeded, numRuns: 2000 },
    );
    expect(readable).toBeGreaterThan(20);
  });
});
