import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { lockFolder } from '../../src/storage/folderLock.ts';
import { testFolder } from '../support/live.ts';
import { launch, until } from '../support/processes.ts';

const HOLDER = `
const { lockFolder } = await import('./server/src/storage/folderLock.ts');
if (await lockFolder(process.env.FOLDER)) console.log('held');
process.stdin.resume();`;

describe.each([
  ['a short path', 'data'],
  ["a path too long for a socket's", 'long'.repeat(40)],
])('a folder with %s', (_what, name) => {
  function newFolder() {
    const folder = path.join(testFolder(), name);
    mkdirSync(folder);
    return folder;
  }

  test('goes to one of two that ask together, and is left clean', async () => {
    const folder = newFolder();
    const releases = (await Promise.all([lockFolder(folder), lockFolder(folder)])).filter(Boolean);
    expect(releases).toHaveLength(1);
    await releases[0]!();
    expect(readdirSync(folder)).toEqual([]);
  });

  test('is held by another process until the moment that it is killed', async () => {
    const FOLDER = newFolder();
    const holder = launch(
      [process.execPath, '--import', 'tsx', '--input-type=module', '-e', HOLDER],
      { FOLDER },
    );
    onTestFinished(async () => void (await holder.stop()));
    await until(() => holder.output.stdout);
    expect(await lockFolder(FOLDER)).toBeNull();
    await holder.stop('SIGKILL');
    const release = await lockFolder(FOLDER);
    await release!();
    expect(readdirSync(FOLDER)).toEqual([]);
  });
});
