// expo-sensors and the app's own Android module, over one accelerometer.
const { Platform } = require('react-native');
const { appState } = require('./appState');
const { listening } = require('./listening');
const { gps } = require('./location');

const android = Platform.OS === 'android';
/** expo-sensors reports in g, and iOS with the opposite sign to Android. */
const G_MPS2 = android ? 9.80665 : -9.80665;
const EXPO_ANDROID_PERIOD_MS = 200;

function subscription() {
  return { listeners: new Set(), periodMs: null, readAt: -Infinity };
}

function deliver(to, reading) {
  if (to.periodMs === null || Date.now() - to.readAt < to.periodMs) return;
  to.readAt = Date.now();
  to.listeners.forEach((listener) => listener(reading));
}

let expo = subscription();
let own = subscription();

const accelerometer = {
  endProcess: () => void ([expo, own] = [subscription(), subscription()]),
  get running() {
    return expo.listeners.size > 0 || own.periodMs !== null;
  },
  /** In m/s², with Android's signs. */
  feel({ x, y, z }) {
    if (!appState.onScreen && !(android ? gps.serviceRunning : gps.task)) return;
    deliver(own, { x, y, z });
    if (android && !appState.onScreen) return;
    deliver(expo, { x: x / G_MPS2, y: y / G_MPS2, z: z / G_MPS2 });
  },
};

const expoSensors = {
  Accelerometer: {
    setUpdateInterval(periodMs) {
      expo.periodMs = android ? Math.max(periodMs, EXPO_ANDROID_PERIOD_MS) : periodMs;
    },
    addListener: (listener) => listening(expo.listeners)(listener),
  },
};

const backgroundAccelerometer = {
  start: (periodMs) => void (own.periodMs = periodMs),
  stop: () => void (own.periodMs = null),
  addListener: (_event, listener) => listening(own.listeners)(listener),
};

module.exports = { accelerometer, expoSensors, backgroundAccelerometer };
