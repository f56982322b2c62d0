import type { Photo } from '@quadside/core/media';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { Row, Touchable } from '../ui';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

/** The swipeable photos at the top of a detail screen. Pressing one opens the viewer. */
export function PhotoCarousel({ photos, height }: { photos: Photo[]; height: number }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setIsViewerOpen(true)}
          >
            {/* The feed has cached the cover's thumbnail, so it shows before the full file loads. */}
            {index === 0 && (
              <PhotoImage photo={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
            )}
            <PhotoImage
              photo={photo}
              hasPlaceholder={index > 0}
              size="full"
              style={{ width, height }}
            />
          </Touchable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Row aria-hidden gap="xs" style={styles.indicator}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </Row>
      )}
      {isViewerOpen && (
        <PhotoViewer
          photos={photos}
          initialIndex={pageIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    bottom: 36,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.backdrop,
  },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.6, backgroundColor: colors.onFill },
  activeDot: { width: 16, opacity: 1 },
}));
