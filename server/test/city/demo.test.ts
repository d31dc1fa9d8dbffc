import {
  alertSchema,
  carParkSchema,
  signalStateSchema,
  travelTimeSchema,
  zoneSchema,
} from '@tla/core';
import { vigo } from '@tla/sim/vigo';
import { afterEach, expect, test, vi } from 'vitest';
import { demoCityFeeds } from '../../src/demo/cityFeeds.ts';
import { simulatedSignals } from '../../src/demo/signals.ts';
import { NOW } from './fixtures.ts';

afterEach(() => void vi.useRealTimers());

test('every covered approach has a simulated signal with the optional fields, or a window', () => {
  const source = simulatedSignals();
  const { origin, items } = source.signals(null, NOW);
  expect([origin, source.crossings.read().origin]).toEqual(['simulated', 'simulated']);
  expect(items.map(({ approachId }) => approachId).sort()).toEqual(Object.keys(vigo.plans).sort());
  const planned = signalStateSchema.required({
    secondsToGreen: true,
    greenSeconds: true,
    amberSeconds: true,
    marginSeconds: true,
  });
  const actuated = items.filter(({ approachId }) => vigo.plans[approachId].slackSeconds);
  const fixed = items.filter((item) => !actuated.includes(item));
  expect(planned.array().parse(fixed)).toEqual(fixed);
  expect(signalStateSchema.array().parse(actuated)).toEqual(actuated);
  expect(actuated.length / items.length).toBeCloseTo(0.2, 1);
  expect(actuated.filter(({ phase, window }) => phase !== 'amber' && !window)).toEqual([]);
});

test('an uncovered, unknown or repeated id adds no signal', () => {
  const [covered] = vigo.crossings;
  const uncovered = vigo.crossings.find(({ centralized }) => !centralized)!;
  const ids = [covered.id, covered.id, uncovered.id, 'constructor'];
  expect(simulatedSignals().signals(ids, NOW).items).toHaveLength(covered.approaches.length);
});

test("the demo's feeds are still fresh after days", () => {
  vi.useFakeTimers({ now: NOW });
  const feeds = demoCityFeeds();
  for (const now of [NOW, NOW + 3 * 86_400_000 + 1_234_567]) {
    vi.setSystemTime(now);
    const alerts = alertSchema.array().parse(feeds.alerts.read().items);
    expect(new Set(alerts.map(({ kind }) => kind)).size).toBe(4);
    for (const { startsAt, endsAt } of alerts) {
      expect(Date.parse(startsAt)).toBeLessThan(now);
      expect(endsAt ? Date.parse(endsAt) : Infinity).toBeGreaterThan(now);
    }
    const times = travelTimeSchema.array().min(5).parse(feeds.travelTimes.read().items);
    const [silent, ...parks] = carParkSchema.array().parse(feeds.carParks.read().items);
    expect(silent.freeSpaces).toBeNull();
    for (const { updatedAt } of [...times, ...parks]) {
      expect(now - Date.parse(updatedAt!)).toBeLessThan(60_000);
    }
    expect(zoneSchema.array().parse(feeds.zones.read().items)).toEqual(vigo.zones);
    expect(feeds.alerts.read()).toMatchObject({ origin: 'simulated', stale: false });
  }
});
