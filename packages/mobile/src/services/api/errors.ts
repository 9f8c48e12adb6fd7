// The two ways in which a request fails: the server refused it, or did not answer.
import type { ErrorBody, ErrorDetailsByCode } from './types';

export type ErrorCode = ErrorBody['code'];

export class ApiError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;
  readonly details: ErrorDetailsByCode[Code];

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code as Code;
    this.details = body.details as ErrorDetailsByCode[Code];
  }
}

/** The request may or may not have reached the server. */
export class NetworkError extends Error {}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function hasErrorCode<Code extends ErrorCode>(
  error: unknown,
  code: Code,
): error is ApiError<Code> {
  return error instanceof ApiError && error.code === code;
}

/** Whether sending the same request again would give the same error. */
export function isDefinitiveRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
