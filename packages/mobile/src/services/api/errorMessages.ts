// Translates a failure into the user's language. The server's own message is never shown.
import { i18next } from '../../i18n';
import { ApiError, NetworkError } from './errors';
import type { ErrorBody } from './types';

export function describeErrorBody({ code, details }: ErrorBody): string {
  // A catalog can word an error for each ride status, as in `invalid_ride_status_cancelled`.
  return i18next.t(`errors.${code}`, {
    replace: details,
    context: details.status as undefined,
  });
}

/** Returns null when there is no error. */
export function describeError(error: Error): string;
export function describeError(error: Error | null): string | null;
export function describeError(error: Error | null): string | null {
  if (error === null) {
    return null;
  }
  if (error instanceof ApiError) {
    return describeErrorBody(error.body);
  }
  return i18next.t(
    error instanceof NetworkError ? 'errors.network' : 'errors.unexpected',
  );
}
