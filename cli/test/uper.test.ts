import path from 'node:path';
import { expect, test } from 'vitest';
import { AUSTIN, recordings } from '../../server/test/uper/recorded.ts';
import { printedFor } from './commands.ts';

test.skipIf(!recordings)(
  "countdowns prints the same for Austin's UPER as for its JSON",
  async () => {
    const [fromUper, fromJson] = await Promise.all(
      [AUSTIN.uper, AUSTIN.json].map((file) =>
        printedFor(['countdowns', path.join(recordings!, file)]),
      ),
    );
    expect(fromUper.filter(({ items }) => items.length > 0).length).toBeGreaterThan(5_000);
    expect(fromUper).toEqual(fromJson);
  },
);
