// Starts an export, follows it until the server has built it, and downloads its file.
import { exhaustMap, first, firstValueFrom, retry, tap, timer } from 'rxjs';
import { MINUTE_MS, SECOND_MS } from '../helpers/durations';
import type { ApiClient } from './api/client';
import type { ExportInput, FileExport, SharedFile } from './api/types';

const EXPORTS_PATH = '/events/{event_id}/exports';
const EXPORT_PATH = `${EXPORTS_PATH}/{export_id}` as const;
const EXPORT_POLL_INTERVAL_MS = SECOND_MS;
const POLL_RETRY = {
  count: 3,
  delay: EXPORT_POLL_INTERVAL_MS,
  resetOnSuccess: true,
};
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

interface ExportRequest {
  eventId: string;
  body: ExportInput;
  signal: AbortSignal;
  onProgress: (fileExport: FileExport) => void;
}

export async function fetchExportFile(
  api: ApiClient,
  { eventId, body, signal, onProgress }: ExportRequest,
): Promise<SharedFile> {
  const { id } = await api.post(EXPORTS_PATH, {
    path: { event_id: eventId },
    body,
    signal,
  });
  const options = { path: { event_id: eventId, export_id: id }, signal };
  const { status } = await firstValueFrom(
    timer(0, EXPORT_POLL_INTERVAL_MS).pipe(
      exhaustMap(() => api.get(EXPORT_PATH, options)),
      retry(POLL_RETRY),
      tap(onProgress),
      first(isFinished),
    ),
  );
  if (status === 'failed') {
    throw new Error(`The server could not build export ${id}.`);
  }
  return api.get(`${EXPORT_PATH}/file`, {
    ...options,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}

function isFinished({ status }: FileExport): boolean {
  return status === 'ready' || status === 'failed';
}
