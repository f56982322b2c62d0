import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { ModalToastOutlet } from './Toast';

const SLIDE_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 64 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** Called on iOS once the closing animation has finished. */
  onDismiss?(): void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

/** A modal bottom sheet that stays above the keyboard. */
export function Sheet({ isOpen, title, onClose, onDismiss, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A notification can open another screen, which the modal would otherwise cover.
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      visible={isOpen && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the bottom inset needs no room above it.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom },
            !isMotionReduced && SLIDE_ANIMATION,
          ]}
        >
          <Row gap="md" justify="space-between" style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <SheetScrollView>{children}</SheetScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ModalToastOutlet />
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: 20, paddingTop: spacing.lg, paddingBottom: spacing.sm },

  footer: {
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
