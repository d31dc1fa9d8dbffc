import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'mobile');

export const scratchDir = () => realpathSync(mkdtempSync(path.join(tmpdir(), 'tla-build-')));

/** Prebuild rewrites package.json and adds folders, so it is given a copy of the app. */
export function copyApp(into: string) {
  const generated = ['ios', 'android', 'dist', '.expo'].map((name) => path.join(APP, name));
  const copy = path.join(into, 'mobile');
  cpSync(APP, copy, { recursive: true, filter: (source) => !generated.includes(source) });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(into, 'node_modules'), 'junction');
  return copy;
}

/** Runs one of the `expo` package's commands, offline and with no settings from outside. */
export async function expo(bin: 'cli' | 'autolinking', args: string[], cwd: string, env = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(ROOT, 'node_modules/expo/bin', bin), ...args],
    {
      cwd,
      env: {
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        TMPDIR: tmpdir(),
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...env,
      },
    },
  );
  return stdout;
}
