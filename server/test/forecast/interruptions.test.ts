import fc from 'fast-check';
import { signalStateSchema } from '@tla/core';
import { expect, test } from 'vitest';
import { createForecast } from '../../src/signals/forecast/index.ts';
import { Crossing, reading } from './crossing.ts';

const learnedPlan = () => new Crossing().cycles(10, 20, 37);

test.each<[string, (crossing: Crossing) => unknown]>([
  ['a gap', (crossing) => crossing.silence(14)],
  ['a gap of a whole cycle more', (crossing) => crossing.silence(74)],
  ['a dark spell', (crossing) => crossing.show('dark', 14)],
  ['a flashing spell', (crossing) => crossing.show('flashing', 2)],
  ['a restart', (crossing) => (crossing.restart(), crossing.silence(14))],
])('%s teaches no false length', (_, interrupt) => {
  const crossing = learnedPlan();
  for (const resumeOn of ['green', 'red'] as const) {
    crossing.show('green', 11);
    interrupt(crossing);
    crossing.show(resumeOn, 5);
    if (resumeOn === 'green') crossing.show('red', 37);
    crossing.cycles(1, 20, 37);
  }
  expect(crossing.learned('green')).toEqual([20]);
  expect(crossing.learned('red')).toEqual([37]);
});

test.each(['silence', 'dark'])('a change hidden by 5 s of %s is not timed', (how) => {
  const crossing = learnedPlan();
  crossing.show('green', 19);
  if (how === 'dark') crossing.show('dark', 5);
  else crossing.silence(5);
  crossing.show('red', 36);
  crossing.cycles(1, 20, 37);
  expect([crossing.learned('green'), crossing.learned('red')]).toEqual([[20], [37]]);
});

test('a group that goes unmentioned through its change is not timed', () => {
  const crossing = learnedPlan();
  crossing.show('green', 10);
  for (let second = 0; second < 15; second += 1, crossing.silence(1)) {
    crossing.forecast.observe(crossing.at, [reading(2, 'red')]);
  }
  crossing.show('red', 35);
  expect(crossing.show('green', 20).confidence).toBeGreaterThan(0.8);
  expect([crossing.learned('green'), crossing.learned('red')]).toEqual([[20], [37]]);
});

test('a group may go unmentioned until its earliest end', () => {
  const crossing = learnedPlan();
  const minEnd = crossing.at + 28_000;
  crossing.forecast.observe(crossing.at, [reading(1, 'green', { minEnd })]);
  for (crossing.silence(1); crossing.at < minEnd; crossing.silence(1)) {
    crossing.forecast.observe(crossing.at, [reading(2, 'red')]);
  }
  crossing.show('amber', 3);
  expect(crossing.learned('green')).toEqual([28, 20]);
});

test('a flicker to unknown neither splits a phase nor shows a countdown', () => {
  const crossing = learnedPlan();
  for (let flicker = 0; flicker < 9; flicker += 1) {
    expect(crossing.show('green', 1).secondsToChange).toBe(20 - 2 * flicker);
    expect(crossing.show('dark', 1)).toMatchObject({ secondsToChange: 0, confidence: 0 });
  }
  crossing.cycles(1, 2, 37);
  expect(crossing.learned('green')).toEqual([20]);
});

test('amber sent as unknown is learned as amber', () => {
  const crossing = new Crossing();
  for (let cycle = 0; cycle < 10; cycle += 1) {
    crossing.show('green', 20);
    crossing.show('dark', 4);
    crossing.show('red', 36);
  }
  expect(crossing.show('green', 20)).toMatchObject({ secondsToChange: 20, amberSeconds: 4 });
});

test('after a restart, the cycle gives a countdown even for the phase under way', () => {
  const crossing = learnedPlan();
  crossing.restart();
  crossing.silence(2 * 60 + 30);
  const timing = crossing.show('red', 30);
  expect(timing.secondsToChange).toBe(30);
  expect(timing.confidence).toBeGreaterThanOrEqual(0.7);
});

test('after a night off, the plan must come true once before it is shown', () => {
  const crossing = learnedPlan();
  crossing.restart();
  crossing.silence(8 * 3600);
  expect(crossing.show('green', 20).confidence).toBeLessThan(0.7);
  crossing.show('amber', 3);
  crossing.show('red', 37);
  crossing.cycles(1, 20, 37);
  expect(crossing.show('green', 20).confidence).toBeGreaterThanOrEqual(0.7);
});

test('a restart keeps the distrust of a lying feed', () => {
  const crossing = new Crossing();
  crossing.feed = (_at, start) => ({ minEnd: start + 70_000, maxEnd: start + 70_000 });
  crossing.cycles(3, [10, 40], [20, 60]);
  crossing.restart();
  expect(crossing.show('green', 10).confidence).toBeLessThan(0.7);
});

test('what is saved loads unchanged, and stops growing', () => {
  const crossing = new Crossing().cycles(600, 6, 6);
  const saved = crossing.forecast.save();
  expect(createForecast(JSON.parse(JSON.stringify(saved))).save()).toEqual(saved);
  const later = crossing.cycles(200, 6, 6).forecast.save();
  expect(JSON.stringify(later).length).toBeLessThan(JSON.stringify(saved).length * 1.01);
});

test.each<[string, (saved: any) => unknown]>([
  ['format', (saved) => (saved.format = 3)],
  ['groups.0.red.phases.0.1', (saved) => (saved.groups[0].red.phases[0][1] = -5)],
  ['groups.0.green.intervals', (saved) => (saved.groups[0].green.intervals = 'AAAA')],
])('damage at %s is refused by name', (where, damage) => {
  const saved = learnedPlan().forecast.save();
  damage(saved);
  expect(() => createForecast(saved)).toThrow(`The saved forecast is damaged at ${where}:`);
});

test('any readings give answers that the app accepts, and a state that loads', () => {
  const offset = fc.option(fc.integer({ min: -20_000, max: 3_600_000 }));
  const step = fc.record({
    waitMs: fc.constantFrom(0, 100, 1000, 1000, 1000, 2000, 7000, 4_000_000),
    group: fc.integer({ min: 1, max: 2 }),
    aspect: fc.constantFrom('green', 'amber', 'red', 'preGreen', 'dark', 'flashing'),
    ends: fc.tuple(offset, offset, offset),
  });
  const timingSchema = signalStateSchema.omit({ approachId: true, phase: true, observedAt: true });
  const property = fc.property(fc.array(step, { minLength: 150, maxLength: 300 }), (steps) => {
    const forecast = createForecast();
    let at = 1.7e12;
    for (const { waitMs, group, aspect, ends } of steps) {
      at += waitMs;
      const [minEnd, maxEnd, likelyEnd] = ends.map((end) => (end === null ? null : at + end));
      forecast.observe(at, [reading(group, aspect, { minEnd, maxEnd, likelyEnd })]);
      timingSchema.parse(forecast.timing(group, at));
    }
    const saved = JSON.parse(JSON.stringify(forecast.save()));
    expect(createForecast(saved).save()).toEqual(saved);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
