import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const outDir = path.resolve(process.argv[2] ?? 'dist/web');

// Metro does not bundle MapLibre's worker, so it is served as a file of its own.
const worker = 'maplibre-gl-worker.mjs';
mkdirSync('mobile/public', { recursive: true });
copyFileSync(require.resolve(`maplibre-gl/dist/${worker}`), `mobile/public/${worker}`);

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', outDir],
  {
    cwd: 'mobile',
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
