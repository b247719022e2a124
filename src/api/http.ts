import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { debounce } from 'es-toolkit';

import { ApiError, toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Tells a timeout, which uses up an attempt, from an aborted connection, which does not.
    transitional: { clarifyTimeoutError: true },
  });
}

/** Resolves with the response body, or rejects with an ApiError. */
export async function sendRequest<Body>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<Body> {
  const startedAt = Date.now();
  try {
    return (await http.request<Body>(config)).data;
  } catch (error) {
    throw toApiError(error, Date.now() - startedAt);
  }
}

/**
 * Like `sendRequest`, but REQUEST_TIMEOUT_MS counts from the last progress. Android applies
 * `timeout` to the whole request, so a large file on a slow connection could never finish.
 */
export async function sendUpload<Body>(
  http: AxiosInstance,
  { signal, ...config }: AxiosRequestConfig & { signal: AbortSignal },
): Promise<Body> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  const restartTimeout = debounce(abortUpload, REQUEST_TIMEOUT_MS);
  if (signal.aborted) abortUpload();
  signal.addEventListener('abort', abortUpload);
  restartTimeout();
  try {
    return await sendRequest(http, {
      ...config,
      signal: controller.signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: () => restartTimeout(),
    });
  } catch (error) {
    if (signal.aborted || !controller.signal.aborted) throw error;
    throw new ApiError('timeout', `The upload made no progress for ${REQUEST_TIMEOUT_MS} ms`);
  } finally {
    restartTimeout.cancel();
    signal.removeEventListener('abort', abortUpload);
  }
}
