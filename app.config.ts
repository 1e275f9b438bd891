import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import type { AppConfigExtra } from './src/device/buildConfig';

const APPLICATION_ID = 'sg.mynah.app';
const BACKGROUND_COLOR = '#000000';
const LOGO_COLOR = '#FFD700';

/** .env.example describes each variable. */
const environment: Record<string, string | undefined> = process.env;

const extra: AppConfigExtra = {
  hasGoogleMapsKey: Boolean(environment.GOOGLE_MAPS_API_KEY),
  ltaAccountKey: environment.LTA_ACCOUNT_KEY,
  ltaBaseUrl: environment.LTA_BASE_URL,
};

const config: ExpoConfig = {
  name: 'Mynah',
  slug: 'mynah',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'Mynah uses the camera to read bus numbers aloud. Pictures are never saved or sent.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LOGO_COLOR,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      // From Expo's project template and expo-file-system.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // From expo-audio, which the app calls only on iOS.
      'android.permission.MODIFY_AUDIO_SETTINGS',
      // From expo-network, for reading the IP address.
      'android.permission.ACCESS_WIFI_STATE',
      // From AndroidX WorkManager, which react-native-maps uses only for custom tile overlays.
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WAKE_LOCK',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The OCR plugin reads frames through `Image.getHardwareBuffer`, which API 28 added.
    ['expo-build-properties', { android: { minSdkVersion: 28 } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Mynah uses your location to find bus stops near you and to plan trips from where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 144, backgroundColor: BACKGROUND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
    './plugins/withMlKitUploadsBlocked.ts',
    './plugins/withRetainedActivity.ts',
  ],
  extra,
};

export default config;
