import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useAppServices } from '../../services/appServices';
import { type PhotoUpload, uploadPhoto } from '../../services/photoUpload';
import { isRetryableError } from '../../services/requestError';

const MUTATION_NAME = 'uploadPhoto';

/** Downscales and uploads a photo, with one retry. Uploads run serially, which keeps their order. */
export function usePhotoUpload() {
  const services = useAppServices();
  return useMutation({
    mutationKey: [MUTATION_NAME],
    scope: { id: MUTATION_NAME },
    mutationFn: (upload: PhotoUpload) => uploadPhoto(services, upload),
    retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
  });
}

/** A form that contains a `PhotoField` disables its submit button while this is true. */
export function useIsUploadingPhotos(): boolean {
  return useIsMutating({ mutationKey: [MUTATION_NAME] }) > 0;
}
