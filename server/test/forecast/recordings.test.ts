import { describe, expect, test } from 'vitest';
import { calibration, markRecording, measure } from '../../../bench/forecast/marks.ts';
import { readRecording } from '../../../bench/forecast/rawFeed.ts';
import { recordingsDir } from '../../../e2e/support/needs.ts';

const folder = recordingsDir();

describe.skipIf(!folder)('over a whole recording, first minutes included', () => {
  test.each([
    ['antwerp-2019-05-01', 0.35],
    ['antwerp-2019-06-07', 0.25],
    ['hamburg-colours-only', 0.5],
    ['austin-2025-09-11', 0.25],
  ])(
    '%s: countdowns are right, and no surer than they should be',
    { timeout: 180_000 },
    async (name, leastShown) => {
      const marks = markRecording(await readRecording(folder!, name)).flat();
      const { shown, right, earlyGreens } = measure(marks);
      expect(shown).toBeGreaterThan(leastShown);
      expect(right).toBeGreaterThanOrEqual(0.95);
      expect(earlyGreens).toBeLessThan(0.01);
      for (const band of calibration(marks).filter(({ readings }) => readings > 500)) {
        expect(band.right, `confidence from ${band.from}`).toBeGreaterThanOrEqual(band.claimed);
      }
    },
  );
});
