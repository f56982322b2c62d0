import type { Photo } from '@quadside/core/media';
import { useState } from 'react';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/requestError';
import { Avatar } from '../members';
import { PhotoSourceSheet } from '../photos';
import { Button, Card, Column, IconButton, Row, Text } from '../ui';

interface AvatarFieldProps {
  displayName: string;
  photo: Photo | null;
  onChange(photo: Photo | null): void;
}

export function AvatarField({ displayName, photo, onChange }: AvatarFieldProps) {
  const isOnline = useIsOnline();
  const upload = usePhotoUpload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card>
      <Row gap="lg">
        <Avatar member={{ displayName, photo }} size={80} />
        <Column grow gap="sm">
          <Row gap="sm" wrap>
            <Button
              isCompact
              variant="tinted"
              icon="camera-outline"
              label={photo ? 'Change' : 'Add a photo'}
              accessibilityLabel={photo ? 'Change photo' : undefined}
              disabled={!isOnline}
              isLoading={upload.isPending}
              onPress={() => setIsSheetOpen(true)}
            />
            {photo && (
              <IconButton
                icon="trash-outline"
                label="Remove photo"
                disabled={upload.isPending}
                onPress={() => onChange(null)}
              />
            )}
          </Row>
          <Text
            role={upload.error ? 'alert' : undefined}
            variant="small"
            color={upload.error ? 'danger' : 'muted'}
          >
            {upload.error
              ? getErrorMessage(upload.error)
              : 'A photo helps people find you at a meet-up.'}
          </Text>
        </Column>
      </Row>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        selectionLimit={1}
        onPick={([uri]) =>
          upload.mutate(
            { uri, visibility: 'public' },
            { onSuccess: (uploadedPhoto) => onChange(uploadedPhoto) },
          )
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
