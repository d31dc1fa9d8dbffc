import { expect, test } from 'vitest';
import { GroupScorer, sumScores } from '../../src/signals/forecast/index.ts';

const NOTHING = { secondsToChange: 0, confidence: 0, nextPhase: 'unknown' };
const countdown = (secondsToChange, more = {}) => ({ secondsToChange, confidence: 0.9, ...more });
const window = (earliestSeconds, latestSeconds?, more = {}) => ({
  window: { earliestSeconds, latestSeconds, confidence: 0.9 },
  ...more,
});

/** Plays phases once a second. Only the first reading says anything. */
function score(said, ...phases) {
  const scorer = new GroupScorer();
  const lamps = phases.flatMap(([phase, seconds]) => Array(seconds).fill(phase));
  lamps.forEach((phase, second) => {
    if (phase !== 'gap')
      scorer.add(second * 1000, phase, { ...NOTHING, ...(second === 0 && said) });
  });
  return scorer.score();
}

test.each([
  ['a countdown calls arrivals over 2 s from it', countdown(12), 12, [3, 3, 1, 1]],
  ['a green cut short', countdown(18), 9, [3, 1, 3, 1]],
  ['a green held on', countdown(7), 17, [3, 1, 0, 0]],
  ['a window calls arrivals outside it', window(8, 16), 12, [2, 2, 1, 1]],
  ['a window with no latest end', window(11), 30, [2, 2, 2, 2]],
  ['a weak window', { window: { earliestSeconds: 11, confidence: 0.6 } }, 30, [0, 0, 0, 0]],
])('on green: %s', (_, said, seconds, [called, calledRight, calledGreen, calledGreenRight]) => {
  const expected = { called, calledRight, calledGreen, calledGreenRight };
  expect(score(said, ['green', seconds], ['amber', 30])).toMatchObject(expected);
});

test.each([
  ['a countdown with no green length calls all that follows', countdown(7), [3, 1]],
  [
    'a countdown calls green as long as its green length',
    countdown(7, { greenSeconds: 6 }),
    [1, 1],
  ],
  ['a window counts the green from its earliest end', window(4, 8, { greenSeconds: 6 }), [0, 0]],
  ['a window with a long enough green', window(4, 8, { greenSeconds: 7 }), [1, 1]],
  ['a window with no green length calls no green', window(4, 8), [0, 0]],
])('before a short green, %s', (_, said, [calledGreen, calledGreenRight]) => {
  const marked = score(said, ['red', 7], ['green', 7], ['amber', 30]);
  expect(marked).toMatchObject({ calledGreen, calledGreenRight });
});

test.each([
  [12, 14, { right: 1, longShown: 1, longRight: 1 }],
  [12, 15, { right: 0, longShown: 1, longRight: 0 }],
  [9, 7, { right: 1, longShown: 0, longRight: 0 }],
])('a countdown of %d s is marked against a change after %d s', (said, seconds, expected) => {
  const marked = score(countdown(said), ['red', seconds], ['amber', 30]);
  expect(marked).toMatchObject({ readings: seconds, arrivals: 4 * seconds, shown: 1, ...expected });
});

test('what a gap hides is counted neither right nor wrong', () => {
  const marked = score(countdown(30), ['green', 8], ['gap', 40], ['red', 1]);
  expect(marked).toMatchObject({ shown: 0, called: 1, calledRight: 1 });
});

test('a phase that never ends, with an end that keeps sliding, takes no more memory', () => {
  const scorer = new GroupScorer();
  for (let second = 0; second < 20_000; second += 1) scorer.add(second * 1000, 'red', countdown(8));
  expect(JSON.stringify(scorer).length).toBeLessThan(16_000);
  expect(scorer.score()).toMatchObject({ right: 0, calledGreenRight: 0 });
});

test('scores add up', () => {
  const one = score(countdown(12), ['green', 12], ['amber', 30]);
  expect(sumScores([one, one])).toMatchObject({ readings: 24, shown: 2, called: 6 });
});
