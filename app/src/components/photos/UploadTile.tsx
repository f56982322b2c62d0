import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { PendingUpload } from '../../hooks/photos/useUploadQueue';
import { createStyles, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface UploadTileProps {
  upload: PendingUpload;
  size: number;
  /** Called only for a failed upload. */
  onPress(): void;
}

export function UploadTile({ upload, size, onPress }: UploadTileProps) {
  const styles = useStyles();
  const percent = Math.round(upload.progress * 100);
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Image source={{ uri: upload.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {upload.errorMessage ? (
        <Touchable
          aria-label="Upload failed. Retry or remove"
          onPress={onPress}
          style={styles.overlay}
        >
          <Icon name="alert-circle" color="onFill" />
          <Text variant="badge" color="onFill" maxFontSizeMultiplier={1.3}>
            Failed
          </Text>
        </Touchable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Uploading photo"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.overlay}
        >
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${percent}%` }]} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { overflow: 'hidden', borderRadius: 14 },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.backdrop,
  },
  track: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.onFillTint },
  progress: { minWidth: 6, height: 6, borderRadius: 3, backgroundColor: colors.onFill },
}));
