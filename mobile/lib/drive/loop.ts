import { focusManager } from '@tanstack/react-query';
import { initialDrive, viewSignal, type Approach, type Effect } from '@tla/core';
import { endDemoDrive } from '@/lib/demo';
import { watchAcceleration } from '@/lib/device/acceleration';
import { now } from '@/lib/device/clock';
import { watchClosing } from '@/lib/device/closing';
import { keepScreenAwake } from '@/lib/device/keepAwake';
import { checkLocation } from '@/lib/device/permissions';
import { devicePositions } from '@/lib/device/positions';
import { inSight, usePresence, watchPresence } from '@/lib/device/presence';
import { deleteSharedFile } from '@/lib/device/shareFile';
import { preloadSounds } from '@/lib/device/sound';
import { missingData, queryClient } from '@/lib/queries';
import { recordTrip, storesReady, useSettings } from '@/lib/stores';
import { announce, stopAnnouncing } from './announcer';
import { allowBackgroundGuidance, steerBackground } from './backgroundGuidance';
import { every, switched } from './cadence';
import * as city from './cityData';
import { checkConnection, watchConnection } from './connection';
import { watchSettings } from './driverSettings';
import { drives, feedAll, keepMount, restartRealDrive, restoreMount, shownDrive } from './drives';
import { publish, useDrive } from './driveStore';
import type { Fix } from './positionSource';
import { signalPolling, type Watched } from './signalPolling';
import { countUsage, sendUsage } from './usage';

export { stopBackgroundGuidance } from './backgroundGuidance';

const TICK_MS = 100;
const LONG_ABSENCE_MS = 5 * 60_000;
/** An accuracy that places the vehicle nowhere. A drive log cannot hold Infinity. */
const UNPLACED_M = 10_000;

const watched = new Map<string, Watched>();

const isGuiding = () => inSight() || useDrive.getState().backgroundRunning;

/** With no ticks the core cannot close a trip, and would join the evening's to the morning's. */
function restartAfterAbsence(at: number) {
  const { trip, at: lastTickAt } = drives.real.state.guidance;
  if (trip && at - lastTickAt >= LONG_ABSENCE_MS) restartRealDrive();
}

const signals = signalPolling((event) => {
  feedAll(event);
  pulse();
  retryCity(event.at);
});
const retryCity = every(5_000, city.retryCity);
const refreshCity = every(15_000, city.refreshCity);
// Switching location off from the quick settings raises no event.
const recheckLocation = every(3_000, checkLocation);
const keepMountNowAndThen = every(15_000, keepMount);
const sendUsageNowAndThen = every(10 * 60_000, sendUsage);

const running = {
  ticks: switched(() => {
    const timer = setInterval(pulse, TICK_MS);
    return () => {
      clearInterval(timer);
      stopAnnouncing();
      // Nothing renews it from here on, and a frozen green must not be seen.
      publish({ guidance: initialDrive.guidance });
      keepMount();
      void sendUsage();
    };
  }),
  positions: switched(() => {
    const { real } = drives;
    let last: Fix | undefined;
    real.positions = devicePositions((fix) => {
      last = fix;
      restartAfterAbsence(fix.at);
      real.feed(fix);
      pulse();
    });
    return () => {
      real.positions?.stop?.();
      real.positions = null;
      // The core takes a standing vehicle's silence for stillness, but now it can leave unseen.
      if (last) real.feed({ ...last, at: now(), accuracyM: UNPLACED_M });
    };
  }),
  acceleration: switched(() =>
    watchAcceleration((sample) => {
      drives.real.feed(sample);
      // On a locked phone, where timers stop, the samples keep the ticks coming.
      const overdue = sample.at - drives.real.state.guidance.at > TICK_MS;
      if (overdue && !usePresence.getState().onScreen) pulse();
    }),
  ),
  city: switched(city.watchCity),
  screenAwake: switched(keepScreenAwake),
};

/** Turns each part of the device on or off, by what the moment needs. */
function runWhatIsNeeded() {
  const { guidance } = drives.real.state;
  const guiding = isGuiding();
  const located = guiding && useDrive.getState().location === 'granted';
  const resting = guidance.parked && !inSight();
  running.city(guiding && !resting);
  running.ticks(guiding);
  running.positions(located);
  running.acceleration(located && !resting);
  running.screenAwake(usePresence.getState().onScreen && useSettings.getState().keepAwake);
  steerBackground(guidance);
}

function record(effect: Effect) {
  if (effect.kind === 'tripClosed') {
    recordTrip(effect.trip, true);
    void sendUsage();
  } else if ('crossingId' in effect && !drives.demo && city.backendIsLive()) {
    countUsage(effect);
  }
}

/** One turn of the loop: by the timer, a fix, a sample, an answer or the car display's beat. */
export function pulse() {
  if (!inSight()) endDemoDrive();
  if (!isGuiding()) return runWhatIsNeeded();
  const at = now();
  restartAfterAbsence(at);
  const online = checkConnection();
  drives.real.positions?.pulse(at);
  drives.demo?.positions?.pulse(at);
  feedAll({ type: 'tick', at });

  const real = drives.real.state.guidance;
  const standing = !real.locked && real.session !== 'driving';
  // Simulated lights must never be on show in a vehicle that is really moving.
  if (!standing) endDemoDrive();
  const { guidance } = shownDrive().state;

  // First, so that the flash waits for nothing.
  publish({
    guidance,
    demoAvailable: standing && !!city.demoCrossings(),
    missingData: missingData(online, signals.missing(guidance)),
  });
  announce(guidance);
  guidance.effects.forEach(record);
  if (guidance.trip) recordTrip(guidance.trip, false);

  signals.poll(guidance, inSight() ? [...watched.values()] : []);
  if (!usePresence.getState().onScreen && (inSight() || !real.parked)) refreshCity(at);
  recheckLocation(at);
  keepMountNowAndThen(at);
  sendUsageNowAndThen(at);
  runWhatIsNeeded();
}

function onOpened() {
  allowBackgroundGuidance();
  void checkLocation();
}

async function start() {
  await storesReady();
  void restoreMount();
  deleteSharedFile().catch(console.warn);
  preloadSounds();
  queryClient.mount();
  watchSettings();
  watchPresence();
  watchClosing();
  watchConnection(pulse);
  usePresence.subscribe((presence, before) => {
    focusManager.setFocused(presence.onScreen);
    const opened = presence.onScreen && !before.onScreen;
    if (opened || (presence.carConnected && !before.carConnected)) onOpened();
    pulse();
  });
  // The task may come up just after the driver has left, when no timer is running.
  useDrive.subscribe((drive, before) => {
    if (drive.backgroundRunning !== before.backgroundRunning) pulse();
  });
  if (inSight()) onOpened();
  countUsage({ kind: 'appOpened' });
  pulse();
}

let started: Promise<void> | undefined;

/** Runs for as long as the app does, with or without a screen. Later calls change nothing. */
export const startDriveLoop = () => void (started ??= start());

/** The leading lamp of one or more approaches at this moment, for a marker or the detail sheet. */
export const signalView = (approaches: Approach[]) =>
  viewSignal(shownDrive().state, approaches, now());

/** Says what a view is showing, nearest first, so that its signals are polled. Null ends that. */
export function watchCrossings(key: string, ids: Watched | null) {
  if (ids) watched.set(key, ids);
  else watched.delete(key);
}

/** While a car's display is connected, guidance goes on as if the app were on screen. */
export const setCarConnected = (carConnected: boolean) => usePresence.setState({ carConnected });
