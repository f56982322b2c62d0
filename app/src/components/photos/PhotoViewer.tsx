import type { Photo } from '@quadside/core/media';
import { useState } from 'react';
import { type LayoutRectangle, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { createStyles, spacing } from '../../theme';
import { FocusedStatusBar, IconButton, Pill, Row } from '../ui';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose(): void;
}

/** A full-screen viewer with swipe, pinch and double-tap zoom. It is open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);

  return (
    <Modal
      aria-label="Photo viewer"
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <FocusedStatusBar barStyle="light" />
      {/* On Android a Modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView>
        <View onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.container}>
          {viewport && (
            <Gallery
              data={photos}
              initialIndex={initialIndex}
              keyExtractor={(photo) => photo.id}
              onIndexChange={setIndex}
              renderItem={(photo, photoIndex) => (
                <PhotoImage
                  photo={photo}
                  size="full"
                  label={`Photo ${photoIndex + 1}`}
                  style={fitContainer(photo.width / photo.height, viewport)}
                />
              )}
            />
          )}
          <Row justify="space-between" style={[styles.controls, { top: insets.top + spacing.md }]}>
            <Pill tone="muted" label={`${index + 1} of ${photos.length}`} />
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.photoBackdrop },
  controls: { position: 'absolute', left: spacing.lg, right: spacing.lg },
}));
