import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../theme';
import { OfflineBar } from './Banner';
import { BrandSurface } from './Card';
import { Column, Row } from './Layout';
import { FocusedStatusBar } from './ScreenHeader';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** The small line above the title. */
  overline: string;
  /** Shown before the title, for example an avatar or a back button. */
  leading?: ReactNode;
  /** Shown after the title, for example the Post button. */
  headerAction?: ReactNode;
  /** Shown below the title, for example a `SearchField` or a `StatRow`. */
  headerContent?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab screen: violet header, offline bar and body. */
export function TabScreen({
  title,
  overline,
  leading,
  headerAction,
  headerContent,
  children,
}: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <Column grow>
      <FocusedStatusBar barStyle="light" />
      <BrandSurface style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
        <Row gap="md">
          {leading}
          <Column grow>
            <Text variant="small" color="onFillMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {overline}
            </Text>
            <Text
              role="heading"
              variant="display"
              color="onFill"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </Column>
          {headerAction}
        </Row>
        {headerContent}
      </BrandSurface>
      <OfflineBar />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: 20,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
