import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  type ConfigPlugin,
  type InfoPlist,
} from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_SERVICES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TRANSPORT_RECEIVERS = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

/** A SHA-256 digest of all zeros, which no public key has. */
const UNMATCHABLE_PIN = Buffer.alloc(32).toString('base64');

interface ManifestComponent {
  $: { 'android:name': string; 'tools:node'?: string };
}

/** Idempotent, because `expo prebuild` may run on a manifest that it generated before. */
function addRemovalMarkers(
  components: ManifestComponent[] = [],
  classNames: string[],
): ManifestComponent[] {
  return [
    ...components.filter((component) => !classNames.includes(component.$['android:name'])),
    ...classNames.map((className) => ({
      $: { 'android:name': className, 'tools:node': 'remove' },
    })),
  ];
}

/** Keeps the upload backend and its schedulers out of the merged manifest. */
const withAndroidTransportRemoved: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalMarkers(application.service, TRANSPORT_SERVICES);
    application.receiver = addRemovalMarkers(application.receiver, TRANSPORT_RECEIVERS);
    return manifestConfig;
  });

/** Makes App Transport Security reject every TLS connection to googleapis.com. */
const withIosUploadDomainPinned: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSAppTransportSecurity = {
      ...(plistConfig.modResults.NSAppTransportSecurity as InfoPlist),
      NSPinnedDomains: {
        'googleapis.com': {
          NSIncludesSubdomains: true,
          NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': UNMATCHABLE_PIN }],
        },
      },
    };
    return plistConfig;
  });

/** ML Kit uploads usage metrics and has no opt-out. docs/privacy.md gives this block's limits. */
const withMlKitUploadsBlocked: ConfigPlugin = (config) =>
  withIosUploadDomainPinned(withAndroidTransportRemoved(config));

export default withMlKitUploadsBlocked;
