// The dev entry bundles this file, so it must not import Node modules.

export const MOCK_LTA_PORT = 8090;

/** The mock server accepts every `AccountKey` that starts with this value. */
export const MOCK_ACCOUNT_KEY = 'mynah-dev';

export const LTA_FAULTS = [
  'none',
  'delay',
  'timeout',
  'rateLimit',
  'quota',
  'refusal',
  'failure',
  'emptyReply',
] as const;

export type LtaFault = (typeof LTA_FAULTS)[number];
