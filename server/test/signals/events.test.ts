import { describe, expect, test } from 'vitest';
import { Decoder } from '../../src/signals/decode/decoder.ts';
import { feedWith, second, T0 } from '../support/feed.ts';
import { group, mark, spatMessage, STATES } from '../support/messages.ts';

const RED_AMBER = 'pre-Movement';

/** Times are seconds from the message. */
function event(
  state: string,
  { start, min, max, likely, confidence }: Record<string, number> = {},
) {
  const [startTime, minEndTime, maxEndTime, likelyTime] = [start, min, max, likely].map((count) =>
    count === undefined ? undefined : mark(second(count)),
  );
  const timing = { startTime, minEndTime, maxEndTime, likelyTime, confidence };
  return { eventState: STATES[state as keyof typeof STATES] ?? state, timing };
}

const message = (events: object[]) =>
  spatMessage(1, T0, [{ signalGroup: 1, 'state-time-speed': events }, group(2, 'red')]);
const reading = (...events: object[]) =>
  (new Decoder().decode(message(events), { receivedAt: T0 })[0] as any).readings[0];

describe('F4: events with start times', () => {
  /** A fixed order, whatever the moment. Green starts at `green`. */
  const cycle = (green: number) => [
    event('amber', { start: green + 30, min: green + 33 }),
    event('red', { start: green + 33, min: green + 80 }),
    event(RED_AMBER, { start: green - 2, min: green }),
    event('green', { start: green, min: green + 30 }),
  ];

  test.each([
    [20, 'red', 20],
    [1, 'red', 1],
    [0, 'green', 30],
    [-10, 'green', 20],
    [-31, 'amber', 2],
  ])('with green starting at %i s, the light is %s for %i s', (green, phase, secondsToChange) => {
    const { send, state, faults } = feedWith();
    send(message(cycle(green)));
    expect(state(T0)).toMatchObject({ phase, secondsToChange });
    expect(faults()).toEqual([]);
  });

  test('their order is a remark', () => {
    const { send, remarks } = feedWith();
    send(message(cycle(-10)));
    expect(remarks()).toEqual(['eventsOutOfOrder']);
  });

  test.each([
    [
      'the next to start is amber',
      [event('red', { start: 8, min: 50 }), event('amber', { start: 5, min: 8 })],
    ],
    [
      'all have ended',
      [event('green', { start: -20, min: -5 }), event('red', { start: -60, min: -20 })],
    ],
    [
      'two colours are in force',
      [event('green', { start: -5, min: 20 }), event('red', { start: -9, min: 20 })],
    ],
  ])('the light is unknown if %s', (_when, events) => {
    const { send, state, faults } = feedWith();
    send(message(events));
    expect([state(T0)!.phase, faults()]).toEqual(['unknown', ['noEventInForce']]);
  });

  test('a lone green that has yet to start is red, unless its start is a filler', () => {
    expect(reading(event('green', { start: 9, min: 30 }))).toMatchObject({
      phase: 'red',
      maxEnd: second(9),
    });
    expect(reading(event('green', { start: 900, min: 30 })).phase).toBe('green');
  });
});

describe('F4: a phase ends when the colour changes', () => {
  test('from a protected green into a permissive one', () => {
    expect(
      reading(
        event('green', { min: 5, max: 5 }),
        event('permissive-Movement-Allowed', { min: 25, max: 27 }),
        event('amber', { min: 28, max: 30 }),
      ),
    ).toMatchObject({ phase: 'green', minEnd: second(25), maxEnd: second(27) });
  });

  test("but not across the gap to the next cycle's green", () => {
    expect(
      reading(
        event('green', { start: -5, min: 10, max: 10 }),
        event('green', { start: 55, min: 70, max: 70 }),
      ).maxEnd,
    ).toBe(second(10));
  });

  test('from red into red with amber', () => {
    expect(
      reading(event('red', { min: 18, max: 18 }), event(RED_AMBER, { min: 20, max: 20 })),
    ).toMatchObject({
      preGreen: false,
      timedToGreen: true,
      maxEnd: second(20),
    });
  });

  test('into an event with no timing, only the earliest end is known', () => {
    expect(reading(event('green', { min: 5, max: 5 }), event('green'))).toMatchObject({
      minEnd: second(5),
      maxEnd: null,
    });
  });

  test('a later event is no surer than the one before it', () => {
    expect(
      reading(
        event('red', { min: 10, max: 30, likely: 20, confidence: 3 }),
        event(RED_AMBER, { min: 20, max: 21, likely: 21, confidence: 15 }),
      ),
    ).toMatchObject({
      minEnd: second(10),
      maxEnd: second(31),
      likelyEnd: second(21),
      likelyConfidence: 0.56,
    });
  });
});

test.each([
  [0, 0.21],
  [6, 0.73],
  [15, 1],
  [16, undefined],
])('a confidence of %i is a chance of %s', (confidence, chance) => {
  expect(reading(event('red', { min: 5, likely: 9, confidence })).likelyConfidence).toBe(chance);
});
