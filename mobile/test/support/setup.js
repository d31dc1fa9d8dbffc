jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-maps', () => require('./doubles/maps'));
jest.mock('expo-audio', () => require('./doubles/audio').expoAudio);
jest.mock('expo-speech', () => require('./doubles/audio').expoSpeech);
jest.mock('expo-location', () => require('./doubles/location').expoLocation);
jest.mock('expo-task-manager', () => require('./doubles/location').expoTaskManager);
jest.mock('expo-keep-awake', () => require('./doubles/device').expoKeepAwake);
jest.mock('expo-network', () => require('./doubles/device').expoNetwork);
jest.mock('expo-notifications', () => require('./doubles/device').expoNotifications);
jest.mock('expo-sensors', () => require('./doubles/accelerometer').expoSensors);
jest.mock('expo-file-system', () => require('./doubles/files').expoFileSystem);
jest.mock('expo-sharing', () => require('./doubles/files').expoSharing);
jest.mock('@/modules/android-device', () => ({
  activityLifecycle: require('./doubles/appState').activityLifecycle,
  backgroundAccelerometer: require('./doubles/accelerometer').backgroundAccelerometer,
}));
require('./doubles/appState');
// expo-router's test library swaps Reanimated for this mock, which lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
