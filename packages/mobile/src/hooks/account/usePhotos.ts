// Reading photos, and editing the photo of a form.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ImageURISource } from 'react-native';
import type { PickedImage } from '../../adapters/dependencies';
import { useDependencies } from '../../context/DependenciesContext';
import { useUserServices } from '../../context/SessionContext';
import { getAccountKey, getEventKey } from '../../services/api/queryKeys';
import type { PhotoUpload } from '../../services/api/types';
import {
  buildUploadOptions,
  type UploadOptions,
} from '../../services/api/uploads';
import {
  buildPhotoQuery,
  checkPhotoSize,
  waitForProcessing,
} from '../../services/photos';
import { useEventServices } from '../useEventServices';

/** A form's photo. Picking and removing change nothing on the server until `savePhoto`. */
export interface PhotoDraft {
  source: ImageURISource | null;
  hasPhoto: boolean;
  isDirty: boolean;
  isSaving: boolean;
  /** From 0 to 1; null unless an upload is running. */
  progress: number | null;
  error: Error | null;
  pickPhoto: () => void;
  removePhoto: () => void;
}

interface SavablePhotoDraft<OwnerId> extends PhotoDraft {
  /** Resolves to false after a failure, which `error` then holds. Without a change it sends nothing. */
  savePhoto: (ownerId: OwnerId) => Promise<boolean>;
}

interface PhotoEndpoint<OwnerId> {
  /** The query whose data contains the photo id. */
  ownerKey: readonly unknown[];
  uploadPhoto: (
    options: UploadOptions,
    ownerId: OwnerId,
  ) => Promise<PhotoUpload>;
  deletePhoto: (ownerId: OwnerId) => Promise<unknown>;
}

/** Returns null without a photo, while it loads, and if it fails to load. */
export function usePhotoSource(photoId: string | null): ImageURISource | null {
  const { api } = useUserServices();
  const { data } = useQuery({
    ...buildPhotoQuery(api, photoId ?? ''),
    enabled: photoId !== null,
    refetchInterval: false,
  });
  return data ?? null;
}

export function useProfilePhoto(
  photoId: string | null,
): SavablePhotoDraft<void> {
  const { api } = useUserServices();
  return usePhotoDraft(photoId, {
    ownerKey: getAccountKey(),
    uploadPhoto: options => api.put('/me/photo', options),
    deletePhoto: () => api.delete('/me/photo', {}),
  });
}

/** `savePhoto` takes the stop's id, which a new stop has only after it is saved. */
export function useStopPhoto(
  photoId: string | null,
): SavablePhotoDraft<string> {
  const { api, eventId, path } = useEventServices();
  const template = '/events/{event_id}/stops/{stop_id}/photo';
  return usePhotoDraft<string>(photoId, {
    ownerKey: getEventKey(eventId, 'stops'),
    uploadPhoto: (options, stopId) =>
      api.put(template, { ...options, path: { ...path, stop_id: stopId } }),
    deletePhoto: stopId =>
      api.delete(template, { path: { ...path, stop_id: stopId } }),
  });
}

function usePhotoDraft<OwnerId>(
  photoId: string | null,
  { ownerKey, uploadPhoto, deletePhoto }: PhotoEndpoint<OwnerId>,
): SavablePhotoDraft<OwnerId> {
  const { filePicker } = useDependencies();
  const services = useUserServices();
  const [pickedImage, setPickedImage] = useState<PickedImage | null>(null);
  const [isRemoved, setIsRemoved] = useState(false);
  const [progress, setProgress] = useState(0);
  const savedPhotoId = isRemoved ? null : photoId;
  const savedSource = usePhotoSource(savedPhotoId);

  const saveMutation = useMutation({
    mutationFn: async (ownerId: OwnerId) => {
      if (pickedImage) {
        const options = buildUploadOptions(pickedImage, setProgress);
        const upload = await uploadPhoto(options, ownerId);
        await waitForProcessing(services, upload.photoId);
      } else {
        await deletePhoto(ownerId);
      }
      await services.queryClient.invalidateQueries({ queryKey: ownerKey });
    },
    onMutate: () => setProgress(0),
    onSuccess: () => {
      setPickedImage(null);
      setIsRemoved(false);
    },
  });

  const pickMutation = useMutation({
    mutationFn: async () => {
      const image = await filePicker.pickImage();
      if (image) {
        checkPhotoSize(image);
        setPickedImage(image);
        saveMutation.reset();
      }
    },
  });

  const isDirty = pickedImage !== null || isRemoved;
  return {
    source: pickedImage ? { uri: pickedImage.uri } : savedSource,
    hasPhoto: pickedImage !== null || savedPhotoId !== null,
    isDirty,
    isSaving: saveMutation.isPending,
    progress: saveMutation.isPending && pickedImage ? progress : null,
    error: pickMutation.error ?? saveMutation.error,
    pickPhoto: () => pickMutation.mutate(),
    removePhoto: () => {
      pickMutation.reset();
      saveMutation.reset();
      // Removing a picked image restores the saved photo.
      if (pickedImage) {
        setPickedImage(null);
      } else {
        setIsRemoved(true);
      }
    },
    savePhoto: async ownerId =>
      !isDirty ||
      saveMutation.mutateAsync(ownerId).then(
        () => true,
        () => false,
      ),
  };
}
