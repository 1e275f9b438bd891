import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { LtaConfig } from '../../src/shared/services/services';
import { useDevState } from '../devState';
import { MOCK_ACCOUNT_KEY, MOCK_LTA_PORT } from '../lta/mockConfig';

/** Returns the mock server's settings, and sends it each change of the LTA fault control. */
export function connectMockLta(): LtaConfig {
  // On a phone, `hostUri` is the address of the computer that runs Metro and the mock server.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  const origin = `http://${host}:${MOCK_LTA_PORT}`;
  // The server keeps one fault for each key, so each window has its own.
  const accountKey = `${MOCK_ACCOUNT_KEY}-${randomUUID()}`;

  useDevState.subscribe(({ ltaFault }, previousState) => {
    if (ltaFault === previousState.ltaFault) return;
    void fetch(`${origin}/mock/fault`, {
      method: 'PUT',
      headers: { AccountKey: accountKey, 'Content-Type': 'application/json' },
      body: JSON.stringify({ fault: ltaFault }),
    });
  });

  return { baseUrl: `${origin}/ltaodataservice`, accountKey };
}
