import {
  bearingDeg,
  crossingSchema,
  distanceM,
  lineOf,
  placeOf,
  turnDeg,
  type Approach,
  type Line,
} from '@tla/core';
import { signalAt } from '@tla/sim';
import { vigo } from '@tla/sim/vigo';
import { describe, expect, test } from 'vitest';
import { recordingsDir } from '../../../e2e/support/needs.ts';
import { buildSnapshot } from '../../src/snapshot/buildSnapshot.ts';
import { readInputs } from '../../src/snapshot/inputs.ts';
import { chainLine, toRoads } from '../../src/snapshot/roads.ts';
import { GREEN_WAVES } from '../../src/snapshot/vigoFacts.ts';

const folder = recordingsDir();
const covered = vigo.crossings.filter(({ centralized }) => centralized);
const approaches = vigo.crossings.flatMap((crossing) => crossing.approaches);
const stopLine = (approach: Approach) => ({ lat: approach.stopLineLat, lon: approach.stopLineLon });
const isLeft = (approach: Approach) => approach.movements?.[0] === 'left';

const metAlong = (line: Line) =>
  approaches
    .map((approach) => ({ approach, ...line.nearest(stopLine(approach)) }))
    .filter(({ approach, alongM, asideM }) => {
      return asideM < 4 && Math.abs(turnDeg(line.bearingAt(alongM), approach.bearingDeg)) < 30;
    })
    .sort((a, b) => a.alongM - b.alongM);

test('170 covered crossings and some uncovered, each with a demo id and its own name', () => {
  expect(crossingSchema.array().parse(vigo.crossings)).toEqual(vigo.crossings);
  expect(covered).toHaveLength(170);
  expect(vigo.crossings.length).toBeGreaterThan(175);
  expect(new Set(vigo.crossings.map(({ name }) => name)).size).toBe(vigo.crossings.length);
  expect(vigo.crossings.filter(({ id }) => !id.startsWith('demo-'))).toEqual([]);
});

test('each crossing is 150 to 400 m from its nearest neighbour', () => {
  for (const crossing of vigo.crossings) {
    const others = vigo.crossings.filter((other) => other !== crossing);
    const nearestM = Math.min(...others.map((other) => distanceM(crossing, other)));
    expect(nearestM, crossing.name).toBeGreaterThanOrEqual(150);
    expect(nearestM, crossing.name).toBeLessThanOrEqual(400);
  }
});

test('each path is at most 300 m, and runs to its stop line without doubling back', () => {
  for (const approach of approaches) {
    const places = approach.path!.map(placeOf);
    expect(lineOf(approach.path!).lengthM, approach.id).toBeLessThanOrEqual(300);
    expect(places.at(-1)).toEqual(stopLine(approach));
    const bearings = places.slice(1).map((place, index) => bearingDeg(places[index], place));
    const turns = bearings.slice(1).map((next, index) => Math.abs(turnDeg(bearings[index], next)));
    expect(Math.max(0, ...turns), approach.id).toBeLessThan(120);
  }
});

test('only opposite approaches with no turn signal ever move together, with 2 s between others', () => {
  for (const crossing of covered) {
    const { cycleSeconds } = vigo.plans[crossing.approaches[0].id];
    expect([75, 90, 110, 120]).toContain(cycleSeconds);
    const movingAt = (second: number) =>
      crossing.approaches.filter(
        ({ id }) => signalAt(vigo.plans[id], second * 1000).phase !== 'red',
      );
    for (let second = 0; second < cycleSeconds; second += 1) {
      const [first, ...others] = new Set([...movingAt(second), ...movingAt(second + 2)]);
      const conflicts = others.filter(
        (other) =>
          isLeft(first) ||
          isLeft(other) ||
          Math.abs(turnDeg(first.bearingDeg, other.bearingDeg)) < 150,
      );
      expect(conflicts, crossing.name).toEqual([]);
    }
  }
  const greens = Object.values(vigo.plans).map(({ greenSeconds }) => greenSeconds);
  expect(Math.min(...greens)).toBeGreaterThanOrEqual(8);
});

test('the demo route meets covered lights, a turn signal, an uncovered light, a zone and works', () => {
  const route = lineOf(vigo.demoRoute);
  const met = metAlong(route);
  expect(met.filter(({ approach }) => approach.id in vigo.plans).length).toBeGreaterThan(6);
  expect(met.filter(({ approach }) => !(approach.id in vigo.plans))).toHaveLength(1);
  expect(met.some(({ approach }) => isLeft(approach))).toBe(true);
  expect(met[0].alongM).toBeGreaterThan(200);
  expect(route.lengthM - met.at(-1)!.alongM).toBeGreaterThan(50);

  const [corner, , , , opposite] = vigo.zones.find(({ kind }) => kind === 'limit30')!.polygon;
  const across = lineOf([corner, opposite]);
  expect(route.nearest(across.at(across.lengthM / 2)).asideM).toBeLessThan(5);
  expect(vigo.incidents.filter((incident) => route.nearest(incident).asideM < 5)).toHaveLength(1);
});

test('the bundled car parks carry no figure that could pass for live', () => {
  expect(vigo.carParks).toHaveLength(12);
  expect(vigo.carParks.filter((park) => park.freeSpaces !== null || park.updatedAt)).toEqual([]);
});

describe.skipIf(!folder)("against the council's files", () => {
  const readRoads = async () => toRoads((await readInputs(folder!)).stretches);

  test('the committed snapshot is what the command builds', async () => {
    expect(await buildSnapshot(folder!)).toEqual(vigo);
  });

  test('each stop line is on a street, facing its traffic, and off tunnels and motorways', async () => {
    const roads = await readRoads();
    const onStreets = roads.filter((road) => road.signalled).flatMap(({ line }) => metAlong(line));
    expect(new Set(onStreets.map(({ approach }) => approach)).size).toBe(approaches.length);
    for (const { name, line } of roads.filter((road) => !road.signalled)) {
      const near = vigo.crossings.filter((crossing) => line.nearest(crossing).asideM < 30);
      expect(near, name).toEqual([]);
    }
  });

  test.each(GREEN_WAVES)('a car at $speedKmh km/h rides its green wave', async (wave) => {
    const lights = metAlong(chainLine(await readRoads(), wave.chain)).filter(
      ({ approach }) => approach.id in vigo.plans,
    );
    const phases = lights.map(({ approach, alongM }) => {
      const arrivalMs = 10_000 + (alongM / (wave.speedKmh / 3.6)) * 1000;
      return signalAt(vigo.plans[approach.id], 1800 * 1000 + arrivalMs).phase;
    });
    expect(phases.length).toBeGreaterThan(4);
    expect(new Set(phases)).toEqual(new Set(['green']));
  });
});

test('a missing file is named', async () => {
  await expect(buildSnapshot('nowhere')).rejects.toThrow(/treal\.geojson: ENOENT/);
});
