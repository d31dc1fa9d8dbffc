import { describe, expect, test } from 'vitest';
import { feedWith, second, T0 } from '../support/feed.ts';
import { group, mapMessage, spatMessage } from '../support/messages.ts';

const green = (at: number | null, minEnd?: number, more = {}) =>
  spatMessage(1, at, [group(1, 'green', minEnd)], more);
const observed = (state: any) => Date.parse(state.observedAt);

test('a silent crossing turns unknown at 10 s while others go on, and comes back by itself', () => {
  const { send, state, source } = feedWith(mapMessage(1), mapMessage(2));
  send(green(T0, second(40)));
  expect(state(second(9.999))!.phase).toBe('green');
  send(spatMessage(2, second(10), [group(1, 'red')]), second(10));
  expect(state(second(10))).toEqual({
    approachId: 'c1-a1001',
    phase: 'unknown',
    nextPhase: 'unknown',
    secondsToChange: 0,
    confidence: 0,
    observedAt: '2026-03-10T10:20:00.000Z',
    signalGroup: 1,
  });
  expect([source.signals(null, second(10)).stale, source.signals(null, second(20)).stale]).toEqual([
    false,
    true,
  ]);
  send(green(second(60)), second(60));
  expect(state(second(60))!.phase).toBe('green');
});

test('a delayed message is as old as its own time', () => {
  const { send, state } = feedWith();
  send(green(T0), second(6));
  expect(observed(state(second(6)))).toBe(T0);
  expect(state(second(10))!.phase).toBe('unknown');
});

test('an older message does not undo a newer one', () => {
  const { send, state } = feedWith();
  send(spatMessage(1, second(1), [group(1, 'amber')]), second(1));
  expect(send(green(T0), second(1.1))).toEqual(['outOfOrder']);
  expect(state(second(1.1))!.phase).toBe('amber');
});

describe('nothing keeps a green past 10 s', () => {
  test.each<[string, (at: number) => object]>([
    ['a repeated message', () => green(T0, second(200))],
    ['a repeated message with no minute', () => green(null, second(200), { timeStamp: 0 })],
    ['a repeated message with no time and no timing', () => green(null)],
    ['a stuck clock with changing content', (at) => green(T0, at + 5_000)],
    ['a clock that jumps 22 hours back', (at) => green(at === T0 ? at : at - 22 * 3_600_000)],
    ['a clock that jumps a minute ahead', (at) => green(at === T0 ? at : at + 60_000)],
  ])('%s', (_fault, message) => {
    const { send, state } = feedWith();
    for (let at = T0; at < second(130); at += 1000) {
      send(message(at), at);
      expect([state(at)!.phase, observed(state(at))]).toEqual([
        at < second(10) ? 'green' : 'unknown',
        T0,
      ]);
    }
    send(green(second(130)), second(130));
    expect(state(second(130))!.phase).toBe('green');
  });
});

describe('a retained message', () => {
  test('is as old as it says', () => {
    const { send, state } = feedWith();
    send(green(T0), second(45), true);
    expect([state(second(45))!.phase, observed(state(second(45)))]).toEqual(['unknown', T0]);
    send(green(second(44)), second(45), true);
    expect(state(second(45))!.phase).toBe('green');
  });

  test.each([{}, { timeStamp: 0 }])('is not believed without a full time: %o', (time) => {
    const { send, state } = feedWith();
    expect(send(green(null, second(30), time), T0, true)).toEqual(['retained']);
    expect(state(T0)!.phase).toBe('unknown');
  });
});

