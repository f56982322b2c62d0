import { buildEndpointPath } from '@quadside/core/common';
import {
  mediaEndpoints,
  type Photo,
  PHOTO_MAX_EDGE_PX,
  type PhotoVisibility,
} from '@quadside/core/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { sendRequest } from './apiClient';
import type { AppServices } from './appServices';

const UPLOAD_TIMEOUT_MS = 60_000;
const JPEG_QUALITY = 0.85;

export interface PhotoUpload {
  /** The URI of an image on this device. */
  uri: string;
  visibility: PhotoVisibility;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Re-encodes any image that the device can read, HEIC included, as a downscaled JPEG. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered image is upright. The picker's width and height can ignore EXIF orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > PHOTO_MAX_EDGE_PX)
    context.resize(width >= height ? { width: PHOTO_MAX_EDGE_PX } : { height: PHOTO_MAX_EDGE_PX });

  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return file.uri;
}

export async function uploadPhoto(
  services: AppServices,
  { uri, visibility, onProgress }: PhotoUpload,
): Promise<Photo> {
  const form = new FormData();
  form.append('file', await services.createJpegFormPart(await convertToJpeg(uri)));
  return sendRequest<Photo>({
    method: mediaEndpoints.uploadPhoto.method,
    url: buildEndpointPath(mediaEndpoints.uploadPhoto),
    params: { visibility },
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
}
