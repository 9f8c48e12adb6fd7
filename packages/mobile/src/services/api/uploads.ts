// Builds the multipart request for a picked file.
import type { AxiosProgressEvent } from 'axios';
import type { PickedFile } from '../../adapters/dependencies';
import { MINUTE_MS } from '../../helpers/durations';
import { ApiError } from './errors';

export interface UploadOptions {
  body: FormData;
  headers: Record<string, string>;
  timeout: number;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

const BYTES_PER_MEGABYTE = 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Throws the server's refusal before the file uses any mobile data. */
export function checkFileSize(
  { sizeBytes }: PickedFile,
  maxBytes: number,
): void {
  if (sizeBytes !== null && sizeBytes > maxBytes) {
    throw new ApiError(413, {
      code: 'file_too_large',
      message: `sizeBytes=${sizeBytes} exceeds maxBytes=${maxBytes}.`,
      details: { maxMegabytes: maxBytes / BYTES_PER_MEGABYTE },
    });
  }
}

/** Sends `file` as the form field "file". `onProgress` receives values from 0 to 1. */
export function buildUploadOptions(
  file: PickedFile,
  onProgress: (progress: number) => void,
): UploadOptions {
  const body = new FormData();
  body.append('file', file.formPart as Blob);
  return {
    body,
    // Android fails the request if axios labels the form as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}
