import Constants from 'expo-constants';
import { z } from 'zod';
import type { LtaConfig } from '../shared/services/services';

const DEFAULT_LTA_BASE_URL = 'https://datamall2.mytransport.sg/ltaodataservice';

const extraSchema = z.object({
  hasGoogleMapsKey: z.boolean(),
  ltaAccountKey: z.string().optional(),
  ltaBaseUrl: z.string().optional(),
});

const appConfigSchema = z.object({ version: z.string(), extra: extraSchema });

/** The `extra` field of app.config.ts. */
export type AppConfigExtra = z.infer<typeof extraSchema>;

interface BuildConfig {
  appVersion: string;
  hasGoogleMapsKey: boolean;
  ltaConfig: LtaConfig;
}

/** Reads the values that app.config.ts embedded in the build. An empty string counts as unset. */
export function readBuildConfig(): BuildConfig {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return {
    appVersion: version,
    hasGoogleMapsKey: extra.hasGoogleMapsKey,
    ltaConfig: {
      baseUrl: extra.ltaBaseUrl || DEFAULT_LTA_BASE_URL,
      accountKey: extra.ltaAccountKey || null,
    },
  };
}
