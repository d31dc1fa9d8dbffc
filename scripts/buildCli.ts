import fs from 'node:fs';
import { build } from 'esbuild';

const OUT_DIR = 'dist/cli';

fs.rmSync(OUT_DIR, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: ['cli/src/main.ts'],
  outdir: OUT_DIR,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  metafile: true,
  // Node keeps the source in memory. Names and short lines stay, so that a stack trace can be read.
  minifyWhitespace: true,
  lineLimit: 200,
  // CommonJS libraries need `require` for Node's own modules.
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import { createRequire as makeRequire } from 'node:module';",
      'const require = makeRequire(import.meta.url);',
    ].join('\n'),
  },
});
fs.chmodSync(`${OUT_DIR}/main.js`, 0o755);

// The bundle holds other people's code, so their licences travel with it.
const packages = new Set(
  Object.keys(metafile.inputs).flatMap(
    (file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
  ),
);
const licences = [...packages].sort().flatMap((folder) =>
  fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    // Some keep theirs in a folder called LICENSES.
    .filter((name) => /^licen[cs]e/i.test(name) && fs.statSync(`${folder}/${name}`).isFile())
    .map(
      (name) =>
        `# ${folder.split('node_modules/').at(-1)}\n\n${fs.readFileSync(`${folder}/${name}`, 'utf8')}`,
    ),
);
fs.writeFileSync(`${OUT_DIR}/LICENSES.txt`, licences.join('\n\n'));
