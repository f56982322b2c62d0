import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with a photo. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Moves `trailing` below the text when they do not fit on one line. */
  wrapsTrailing?: boolean;
  onPress?(): void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

/** One row of a `RowGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  wrapsTrailing,
  onPress,
  hasChevron = Boolean(onPress),
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Row grow wrap={wrapsTrailing} style={styles.body}>
        <Column grow={!wrapsTrailing} style={wrapsTrailing && styles.wrappingText}>
          <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { columnGap: spacing.md, rowGap: spacing.xs },
  wrappingText: { flexGrow: 1, maxWidth: '100%' },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
