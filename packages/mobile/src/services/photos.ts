// Downloads photos, and follows an upload until the server has processed it.
import type { FetchQueryOptions } from '@tanstack/react-query';
import type { ImageURISource } from 'react-native';
import type { PickedFile } from '../adapters/dependencies';
import { MINUTE_MS } from '../helpers/durations';
import type { ApiClient } from './api/client';
import { ApiError, hasErrorCode } from './api/errors';
import { inputLimits } from './api/formRules';
import { getPhotoKey } from './api/queryKeys';
import { checkFileSize } from './api/uploads';
import type { UserServices } from './userServices';

const PHOTO_CACHE_LIFETIME_MS = 30 * MINUTE_MS;
const PROCESSING_POLL_INTERVAL_MS = 1000;
const PROCESSING_POLL_COUNT = 15;

/** A photo id always names the same image, so the query never becomes stale. */
export function buildPhotoQuery(
  api: ApiClient,
  photoId: string,
): FetchQueryOptions<ImageURISource> {
  return {
    queryKey: getPhotoKey(photoId),
    queryFn: async () => {
      const path = { photo_id: photoId };
      return { uri: (await api.get('/photos/{photo_id}', { path })).dataUrl };
    },
    staleTime: 'static',
    gcTime: PHOTO_CACHE_LIFETIME_MS,
  };
}

export function checkPhotoSize(file: PickedFile): void {
  checkFileSize(file, inputLimits.PhotoInput.file.maxLength);
}

/** Rejects if the server could not decode the upload. One that is still pending arrives by socket. */
export async function waitForProcessing(
  { api, queryClient }: Pick<UserServices, 'api' | 'queryClient'>,
  photoId: string,
): Promise<void> {
  try {
    await queryClient.fetchQuery({
      ...buildPhotoQuery(api, photoId),
      networkMode: 'always',
      retryDelay: PROCESSING_POLL_INTERVAL_MS,
      retry: (failureCount, error) =>
        failureCount < PROCESSING_POLL_COUNT &&
        hasErrorCode(error, 'photo_not_ready'),
    });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      throw new ApiError(422, {
        code: 'invalid_image',
        message: `The server discarded photo ${photoId}.`,
        details: {},
      });
    }
  }
}
