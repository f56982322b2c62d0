import { type PhotoSource, usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { ActionSheet } from '../ui';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  /** Not every picker enforces it, so the caller checks the count too. */
  selectionLimit: number;
  /** Receives the local URIs of the picked images. */
  onPick(uris: [string, ...string[]]): void;
  onClose(): void;
}

/** Offers the camera and the photo library, and handles their permissions. */
export function PhotoSourceSheet({
  isOpen,
  selectionLimit,
  onPick,
  onClose,
}: PhotoSourceSheetProps) {
  const pickPhotos = usePhotoPicker();

  async function pickFromSource(source: PhotoSource) {
    const [firstUri, ...otherUris] = await pickPhotos(source, selectionLimit);
    if (firstUri) onPick([firstUri, ...otherUris]);
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      title={selectionLimit > 1 ? 'Add photos' : 'Add a photo'}
      onClose={onClose}
      actions={[
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickFromSource('camera') },
        {
          label: 'Choose from library',
          icon: 'images-outline',
          onPress: () => pickFromSource('library'),
        },
      ]}
    />
  );
}
