import { type ReactNode, type Ref, useState } from 'react';
import {
  RefreshControl,
  type ScrollViewProps,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding, usePullToRefresh } from '../../hooks/useScrollBehavior';
import { createStyles, spacing } from '../../theme';
import { OfflineBar } from './Banner';
import { Column } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Says what being offline means on this screen, for example "Reconnect to check out". */
  offlineDetail?: string;
  /** Usually one `ScrollBody` or `PagedList`. */
  children: ReactNode;
}

/** The frame of a stack screen: header, offline bar and body. */
export function Screen({ offlineDetail, children, ...headerProps }: ScreenProps) {
  return (
    <Column grow>
      <ScreenHeader {...headerProps} />
      <OfflineBar detail={offlineDetail} />
      {children}
    </Column>
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  /** The main action. It is pinned to the bottom and stays above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): unknown;
  onScroll?: ScrollViewProps['onScroll'];
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Padded, scrolling content that keeps the focused field above the keyboard and the footer. */
export function ScrollBody({
  children,
  footer,
  onRefresh,
  onScroll,
  contentStyle,
  ref,
}: ScrollBodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        tabIndex={0}
        onScroll={onScroll}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        // The number pads of iOS have no key that closes them.
        keyboardDismissMode="interactive"
        refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
        style={styles.scroll}
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: bottomPadding },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroll: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
