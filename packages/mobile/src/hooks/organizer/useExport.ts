// Exports rides or participants to the share sheet.
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { getLanguage } from '../../i18n';
import type { ExportKind, FileExport } from '../../services/api/types';
import { fetchExportFile } from '../../services/exports';
import { useEventServices } from '../useEventServices';
import { useShareFile } from './useShareFile';

type ExportState = Pick<FileExport, 'progress' | 'status'>;

const INITIAL_STATE: ExportState = { status: 'queued', progress: 0 };

/** Unmounting aborts the requests, so that no share sheet opens over another screen. */
export function useExport(): ExportState & {
  mutation: UseMutationResult<void, Error, ExportKind>;
} {
  const { api, eventId } = useEventServices();
  const [state, setState] = useState(INITIAL_STATE);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useShareFile((kind: ExportKind) => {
    setState(INITIAL_STATE);
    abortControllerRef.current = new AbortController();
    return fetchExportFile(api, {
      eventId,
      body: { kind, locale: getLanguage() },
      signal: abortControllerRef.current.signal,
      onProgress: setState,
    });
  });
  return { ...state, mutation };
}
