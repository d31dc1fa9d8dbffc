import { alertSchema } from '@tla/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readIncidents } from '../../src/feeds/datex/incidents.ts';
import { BOUNDS } from '@tla/city';
import { NOW, publication, record, situation } from './fixtures.ts';

async function* pieces(text: string, size: number) {
  for (let start = 0; start < text.length; start += size) yield text.slice(start, start + size);
}
const read = (xml: string, size = 1e9) => readIncidents(pieces(xml, size), BOUNDS, NOW);
const alertsOf = async (fields: object, ofSituation = {}) =>
  (await read(publication(situation('s1', record('r1', fields), ofSituation)))).content;

test('a record becomes an alert at its `from`, though `to` comes first', async () => {
  const fields = { to: [42.22, -8.7, 2], end: '2027-01-07T18:00:00+01:00', road: 'A-55 &amp; N' };
  expect(await read(publication(situation('s1', record('r1', fields))))).toEqual({
    updatedAt: Date.parse('2027-01-06T10:59:00Z'),
    skipped: [],
    content: [
      {
        id: 'datex-r1',
        kind: 'works',
        lat: 42.21,
        lon: -8.69,
        street: 'A-55 & N',
        description: 'km 3.5, Vigo',
        severity: 'low',
        startsAt: '2027-01-06T07:00:00.000Z',
        endsAt: '2027-01-07T17:00:00.000Z',
      },
    ],
  });
});

test('a stretch that enters the city is placed at its end inside', async () => {
  const alerts = await alertsOf({ from: [42.1, -8.6, 12], to: [42.2, -8.68, 4] });
  expect(alerts).toMatchObject([{ lat: 42.2, description: 'km 4, Vigo' }]);
});

test.each([
  [{ cause: 'accident' }, 'accident', 'high'],
  [{ cause: 'abnormalTraffic' }, 'jam', 'med'],
  [{ measure: 'laneClosures' }, 'works', 'low'],
  [{ measure: 'roadClosed' }, 'closure', 'high'],
  [{ cause: 'publicEvent', measure: 'carriagewayClosures' }, 'closure', 'high'],
  [{ cause: 'obstruction', measure: 'laneClosures' }, 'closure', 'med'],
  [{ cause: 'accident', severity: 'low' }, 'accident', 'low'],
  [{ severity: 'highest' }, 'works', 'high'],
  [{ severity: 'constructor' }, 'works', 'low'],
])('%j is %s, %s', async (fields, kind, severity) => {
  expect(await alertsOf(fields)).toMatchObject([{ kind, severity }]);
});

test("a situation's severity serves its own records only", async () => {
  const xml = publication(
    situation('s1', record('r1'), { severity: 'medium' }) + situation('s2', record('r2')),
  );
  expect((await read(xml)).content.map(({ severity }) => severity)).toEqual(['med', 'low']);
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
  expect((await read(publication(situation('s1', records)))).content).toMatchObject([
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
  expect(content).toMatchObject([{ id: 'datex-r4' }]);
  expect(skipped).toHaveLength(3);
  expect(skipped[0]).toBe('record 1: points: no coordinates');
});

test('a publication with no situations truly means no incidents', async () => {
  expect((await read(publication())).content).toEqual([]);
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
        for (const alert of outcome.content) {
          expect(alertSchema.parse(alert).lat).toBeGreaterThanOrEqual(BOUNDS.south);
          expect(alert.lat).toBeLessThanOrEqual(BOUNDS.north);
        }
      }),
      { ...seeded, numRuns: 2000 },
    );
    expect(readable).toBeGreaterThan(20);
  });
});
