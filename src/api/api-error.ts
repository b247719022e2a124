import { isAxiosError, type AxiosError } from 'axios';

import type { components } from './schema';

type ErrorResponse = components['schemas']['ErrorResponse'];

export type ApiErrorCode =
  ErrorResponse['code'] | 'unreachable' | 'timeout' | 'unexpected_response';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterMs: number | null = null,
    /** Set for `tab_conflict`. */
    readonly tabName: string | null = null,
  ) {
    super(message);
  }
}

/** React Native on Android reports an expired timeout as a network error, so the time decides. */
function isTimeout({ code, config }: AxiosError, elapsedMs: number): boolean {
  return code === 'ETIMEDOUT' || elapsedMs >= (config?.timeout ?? Infinity);
}

/** Converts the axios failure of a call that took `elapsedMs`; returns other errors unchanged. */
export function toApiError(error: unknown, elapsedMs: number): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return error;
  if (!error.response) {
    return new ApiError(isTimeout(error, elapsedMs) ? 'timeout' : 'unreachable', error.message);
  }
  const { data, headers, status } = error.response;
  // A proxy in front of the server answers without the API's error shape.
  if (!data?.code) return new ApiError('unexpected_response', `HTTP status ${status}`);
  const retryAfterMs = Number(headers['retry-after']) * 1000 || null;
  return new ApiError(data.code, data.message ?? data.code, retryAfterMs, data.tabName);
}
