import { afterEach, expect, test, vi } from 'vitest';
import { playRecording } from '../../src/demo/recording.ts';
import { T0 } from '../support/feed.ts';
import { memoryLog } from '../support/live.ts';
import { group, mapMessage, spatMessage } from '../support/messages.ts';

// Fake timers do not reach Node's own promise timers.
vi.mock('node:timers/promises', () => ({
  setTimeout: (ms: number) => new Promise((resolve) => setTimeout(resolve, ms)),
}));

afterEach(() => void vi.useRealTimers());

test('a recording plays in real time, turns unknown at its end, and starts again', async () => {
  const today = Date.parse('2027-07-01T08:59:57.123Z');
  vi.useFakeTimers({ now: today });
  async function* open() {
    yield [
      { receivedAt: T0, message: mapMessage(1) },
      { receivedAt: T0, message: spatMessage(1, T0, [group(1, 'red', T0 + 5_000)]) },
      { receivedAt: T0 + 5_000, message: spatMessage(1, T0 + 5_000, [group(1, 'green')]) },
    ];
  }
  const source = playRecording(open, memoryLog());
  const stateAt = async (second: number) => {
    await vi.advanceTimersByTimeAsync(today + second * 1000 - Date.now());
    return source.signals(null, Date.now()).items[0]!;
  };

  const first = await stateAt(4.9);
  expect(first).toMatchObject({ phase: 'red', observedAt: '2027-07-01T08:59:57.123Z' });
  expect(first.secondsToChange).toBeCloseTo(5, -0.5);
  expect((await stateAt(5)).phase).toBe('green');
  expect((await stateAt(15)).phase).toBe('unknown');
  expect((await stateAt(25)).phase).toBe('red');
  expect((await stateAt(30)).phase).toBe('green');
});
