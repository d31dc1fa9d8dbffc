import { describe, expect, test } from 'vitest';
import { calibration, markRecording, measure } from '../../../bench/forecast/marks.ts';
import { readRecording } from '../../../bench/forecast/rawFeed.ts';
import { recordingsDir } from '../../../e2e/support/needs.ts';

const folder = recordingsDir();

describe.skipIf(!folder)('after 10 minutes of a recording', () => {
  test.each([
    ['antwerp-2019-05-01', 0.73, 0.37],
    ['antwerp-2019-06-07', 0.68, 0.24],
    ['hamburg-colours-only', 0.66, 0.606],
    ['us-controller-1136', 0.52, 0.3],
    ['us-controller-227', 0.65, 0.02],
  ])(
    '%s: calls and countdowns are right, and no surer than they should be',
    { timeout: 180_000 },
    async (name, leastCalled, leastShown) => {
      const recording = await readRecording(folder!, name);
      const { score, marks } = markRecording(recording, recording[0]!.receivedAt + 600_000);
      expect(score.calledRight / score.called).toBeGreaterThanOrEqual(0.99);
      expect(score.calledGreenRight / score.calledGreen).toBeGreaterThanOrEqual(0.99);
      expect(score.called / score.arrivals).toBeGreaterThanOrEqual(leastCalled);
      expect(score.shown / score.readings).toBeGreaterThanOrEqual(leastShown);
      expect(score.right / score.shown).toBeGreaterThanOrEqual(0.95);
      const longWrong = score.longShown - score.longRight;
      expect(longWrong).toBeLessThanOrEqual(Math.max(30, 0.05 * score.longShown));
      for (const band of calibration(marks).filter(({ readings }) => readings > 500)) {
        expect(band.right, `confidence from ${band.from}`).toBeGreaterThanOrEqual(band.claimed);
      }
    },
  );
});

test.skipIf(!folder)(
  "from a cold start, Austin's countdowns are right",
  { timeout: 60_000 },
  async () => {
    const { marks } = markRecording(await readRecording(folder!, 'austin-2025-09-11'));
    const { shown, right, earlyGreens } = measure(marks);
    expect(shown).toBeGreaterThan(0.25);
    expect(right).toBeGreaterThanOrEqual(0.95);
    expect(earlyGreens).toBeLessThan(0.01);
  },
);
