// expo-network, expo-keep-awake and expo-notifications.
const { listening } = require('./listening');

const networkListeners = new Set();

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
    device.wakeLocks = new Set();
  },
  setOnline(online) {
    device.online = online;
    networkListeners.forEach((listener) => listener(networkState()));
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
