// Builds the error with which the API client rejects a refused request.
import { ApiError, type ErrorCode } from '../src/services/api/errors';

export function buildApiError(
  status: number,
  code: ErrorCode,
  details = {},
): ApiError {
  return new ApiError(status, { code, message: code, details });
}
