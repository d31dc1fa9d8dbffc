// expo-network, expo-sensors, expo-keep-awake and expo-notifications.
const { Platform } = require('react-native');
const { appState } = require('./appState');

const networkListeners = new Set();
const sensorListeners = new Set();

const listening = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

const networkState = () => ({
  type: device.online ? 'CELLULAR' : 'NONE',
  isConnected: device.online,
  isInternetReachable: device.online,
});

const device = {
  /** `notices` holds every notice shown, and `tray` those still there. */
  reset: () => Object.assign(device, { online: true, notices: [], tray: new Map() }),
  endProcess() {
    networkListeners.clear();
    sensorListeners.clear();
    device.wakeLocks = new Set();
  },
  setOnline(online) {
    device.online = online;
    networkListeners.forEach((listener) => listener(networkState()));
  },
  get sensing() {
    return sensorListeners.size > 0;
  },
  /** In g. Android pauses its sensors off screen. */
  accelerate(sample) {
    if (Platform.OS === 'android' && !appState.onScreen) return;
    sensorListeners.forEach((listener) =>
      listener({ ...sample, timestamp: performance.now() / 1000 }),
    );
  },
};
device.reset();
device.endProcess();

module.exports = {
  device,
  expoNetwork: {
    getNetworkStateAsync: async () => networkState(),
    addNetworkStateListener: listening(networkListeners),
  },
  expoSensors: {
    Accelerometer: { setUpdateInterval() {}, addListener: listening(sensorListeners) },
  },
  expoKeepAwake: {
    activateKeepAwakeAsync: async (tag) => void device.wakeLocks.add(tag),
    deactivateKeepAwake: async (tag) => void device.wakeLocks.delete(tag),
    useKeepAwake() {},
  },
  expoNotifications: {
    AndroidImportance: { HIGH: 6 },
    setNotificationChannelAsync: async () => null,
    requestPermissionsAsync: async () => ({ granted: true }),
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      if (trigger === undefined) throw new TypeError('Encountered an `undefined` trigger');
      device.notices.push(content);
      device.tray.set(identifier, content);
      return identifier;
    },
    dismissNotificationAsync: async (identifier) => void device.tray.delete(identifier),
  },
};
