import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** System settings that a low-vision rider may change while the app is open. */
const HANDLED_CONFIG_CHANGES = [
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
];

/**
 * Stops Android from recreating the activity for these settings. expo-speech shuts its engine down
 * with the activity and does not restart it, which would silence every later detection.
 */
const withRetainedActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const defaultChanges = attributes['android:configChanges']?.split('|') ?? [];
    const changes = new Set([...defaultChanges, ...HANDLED_CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });

export default withRetainedActivity;
