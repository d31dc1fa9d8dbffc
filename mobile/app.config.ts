import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'org.trafficlightassistant.app';
const SCREEN_COLOR = '#120905';

const PERMISSION_TEXTS = {
  en: {
    whenInUse: 'Your position is used to find the next traffic light and advise a speed.',
    always: 'Allow this to keep red-light warnings while another app is in front.',
    motion: 'The motion sensor tells when you are braking, which avoids needless warnings.',
  },
  es: {
    whenInUse: 'Tu posición se usa para encontrar el próximo semáforo y aconsejar una velocidad.',
    always: 'Permítelo para seguir recibiendo avisos de semáforo en rojo con otra app delante.',
    motion: 'El sensor de movimiento detecta cuándo frenas y así evita avisos innecesarios.',
  },
};

const iosTexts = ({ whenInUse, always, motion }: typeof PERMISSION_TEXTS.en) => ({
  ios: {
    NSLocationWhenInUseUsageDescription: whenInUse,
    NSLocationAlwaysAndWhenInUseUsageDescription: always,
    NSLocationAlwaysUsageDescription: always,
    NSMotionUsageDescription: motion,
  },
});

const { en, es } = PERMISSION_TEXTS;

const config: ExpoConfig = {
  name: 'Traffic Light Assistant',
  slug: 'traffic-light-assistant',
  scheme: 'traffic-light-assistant',
  version,
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: SCREEN_COLOR,
  locales: { en: iosTexts(en), es: iosTexts(es) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: SCREEN_COLOR,
    },
    // Auto Backup would upload trips and places, and clone the device's id.
    allowBackup: false,
    // Background fixes arrive as persisted jobs, which Android refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.ACTIVITY_RECOGNITION',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-notifications',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        backgroundColor: SCREEN_COLOR,
        image: './assets/images/adaptive-icon.png',
        imageWidth: 200,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.whenInUse,
        locationAlwaysAndWhenInUsePermission: en.always,
        locationAlwaysPermission: en.always,
        motionUsagePermission: en.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: en.motion }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    // It adds to the scenes that expo-build-properties declares, and plugins run from last to first.
    ...(process.env.CAR_DISPLAY === '1' ? ['./modules/car/plugin'] : []),
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};

export default config;
