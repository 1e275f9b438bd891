import { z } from 'zod';
import { comparePermissions } from './comparePermissions';
import { runNpx } from './runNpx';

const PERMISSION_KEY_PATTERN = /UsageDescription|^UIBackgroundModes$/;

const EXPECTED_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // expo-dev-client adds this key, and a build phase that strips it from release builds.
  'NSLocalNetworkUsageDescription',
];

const plistSchema = z.record(z.string(), z.unknown());
const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({ ios: z.object({ infoPlist: plistSchema, entitlements: plistSchema }) }),
  }),
});

const mlKitBlockSchema = z.object({
  NSPinnedDomains: z.object({
    'googleapis.com': z.object({
      NSIncludesSubdomains: z.literal(true),
      NSPinnedLeafIdentities: z.tuple([z.object({ 'SPKI-SHA256-BASE64': z.base64() })]),
    }),
  }),
});

export async function findIosViolations(projectDirectory: string): Promise<string[]> {
  // Introspection prints the generated property lists as JSON.
  const output = await runNpx(['expo', 'config', '--type=introspect', '--json'], projectDirectory);
  const { modResults } = introspectionSchema.parse(JSON.parse(output))._internal;
  const { infoPlist, entitlements } = modResults.ios;
  const permissions = [
    ...Object.keys(infoPlist).filter((key) => PERMISSION_KEY_PATTERN.test(key)),
    ...Object.keys(entitlements),
  ];

  const violations = comparePermissions('iOS', permissions, EXPECTED_PERMISSIONS);
  if (!mlKitBlockSchema.safeParse(infoPlist.NSAppTransportSecurity).success) {
    violations.push('iOS: NSPinnedDomains does not pin googleapis.com and its subdomains');
  }
  return violations;
}
