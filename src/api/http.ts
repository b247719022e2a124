import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;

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
