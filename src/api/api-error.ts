import { isAxiosError } from 'axios';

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
  ) {
    super(message);
  }
}

/** Converts an axios failure to an ApiError and returns any other error unchanged. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return error;
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', error.message);
  }
  const { data, headers, status } = error.response;
  // A proxy in front of the server answers without the API's error shape.
  if (!data?.code) return new ApiError('unexpected_response', `HTTP status ${status}`);
  const retryAfterMs = Number(headers['retry-after']) * 1000 || null;
  return new ApiError(data.code, data.message ?? data.code, retryAfterMs);
}
