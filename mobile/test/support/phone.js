// A phone with the app freshly installed, for each test of a file that imports this.
// The app's modules are loaded anew at each launch, so `require` them after it.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { beforeLine } from '@tla/sim/stand-in';
import { Platform } from 'react-native';
import { backend } from './backend';
import { accelerometer } from './doubles/accelerometer';
import { appState } from './doubles/appState';
import { speaker } from './doubles/audio';
import { device } from './doubles/device';
import { files } from './doubles/files';
import { gps } from './doubles/location';
import { disk } from './doubles/sqlite';

export { accelerometer, appState, backend, device, files, gps, speaker };

/** A Wednesday, 09:00 in Spain. */
export const MORNING = Date.parse('2027-01-13T08:00:00Z');

const parts = [accelerometer, appState, device, gps, speaker];

/** Kills the app. Its files stay, and so does the phone's own state. */
export function killApp() {
  if (!screen.isDetached) screen.unmount();
  jest.clearAllTimers();
  parts.forEach((part) => part.endProcess());
  // These would wake the queries of the app that has gone.
  for (const manager of [focusManager, onlineManager]) manager.listeners.clear();
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
  jest.resetModules();
}

/** The driver closes the app. Android ends its service, and may leave its process running. */
export const swipeAway = () =>
  happen(() => {
    gps.serviceRunning = false;
    if (Platform.OS === 'android') return appState.destroyActivity();
    appState.set('background');
    killApp();
  });

export const leave = () => happen(() => appState.set('background'));
export const comeBack = () => happen(() => appState.set('active'));

globalThis.expo.reloadAppAsync = () => Promise.resolve().then(killApp);

beforeAll(() => disk.engine);

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  [...parts, backend, files].forEach((part) => part.reset?.());
  disk.files.clear();
});

afterEach(killApp);

export const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** Does something that the screens react to, and lets what it starts settle. */
export const happen = (action) =>
  act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });

/** Pass null for `settings` to keep what is stored, or to meet First launch. */
async function prepare(settings) {
  const { storesReady, changeSettings } = require('@/lib/stores');
  await happen(storesReady);
  if (settings) changeSettings({ onboarded: true, ...settings });
}

/** Starts the drive loop with no screens, and gives what they would read and call. */
export async function launchLoop(settings = {}) {
  await prepare(settings);
  const loop = require('@/lib/drive/loop');
  const { useDrive } = require('@/lib/drive/driveStore');
  loop.startDriveLoop();
  await wait(0.2);
  return {
    ...loop,
    ...require('@/lib/stores'),
    useDrive,
    shown: () => useDrive.getState().guidance,
  };
}

export function launchWithBackground(settings) {
  gps.background = 'granted';
  return launchLoop({ backgroundGuidance: true, ...settings });
}

/** Opens the app again, in its old process if that is still running. */
export async function reopen() {
  await comeBack();
  return launchLoop(null);
}

/** Starts the whole app at a route. */
export async function launchApp(settings = {}, initialUrl = '/') {
  await prepare(settings);
  const view = require('expo-router/testing-library').renderRouter('./app', { initialUrl });
  await wait(0.2);
  return view;
}

/** One fix on the stand-in's road, heading north, `metres` before its stop line. */
export const fixAt = (metres, kmh, more) =>
  happen(() =>
    gps.deliver({
      ...beforeLine(metres),
      speedMps: kmh / 3.6,
      headingDeg: kmh > 0 ? 0 : undefined,
      ...more,
    }),
  );

/** Drives at a steady speed with a fix each second, the last of them at `to`. */
export async function driveTo(to, kmh, seconds = 4, pass = wait) {
  for (let left = seconds; left >= 0; left--) {
    await fixAt(to + (left * kmh) / 3.6, kmh);
    if (left > 0) await pass(1);
  }
}

/** Stands still, with a fix every `everySeconds`. */
export async function standAt(metres, seconds, everySeconds = 1, pass = wait) {
  for (let stood = 0; stood < seconds; stood += everySeconds) {
    await pass(everySeconds);
    await fixAt(metres, 0);
  }
}

/** Time passes and no timer fires, as on a locked or sleeping phone. */
export const sleep = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);
