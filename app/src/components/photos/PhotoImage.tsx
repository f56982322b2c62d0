import { getPhotoPath, type Photo, type PhotoSize } from '@quadside/core/media';
import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { useStoreSelector } from '../../redux/hooks';
import { useAppServices } from '../../services/appServices';
import { type IconName, IconTile } from '../ui';

interface PhotoImageProps {
  photo: Photo;
  size: PhotoSize;
  style: StyleProp<ImageStyle>;
  hasPlaceholder?: boolean;
  /** The accessible label. Omit it when adjacent text already names the subject. */
  label?: string;
}

export function PhotoImage({
  photo,
  size,
  style,
  hasPlaceholder = true,
  label = '',
}: PhotoImageProps) {
  const { apiUrl } = useAppServices();
  const token = useStoreSelector((state) => state.session.token);
  const headers = photo.isPrivate ? { Authorization: `Bearer ${token}` } : undefined;
  return (
    <Image
      source={{ uri: apiUrl + getPhotoPath(photo, size), headers }}
      placeholder={hasPlaceholder ? { thumbhash: photo.thumbhash } : undefined}
      placeholderContentFit="cover"
      recyclingKey={photo.id}
      cachePolicy="memory-disk"
      accessible={label !== ''}
      accessibilityLabel={label}
      style={style}
    />
  );
}

interface ThumbnailProps {
  photo: Photo | null | undefined;
  size?: number;
  /** Shown when there is no photo. */
  fallbackIcon?: IconName;
}

/** A square photo for a row or a card. */
export function Thumbnail({ photo, size = 56, fallbackIcon = 'image-outline' }: ThumbnailProps) {
  if (!photo) return <IconTile name={fallbackIcon} size={size} />;
  return (
    <PhotoImage
      photo={photo}
      size="thumbnail"
      style={{ width: size, height: size, borderRadius: 14 }}
    />
  );
}
