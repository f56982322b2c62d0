import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Screens stay mounted in a stack, so only the focused one sets the status bar. */
export function FocusedStatusBar({ barStyle }: { barStyle: StatusBarStyle }) {
  return useIsFocused() ? <StatusBar style={barStyle} /> : null;
}

export function BackButton() {
  const navigation = useNavigation();
  return navigation.canGoBack() ? (
    <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
  ) : null;
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** One `IconButton`. */
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, subtitle, headerAction }: ScreenHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="md" style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <FocusedStatusBar barStyle="auto" />
      <Row style={styles.side}>
        <BackButton />
      </Row>
      <Column grow>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row style={styles.side}>{headerAction}</Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  side: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
}));
