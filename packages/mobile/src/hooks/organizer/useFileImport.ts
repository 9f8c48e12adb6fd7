// One import, from picking its file to its result.
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PickedFile } from '../../adapters/dependencies';
import { useDependencies } from '../../context/DependenciesContext';
import { getLanguage } from '../../i18n';
import { hasErrorCode, isDefinitiveRefusal } from '../../services/api/errors';
import { inputLimits } from '../../services/api/formRules';
import { getEventKey } from '../../services/api/queryKeys';
import type {
  FileImport,
  ImportAnswerInput,
  ImportKind,
} from '../../services/api/types';
import { buildUploadOptions, checkFileSize } from '../../services/api/uploads';
import { invalidateResources } from '../../services/realtime/eventChanges';
import { useEventServices } from '../useEventServices';
import { useShareFile } from './useShareFile';

const IMPORT_PATH = '/events/{event_id}/imports/{import_id}';
const IMPORT_POLL_INTERVAL_MS = 600;

export interface ImportUpload {
  fileName: string | undefined;
  importId: string | undefined;
  /** From 0 to 1; null unless the upload is running. */
  progress: number | null;
  error: Error | null;
  pickFile: () => void;
  /** Set after a failure that may not happen again. */
  retryUpload: (() => void) | null;
}

export interface ImportControls {
  fileImport: FileImport | undefined;
  isReading: boolean;
  isApplying: boolean;
  /** The server has deleted the import, with its file. */
  isExpired: boolean;
  error: Error | null;
  answerQuestion: (answer: ImportAnswerInput) => void;
  confirmImport: (sendsInvitations: boolean) => void;
}

export function useShareImportTemplate(
  kind: ImportKind,
): UseMutationResult<void, Error, void> {
  const { api, path } = useEventServices();
  return useShareFile(() =>
    api.get('/events/{event_id}/import-template', {
      path,
      query: { kind, locale: getLanguage() },
    }),
  );
}

export function useImportUpload(kind: ImportKind): ImportUpload {
  const { filePicker } = useDependencies();
  const { api, eventId, path } = useEventServices();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationFn: (file: PickedFile) => {
      checkFileSize(file, inputLimits.ImportInput.file.maxLength);
      const options = buildUploadOptions(file, setProgress);
      options.body.append('kind', kind);
      return api.post('/events/{event_id}/imports', { ...options, path });
    },
    onMutate: () => setProgress(0),
  });
  const pick = useMutation({
    mutationFn: () => filePicker.pickDocument(),
    onSuccess: file => file && upload.mutate(file),
  });

  // Leaving deletes the uploaded file. If this request fails, the server deletes it later.
  const importId = upload.data?.id;
  useEffect(() => {
    return () => {
      if (importId !== undefined) {
        const importPath = { event_id: eventId, import_id: importId };
        api.delete(IMPORT_PATH, { path: importPath }).catch(() => undefined);
      }
    };
  }, [api, eventId, importId]);

  const canRetry = upload.isError && !isDefinitiveRefusal(upload.error);
  return {
    fileName: upload.variables?.name,
    importId,
    progress: upload.isPending ? progress : null,
    error: pick.error ?? upload.error,
    pickFile: () => pick.mutate(),
    retryUpload: canRetry ? () => upload.mutate(upload.variables) : null,
  };
}

export function useFileImport(
  kind: ImportKind,
  importId: string | undefined,
): ImportControls {
  const { api, eventId, queryClient } = useEventServices();
  const path = { event_id: eventId, import_id: importId ?? '' };
  const queryKey = getEventKey(eventId, 'imports', importId);

  const query = useQuery({
    queryKey,
    queryFn: importId ? () => api.get(IMPORT_PATH, { path }) : skipToken,
    gcTime: 0,
    refetchInterval: ({ state: { data, error } }) =>
      isProcessing(data) &&
      !isDefinitiveRefusal(error) &&
      IMPORT_POLL_INTERVAL_MS,
  });
  const mutationOptions = {
    // A new key resets a mutation, so that another file starts without this one's error.
    mutationKey: queryKey,
    onSuccess: (fileImport: FileImport) =>
      queryClient.setQueryData(queryKey, fileImport),
    // A request whose response was lost may still have taken effect.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  };
  const answer = useMutation({
    ...mutationOptions,
    mutationFn: (body: ImportAnswerInput) =>
      api.post(`${IMPORT_PATH}/answers`, { path, body }),
  });
  const confirmation = useMutation({
    ...mutationOptions,
    mutationFn: (sendsInvitations: boolean) =>
      api.post(`${IMPORT_PATH}/confirm`, { path, body: { sendsInvitations } }),
  });

  const status = query.data?.status;
  useEffect(() => {
    if (status === 'applied') {
      void invalidateResources(queryClient, eventId, [kind, 'groups']);
    }
  }, [eventId, kind, queryClient, status]);

  return {
    fileImport: query.data,
    isReading: answer.isPending || status === 'reading',
    isApplying: confirmation.isPending || status === 'applying',
    isExpired: hasErrorCode(query.error, 'not_found'),
    error: answer.error ?? confirmation.error ?? query.error,
    answerQuestion: answer.mutate,
    confirmImport: confirmation.mutate,
  };
}

function isProcessing(fileImport: FileImport | undefined): boolean {
  return !fileImport || ['reading', 'applying'].includes(fileImport.status);
}
