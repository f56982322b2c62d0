import type { Photo, PhotoVisibility } from '@quadside/core/media';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../../services/requestError';
import { usePhotoUpload } from './usePhotoUpload';

export interface PendingUpload {
  id: string;
  uri: string;
  progress: number;
  errorMessage?: string;
}

/** Tracks the uploads of one field that are running or have failed. */
export function useUploadQueue(
  visibility: PhotoVisibility,
  field: { photos: Photo[]; onChange(photos: Photo[]): void },
) {
  const { mutateAsync: uploadPhoto } = usePhotoUpload();
  const [uploads, setUploads] = useState<PendingUpload[]>([]);

  // An upload outlives the render that started it, and must append to the latest field value.
  const latestField = useRef(field);
  useEffect(() => {
    latestField.current = field;
  });

  function appendPhoto(photo: Photo) {
    const { photos, onChange } = latestField.current;
    // The next upload can finish before this change has rendered.
    latestField.current = { photos: [...photos, photo], onChange };
    onChange(latestField.current.photos);
  }

  function updateUpload(id: string, changes: Partial<PendingUpload>) {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: string) {
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function startUpload({ id, uri }: PendingUpload) {
    updateUpload(id, { progress: 0, errorMessage: undefined });
    try {
      const photo = await uploadPhoto({
        uri,
        visibility,
        onProgress: (progress) => updateUpload(id, { progress }),
      });
      appendPhoto(photo);
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { errorMessage: getErrorMessage(error) });
    }
  }

  function addUploads(uris: string[]) {
    const newUploads = uris.map((uri) => ({ id: randomUUID(), uri, progress: 0 }));
    setUploads((current) => [...current, ...newUploads]);
    newUploads.forEach(startUpload);
  }

  return { uploads, addUploads, retryUpload: startUpload, removeUpload };
}
