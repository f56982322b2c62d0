import * as ImagePicker from 'expo-image-picker';
import { useConfirmAction, useToast } from '../../components/ui';
import { useAppServices } from '../../services/appServices';

export type PhotoSource = 'camera' | 'library';

const SOURCES = {
  camera: {
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launch: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }),
    deniedTitle: 'Camera access is off',
    deniedMessage: 'Quadside needs the camera to take your photo. You can turn it on in Settings.',
  },
  library: {
    requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launch: (selectionLimit: number) =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      }),
    deniedTitle: 'Photo access is off',
    deniedMessage:
      'Quadside needs access to the photos that you choose. You can turn it on in Settings.',
  },
};

/** Returns a function that resolves to the URIs of the picked images, or to none if cancelled. */
export function usePhotoPicker(): (
  source: PhotoSource,
  selectionLimit: number,
) => Promise<string[]> {
  const { openSettings } = useAppServices();
  const confirmAction = useConfirmAction();
  const toast = useToast();

  return async (source, selectionLimit) => {
    const { requestPermission, launch, deniedTitle, deniedMessage } = SOURCES[source];
    try {
      const permission = await requestPermission();
      if (permission.granted) {
        const { assets } = await launch(selectionLimit);
        return assets?.map((asset) => asset.uri) ?? [];
      }
      await confirmAction({
        title: deniedTitle,
        message: deniedMessage,
        confirmLabel: 'Open Settings',
        cancelLabel: 'Not now',
        onConfirm: openSettings,
      });
    } catch (error) {
      toast.showError(error);
    }
    return [];
  };
}
