import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Column, Icon, type IconName, Row, Text } from '../ui';

const PHOTO_WIDTH = 220;
const TAIL_RADIUS = 6;

export interface Footnote {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

interface MessageFrameProps {
  isOwn: boolean;
  /** The time or the delivery state. It also ends a group of messages. */
  footnote: Footnote | undefined;
  children: ReactNode;
}

/** Aligns a message to its sender's side. */
export function MessageFrame({ isOwn, footnote, children }: MessageFrameProps) {
  const styles = useStyles();
  const color = footnote?.color ?? 'muted';
  return (
    <Column style={[styles.frame, isOwn ? styles.ownFrame : styles.otherFrame]}>
      {children}
      {footnote && (
        <Row gap="xs" style={styles.footnote}>
          <Text variant="caption" color={color} align={isOwn ? 'right' : undefined}>
            {footnote.text}
          </Text>
          {footnote.icon && <Icon name={footnote.icon} size={14} color={color} />}
        </Row>
      )}
    </Column>
  );
}

interface TextBubbleProps {
  text: string;
  isOwn: boolean;
  hasTail: boolean;
  /** True for a message that is queued offline or was refused. */
  isUnsent?: boolean;
}

export function TextBubble({ text, isOwn, hasTail, isUnsent }: TextBubbleProps) {
  const styles = useStyles();
  const tail = isOwn ? styles.ownTail : styles.otherTail;
  return (
    <View style={[styles.bubble, isOwn && styles.own, isUnsent && styles.unsent, hasTail && tail]}>
      <Text color={isOwn && !isUnsent ? 'onFill' : 'text'}>{text}</Text>
    </View>
  );
}

/** Returns the size of a photo in the thread. A very tall or wide photo is cropped. */
export function getPhotoBubbleStyle(aspectRatio: number) {
  const height = PHOTO_WIDTH / Math.min(Math.max(aspectRatio, 0.75), 1.8);
  return { width: PHOTO_WIDTH, height, borderRadius: radius.card };
}

const useStyles = createStyles(({ colors }) => ({
  frame: { paddingBottom: 3 },
  ownFrame: { alignItems: 'flex-end', paddingLeft: 48 },
  otherFrame: { alignItems: 'flex-start', paddingRight: 48 },
  footnote: { maxWidth: '100%', padding: spacing.xs, paddingBottom: spacing.sm },
  bubble: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  unsent: { borderColor: colors.outline, backgroundColor: colors.brandTint },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  otherTail: { borderBottomLeftRadius: TAIL_RADIUS },
}));
