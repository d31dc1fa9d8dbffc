// expo-location and expo-task-manager, with the refusals and quirks of their native halves.
const { Platform } = require('react-native');
const types = require('expo-location/build/Location.types');
const { appState } = require('./appState');

const android = Platform.OS === 'android';
/** Android's rate for an app that is off screen with no foreground service. */
const THROTTLED_MS = 20 * 60_000;
const executors = new Map();

/** The phone's side. `permission` and `background` are 'undetermined', 'granted' or 'denied'. */
const gps = {
  reset() {
    Object.assign(gps, {
      permission: 'granted',
      background: 'denied',
      /** What the driver answers when asked. */
      answer: 'granted',
      precise: true,
      servicesOn: true,
      /** The registered task's options. Like the real one, it outlives the process. */
      task: null,
      serviceRunning: false,
    });
  },
  endProcess() {
    Object.assign(gps, { watches: new Set(), watchesMade: 0, taskFedAt: -Infinity });
    executors.clear();
  },

  /** Leave out `speedMps` or `headingDeg` for a fix that lacks it. */
  deliver({ lat, lon, speedMps, headingDeg, accuracyM = 5, timestamp = Date.now() }) {
    if (gps.permission !== 'granted' || !gps.servicesOn) return;
    const unknown = android ? 0 : -1;
    const coords = {
      latitude: lat,
      longitude: lon,
      speed: speedMps ?? unknown,
      heading: headingDeg ?? unknown,
      accuracy: gps.precise ? accuracyM : 2_000,
    };
    const location = { coords, timestamp };
    if (appState.onScreen) [...gps.watches].forEach((watch) => watch(location));

    const throttled = !appState.onScreen && !gps.serviceRunning;
    const intervalMs = throttled ? THROTTLED_MS : gps.task?.options.timeInterval;
    const tooSoon = android && timestamp - gps.taskFedAt < intervalMs;
    if (!gps.task || tooSoon) return;
    gps.taskFedAt = timestamp;
    void executors.get(gps.task.name)?.({ data: { locations: [location] }, error: null });
  },
};
gps.reset();
gps.endProcess();

function permission(kind) {
  const status = !android && !gps.servicesOn ? 'denied' : gps[kind];
  const granted = status === 'granted';
  const detail = android
    ? { android: { accuracy: !granted ? 'none' : gps.precise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: gps.precise ? 'full' : 'reduced' } };
  return { status, granted, canAskAgain: status !== 'denied', expires: 'never', ...detail };
}

async function request(kind) {
  if (gps[kind] === 'undetermined') gps[kind] = gps.answer;
  return permission(kind);
}

function requirePermission() {
  if (!permission('permission').granted) throw new Error('Not authorized to use location services');
}

const expoLocation = {
  Accuracy: types.LocationAccuracy,
  ActivityType: types.LocationActivityType,
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => gps.servicesOn,
  getForegroundPermissionsAsync: async () => permission('permission'),
  getBackgroundPermissionsAsync: async () => permission('background'),
  requestForegroundPermissionsAsync: () => request('permission'),
  requestBackgroundPermissionsAsync: () => request('background'),

  async watchPositionAsync(_options, callback) {
    requirePermission();
    const watch = (location) => callback(location);
    gps.watches.add(watch);
    gps.watchesMade += 1;
    return { remove: () => gps.watches.delete(watch) };
  },

  async startLocationUpdatesAsync(name, options) {
    requirePermission();
    if (android && !options.foregroundService && gps.background !== 'granted') {
      throw new Error('Not authorized to use background location services');
    }
    if (android && options.foregroundService && !appState.onScreen) {
      throw new Error(
        'Foreground service cannot be started when the application is in the background',
      );
    }
    gps.task = { name, options };
    if (appState.onScreen) gps.serviceRunning = !!options.foregroundService;
  },
  hasStartedLocationUpdatesAsync: async (name) => gps.task?.name === name,
  async stopLocationUpdatesAsync(name) {
    if (gps.task?.name !== name) throw new Error(`Task '${name}' not found`);
    Object.assign(gps, { task: null, serviceRunning: false });
  },
};

const expoTaskManager = { defineTask: (name, executor) => void executors.set(name, executor) };

module.exports = { gps, expoLocation, expoTaskManager };
