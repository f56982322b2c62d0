import type { Photo } from '@quadside/core/media';
import { useState } from 'react';
import { Row, Touchable } from '../ui';
import { Thumbnail } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

/** Wrapping thumbnails. Pressing one opens the viewer. */
export function PhotoStrip({ photos, size = 64 }: { photos: Photo[]; size?: number }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Open photo ${index + 1} of ${photos.length}`}
          onPress={() => setOpenIndex(index)}
        >
          <Thumbnail photo={photo} size={size} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Row>
  );
}