describe("a controller's clock", () => {
  test('far off is unknown from the start, and named in the health', () => {
    const { send, state, source } = feedWith();
    send(green(T0 + 22 * 3_600_000));
    expect(state(T0)!.phase).toBe('unknown');
    expect(observed(state(T0))).toBeLessThan(T0);
    expect(source.health().lastError).toBe(
      "c1: the message's time is 22 hours ahead of the server's",
    );
  });

  test('a little ahead is allowed for, and does not hide a delay', () => {
    const { send, state } = feedWith();
    send(green(second(2), second(22)), T0);
    expect(observed(state(T0))).toBe(T0);
    expect(state(T0)!.secondsToChange).toBeCloseTo(20, -0.5);
    send(green(second(3), second(22)), second(3));
    expect(observed(state(second(3)))).toBe(second(1));
  });

  test('5 s slow keeps the colour and loses the countdown, but one late message does not', () => {
    const { send, state } = feedWith();
    send(green(T0, second(40)), T0);
    send(green(second(1), second(40)), second(5));
    expect(state(second(5))!.confidence).toBeGreaterThanOrEqual(0.7);
    send(green(second(2), second(40)), second(7));
    expect(state(second(7))!.phase).toBe('green');
    expect(state(second(7))!.confidence).toBeLessThan(0.7);
    expect(state(second(7))!.secondsToGreen).toBeUndefined();
  });
});

test("setting the server's clock back freezes nothing", () => {
  const { send, state, source } = feedWith();
  send(green(T0));
  const earlier = T0 - 3_600_000;
  expect(state(T0)!.phase).toBe('green');
  expect(state(earlier)!.phase).toBe('unknown');
  send(spatMessage(1, earlier, [group(1, 'red')]), earlier);
  expect(state(earlier)!.phase).toBe('red');
  expect(source.signals(null, earlier).stale).toBe(false);
});

describe('messages with no time', () => {
  test('hold a state up to the end that the controller promised', () => {
    const { send, state } = feedWith();
    for (let at = T0; at <= second(40); at += 1000) {
      send(green(null, second(25)), at);
      expect(observed(state(at))).toBe(Math.min(at, second(24)));
    }
    expect(state(second(40))!.phase).toBe('unknown');
  });

  test('are fresh while a counter in them moves', () => {
    const { send, state } = feedWith();
    for (let count = 0; count <= 30; count += 1)
      send(green(null, undefined, { revision: count }), second(count));
    expect(observed(state(second(30)))).toBe(second(30));
  });
});

describe('a message that lists only some groups', () => {
  const others = (count: number) => spatMessage(1, second(count), [group(2, 'red')]);

  test('refreshes a group until its earliest end', () => {
    const { send, state } = feedWith();
    send(spatMessage(1, T0, [group(1, 'green', second(28.5), second(60))]));
    for (let count = 1; count <= 38; count += 1) {
      send(others(count), second(count));
      expect(observed(state(second(count)))).toBe(second(Math.min(count, 28)));
    }
    expect([state(second(38), 1)!.phase, state(second(38), 2)!.phase]).toEqual(['unknown', 'red']);
  });

  test.each([
    ['with no timing', group(1, 'green')],
    ['whose latest end has passed', group(1, 'green', second(30), second(0.5))],
  ])('does not refresh a group %s', (_which, first) => {
    const { send, state } = feedWith();
    send(spatMessage(1, T0, [first]));
    send(others(1), second(1));
    expect(observed(state(second(1)))).toBe(T0);
  });

  test('does not revive a group after a silence', () => {
    const { send, state } = feedWith();
    send(green(T0, second(60)));
    send(others(15), second(15));
    expect(state(second(15))!.phase).toBe('unknown');
  });

  test('may share its time with the rest of the groups', () => {
    const { send, state } = feedWith();
    send(green(T0));
    send(others(0), T0 + 5);
    expect([state(second(1), 1)!.phase, state(second(1), 2)!.phase]).toEqual(['green', 'red']);
  });
});

test('a state that flips to unavailable is never bridged', () => {
  const { send, state } = feedWith();
  for (let count = 0; count < 20; count += 1) {
    const phase = count % 2 === 0 ? 'green' : 'unknown';
    send(spatMessage(1, second(count), [group(1, phase, second(30))]), second(count));
    expect(state(second(count))!.phase).toBe(phase);
  }
});
