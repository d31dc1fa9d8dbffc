import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '@/constants/theme';
import { publish } from '@/lib/drive/driveStore';
import { i18n } from '@/lib/i18n';
import { now } from './clock';
import { showNotice } from './notices';
import { usePresence } from './presence';

const TASK = 'guidance';
const RETRY_MS = 10_000;
const NEVER_ASKED = Promise.resolve();

export type Pace = 'off' | 'full' | 'resting';

/** iOS takes only the accuracy. A distance filter would stop the events that time a long wait. */
const RATES = {
  full: { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1_000 },
  resting: { accuracy: Location.Accuracy.High, timeInterval: 5_000 },
};

let asked: { pace: Pace; onScreen: boolean } = { pace: 'off', onScreen: false };
let refusedAt = -Infinity;
let lastChange = NEVER_ASKED;
let listener: Location.LocationCallback | null = null;

const service = () => ({
  notificationTitle: i18n.t('device.service.title'),
  notificationBody: i18n.t('device.service.body'),
  notificationColor: colors.screen,
  killServiceOnDestroy: true,
});

async function apply(pace: Pace) {
  if (pace === 'off') {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
    return;
  }
  await Location.startLocationUpdatesAsync(TASK, {
    ...RATES[pace],
    distanceInterval: 0,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS does not resume updates that it has paused.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // Off screen Android refuses this option. Without it, the rate changes and the service stays.
    ...(usePresence.getState().onScreen && { foregroundService: service() }),
  });
}

function ask(pace: Pace) {
  asked = { pace, onScreen: usePresence.getState().onScreen };
  lastChange = lastChange
    .then(() => apply(pace))
    .then(
      () => publish({ backgroundRunning: pace !== 'off' }),
      () => {
        if (pace !== 'off' && !usePresence.getState().onScreen) noticeGuidanceOff('location');
        asked = { ...asked, pace: 'off' };
        refusedAt = now();
        publish({ backgroundRunning: false });
      },
    );
}

/** Cheap when nothing changes, so it may be called on every tick. */
export function setBackgroundPace(pace: Pace) {
  if (pace === 'off') return void (asked.pace !== 'off' && ask(pace));
  const canStartService = usePresence.getState().onScreen && !asked.onScreen;
  if ((pace !== asked.pace || canStartService) && now() - refusedAt >= RETRY_MS) ask(pace);
}

export function renewBackgroundTask() {
  if (asked.pace !== 'off') ask(asked.pace);
}

export function onBackgroundLocation(hear: Location.LocationCallback) {
  listener = hear;
  return () => void (listener = null);
}

export type EndReason = 'parked' | 'location' | 'closed';

export function noticeGuidanceOff(reason: EndReason) {
  const title = i18n.t('device.guidanceOff.title');
  showNotice('guidanceOff', title, i18n.t(`device.guidanceOff.${reason}`));
}

/** The system keeps a task after the app is closed, and would wake the app for it for ever. */
function endLeftoverTask() {
  if (lastChange === NEVER_ASKED && !usePresence.getState().onScreen) noticeGuidanceOff('closed');
  ask('off');
  return lastChange;
}

defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  if (asked.pace === 'off') return endLeftoverTask();
  // Of fixes that arrive together, only the newest says where the vehicle is.
  const newest = data?.locations?.at(-1);
  if (newest) listener?.(newest);
});
