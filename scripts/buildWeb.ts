import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';

const SOURCES = [
  'package-lock.json',
  'core/src',
  'city/src',
  'sim/src',
  ...['app', 'assets', 'components', 'constants', 'lib', 'index.ts', 'app.config.ts'].map(
    (name) => `mobile/${name}`,
  ),
];
const WORKER = 'maplibre-gl-worker.mjs';
const COMPRESSIBLE = /\.(js|mjs|css|html|json|ttf|wasm)$/;

const require = createRequire(import.meta.url);
const { values, positionals } = parseArgs({
  options: { 'if-stale': { type: 'boolean' } },
  allowPositionals: true,
});
const outDir = path.resolve(positionals[0] ?? 'dist/web');

const filesIn = (folder: string) =>
  fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(folder, name));
const changedAt = (file: string) => fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function isStale() {
  const builtAt = changedAt(path.join(outDir, 'index.html.gz'));
  return SOURCES.flatMap((source) =>
    fs.statSync(source).isFile() ? source : filesIn(source),
  ).some((file) => changedAt(file) > builtAt);
}

if (!values['if-stale'] || isStale()) {
  // Metro does not bundle MapLibre's worker, so it is served as a file of its own.
  fs.mkdirSync('mobile/public', { recursive: true });
  fs.copyFileSync(require.resolve(`maplibre-gl/dist/${WORKER}`), `mobile/public/${WORKER}`);

  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', outDir],
    {
      cwd: 'mobile',
      stdio: ['ignore', 2, 2],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  // Compressed once here, so that a page load costs the server nothing.
  for (const file of filesIn(outDir).filter((name) => COMPRESSIBLE.test(name))) {
    fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file), { level: 9 }));
  }
}
