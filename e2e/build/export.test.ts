import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { APP, expo, scratchDir } from './project.ts';

// Minifying and compiling to bytecode take longer than bundling, and find no bad import.
const QUICK = ['--no-bytecode', '--no-minify'];

test('the app bundles for iOS and Android', { timeout: 600_000 }, async () => {
  const out = scratchDir();
  onTestFinished(() => rmSync(out, { recursive: true }));

  await expo('cli', ['export', '-p', 'ios', '-p', 'android', '--output-dir', out, ...QUICK], APP);

  const read = (file: string) => readFileSync(path.join(out, file), 'utf8');
  const { fileMetadata } = JSON.parse(read('metadata.json'));
  for (const platform of ['ios', 'android']) {
    const { bundle, assets } = fileMetadata[platform];
    const code = read(bundle);
    const holds = (text: string) => code.includes(text);
    expect({
      platform,
      driveScreen: holds('./(tabs)/(drive)/index.tsx'),
      phoneMap: holds('RNMapsMapView'),
      browserMap: holds('maplibregl'),
      carDisplay: holds('onBeat'),
      ownAccelerometer: holds('BackgroundAccelerometer'),
    }).toEqual({
      platform,
      driveScreen: true,
      phoneMap: true,
      browserMap: false,
      carDisplay: true,
      ownAccelerometer: platform === 'android',
    });
    expect(assets.map(({ ext }: any) => ext)).toEqual(expect.arrayContaining(['ttf', 'wav']));
  }
});
