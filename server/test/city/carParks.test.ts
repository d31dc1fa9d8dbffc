import { describe, expect, test } from 'vitest';
import { readCarParks } from '../../src/feeds/vigo/carParks.ts';
import { readLocalTime } from '../../src/feeds/vigo/councilRows.ts';
import { carParkRow, NOW } from './fixtures.ts';

const read = (...rows: unknown[]) => readCarParks(JSON.stringify(rows), NOW);

test('a row becomes a car park under its stable id', () => {
  expect(read(carParkRow()).content).toEqual([
    {
      id: '900',
      name: 'Parking da Ría',
      lat: 42.23,
      lon: -8.72,
      capacity: 200,
      freeSpaces: 35,
      updatedAt: '2027-01-06T10:58:00.000Z',
    },
  ]);
});

test.each([
  [-2, 0],
  [0, 0],
  ['17', 17],
  [null, null],
  [undefined, null],
  ['', null],
  ['n/d', null],
])('a count of %j is %j free', (plazaslibres, free) => {
  expect(read(carParkRow({ plazaslibres })).content[0].freeSpaces).toBe(free);
});

test('row order changes nothing, and a lagging row keeps its own time', () => {
  const lagging = carParkRow({ id_parking: 7, fechahora: '2027-01-06 11:30:00' });
  const { content, updatedAt } = read(carParkRow(), lagging);
  expect(read(lagging, carParkRow()).content).toEqual(content);
  expect(content[0].updatedAt).toBe('2027-01-06T10:30:00.000Z');
  expect(updatedAt).toBe(Date.parse('2027-01-06T10:58:00Z'));
});

test('of two rows for one car park, the newer stands', () => {
  const older = carParkRow({ plazaslibres: 1, fechahora: '2027-01-06 11:00:00' });
  expect(read(older, carParkRow()).content).toMatchObject([{ freeSpaces: 35 }]);
});

test('bad rows are skipped, each with its cause', () => {
  const { content, skipped } = read(null, carParkRow({ lat: null }), carParkRow());
  expect(content).toHaveLength(1);
  expect(skipped).toEqual([expect.stringMatching(/^row 1/), expect.stringMatching(/^row 2: lat/)]);
});

test.each([
  [{ plazaslibres: '#ERR' }, /plazaslibres/],
  [{ plazaslibres: undefined }, /plazaslibres/],
  [{ lat: 'norte' }, /lat/],
  [{ fechahora: '6 ene 2027' }, /not a time/],
  [{ fechahora: '2027-01-06 17:00:00' }, /in the future/],
])('%j is counted in one row of three, and is a fault in two', (damage, cause) => {
  const withBad = (count: number) =>
    read(...[0, 1, 2].map((id) => carParkRow({ id_parking: id, ...(id < count && damage) })));
  expect(withBad(1)).toMatchObject({ fault: undefined, skipped: [expect.stringMatching(cause)] });
  expect(withBad(2).fault).toMatch(cause);
});

test('a row dated in the future loses its figure, and does not date the others', () => {
  const ahead = carParkRow({ id_parking: 1, fechahora: '2027-01-06 17:00:00' });
  const { content, updatedAt } = read(ahead, carParkRow({ fechahora: '2027-01-06 09:00:00' }));
  expect(content[0]).toMatchObject({ id: '1', freeSpaces: null, updatedAt: null });
  expect(updatedAt).toBe(Date.parse('2027-01-06T08:00:00Z'));
});

test.each([
  [' \n', /empty/],
  ['[]', /not a list of car parks/],
  ['{"error":"down"}', /not a list of car parks/],
  ['[{"name":"renamed"}]', /no row can be read/],
  ['<html>', /JSON/],
])('%j is refused', (text, cause) => {
  expect(() => readCarParks(text, NOW)).toThrow(cause);
});

describe("the council's local times", () => {
  const utc = (text: string, now = '2027-01-06T11:00:00Z') => {
    const time = readLocalTime(text, Date.parse(now));
    return time && new Date(time).toISOString().slice(0, 16);
  };

  test('are read in Madrid, in both forms and both seasons', () => {
    expect(utc('2026-07-01 12:00:00')).toBe('2026-07-01T10:00');
    expect(utc('02/01/2027 9:05:00')).toBe('2027-01-02T08:05');
    expect(utc('2026-03-29 03:30:00')).toBe('2026-03-29T01:30');
    expect(utc('2026-10-25 03:30:00')).toBe('2026-10-25T02:30');
  });

  test('in the repeated hour, are the reading that has come', () => {
    expect(utc('2026-10-25 02:30:00', '2026-10-25T00:32:00Z')).toBe('2026-10-25T00:30');
    expect(utc('2026-10-25 02:58:00', '2026-10-25T01:01:00Z')).toBe('2026-10-25T00:58');
    expect(utc('2026-10-25 02:30:00', '2026-10-25T01:32:00Z')).toBe('2026-10-25T01:30');
  });

  test.each(['', 'hoy', '31/02/2026 9:00:00', '2026-03-29 02:30:00'])('%j is no time', (text) => {
    expect(utc(text)).toBeNull();
  });
});
