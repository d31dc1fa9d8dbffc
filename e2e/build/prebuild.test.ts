import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { copyApp, expo, scratchDir } from './project.ts';

const KEYS = { GOOGLE_MAPS_IOS_KEY: 'ios-test-key', GOOGLE_MAPS_ANDROID_KEY: 'android-test-key' };
const TARGET = 'ios/TrafficLightAssistant';

/** Where each project tells autolinking to look for more modules. */
const SEARCH_PATHS = [
  ['apple', 'ios/Podfile', /use_expo_modules!\(searchPaths: \[File\.expand_path\('(.+?)'/],
  ['android', 'android/settings.gradle', /searchPaths = .+?'(.+?)'.+\n.+useExpoModules\(\)/],
] as const;

describe.each([
  { build: 'without the car display', car: false },
  { build: 'with the car display', car: true },
])('prebuild $build', ({ car }) => {
  let scratch: string;
  let app: string;
  const read = (file: string) => readFileSync(path.join(app, file), 'utf8');
  const readPlist = (file: string) => plist.parse(read(`${TARGET}/${file}`));

  beforeAll(async () => {
    scratch = scratchDir();
    app = copyApp(scratch);
    await expo('cli', ['prebuild', '--no-install'], app, { ...KEYS, CAR_DISPLAY: car ? '1' : '' });
  }, 180_000);

  afterAll(() => rmSync(scratch, { recursive: true }));

  test('iOS explains its use of location in both languages', () => {
    const info = readPlist('Info.plist');
    const spanish = read(`${TARGET}/Supporting/es.lproj/InfoPlist.strings`);
    expect(info.NSLocationWhenInUseUsageDescription).toContain('traffic light');
    expect(info.NSLocationAlwaysAndWhenInUseUsageDescription).toContain('red-light warnings');
    expect(spanish).toMatch(/NSLocationWhenInUseUsageDescription.+semáforo/);
    expect(spanish).toMatch(/NSLocationAlwaysAndWhenInUseUsageDescription.+semáforo/);
  });

  test('iOS may locate and sound in the background, and has the Maps key', () => {
    const info = readPlist('Info.plist');
    expect(info.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
    expect(read(`${TARGET}/AppDelegate.swift`)).toContain('provideAPIKey("ios-test-key")');
  });

  test('Android may locate in the background, and has the Maps key', async () => {
    const { Manifest, Permissions } = AndroidConfig;
    const file = path.join(app, 'android/app/src/main/AndroidManifest.xml');
    const manifest = await Manifest.readAndroidManifestAsync(file);
    const needed = ['ACCESS_FINE', 'ACCESS_BACKGROUND', 'FOREGROUND_SERVICE'];
    expect(Permissions.getPermissions(manifest)).toEqual(
      expect.arrayContaining(needed.map((name) => `android.permission.${name}_LOCATION`)),
    );
    expect(
      Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
    ).toBe('android-test-key');
  });

  test(`iOS has ${car ? 'the' : 'no'} CarPlay scene, entitlement and launch method`, () => {
    const scenes = readPlist('Info.plist').UIApplicationSceneManifest.UISceneConfigurations;
    const delegates = Object.values<any>(scenes).map(([scene]) => scene.UISceneDelegateClassName);
    const entitlements = readPlist('TrafficLightAssistant.entitlements');
    expect(delegates).toEqual(['EXExpoAppSceneDelegate', ...(car ? ['CarSceneDelegate'] : [])]);
    expect('com.apple.developer.carplay-maps' in entitlements).toBe(car);
    expect(read(`${TARGET}/AppDelegate.swift`).includes('startReactNativeForCar')).toBe(car);
  });

  test.each(SEARCH_PATHS)(
    `%s ${car ? 'links' : 'leaves out'} the car module, beside the others`,
    async (platform, file, pattern) => {
      const cwd = path.join(app, path.dirname(file));
      const searchPaths = read(file).match(pattern)?.slice(1) ?? [];
      const args = ['resolve', '--platform', platform, '--json', ...searchPaths];
      const { modules } = JSON.parse(await expo('autolinking', args, cwd));
      const names = modules.map(({ packageName }: any) => packageName);
      expect(names).toContain('expo-location');
      expect(names.includes('android-device')).toBe(platform === 'android');
      expect(names.includes('car-display')).toBe(car);
    },
  );
});
