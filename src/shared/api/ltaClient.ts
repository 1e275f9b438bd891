import { create as createAxios, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { ConnectivityService, LtaConfig } from '../services/services';
import { LtaError } from './ltaError';

const REQUEST_TIMEOUT_MS = 8_000;
export const RATE_LIMIT_BACKOFF_MS = 60_000;

/** LTA reports an exceeded quota as HTTP 500 with this body. */
const quotaFaultSchema = z.object({
  fault: z.object({
    detail: z.object({ errorcode: z.literal('policies.ratelimit.QuotaViolation') }),
  }),
});

type QueryParams = Record<string, string | number>;

export interface LtaClient {
  /** Resolves to the reply as parsed by `schema`, or rejects with an `LtaError`. */
  fetchJson: <Reply>(path: string, params: QueryParams, schema: z.ZodType<Reply>) => Promise<Reply>;
}

function isRateLimited({ status, data }: AxiosResponse<unknown>): boolean {
  return status === 429 || (status === 500 && quotaFaultSchema.safeParse(data).success);
}

export function createLtaClient(config: LtaConfig, connectivity: ConnectivityService): LtaClient {
  const http = createAxios({
    baseURL: config.baseUrl,
    headers: { AccountKey: config.accountKey },
    // React Native stores and sends cookies by default, and a cookie could identify the rider.
    withCredentials: false,
    validateStatus: null,
  });
  let backoffEndMs = 0;

  async function sendRequest(path: string, params: QueryParams): Promise<AxiosResponse<unknown>> {
    // On iOS axios's own `timeout` limits only idle time, so the request is aborted instead.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await http.get<unknown>(path, { params, signal: controller.signal });
    } catch {
      // The axios error holds the AccountKey header, so it is not passed on as a cause.
      if (controller.signal.aborted) throw new LtaError('timeout', path);
      throw new LtaError((await connectivity.isOnline()) ? 'unavailable' : 'offline', path);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async fetchJson(path, params, schema) {
      if (config.accountKey === null) throw new LtaError('missingKey', path);
      if (!(await connectivity.isOnline())) throw new LtaError('offline', path);
      if (performance.now() < backoffEndMs) throw new LtaError('rateLimited', path);

      const response = await sendRequest(path, params);
      if (isRateLimited(response)) {
        backoffEndMs = performance.now() + RATE_LIMIT_BACKOFF_MS;
        throw new LtaError('rateLimited', path);
      }
      const reply = schema.safeParse(response.data);
      if (response.status !== 200 || !reply.success) throw new LtaError('unavailable', path);
      return reply.data;
    },
  };
}
