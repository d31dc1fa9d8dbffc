import { afterEach, expect, test, vi } from 'vitest';
import { snapshot } from '../../src/snapshot/command.ts';

afterEach(() => void vi.unstubAllEnvs());

test.each([
  [undefined, /set RECORDINGS_DIR/],
  ['nowhere', /nowhere.vigo.treal\.geojson: ENOENT/],
])('with RECORDINGS_DIR %s, snapshot names the cause', async (folder, cause) => {
  vi.stubEnv('RECORDINGS_DIR', folder);
  await expect(snapshot()).rejects.toThrow(cause);
});
