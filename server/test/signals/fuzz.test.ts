import { crossingsAnswerSchema, signalsAnswerSchema } from '@tla/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signalsText } from '../../src/http/signalsText.ts';
import { DIALECTS, EVENT_STATES } from '../support/dialects.ts';
import { feedWith, T0 } from '../support/feed.ts';
import { CROSSROADS, group, lane, leadsTo, mapMessage, spatMessage } from '../support/messages.ts';

const RUNS = { seed: 2735, numRuns: 1500 };

const computed = {
  referenceLaneId: 1,
  offsetXaxis: { small: 300 },
  offsetYaxis: { small: 0 },
  rotateXY: 80,
  scaleXaxis: 5,
};
const map = mapMessage(
  1,
  [...CROSSROADS, lane(3, [], { nodeList: { computed }, ...leadsTo([24, 3, '4000']) })],
  {
    speedLimits: [{ type: 'vehicleMaxSpeed', speed: 694 }],
  },
);
const spat = spatMessage(1, T0, [
  group(1, 'green', T0 + 9000),
  group(2, 'red', T0 + 4000, T0 + 30_000),
]);

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.integer(),
  fc.constantFrom(
    undefined,
    null,
    -1,
    0,
    255,
    36_001,
    65_535,
    527_040,
    1e308,
    -1e308,
    0.5,
    2 ** 53 - 1,
    '__proto__',
  ),
);

const slots = (value: any): [any, string][] =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[value, key] as [any, string], ...slots(value[key])])
    : [];

/** A good message in some dialect, with up to three of its values replaced. */
const damaged = (message: object) =>
  fc
    .tuple(
      fc.constantFrom(...Object.values(DIALECTS)),
      fc.array(fc.tuple(fc.noBias(fc.nat()), junk), { minLength: 1, maxLength: 3 }),
    )
    .map(([speak, changes]) => {
      const copy = structuredClone(speak(message));
      const places = slots(copy);
      for (const [where, value] of changes) {
        const [holder, key] = places[where % places.length]!;
        holder[key] = value;
      }
      return copy;
    });

test.each([
  ['MAP', damaged(map), fc.constant(spat)],
  ['SPaT', fc.constant(map), damaged(spat)],
])('a damaged %s is read or refused, and the answers keep their shape', (_kind, maps, spats) => {
  fc.assert(
    fc.property(maps, spats, (someMap, someSpat) => {
      const { send, source } = feedWith(map);
      expect([...send(someMap), ...send(someSpat)]).not.toContain('failed');
      crossingsAnswerSchema.parse({
        serverTime: '2026-01-01T00:00:00Z',
        ...source.crossings.read(),
      });
      const { items } = signalsAnswerSchema.parse(JSON.parse(signalsText(source, null, T0)));
      for (const { observedAt } of items) expect(Date.parse(observedAt)).toBeLessThanOrEqual(T0);
    }),
    RUNS,
  );
});

test('however messages are delayed, repeated or dropped, a colour shown was true within 10 s', () => {
  const delivery = fc.record({
    waitMs: fc.nat(4000),
    delayMs: fc.nat(15_000),
    retained: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(delivery, { maxLength: 40, size: 'max' }), (deliveries) => {
      const { send, state } = feedWith();
      const truth = (at: number) => (Math.floor(at / 7000) % 2 === 0 ? 'green' : 'red');
      let now = T0;
      for (const { waitMs, delayMs, retained } of deliveries) {
        now += waitMs;
        const sentAt = Math.floor((now - delayMs) / 1000) * 1000;
        send(spatMessage(1, sentAt, [group(1, truth(sentAt))]), now, retained);
        const { phase, observedAt } = state(now)!;
        if (phase === 'unknown') continue;
        expect(phase).toBe(truth(Date.parse(observedAt)));
        expect(now - Date.parse(observedAt)).toBeLessThan(10_000);
      }
    }),
    { ...RUNS, numRuns: 200 },
  );
});

test('any run of states and marks gives answers that the app accepts', () => {
  const offset = fc.option(fc.integer({ min: -60_000, max: 1_700_000 }), { nil: undefined });
  const step = fc.tuple(fc.nat(12_000), fc.constantFrom(...EVENT_STATES), offset, offset);
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const { send, source } = feedWith();
      let now = T0;
      for (const [waitMs, state, min, max] of steps) {
        now += waitMs;
        const [minEnd, maxEnd] = [min, max].map((ms) => (ms === undefined ? ms : now + ms));
        expect(send(spatMessage(1, now, [group(1, state, minEnd, maxEnd)]), now)).not.toContain(
          'failed',
        );
        signalsAnswerSchema.parse(JSON.parse(signalsText(source, null, now)));
      }
    }),
    { ...RUNS, numRuns: 100 },
  );
});

test('nesting too deep to copy is refused, and the crossing stays', () => {
  const { source } = feedWith();
  const regional = JSON.parse('['.repeat(100_000) + ']'.repeat(100_000));
  const { rejections } = source.take(mapMessage(1, CROSSROADS, { regional }), { receivedAt: T0 });
  expect(rejections).toMatchObject([{ crossingId: 'c1', rejection: { reason: 'failed' } }]);
  expect(source.crossings.read().items[0]!.approaches).toHaveLength(2);
});
