import { signalAt } from '@tla/sim';
import { expect, test } from 'vitest';
import { MAX_GROUPS } from '../../src/limits.ts';
import { drawnEastbound, drawnNorthbound } from '../support/drawing.ts';
import { feedDrawn, second, T0 } from '../support/feed.ts';
import { plainMessage } from '../support/messages.ts';

test.each([
  ['green', { phase: 'green' }],
  ['amber', { phase: 'amber' }],
  ['red', { phase: 'red' }],
  ['redAmber', { phase: 'red' }],
  ['flashingAmber', { phase: 'unknown', giveWay: true }],
  ['dark', { phase: 'unknown', dark: true }],
  ['unknown', { phase: 'unknown' }],
  ['GREEN ', { phase: 'green' }],
  ['redamber', { phase: 'red' }],
  ['verde', { phase: 'unknown' }],
])('the colour %s', (colour, shown) => {
  const { send, state, faults } = feedDrawn(drawnNorthbound());
  send(plainMessage('1', T0, { 1: colour }), second(1));
  expect(state(second(1))).toMatchObject({
    ...shown,
    signalGroup: 1,
    observedAt: '2026-03-10T10:20:00.000Z',
  });
  expect(faults(second(1))).toEqual(colour === 'verde' ? ['unreadableState'] : []);
});

test.each([
  ['01', 1],
  ['0', 0],
  ['255', 255],
  ['301', '301'],
  ['Gran Vía N', 'Gran Vía N'],
])('the group %s is the one drawn as %s', (sent, drawn) => {
  const { send, phases } = feedDrawn(drawnNorthbound({ group: drawn }));
  send(plainMessage(1, T0, { other: 'green' }));
  expect(phases()).toEqual([]);
  send(plainMessage(1, second(1), { [sent]: 'red', other: 'green' }), second(1));
  expect(phases(second(1))).toEqual(['red']);
});

test('a group that is left out turns unknown at once, and greens that cross are withheld', () => {
  const { send, phases } = feedDrawn(drawnNorthbound(), drawnEastbound());
  send(plainMessage(1, T0, { 1: 'green', 2: 'red' }));
  send(plainMessage(1, second(1), { 2: 'red' }), second(1));
  expect(phases(second(1))).toEqual(['unknown', 'red']);
  send(plainMessage(1, second(2), { 1: 'green', 2: 'green' }), second(2));
  expect(phases(second(2))).toEqual(['unknown', 'unknown']);
});

test.each([
  [{ at: '2026-03-10T10:20:00' }, 'malformed'],
  [{ at: '2026-03-10T10:20:00+01:00' }, 'wrongTime'],
  [{ crossing: '1,2' }, 'malformed'],
  [{ groups: ['green'] }, 'malformed'],
])('a message with %o is refused', (fault, reason) => {
  const { send, phases } = feedDrawn(drawnNorthbound());
  expect(send({ ...plainMessage(1, T0, { 1: 'green' }), ...fault })).toEqual([reason]);
  expect(phases()).not.toContain('green');
});

test.each(['2026-03-10T11:20:00+01:00', '2026-03-10T11:20:00.000+0100', '2026-03-10 11:20:00+01'])(
  'the time %s is read',
  (at) => {
    const { send, state } = feedDrawn(drawnNorthbound());
    send({ ...plainMessage(1, T0, { 1: 'red' }), at });
    expect(state(T0)).toMatchObject({ phase: 'red', observedAt: '2026-03-10T10:20:00.000Z' });
  },
);

test('ever new group names do not pile up', () => {
  const { send, source, phases } = feedDrawn(drawnNorthbound());
  for (let at = T0; at <= T0 + 300; at += 1)
    send(plainMessage(1, at, { 1: 'red', [`g${at}`]: 'red' }), at);
  expect(source.pipeline.crossings.get('c1')!.state.groups.size).toBe(MAX_GROUPS);
  expect(phases(second(1))).toEqual(['red']);
});

test('colours sent on each change and every 2 s become a countdown, which survives a restart', () => {
  const plan = { cycleSeconds: 61, offsetSeconds: 0, greenSeconds: 25 };
  function follow({ send, source }: ReturnType<typeof feedDrawn>, from: number, to: number) {
    for (let at = from, sentAt = 0; at <= to; at += 1000) {
      const { phase } = signalAt(plan, at);
      if (at - sentAt < 2_000 && phase === signalAt(plan, sentAt).phase) continue;
      send(plainMessage(1, (sentAt = at), { north: phase }), at);
    }
    return source.signals(['c1'], to).items[0]!;
  }
  const [before, after] = [1, 2].map(() => feedDrawn(drawnNorthbound({ group: 'north' }))) as [
    any,
    any,
  ];
  follow(before, T0, second(1200));
  for (const { crossingId, learned } of before.source.learning())
    after.source.resume(crossingId, JSON.parse(JSON.stringify(learned)));
  const { confidence, secondsToChange, observedAt } = follow(after, second(1210), second(1290));
  expect(confidence).toBeGreaterThanOrEqual(0.7);
  expect(secondsToChange).toBeCloseTo(signalAt(plan, Date.parse(observedAt)).secondsToChange, -0.5);
});
