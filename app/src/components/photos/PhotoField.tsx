import {
  MAX_PHOTO_COUNT,
  type Photo,
  PHOTO_LIMIT_MESSAGE,
  type PhotoVisibility,
} from '@quadside/core/media';
import { useState } from 'react';
import { type PendingUpload, useUploadQueue } from '../../hooks/photos/useUploadQueue';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import { createStyles, spacing } from '../../theme';
import { Field, type FieldProps } from '../form';
import { ActionSheet, Icon, Pill, Row, type SheetAction, Text, Touchable } from '../ui';
import { Thumbnail } from './PhotoImage';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadTile } from './UploadTile';

const TILE_SIZE = 92;

interface PhotoFieldProps extends FieldProps {
  photos: Photo[];
  onChange(photos: Photo[]): void;
  /** The first public photo is the cover. Private photos have no cover and no order. */
  visibility: PhotoVisibility;
}

/** Adds, uploads, reorders and removes up to MAX_PHOTO_COUNT photos. */
export function PhotoField({
  photos,
  onChange,
  visibility,
  error,
  ...fieldProps
}: PhotoFieldProps) {
  const styles = useStyles();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const menu = useSheetSelection<string | null>(null);
  const [hasExceededLimit, setHasExceededLimit] = useState(false);
  const { uploads, addUploads, retryUpload, removeUpload } = useUploadQueue(visibility, {
    photos,
    onChange,
  });

  const isOrdered = visibility === 'public';
  const freeSlotCount = MAX_PHOTO_COUNT - photos.length - uploads.length;
  const limitError = hasExceededLimit && freeSlotCount <= 0 ? PHOTO_LIMIT_MESSAGE : undefined;
  const uploadError = uploads.find((upload) => upload.errorMessage)?.errorMessage;

  function handleAddPress() {
    if (freeSlotCount > 0) setIsSourceSheetOpen(true);
    else setHasExceededLimit(true);
  }

  function handlePick(uris: string[]) {
    setHasExceededLimit(uris.length > freeSlotCount);
    addUploads(uris.slice(0, freeSlotCount));
  }

  function listPhotoActions(photo: Photo): SheetAction[] {
    const index = photos.indexOf(photo);
    const otherPhotos = photos.filter((other) => other !== photo);
    const moveToIndex = (newIndex: number) =>
      onChange([...otherPhotos.slice(0, newIndex), photo, ...otherPhotos.slice(newIndex)]);
    const actions: SheetAction[] = [];
    if (isOrdered && index > 0) {
      actions.push({ label: 'Make cover', icon: 'star-outline', onPress: () => moveToIndex(0) });
      actions.push({
        label: 'Move earlier',
        icon: 'arrow-back',
        onPress: () => moveToIndex(index - 1),
      });
    }
    if (isOrdered && index < otherPhotos.length) {
      actions.push({
        label: 'Move later',
        icon: 'arrow-forward',
        onPress: () => moveToIndex(index + 1),
      });
    }
    return [...actions, buildRemoveAction(() => onChange(otherPhotos))];
  }

  function listUploadActions(upload: PendingUpload): SheetAction[] {
    return [
      { label: 'Try again', icon: 'refresh', onPress: () => retryUpload(upload) },
      buildRemoveAction(() => removeUpload(upload.id)),
    ];
  }

  const menuActions = [
    ...photos.filter((photo) => photo.id === menu.selection).flatMap(listPhotoActions),
    ...uploads.filter((upload) => upload.id === menu.selection).flatMap(listUploadActions),
  ];

  return (
    <Field {...fieldProps} error={limitError ?? uploadError ?? error}>
      <Row wrap gap="sm">
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Edit photo ${index + 1}`}
            onPress={() => menu.open(photo.id)}
          >
            <Thumbnail photo={photo} size={TILE_SIZE} />
            {isOrdered && index === 0 && (
              <Row style={styles.coverLabel}>
                <Pill label="Cover" />
              </Row>
            )}
          </Touchable>
        ))}
        {uploads.map((upload) => (
          <UploadTile
            key={upload.id}
            upload={upload}
            size={TILE_SIZE}
            onPress={() => menu.open(upload.id)}
          />
        ))}
        <Touchable aria-label="Add photos" onPress={handleAddPress} style={styles.addTile}>
          <Icon name="camera-outline" size={24} color="brand" />
          <Text variant="smallLabel" color="brand" maxFontSizeMultiplier={1.3}>
            Add
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {MAX_PHOTO_COUNT - freeSlotCount} of {MAX_PHOTO_COUNT}
          </Text>
        </Touchable>
      </Row>
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        selectionLimit={freeSlotCount}
        onPick={handlePick}
        onClose={() => setIsSourceSheetOpen(false)}
      />
      <ActionSheet isOpen={menu.isOpen} title="Photo" actions={menuActions} onClose={menu.close} />
    </Field>
  );
}

function buildRemoveAction(onPress: () => void): SheetAction {
  return { label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress };
}

const useStyles = createStyles(({ colors }) => ({
  coverLabel: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: 14,
    backgroundColor: colors.brandTint,
  },
}));
