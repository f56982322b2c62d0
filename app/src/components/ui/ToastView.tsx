import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, type Tone } from '../../theme';
import { type IconName, IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToastContent {
  title: string;
  message?: string;
  icon: IconName;
  tone: Tone;
  /** Without it, touches pass through the toast to the screen below. */
  onPress?(): void;
}

/** A toast with only a title is a pill that fits between the buttons of the header. */
export function ToastView({
  title,
  message,
  icon,
  tone,
  onPress,
  onDismiss,
}: ToastContent & { onDismiss(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const summary = (
    <>
      <IconTile name={icon} tone={tone} size={message ? 36 : 28} isRound />
      <Column style={styles.text}>
        <Text variant="label" color="onToast" numberOfLines={message ? 1 : undefined}>
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="onToast" numberOfLines={2}>
            {message}
          </Text>
        ) : null}
      </Column>
    </>
  );

  function handlePress() {
    onDismiss();
    onPress?.();
  }

  return (
    <View
      role="status"
      style={[
        styles.position,
        { top: insets.top + spacing.sm },
        !message && styles.centered,
        !onPress && styles.passThrough,
      ]}
    >
      <Row style={[styles.surface, !message && styles.pill]}>
        {onPress ? (
          <>
            <Touchable onPress={handlePress} style={styles.link}>
              {summary}
            </Touchable>
            <IconButton
              variant="plain"
              color="onToast"
              icon="close"
              label="Dismiss"
              onPress={onDismiss}
            />
          </>
        ) : (
          summary
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  position: { position: 'absolute', left: spacing.md, right: spacing.md },
  centered: { alignItems: 'center', paddingHorizontal: MIN_TOUCH_SIZE + spacing.md },
  passThrough: { pointerEvents: 'none' },
  surface: {
    maxWidth: '100%',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  pill: { gap: spacing.sm, paddingRight: 20, borderRadius: 26 },
  text: { flexShrink: 1 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
