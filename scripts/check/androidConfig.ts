import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { comparePermissions } from './comparePermissions';
import { runNpx } from './runNpx';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
const { getPermissions } = AndroidConfig.Permissions;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

/** Declared by AndroidX WorkManager. Only a Gradle build can read a Maven dependency's manifest. */
const KNOWN_MAVEN_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WAKE_LOCK',
];

const ML_KIT_UPLOAD_COMPONENTS = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.JobInfoSchedulerService',
  'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
].map((className) => `com.google.android.datatransport.runtime.${className}`);

const projectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(projectSchema) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: projectSchema }) })),
});

async function queryAutolinking<Value>(command: string, schema: z.ZodType<Value>): Promise<Value> {
  const output = await runNpx([
    'expo-modules-autolinking',
    command,
    '--platform=android',
    '--json',
  ]);
  return schema.parse(JSON.parse(output));
}

/** The permissions that Gradle merges into a release build from autolinked libraries. */
async function readLibraryPermissions(): Promise<string[]> {
  const { modules } = await queryAutolinking('resolve', expoModulesSchema);
  const { dependencies } = await queryAutolinking('react-native-config', reactNativeModulesSchema);
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  const manifestPaths = projects.map(({ sourceDir }) => join(sourceDir, MANIFEST_PATH));
  const manifests = await Promise.all(
    manifestPaths.filter(existsSync).map(readAndroidManifestAsync),
  );
  return manifests.flatMap(getPermissions);
}

export async function findAndroidViolations(projectDirectory: string): Promise<string[]> {
  const appManifest = await readAndroidManifestAsync(
    join(projectDirectory, 'android/app', MANIFEST_PATH),
  );
  const application = getMainApplicationOrThrow(appManifest);
  const elements: { $: { 'android:name': string; 'tools:node'?: string } }[] = [
    ...(appManifest.manifest['uses-permission'] ?? []),
    ...(application.service ?? []),
    ...(application.receiver ?? []),
  ];
  const removedNames = elements
    .filter((element) => element.$['tools:node'] === 'remove')
    .map((element) => element.$['android:name']);
  const isRetained = (name: string): boolean => !removedNames.includes(name);

  const permissions = [
    ...getPermissions(appManifest),
    ...(await readLibraryPermissions()),
    ...KNOWN_MAVEN_PERMISSIONS,
  ].filter(isRetained);

  const violations = comparePermissions('Android', permissions, EXPECTED_PERMISSIONS);
  for (const name of ML_KIT_UPLOAD_COMPONENTS.filter(isRetained)) {
    violations.push(`Android: the ML Kit upload component ${name} is not removed`);
  }
  if (application.$['android:allowBackup'] !== 'false') {
    violations.push('Android: android:allowBackup is not "false"');
  }
  return violations;
}
