import type { Photo } from '@quadside/core/media';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { BackButton, Column, FocusedStatusBar, OfflineBar, Row, ScrollBody, Text } from '../ui';
import { PhotoCarousel } from './PhotoCarousel';

const PHOTO_HEIGHT_RATIO = 0.42;
const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.md;

interface PhotoDetailScreenProps {
  /** Shown in the top bar once the photo has scrolled away. */
  title: string;
  photos: Photo[];
  /** `IconButton`s shown over the photo, opposite the back button. */
  headerActions?: ReactNode;
  footer?: ReactNode;
  offlineDetail?: string;
  onRefresh?(): unknown;
  children: ReactNode;
}

/** The frame of a listing or housing detail screen: photos on top and content below them. */
export function PhotoDetailScreen({
  title,
  photos,
  headerActions,
  footer,
  offlineDetail,
  onRefresh,
  children,
}: PhotoDetailScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const photoHiddenOffset = photoHeight - radius.header - CONTROLS_HEIGHT;
  return (
    <Column grow style={{ paddingTop: insets.top }}>
      <FocusedStatusBar barStyle="auto" />
      <Row
        gap="sm"
        style={[
          styles.controls,
          isPhotoHidden && styles.opaqueControls,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <BackButton />
        {isPhotoHidden && (
          <Text
            aria-hidden
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <Row gap="sm" style={styles.actions}>
          {headerActions}
        </Row>
      </Row>
      <ScrollBody
        footer={footer}
        onRefresh={onRefresh}
        onScroll={(event) =>
          setIsPhotoHidden(event.nativeEvent.contentOffset.y > photoHiddenOffset)
        }
        contentStyle={styles.scrollContent}
      >
        <PhotoCarousel photos={photos} height={photoHeight} />
        <View style={styles.panel}>
          <OfflineBar detail={offlineDetail} />
          <Column gap="md" style={styles.content}>
            {children}
          </Column>
        </View>
      </ScrollBody>
    </Column>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  controls: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  opaqueControls: { backgroundColor: colors.card, boxShadow: shadows.card, pointerEvents: 'auto' },
  title: { marginLeft: spacing.xs },
  actions: { marginLeft: 'auto' },
  scrollContent: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  panel: {
    marginTop: -radius.header,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.page,
  },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
