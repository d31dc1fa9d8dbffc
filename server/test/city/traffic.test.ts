import { describe, expect, test } from 'vitest';
import { followJams } from '../../src/feeds/vigo/jams.ts';
import { KEY_POINTS } from '@tla/city';
import { parseStretchName } from '../../src/feeds/vigo/stretchNames.ts';
import { readTraffic } from '../../src/feeds/vigo/traffic.ts';
import { followTravelTimes } from '../../src/feeds/vigo/travelTimes.ts';
import { collection, NOW, stretch } from './fixtures.ts';

const MINUTE = 60_000;
const read = (...features: unknown[]) => readTraffic(collection(...features), NOW);
const north = (fromLat: number, toLat: number, lon = -8.72) => [
  [lon, fromLat],
  [lon, toLat],
];

describe('travel times', () => {
  const [first, second] = KEY_POINTS.find(({ id }) => id === 'praza-espana')!.chain;
  const full = {
    id_tramo: 3,
    vehiculos: null,
    style: '#FLUIDO',
    actualizacion: '06/01/2027 11:59:00',
  };
  const timesOf = (a: object, b: object) => {
    const { content, updatedAt } = read(stretch(first, a), stretch(second, b));
    return followTravelTimes()(content, updatedAt ?? NOW);
  };

  test('sum a chain, name its start and are as old as its oldest stretch', () => {
    expect(timesOf(full, { ...full, segundos: 90, actualizacion: '06/01/2027 11:55:00' })).toEqual([
      {
        id: 'praza-espana',
        destinationName: 'Praza de España',
        originName: 'Av. Madrid (Seminario)',
        minutes: 2.5,
        trend: 'flat',
        updatedAt: '2027-01-06T10:55:00.000Z',
        lat: 42.224,
        lon: -8.72,
      },
    ]);
  });

  test.each([
    { estado: 'Sin datos' },
    { estado: '' },
    { style: '#SINDATOS' },
    { segundos: null },
    { segundos: 0 },
    { segundos: -1 },
    { actualizacion: '06/01/2027 9:00:00' },
    { actualizacion: 'ayer' },
    { nombre_tramo: 'Renamed' },
  ])('a stretch with %j leaves its chain without data', (fault) => {
    expect(timesOf(full, { ...full, ...fault })).toEqual([]);
  });

  test('a name is found however it is spaced or its accents are encoded', () => {
    const nombre_tramo = ` ${second.normalize('NFD').replaceAll(' ', '\u00a0 ')}`;
    expect(timesOf({}, { nombre_tramo })).toHaveLength(1);
  });

  test('a row dated in the future does not make the others old', () => {
    const wild = stretch('Otra', { actualizacion: '01/01/2099 0:00:00' });
    const { content, updatedAt } = read(stretch(first, full), stretch(second, full), wild);
    expect(updatedAt).toBe(NOW - MINUTE);
    expect(followTravelTimes()(content, NOW)).toHaveLength(1);
  });

  test('the trend compares with the last quarter of an hour', () => {
    const follow = followTravelTimes();
    const trend = (minute: number, segundos: number) =>
      follow(read(stretch(first), stretch(second, { segundos })).content, NOW + minute * MINUTE)[0]
        .trend;
    expect([
      trend(0, 240),
      trend(2, 252),
      trend(4, 400),
      trend(4, 400),
      trend(18, 400),
      trend(20, 240),
    ]).toEqual(['flat', 'flat', 'up', 'up', 'flat', 'down']);
  });
});

describe('jams', () => {
  const jamsOf = (...features: unknown[]) => followJams()(read(...features).content, NOW);

  test.each([
    [{ estado: 'Muy denso' }, 'high'],
    [{ estado: 'Denso', segundos: null }, 'med'],
    [{ estado: 'Lento', style: '#CONGESTION' }, 'med'],
    [{ estado: 'Lento' }, undefined],
    [{ estado: 'Muy fluido' }, undefined],
    [{ estado: 'Denso', style: '#SINDATOS' }, undefined],
  ])('%j has severity %s', (state, severity) => {
    expect(jamsOf(stretch('Rúa desde A hasta B', state))[0]?.severity).toBe(severity);
  });

  test('overlapping stretches are one jam at its start, and the other direction is another', () => {
    const jams = jamsOf(
      stretch('Rúa desde A hasta B', { estado: 'Denso' }, north(42.22, 42.222)),
      stretch('Rúa desde A hasta C', { estado: 'Muy denso' }, north(42.22, 42.224)),
      stretch('Rúa desde C hasta A', { estado: 'Denso' }, north(42.224, 42.22)),
    );
    expect(jams).toMatchObject([
      { street: 'Rúa', description: 'Rúa desde A hasta C', lat: 42.22, bearingDeg: 0 },
      { description: 'Rúa desde C hasta A', lat: 42.224, bearingDeg: 180 },
    ]);
  });

  test('a jam keeps its id and start until it clears', () => {
    const follow = followJams();
    const at = (minute: number, estado: string) =>
      follow(read(stretch('Rúa desde A hasta B', { estado })).content, NOW + minute * MINUTE);
    const [{ id, startsAt }] = at(0, 'Denso');
    expect(at(5, 'Muy denso')).toMatchObject([{ id, startsAt }]);
    expect(at(10, 'Fluido')).toEqual([]);
    expect(at(15, 'Denso')[0].startsAt).toBe('2027-01-06T11:15:00.000Z');
  });
});

test('a stretch known to be drawn backwards runs its true way, however it is drawn', () => {
  const name = 'Av. Clara Campoamor desde Hospital A. Cunqueiro hacia centro';
  for (const drawn of [north(42.2, 42.19), north(42.19, 42.2)]) {
    expect(read(stretch(name, {}, drawn)).content[0].line.at(0).lat).toBe(42.19);
  }
});

test('bad rows are skipped; an answer with nothing to go on is refused or flagged', () => {
  expect(read(stretch('A'), stretch('B', {}, [[1, 2]]), 7).skipped).toHaveLength(2);
  expect(() => read()).toThrow('no stretch');
  expect(() => read({ properties: {} })).toThrow('no row can be read');
  expect(() => read(...Array(2001).fill(stretch('A')))).toThrow('over 2000');
  expect(read(stretch('A', { estado: 'Sin datos' })).fault).toBe('no stretch has data');
  expect(read(stretch('A', { actualizacion: '1799233140' })).fault).toMatch('not a time');
  const garbled = ['A', 'B'].map((name) => stretch(name, { estado: 'Denso', segundos: '#ERR' }));
  expect(read(...garbled, stretch('C')).fault).toMatch(/^2 of 3 rows.*segundos/);
});

test.each([
  ['Calle Coruña desde Lalín hasta Pl América', ['Coruña', null, 'Praza América']],
  ['Baixada a Laxe desde Coutadas hasta Gran Vía', ['Baixada a Laxe', null, 'Gran Vía']],
  ['Colón desde A a Urzáiz hasta B (paso inferior)', ['Colón', 'Urzáiz', 'B']],
  ['Florida de A a B', ['Florida', null, null]],
])('"%s" names its street', (name, expected) => {
  const { street, nextStreet, to } = parseStretchName(name);
  expect([street, nextStreet, to]).toEqual(expected);
});
