// The one error type that API requests reject with.
import type { AxiosError } from 'axios';

import type { Error as ErrorBody, ErrorCode, FieldError } from './generated';

/** `no_response` is a timeout or a failed connection; `cancelled` is an aborted signal. */
export type ApiErrorCode = ErrorCode | 'no_response' | 'cancelled';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSec: number | undefined;
  /** When `retryAfterSec` ends, in milliseconds since the epoch. */
  readonly retryAtMs: number;
  readonly remainingAttempts: number | undefined;

  constructor(body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }, status?: number) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fieldErrors = body.fieldErrors ?? [];
    this.retryAfterSec = body.retryAfterSec;
    this.retryAtMs = Date.now() + (body.retryAfterSec ?? 0) * 1000;
    this.remainingAttempts = body.remainingAttempts;
  }
}

export function convertToApiError({ code, message, response }: AxiosError<ErrorBody | undefined>): ApiError {
  if (!response)
    return new ApiError({ code: code === 'ERR_CANCELED' ? 'cancelled' : 'no_response', message });
  // A proxy in front of the server answers with its own page, not with the API's error body.
  if (!response.data?.code) return new ApiError({ code: 'service_unavailable', message }, response.status);
  return new ApiError(response.data, response.status);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later: no response, a server fault or a rate limit. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'no_response', 'internal', 'service_unavailable', 'rate_limited');
}
